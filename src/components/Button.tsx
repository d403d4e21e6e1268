import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';

import {colors} from '@/constants/theme';

import {AppText} from './AppText';
import {mergeClasses} from './mergeClasses';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {surfaceClass: 'bg-brand-50', color: colors.white},
  secondary: {surfaceClass: 'bg-brand-10', color: colors.brand[60]},
  outline: {
    surfaceClass: 'border border-gray-30 bg-white',
    color: colors.gray[90],
  },
  danger: {surfaceClass: 'bg-error-60', color: colors.white},
  text: {surfaceClass: 'min-h-12', color: colors.brand[50]},
  dangerText: {surfaceClass: 'min-h-12', color: colors.error[60]},
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** 48 dp high instead of 56, for a button inside a card or row. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  isCompact = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const hasSurface = variant !== 'text' && variant !== 'dangerText';
  const color = isDisabled ? colors.gray[40] : VARIANTS[variant].color;

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      className={mergeClasses(
        'min-h-14 flex-row items-center justify-center gap-2 rounded-xl px-3 py-1.5',
        VARIANTS[variant].surfaceClass,
        isCompact && 'min-h-12',
        isDisabled && hasSurface && 'border-gray-10 bg-gray-10',
        className,
      )}>
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {Icon && !isLoading && <Icon size={20} color={color} />}
      <AppText
        variant="strong"
        className={mergeClasses('shrink', !Icon && 'text-center')}
        style={{color}}>
        {label}
      </AppText>
    </Touchable>
  );
}
