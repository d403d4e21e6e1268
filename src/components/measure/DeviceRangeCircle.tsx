import {
  calculateCentroid,
  convertToLatLon,
  MAX_DEVICE_DISTANCE_M,
  type Ring,
} from '@hotar/core';
import {useMemo} from 'react';

import {colors} from '@/constants/theme';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useDevicePosition} from '@/hooks/useLocation';
import {useServices} from '@/services';

import {LabelMarker} from '../map/LabelMarker';
import {Z_INDEX} from '../map/zIndex';

/** Below this radius on screen, the label would cover the circle. */
const MIN_LABELED_RADIUS_DP = 40;

interface DeviceRangeCircleProps {
  /** The label goes on the side away from these, clear of their side lengths. */
  vertices?: Ring;
  metersPerDp?: number;
}

/** The area around the device in which a vertex can be placed. */
export function DeviceRangeCircle({
  vertices,
  metersPerDp = Infinity,
}: DeviceRangeCircleProps) {
  const {Circle} = useServices().map;
  const position = useDevicePosition();
  const isOnline = useIsOnline();
  const centroid = useMemo(
    () =>
      vertices && vertices.length > 1 ? calculateCentroid(vertices) : null,
    [vertices],
  );

  if (!position) {
    return null;
  }
  const isLabelNorth = centroid !== null && centroid.x70 < position.x70;
  const labelPosition = convertToLatLon({
    x70: position.x70 + (isLabelNorth ? 1 : -1) * MAX_DEVICE_DISTANCE_M,
    y70: position.y70,
  });
  return (
    <>
      {/* White alone is lost on the grey map that is shown offline. */}
      {!isOnline && (
        <Circle
          center={position}
          radiusM={MAX_DEVICE_DISTANCE_M}
          strokeColor={colors.map.casing}
          strokeWidth={4}
          zIndex={Z_INDEX.publicParcel - 1}
        />
      )}
      <Circle
        isDashed
        center={position}
        radiusM={MAX_DEVICE_DISTANCE_M}
        strokeColor={colors.white}
        strokeWidth={2}
        fillColor={colors.map.publicFill}
        zIndex={Z_INDEX.publicParcel}
      />
      {MAX_DEVICE_DISTANCE_M / metersPerDp >= MIN_LABELED_RADIUS_DP && (
        <LabelMarker
          position={labelPosition}
          text={`${MAX_DEVICE_DISTANCE_M} m`}
        />
      )}
    </>
  );
}
