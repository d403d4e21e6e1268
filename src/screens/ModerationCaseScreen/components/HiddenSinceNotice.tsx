import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import type {ModerationCase} from '@/generated';
import {formatDateTime} from '@/i18n/formatDateTime';
import {formatReportReasons} from '@/i18n/formatReportReasons';
import {useLanguage} from '@/i18n/useLanguage';

export function HiddenSinceNotice({
  moderationCase: {hiddenAt, hidingReasons},
}: {
  moderationCase: ModerationCase;
}) {
  const {t} = useTranslation();
  const language = useLanguage();

  if (!hiddenAt) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      title={t('community.moderation.cases.hiddenSince', {
        time: formatDateTime(hiddenAt, language),
      })}
      message={t('community.hidden.reasons', {
        reasons: formatReportReasons(t, hidingReasons),
      })}
    />
  );
}
