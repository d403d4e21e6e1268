import {
  calculatePerimeter,
  formatArea,
  formatLength,
  formatNumber,
  type PointList,
} from '@hotar/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {getCenterPoint} from '@/components/find/getCenterPoint';
import {LocationSummary} from '@/components/find/LocationSummary';
import {ValueRow} from '@/components/find/ValueRow';
import {StaticMap} from '@/components/map/StaticMap';
import {TargetLayer} from '@/components/map/TargetLayer';
import {Notice} from '@/components/Notice';
import {useLanguage} from '@/i18n/useLanguage';
import type {MapViewport} from '@/services';

interface ListPreviewProps {
  /** Holds at least one point. */
  pointList: PointList;
  title?: string;
}

export function ListPreview({
  pointList: {points, areaM2},
  title,
}: ListPreviewProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const isParcel = areaM2 !== null;
  const center = useMemo(
    () => getCenterPoint(points, isParcel),
    [points, isParcel],
  );

  return (
    <View className="gap-3">
      <StaticMap
        points={points}
        accessibilityLabel={t('find.list.mapLabel')}
        onCameraIdle={setViewport}
        className="h-48 rounded-xl">
        <TargetLayer points={points} isParcel={isParcel} viewport={viewport} />
      </StaticMap>
      <LocationSummary point={center} title={title} />
      {isParcel ? (
        <Card className="py-3">
          <ValueRow
            values={[
              {label: t('find.list.area'), value: formatArea(areaM2, language)},
              {
                label: t('find.list.perimeter'),
                value: formatLength(calculatePerimeter(points), language),
              },
              {
                label: t('find.list.corners'),
                value: formatNumber(points.length, language),
              },
            ]}
          />
        </Card>
      ) : (
        <Notice
          tone="neutral"
          title={t('find.list.pointCount', {count: points.length})}
          message={t(
            points.length < 3
              ? 'find.list.tooFewForArea'
              : 'find.list.noOutline',
          )}
        />
      )}
    </View>
  );
}
