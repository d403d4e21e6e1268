import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HiddenParcelNotice} from '@/components/HiddenParcelNotice';
import {Notice} from '@/components/Notice';
import {OverlapNotice} from '@/components/OverlapNotice';
import {SyncErrorNotice} from '@/components/SyncErrorNotice';
import type {LocalItem} from '@/sync/item';

import {ActionRow} from './ActionRow';
import {CoordinateHeader} from './CoordinateHeader';
import {DeedComparison} from './DeedComparison';
import {DeliveryHistory} from './DeliveryHistory';
import {ItemFacts} from './ItemFacts';
import {ItemHeading} from './ItemHeading';
import {MeasurementCard} from './MeasurementCard';

/** Everything above the rows of the coordinate table. */
export function ItemOverview({item}: {item: LocalItem}) {
  const {t} = useTranslation();
  return (
    <View className="gap-4 pt-5">
      <ItemHeading item={item} />
      {item.syncErrorCode && (
        <SyncErrorNotice reasonCode={item.syncErrorCode} itemId={item.id} />
      )}
      <MeasurementCard item={item} />
      <ActionRow item={item} />
      {item.conflictOfId !== null && (
        <Notice
          tone="warning"
          icon={Copy}
          title={t('items.conflictCopy')}
          message={t('items.detail.conflictCopy')}
        />
      )}
      <HiddenParcelNotice item={item} />
      <OverlapNotice item={item} />
      <DeedComparison item={item} />
      <DeliveryHistory itemId={item.id} />
      <ItemFacts item={item} />
      <CoordinateHeader />
    </View>
  );
}
