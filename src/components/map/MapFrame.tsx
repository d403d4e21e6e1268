import type {LatLon} from '@hotar/core';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsOnline} from '@/hooks/useIsOnline';
import {useLocationWatch} from '@/hooks/useLocationWatch';
import type {MapCameraController} from '@/hooks/useMapCamera';
import {useServices} from '@/services';

import {FocusedDoubleTapGuard} from '../FocusedDoubleTapGuard';
import {FocusedStatusBar} from '../FocusedStatusBar';
import {OfflinePill} from './OfflinePill';
import {PositionLayer} from './PositionLayer';
import {RecenterButton} from './RecenterButton';
import {StatusBarScrim} from './StatusBarScrim';

const TOP_BAR_HEIGHT = 56;
const OFFLINE_PILL_HEIGHT = 38;

interface MapFrameProps {
  camera: MapCameraController;
  /** The row of floating controls under the status bar. */
  topBar: ReactNode;
  /** Pills under the top bar, after the offline pill. */
  pills?: ReactNode;
  /** A temporary message, which replaces all pills so that it covers less of the map. */
  banner?: ReactNode;
  /** Floating buttons beside the recentre button. */
  sideButtons?: ReactNode;
  /** Views over the map, in the map's own screen coordinates. */
  overlay?: ReactNode;
  /** The white panel's content, which scrolls when the screen is short. */
  panel: ReactNode;
  /** The part of the panel that never scrolls. */
  panelFooter?: ReactNode;
  areGesturesEnabled?: boolean;
  onMapPress?: (coordinate: LatLon) => void;
  onCameraMoveStart?: () => void;
  /** Shapes and markers. */
  children?: ReactNode;
}

/** The layout of every screen with a full-screen map. It runs the GPS and draws the user. */
export function MapFrame({
  camera,
  topBar,
  pills,
  banner,
  sideButtons,
  overlay,
  panel,
  panelFooter,
  areGesturesEnabled,
  onMapPress,
  onCameraMoveStart,
  children,
}: MapFrameProps) {
  const {t} = useTranslation();
  const {MapView} = useServices().map;
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);
  const topPadding =
    insets.top + TOP_BAR_HEIGHT + (useIsOnline() ? 0 : OFFLINE_PILL_HEIGHT);
  const padding = useMemo(
    () => ({top: topPadding, bottom: panelHeight}),
    [topPadding, panelHeight],
  );
  useLocationWatch();

  const isPanelMeasured = panelHeight > 0;
  const {showInitialView} = camera;
  useEffect(() => {
    if (isPanelMeasured) {
      showInitialView();
    }
  }, [isPanelMeasured, showInitialView]);

  return (
    <View className="flex-1 overflow-hidden bg-gray-40">
      <FocusedStatusBar barStyle="light-content" />
      <View className="absolute inset-0">
        <MapView
          ref={camera.mapRef}
          accessibilityLabel={t('map.label')}
          initialCamera={camera.initialCamera}
          padding={padding}
          areGesturesEnabled={areGesturesEnabled}
          onPress={onMapPress}
          onCameraIdle={camera.setViewport}
          onCameraMoveStart={({isGesture}) => {
            if (isGesture) {
              camera.stopFollowing();
            }
            onCameraMoveStart?.();
          }}>
          {children}
          <PositionLayer />
        </MapView>
      </View>
      <StatusBarScrim />
      <View pointerEvents="box-none" className="absolute inset-0">
        {overlay}
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{flex: 1, paddingTop: insets.top}}>
        <View
          pointerEvents="box-none"
          className="flex-row items-center justify-between gap-2 px-4 pt-2">
          {topBar}
        </View>
        <View
          pointerEvents="box-none"
          className="min-h-20 flex-1 overflow-hidden">
          <View
            pointerEvents="box-none"
            className="items-center gap-2 px-4 pt-2">
            {banner ?? (
              <>
                <OfflinePill />
                {pills}
              </>
            )}
          </View>
          <View
            pointerEvents="box-none"
            className="absolute bottom-4 right-4 flex-row items-end gap-3">
            {sideButtons}
            <RecenterButton onPress={camera.recenter} />
          </View>
        </View>
        <View
          className="shrink rounded-t-2xl bg-white pt-4"
          style={{paddingBottom: insets.bottom}}
          onLayout={({nativeEvent: {layout}}) => {
            // A screen lower in the stack can report a height of 0.
            if (layout.height > 0) {
              setPanelHeight(layout.height);
            }
          }}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-5 pb-3">
            {panel}
          </ScrollView>
          {panelFooter ? (
            <View className="gap-2 px-5 pb-3">{panelFooter}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <FocusedDoubleTapGuard />
    </View>
  );
}
