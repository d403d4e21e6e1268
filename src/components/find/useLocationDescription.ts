import {
  calculateDistance,
  formatDistance,
  hasGridCoverage,
  type GeoPoint,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {useCityAt} from '@/hooks/useCityAt';
import {useDevicePosition} from '@/hooks/useLocation';
import {formatCity} from '@/i18n/formatCity';
import {useLanguage} from '@/i18n/useLanguage';

/** Describes where `point` lies. It changes with every fix, so use it in leaf components. */
export function useLocationDescription(point: GeoPoint) {
  const {t} = useTranslation();
  const language = useLanguage();
  const position = useDevicePosition();
  const {data: city, isPending, isError} = useCityAt(point);

  return {
    cityLabel: city
      ? formatCity({cityName: city.name, countyCode: city.countyCode})
      : null,
    distanceLabel:
      position &&
      t('find.result.distance', {
        distance: formatDistance(calculateDistance(position, point), language),
      }),
    isCityLoading: isPending,
    isCityUnavailable: isError && !city,
    isBeyondBorder: !city && !hasGridCoverage(point),
    isOutsideEveryCity: city === null,
  };
}
