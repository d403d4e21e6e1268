import {createContext} from 'react';

/** The map's scale, rounded to a whole zoom level so that panning leaves it unchanged. */
export const MetersPerDpContext = createContext(1);

/** Reports the last touch to the map's `onPress`. */
export const ForwardPressContext = createContext(() => {});
