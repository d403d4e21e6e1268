import {View} from 'react-native';

import {OptionRow} from '../OptionRow';
import {BottomSheet} from './BottomSheet';

interface OptionSheetProps<Value extends string> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly {value: Value; label: string; description?: string}[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice from a short list. Choosing closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
