import {
  formatCompactArea,
  formatStereo70Point,
  type Language,
} from '@hotar/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/Badge';
import {SyncBadge} from '@/components/SyncBadge';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/theme';
import type {DeliveryStatus} from '@/generated';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {formatCity} from '@/i18n/formatCity';
import {formatDateTime} from '@/i18n/formatDateTime';
import {useLanguage} from '@/i18n/useLanguage';
import type {LocalItem} from '@/sync/item';

import {RowContent} from './RowContent';

function formatSubtitle(item: LocalItem, language: Language): string {
  const [firstVertex] = item.vertices;
  if (item.kind === 'point' && firstVertex) {
    // A narrow screen must not break the line between Y and its value.
    return formatStereo70Point(firstVertex, language).replace('Y ', 'Y\u00a0');
  }
  const area = formatCompactArea(item.areaM2 ?? 0, language);
  return `${area} · ${formatCity(item) ?? formatDateTime(item.updatedAt, language)}`;
}

interface ItemRowProps {
  item: LocalItem;
  submissionStatus: DeliveryStatus | undefined;
  hasFailedMail: boolean;
}

export const ItemRow = memo(function ItemRow({
  item,
  submissionStatus,
  hasFailedMail,
}: ItemRowProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const isPublic = item.visibility === 'public';

  return (
    <Touchable
      onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
      className="flex-row items-center gap-2">
      <RowContent
        points={item.vertices}
        title={item.name}
        subtitle={formatSubtitle(item, language)}>
        <SyncBadge syncState={item.syncState} />
        {item.conflictOfId !== null && (
          <Badge icon={Copy} tone="warning" label={t('items.conflictCopy')} />
        )}
        {submissionStatus === 'sent' && (
          <Badge
            icon={Landmark}
            tone="info"
            label={t('items.list.submitted')}
          />
        )}
        {submissionStatus === 'queued' && (
          <Badge
            icon={Landmark}
            tone="warning"
            label={t('items.list.submissionQueued')}
          />
        )}
        {(hasFailedMail || submissionStatus === 'failed') && (
          <Badge
            icon={MailWarning}
            tone="error"
            label={t('items.list.mailFailed')}
          />
        )}
        {isPublic && !item.hidden && (
          <Badge icon={Globe} label={t('items.visibility.public')} />
        )}
        {isPublic && item.hidden && (
          <Badge
            icon={EyeOff}
            tone="warning"
            label={t('items.visibility.hidden')}
          />
        )}
      </RowContent>
      <ChevronRight size={20} color={colors.gray[40]} />
    </Touchable>
  );
});
