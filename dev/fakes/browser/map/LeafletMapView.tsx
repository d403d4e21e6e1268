import 'leaflet/dist/leaflet.css';
import './leafletMap.css';

import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices, type MapViewProps} from '@/services';
import {resolvePadding} from '@/services/mapProjection';
import {useMapController} from '@/services/useMapController';

import {ImageryLayer} from '../imagery/ImageryLayer';
import {LeafletContext} from './leafletContext';
import {createLeafletDriver, type LeafletDriver} from './leafletDriver';
import {readyMaps} from './readyMaps';

/** Like the phone's map, this one becomes ready after the first layout. */
const READY_DELAY_MS = 60;

export function LeafletMapView(props: MapViewProps) {
  const {style = StyleSheet.absoluteFill, areGesturesEnabled = true} = props;
  const {network} = useServices();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const {controller, propsRef} = useMapController(props);
  const containerRef = useRef<HTMLDivElement>(null);
  const [readyDriver, setReadyDriver] = useState<LeafletDriver>();
  const map = readyDriver?.map;
  const {top, right, bottom, left} = resolvePadding(props.padding);

  useLayoutEffect(() => {
    readyDriver?.setPadding({top, right, bottom, left});
  }, [readyDriver, top, right, bottom, left]);

  useEffect(() => {
    const container = containerRef.current;
    let disposeMap: (() => void) | undefined;
    const readyTimer = setInterval(() => {
      if (!container?.clientWidth) {
        return;
      }
      clearInterval(readyTimer);
      const driver = createLeafletDriver(container, () => propsRef.current);
      readyMaps.add(driver);
      controller.attach(driver);
      setReadyDriver(driver);
      propsRef.current.onReady?.();
      disposeMap = () => {
        controller.detach();
        readyMaps.delete(driver);
        driver.map.remove();
      };
    }, READY_DELAY_MS);
    return () => {
      clearInterval(readyTimer);
      disposeMap?.();
    };
  }, [controller, propsRef]);

  useEffect(() => {
    if (map && isOnline) {
      const imagery = new ImageryLayer().addTo(map);
      return () => void imagery.remove();
    }
  }, [map, isOnline]);

  useEffect(() => {
    if (map && !areGesturesEnabled) {
      const handlers = [
        map.dragging,
        map.touchZoom,
        map.scrollWheelZoom,
        map.doubleClickZoom,
      ].filter(handler => handler.enabled());
      handlers.forEach(handler => handler.disable());
      return () => handlers.forEach(handler => handler.enable());
    }
  }, [map, areGesturesEnabled]);

  return (
    <View style={style}>
      <div
        ref={containerRef}
        className="fake-map"
        role="group"
        aria-label={props.accessibilityLabel}
        data-testid={props.testID ?? 'map'}
      />
      {map && <LeafletContext value={map}>{props.children}</LeafletContext>}
    </View>
  );
}
