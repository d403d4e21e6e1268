import {View} from 'react-native';

import {colors} from '@/constants/theme';
import {useDevicePosition} from '@/hooks/useLocation';
import {useServices} from '@/services';

import {Z_INDEX} from './zIndex';

/** The user's position with its accuracy circle. */
export function PositionLayer() {
  const {Circle, Marker} = useServices().map;
  const position = useDevicePosition();

  if (!position) {
    return null;
  }
  return (
    <>
      <Circle
        center={position}
        radiusM={position.accuracyM}
        fillColor={colors.map.accuracyFill}
        strokeColor={colors.map.accuracyStroke}
        strokeWidth={1}
        zIndex={Z_INDEX.position}
      />
      <Marker
        position={position}
        width={22}
        height={22}
        zIndex={Z_INDEX.position}
        testID="position-marker">
        <View className="h-5 w-5 rounded-full border-[3px] border-white bg-brand-40" />
      </Marker>
    </>
  );
}
