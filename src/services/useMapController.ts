import {useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';

import type {MapViewProps} from './map';
import {createMapController} from './mapController';

/**
 * Exposes a `MapHandle` through `props.ref`. `propsRef` gives the engine's
 * callbacks the latest props without resubscribing them.
 */
export function useMapController({ref, ...props}: MapViewProps) {
  const [controller] = useState(() => createMapController(props.initialCamera));
  const propsRef = useRef(props);

  useLayoutEffect(() => {
    propsRef.current = props;
  });
  useImperativeHandle(ref, () => controller.handle, [controller]);

  return {controller, propsRef};
}
