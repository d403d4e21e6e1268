import {Pressable, type PressableProps} from 'react-native';

import {mergeClasses} from './mergeClasses';

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({className, ...pressableProps}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={mergeClasses('active:opacity-70', className)}
      {...pressableProps}
    />
  );
}
