import {
  calculateArea,
  calculatePerimeter,
  formatArea,
  formatCoordinate,
  formatLength,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ShapeThumbnail} from '@/components/ShapeThumbnail';
import {useLanguage} from '@/i18n/useLanguage';
import type {Draft} from '@/sync/draft';

interface GeometryCardProps {
  draft: Draft;
  isValid: boolean;
  onEdit: () => void;
}

/** What was measured, with the way back to the map. */
export function GeometryCard({
  draft: {kind, vertices},
  isValid,
  onEdit,
}: GeometryCardProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const point = kind === 'point' ? vertices[0] : undefined;
  const vertexCount = t('common.cornerCount', {count: vertices.length});

  return (
    <View className="rounded-xl border border-gray-20">
      <View accessible className="flex-row items-center gap-3.5 p-3">
        <ShapeThumbnail points={vertices} />
        {point ? (
          <View className="flex-1">
            <AppText
              variant="strong"
              isNumeric>{`X ${formatCoordinate(point.x70, language)}`}</AppText>
            <AppText
              variant="strong"
              isNumeric>{`Y ${formatCoordinate(point.y70, language)}`}</AppText>
          </View>
        ) : (
          <View className="flex-1">
            <AppText variant="title">
              {isValid ? formatArea(calculateArea(vertices), language) : '–'}
            </AppText>
            <AppText variant="secondary">{`${vertexCount} · ${formatLength(calculatePerimeter(vertices), language)}`}</AppText>
          </View>
        )}
      </View>
      <Button
        variant="text"
        className="rounded-none border-t border-gray-20"
        label={t(`measure.form.${kind}.editGeometry`)}
        onPress={onEdit}
      />
    </View>
  );
}
