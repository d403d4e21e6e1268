import Check from 'lucide-react-native/icons/check';

import {colors} from '@/constants/theme';

import {ListRow} from './ListRow';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({isSelected, ...rowProps}: OptionRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      trailing={
        isSelected ? <Check size={22} color={colors.brand[50]} /> : null
      }
    />
  );
}
