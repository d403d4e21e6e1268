import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';

interface MatchPickerProps {
  matchCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Chooses among parcels with the same short ID. Empty for a single match. */
export function MatchPicker({
  matchCount,
  selectedIndex,
  onSelect,
}: MatchPickerProps) {
  const {t} = useTranslation();
  if (matchCount < 2) {
    return null;
  }
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {Array.from({length: matchCount}, (_, index) => (
        <Chip
          key={index}
          label={t('find.result.match', {number: index + 1})}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
