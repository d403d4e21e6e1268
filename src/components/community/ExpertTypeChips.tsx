import {EXPERT_TYPES, type ExpertType} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {colors} from '@/constants/theme';

import {AppText} from '../AppText';
import {mergeClasses} from '../mergeClasses';
import {Touchable} from '../Touchable';
import {EXPERT_ICONS} from './expertIcons';

interface ExpertTypeChipsProps {
  value: ExpertType;
  onChange: (type: ExpertType) => void;
}

/** The icon is above the label, so that all four chips fit on one line of a small phone. */
export function ExpertTypeChips({value, onChange}: ExpertTypeChipsProps) {
  const {t} = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('community.experts.typeLabel')}
      className="flex-row flex-wrap gap-1.5">
      {EXPERT_TYPES.map(type => {
        const Icon = EXPERT_ICONS[type];
        const isSelected = type === value;
        const color = isSelected ? colors.white : colors.gray[90];
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            className={mergeClasses(
              'min-w-16 flex-auto items-center gap-1 rounded-xl border px-0.5 py-2',
              isSelected ? 'border-gray-90 bg-gray-90' : 'border-gray-30',
            )}>
            <Icon size={22} color={color} />
            <AppText variant="label" style={{color}}>
              {t(`community.experts.types.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
