import {
  calculateArea,
  formatArea,
  formatCoordinate,
  formatDegrees,
} from '@hotar/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {getCenterPoint} from '@/components/find/getCenterPoint';
import {LocationSummary} from '@/components/find/LocationSummary';
import {ValueRow} from '@/components/find/ValueRow';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {NavigationTarget} from '@/hooks/useNavigationTarget';
import {useLanguage} from '@/i18n/useLanguage';

export function ResultDetails({
  target: {name, points, isParcel},
}: {
  target: NavigationTarget;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const center = useMemo(
    () => getCenterPoint(points, isParcel),
    [points, isParcel],
  );
  useAnnouncement(t('find.result.found'));

  return (
    <>
      <LocationSummary point={center} title={name} />
      <Card className="gap-2 py-3">
        {isParcel && (
          <AppText variant="secondary" className="text-gray-70">
            {t('find.result.parcelCenter', {
              area: formatArea(calculateArea(points), language),
            })}
          </AppText>
        )}
        <ValueRow
          values={[
            {
              label: t('find.axes.stereo70.north'),
              value: formatCoordinate(center.x70, language),
            },
            {
              label: t('find.axes.stereo70.east'),
              value: formatCoordinate(center.y70, language),
            },
          ]}
        />
        <ValueRow
          values={[
            {
              label: t('find.axes.latLon.north'),
              value: formatDegrees(center.lat, language),
            },
            {
              label: t('find.axes.latLon.east'),
              value: formatDegrees(center.lon, language),
            },
          ]}
        />
      </Card>
    </>
  );
}
