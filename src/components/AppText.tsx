import {Text, type TextProps, type TextStyle} from 'react-native';

import {mergeClasses} from './mergeClasses';

const VARIANT_CLASSES = {
  display: 'font-bold text-display text-gray-90',
  result: 'font-bold text-result text-gray-90',
  title: 'font-bold text-title text-gray-90',
  header: 'font-semibold text-header text-gray-90',
  strong: 'font-semibold text-body text-gray-90',
  body: 'font-regular text-body text-gray-90',
  secondary: 'font-regular text-secondary text-gray-60',
  label: 'font-medium text-label text-gray-60',
};

export const MAX_FONT_SCALE = 1.6;

const TABULAR_FIGURES: TextStyle = {fontVariant: ['tabular-nums']};

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Gives all digits one width, for columns and values that change. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  isNumeric = false,
  className,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      style={[isNumeric && TABULAR_FIGURES, style]}
      {...textProps}
    />
  );
}
