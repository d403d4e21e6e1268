import {formatParcelId} from '@hotar/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ModerationCase} from '@/generated';

import {Badge} from '../Badge';
import {ListRow} from '../ListRow';
import {IconTile} from './IconTile';
import {ParcelSummary} from './ParcelSummary';

interface CaseSummaryProps {
  moderationCase: ModerationCase;
  onPress?: () => void;
}

/** A reported or hidden parcel, with its status. */
export function CaseSummary({moderationCase, onPress}: CaseSummaryProps) {
  const {t} = useTranslation();
  const {itemId, parcel, hiddenReason, reports} = moderationCase;
  const badges = (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {reports.length > 0 && (
        <Badge
          tone="warning"
          icon={Flag}
          label={t('community.moderation.cases.reportCount', {
            count: reports.length,
          })}
        />
      )}
      {hiddenReason && (
        <Badge
          tone="error"
          icon={EyeOff}
          label={t(`community.moderation.cases.hiddenBy.${hiddenReason}`)}
        />
      )}
    </View>
  );

  if (parcel) {
    return (
      <ParcelSummary parcel={parcel} onPress={onPress}>
        {badges}
      </ParcelSummary>
    );
  }
  return (
    <ListRow
      title={t('community.moderation.cases.privateParcel')}
      subtitle={t('community.parcel.id', {parcelId: formatParcelId(itemId)})}
      leading={<IconTile icon={Lock} tone="neutral" size={56} />}
      onPress={onPress}>
      {badges}
    </ListRow>
  );
}
