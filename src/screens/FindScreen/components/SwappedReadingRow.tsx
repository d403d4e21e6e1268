import type {GeoPoint} from '@hotar/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';

import {useLocationDescription} from '@/components/find/useLocationDescription';
import {ListRow} from '@/components/ListRow';

interface SwappedReadingRowProps {
  point: GeoPoint;
  onPress: () => void;
}

/** Shows where the same two Stereo 70 values lie in the other order. */
export function SwappedReadingRow({point, onPress}: SwappedReadingRowProps) {
  const {t} = useTranslation();
  const {cityLabel, distanceLabel, isBeyondBorder} =
    useLocationDescription(point);
  const location = isBeyondBorder ? t('find.swap.beyondBorder') : cityLabel;

  return (
    <ListRow
      icon={ArrowLeftRight}
      title={t('find.swap.stereo70')}
      subtitle={[location, distanceLabel].filter(Boolean).join(' · ')}
      onPress={onPress}
      className="min-h-12 py-0"
    />
  );
}
