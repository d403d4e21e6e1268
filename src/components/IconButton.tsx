import type {LucideIcon} from 'lucide-react-native';

import {colors, shadows} from '@/constants/theme';

import {mergeClasses} from './mergeClasses';
import {Touchable} from './Touchable';

const VARIANTS = {
  plain: {surfaceClass: '', color: colors.gray[90]},
  floating: {surfaceClass: 'bg-white', color: colors.gray[90]},
  tonal: {surfaceClass: 'bg-brand-10', color: colors.brand[60]},
};

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` is for a button over the map. */
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
  className,
}: IconButtonProps) {
  const {surfaceClass, color} = VARIANTS[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={variant === 'floating' ? shadows.floating : undefined}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-full',
        surfaceClass,
        className,
      )}>
      <Icon size={22} color={isDisabled ? colors.gray[30] : color} />
    </Touchable>
  );
}
