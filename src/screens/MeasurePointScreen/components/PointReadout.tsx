import {
  type CapturedVertex,
  formatAccuracy,
  formatCoordinate,
  VERTEX_SOURCE_LABELS,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useDevicePosition} from '@/hooks/useLocation';
import {useLanguage} from '@/i18n/useLanguage';

const AXES = ['x70', 'y70'] as const;

/** The Stereo 70 coordinates of the measured `vertex`, or of the live fix until there is one. */
export function PointReadout({vertex}: {vertex: CapturedVertex | undefined}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const position = useDevicePosition();
  const point = vertex ?? position;

  if (!point) {
    return null;
  }
  const details = [
    vertex && VERTEX_SOURCE_LABELS[language][vertex.source],
    point.accuracyM && formatAccuracy(point.accuracyM, language),
    'Stereo 70',
  ];
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="header" role="heading">
          {t(vertex ? 'measure.point.measured' : 'measure.point.live')}
        </AppText>
        <AppText variant="secondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {AXES.map(axis => (
          <View key={axis} accessible className="grow">
            <AppText variant="label">{t(`measure.point.${axis}`)}</AppText>
            <AppText variant="title" isNumeric maxFontSizeMultiplier={1.2}>
              {formatCoordinate(point[axis], language)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
