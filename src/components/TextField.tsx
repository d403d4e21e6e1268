import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {colors} from '@/constants/theme';

import {AppText, MAX_FONT_SCALE} from './AppText';
import {FieldError} from './FieldError';
import {mergeClasses} from './mergeClasses';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden className="text-gray-70">
          {label}
        </AppText>
      )}
      <View
        className={mergeClasses(
          'flex-row items-center rounded-xl border border-gray-40 bg-white p-px',
          isFocused && 'border-2 border-brand-50 p-0',
          error && 'border-2 border-error-60 p-0',
        )}>
        {leading ? <View className="pl-3.5">{leading}</View> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.gray[60]}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={mergeClasses(
            'min-h-12 min-w-0 flex-1 px-3.5 py-0 font-regular text-body text-gray-90',
            inputProps.multiline && 'min-h-28 py-3',
          )}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}
