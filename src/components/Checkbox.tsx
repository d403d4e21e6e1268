import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {colors} from '@/constants/theme';

import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {mergeClasses} from './mergeClasses';
import {Touchable} from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({label, isChecked, onChange, error}: CheckboxProps) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-12 flex-row gap-3 py-3">
        <View
          className={mergeClasses(
            'h-6 w-6 items-center justify-center rounded-md border-2 border-gray-40',
            error && 'border-error-60',
            isChecked && 'border-brand-50 bg-brand-50',
          )}>
          {isChecked && (
            <Check size={16} strokeWidth={3} color={colors.white} />
          )}
        </View>
        <AppText variant="secondary" className="flex-1 pt-0.5 text-gray-70">
          {label}
        </AppText>
      </Touchable>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
