import {convertToLatLon, MAX_DEVICE_DISTANCE_M} from '@hotar/core';

import {colors} from '@/constants/theme';
import {useDevicePosition} from '@/hooks/useLocation';
import {useServices} from '@/services';

import {LabelMarker} from '../map/LabelMarker';
import {Z_INDEX} from '../map/zIndex';

/** Below this radius on screen, the label would cover the circle. */
const MIN_LABELED_RADIUS_DP = 40;

/** The area around the device in which a vertex can be placed. */
export function DeviceRangeCircle({
  metersPerDp = Infinity,
}: {
  metersPerDp?: number;
}) {
  const {Circle} = useServices().map;
  const position = useDevicePosition();

  if (!position) {
    return null;
  }
  return (
    <>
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
          position={convertToLatLon({
            x70: position.x70 - MAX_DEVICE_DISTANCE_M,
            y70: position.y70,
          })}
          text={`${MAX_DEVICE_DISTANCE_M} m`}
        />
      )}
    </>
  );
}
