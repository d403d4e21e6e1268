import {View} from 'react-native';

import {ListRow, type ListRowProps} from '../ListRow';
import {BottomSheet} from './BottomSheet';

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly (ListRowProps & {onPress: () => void})[];
}

/** A list of actions. Choosing one closes the sheet and then runs it. */
export function MenuSheet({actions, ...sheetProps}: MenuSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
