import {View} from 'react-native';

import {AppText} from './AppText';
import {mergeClasses} from './mergeClasses';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-gray-10">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-auto p-1">
            <View
              className={mergeClasses(
                'grow justify-center rounded-lg border px-2',
                isSelected ? 'border-gray-30 bg-white' : 'border-transparent',
              )}>
              <AppText
                variant="secondary"
                className={mergeClasses(
                  'text-center font-semibold',
                  isSelected && 'text-gray-90',
                )}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
