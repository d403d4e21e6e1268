import {
  formatAccuracy,
  formatCoordinate,
  formatDegrees,
  VERTEX_SOURCE_LABELS,
  type Vertex,
} from '@hotar/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useLanguage} from '@/i18n/useLanguage';

/** Larger text would break a coordinate across lines. */
const MAX_FONT_SCALE = 1.3;

export const CoordinateRow = memo(function CoordinateRow({
  vertex,
}: {
  vertex: Vertex;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const accuracy =
    vertex.accuracyM == null ? '' : formatAccuracy(vertex.accuracyM, language);
  const values = {
    number: String(vertex.seq + 1),
    source:
      `${VERTEX_SOURCE_LABELS[language][vertex.source]} ${accuracy}`.trim(),
    x: formatCoordinate(vertex.x70, language),
    y: formatCoordinate(vertex.y70, language),
    lat: formatDegrees(vertex.lat, language),
    lon: formatDegrees(vertex.lon, language),
  };
  const columns = [
    [values.x, values.lat],
    [values.y, values.lon],
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={t('items.detail.rowLabel', values)}
      className="flex-row gap-1 border-t border-gray-20 py-2">
      <View className="flex-[4]">
        <AppText
          isNumeric
          variant="strong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {values.number}
        </AppText>
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="font-regular">
          {values.source}
        </AppText>
      </View>
      {columns.map(([metres, degrees], index) => (
        <View key={index} className="flex-[5] items-end">
          <AppText
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="font-medium">
            {metres}
          </AppText>
          <AppText
            isNumeric
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="font-regular">
            {degrees}
          </AppText>
        </View>
      ))}
    </View>
  );
});
