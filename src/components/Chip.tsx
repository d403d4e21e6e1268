import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {colors} from '@/constants/theme';

import {AppText} from './AppText';
import {mergeClasses} from './mergeClasses';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Marks a chip that acts instead of selecting: a chevron opens a sheet, a cross removes. */
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

/** Draws 40 dp high inside a 48 dp touch target. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon: TrailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const color = isSelected ? colors.white : colors.gray[90];

  return (
    <Touchable
      role={TrailingIcon ? 'button' : 'radio'}
      aria-checked={TrailingIcon ? undefined : isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      className="min-h-12 max-w-full justify-center">
      <View
        className={mergeClasses(
          'min-h-10 min-w-12 flex-row items-center justify-center gap-1 rounded-full border px-3.5',
          isSelected ? 'border-gray-90 bg-gray-90' : 'border-gray-30 bg-white',
        )}>
        <AppText
          variant="secondary"
          numberOfLines={1}
          className="shrink font-medium"
          style={{color}}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={16} color={color} />}
      </View>
    </Touchable>
  );
}
