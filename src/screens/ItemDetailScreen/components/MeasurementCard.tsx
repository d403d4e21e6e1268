import {
  estimateAreaUncertainty,
  formatArea,
  formatAreaUncertainty,
  formatCoordinate,
  formatHectares,
  formatLength,
  isNarrowStrip,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {useLanguage} from '@/i18n/useLanguage';
import type {Item} from '@/sync/item';

import {Figure} from './Figure';

const FIGURE_ROW_CLASS = 'flex-row flex-wrap justify-between gap-x-2 gap-y-2';

export function MeasurementCard({item}: {item: Item}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {vertices, areaM2, perimeterM} = item;
  const [firstVertex] = vertices;
  const visibility =
    item.hidden && item.visibility === 'public' ? 'hidden' : item.visibility;
  const visibilityFigure = (
    <Figure
      label={t('items.detail.visibility')}
      value={t(`items.visibility.${visibility}`)}
    />
  );

  if (areaM2 === null || perimeterM === null) {
    return (
      firstVertex && (
        <Card className={FIGURE_ROW_CLASS}>
          <Figure
            label={t('items.detail.north')}
            value={formatCoordinate(firstVertex.x70, language)}
          />
          <Figure
            label={t('items.detail.east')}
            value={formatCoordinate(firstVertex.y70, language)}
          />
          {visibilityFigure}
        </Card>
      )
    );
  }
  return (
    <Card className="gap-2">
      <View className={FIGURE_ROW_CLASS}>
        <Figure
          label={t('items.detail.area')}
          value={formatArea(areaM2, language)}
        />
        <Figure
          label={t('items.detail.perimeter')}
          value={formatLength(perimeterM, language)}
        />
        {visibilityFigure}
      </View>
      <AppText variant="secondary">
        {t('items.detail.uncertainty', {
          hectares: formatHectares(areaM2, language),
          uncertainty: formatAreaUncertainty(
            estimateAreaUncertainty(vertices),
            language,
          ),
        })}
      </AppText>
      {isNarrowStrip(vertices) && (
        <AppText variant="secondary">{t('measure.parcel.narrowStrip')}</AppText>
      )}
    </Card>
  );
}
