import {LAND_USE_LABELS, LAND_USES} from '@hotar/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import {useLanguage} from '@/i18n/useLanguage';

import type {DetailsControl} from '../detailsSchema';

export function LandUseField({control}: {control: DetailsControl}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {field} = useController({control, name: 'landUse'});

  return (
    <View
      role="radiogroup"
      aria-label={t('measure.form.landUse')}
      className="gap-0.5">
      <AppText variant="label" aria-hidden className="text-gray-70">
        {t('measure.form.landUse')}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {LAND_USES.map(landUse => (
          <Chip
            key={landUse}
            label={LAND_USE_LABELS[language][landUse]}
            isSelected={field.value === landUse}
            onPress={() =>
              field.onChange(field.value === landUse ? null : landUse)
            }
          />
        ))}
      </View>
    </View>
  );
}
