import {EXPERT_TYPES, type ExpertType} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../Chip';

interface ExpertTypeChipsProps {
  value: ExpertType;
  onChange: (type: ExpertType) => void;
}

export function ExpertTypeChips({value, onChange}: ExpertTypeChipsProps) {
  const {t} = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('community.experts.typeLabel')}
      className="flex-row flex-wrap gap-x-1.5">
      {EXPERT_TYPES.map(type => (
        <Chip
          key={type}
          label={t(`community.experts.types.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </View>
  );
}
