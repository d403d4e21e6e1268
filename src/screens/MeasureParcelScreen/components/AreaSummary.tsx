import {
  calculateArea,
  calculatePerimeter,
  type CapturedVertex,
  estimateAreaUncertainty,
  formatArea,
  formatAreaUncertainty,
  formatHectares,
  formatLength,
} from '@hotar/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useLanguage} from '@/i18n/useLanguage';

/** Longer figures take the title size, to leave room for the perimeter on a small phone. */
const MAX_LARGE_AREA_LENGTH = 9;

interface AreaSummaryProps {
  vertices: readonly CapturedVertex[];
  /** A single line, without the uncertainty. */
  isCompact: boolean;
}

export const AreaSummary = memo(function AreaSummary({
  vertices,
  isCompact,
}: AreaSummaryProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const areaM2 = calculateArea(vertices);
  const area = formatArea(areaM2, language);
  const perimeter = formatLength(calculatePerimeter(vertices), language);
  const uncertainty = t('measure.parcel.uncertainty', {
    uncertainty: formatAreaUncertainty(
      estimateAreaUncertainty(vertices),
      language,
    ),
  });
  const vertexCount = t('common.cornerCount', {count: vertices.length});

  if (isCompact) {
    return (
      <View
        accessible
        className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="title" maxFontSizeMultiplier={1} isNumeric>
          {area}
        </AppText>
        <AppText variant="secondary">{`${perimeter} · ${vertexCount}`}</AppText>
      </View>
    );
  }
  return (
    <View>
      <View className="flex-row justify-between gap-3">
        <View accessible className="shrink">
          <AppText variant="label">{t('measure.parcel.area')}</AppText>
          <View className="min-h-10 justify-center">
            <AppText
              variant={area.length > MAX_LARGE_AREA_LENGTH ? 'title' : 'result'}
              maxFontSizeMultiplier={1}
              isNumeric
              testID="parcel-area">
              {area}
            </AppText>
          </View>
        </View>
        <View accessible className="items-end">
          <AppText variant="label">{t('measure.parcel.perimeter')}</AppText>
          <View className="min-h-10 justify-center">
            <AppText
              variant="title"
              maxFontSizeMultiplier={1}
              isNumeric
              testID="parcel-perimeter">
              {perimeter}
            </AppText>
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="secondary">{`${formatHectares(areaM2, language)} · ${uncertainty}`}</AppText>
        <AppText variant="secondary">{vertexCount}</AppText>
      </View>
    </View>
  );
});
