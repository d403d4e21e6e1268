import 'dayjs/locale/ro';

import type {Language} from '@hotar/core';
import dayjs from 'dayjs';

import {i18n} from './i18n';

/** "11 Jan 2027" or "11 ian. 2027", in the phone's time zone. */
function formatDate(isoTime: string, language: Language): string {
  const text = dayjs(isoTime).locale(language).format('D MMM YYYY');
  return language === 'ro' ? text.toLowerCase() : text;
}

/** "today, 10:12", "yesterday, 10:12" or "9 Jan 2027, 10:12". */
export function formatDateTime(isoTime: string, language: Language): string {
  const date = dayjs(isoTime);
  const time = date.format('HH:mm');
  if (date.isSame(dayjs(), 'day')) {
    return i18n.t('common.today', {time, lng: language});
  }
  if (date.isSame(dayjs().subtract(1, 'day'), 'day')) {
    return i18n.t('common.yesterday', {time, lng: language});
  }
  return `${formatDate(isoTime, language)}, ${time}`;
}
