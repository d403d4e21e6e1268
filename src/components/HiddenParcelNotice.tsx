import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';

import {useHidingReasons} from '@/hooks/useHidingReasons';
import {formatReportReasons} from '@/i18n/formatReportReasons';
import type {Item} from '@/sync/item';

import {Notice} from './Notice';

export function HiddenParcelNotice({item}: {item: Item}) {
  const {t} = useTranslation();
  const reasons = useHidingReasons(item);

  if (!item.hiddenReason) {
    return null;
  }
  const sentences = [
    t(`community.hidden.${item.hiddenReason}`),
    reasons.length > 0 &&
      t('community.hidden.reasons', {reasons: formatReportReasons(t, reasons)}),
    t('community.hidden.stillUsable'),
  ];
  return (
    <Notice
      tone="warning"
      icon={EyeOff}
      title={t('community.hidden.title')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
