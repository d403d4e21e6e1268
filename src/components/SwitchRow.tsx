import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {ListRow} from './ListRow';
import {mergeClasses} from './mergeClasses';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the touch target is as wide as the screen. */
export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={mergeClasses(
            'h-8 w-13 justify-center rounded-full px-1',
            isOn ? 'items-end bg-brand-50' : 'items-start bg-gray-40',
          )}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      }
    />
  );
}
