import {useIsFocused} from '@react-navigation/native';

import {DoubleTapGuard} from './DoubleTapGuard';

/** Guards a screen each time that it becomes the top of the stack. */
export function FocusedDoubleTapGuard() {
  return useIsFocused() && <DoubleTapGuard />;
}
