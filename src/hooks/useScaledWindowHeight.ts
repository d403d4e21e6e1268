import {useWindowDimensions} from 'react-native';

/** The window's height in dp, divided by the text scale: larger text makes a window shorter. */
export function useScaledWindowHeight(): number {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale;
}
