import {useIsFocused} from '@react-navigation/native';
import {StatusBar, type StatusBarStyle} from 'react-native';

/** Screens lower in the stack stay mounted, so only the focused one sets the style. */
export function FocusedStatusBar({barStyle}: {barStyle: StatusBarStyle}) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
