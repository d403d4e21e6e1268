import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Darkens the imagery behind the status bar, so its white text stays legible. */
export function StatusBarScrim() {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-0 top-0 bg-gray-90/25"
      style={{height: insets.top}}
    />
  );
}
