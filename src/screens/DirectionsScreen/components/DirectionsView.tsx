import X from 'lucide-react-native/icons/x';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {GpsPill} from '@/components/map/GpsPill';
import {LocationNotice} from '@/components/map/LocationNotice';
import {MapFrame} from '@/components/map/MapFrame';
import {TargetLayer} from '@/components/map/TargetLayer';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useDevicePosition} from '@/hooks/useLocation';
import type {NavigationTarget} from '@/hooks/useNavigationTarget';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {useDirectionsCamera} from '../useDirectionsCamera';
import {useRoadRoute} from '../useRoadRoute';
import {useStakeOut} from '../useStakeOut';
import {DashedLeg} from './DashedLeg';
import {GuidancePanel} from './GuidancePanel';
import {ProgressMenu} from './ProgressMenu';
import {RouteLine} from './RouteLine';

export function DirectionsView({target}: {target: NavigationTarget}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const position = useDevicePosition();
  const stakeOut = useStakeOut(target);
  const {targetPoint, isNear} = stakeOut;
  const endpoints = useMemo(
    () =>
      position && targetPoint && !isNear
        ? {origin: position, destination: targetPoint}
        : null,
    [position, targetPoint, isNear],
  );
  const road = useRoadRoute(endpoints);
  const camera = useDirectionsCamera(target, stakeOut, road, position);
  const legStart = road.status === 'driving' ? road.route.roadEnd : position;
  useKeepAwake();

  return (
    <MapFrame
      camera={camera}
      topBar={
        <>
          <IconButton
            variant="floating"
            icon={X}
            accessibilityLabel={t('find.directions.close')}
            onPress={navigation.goBack}
          />
          <GpsPill />
          <ProgressMenu
            target={target}
            stakeOut={stakeOut}
            isAvailable={position !== null}
          />
        </>
      }
      panel={
        position && targetPoint ? (
          <GuidancePanel
            target={target}
            stakeOut={stakeOut}
            road={road}
            position={position}
            targetPoint={targetPoint}
          />
        ) : (
          <LocationNotice
            permissionMessage={t('find.directions.needsLocation')}
          />
        )
      }>
      {road.route && !isNear && <RouteLine points={road.route.shape} />}
      {legStart && targetPoint && (
        <DashedLeg start={legStart} end={targetPoint} />
      )}
      <TargetLayer
        points={target.points}
        isParcel={target.isParcel}
        viewport={camera.viewport}
        activeIndex={stakeOut.targetIndex ?? undefined}
        reachedIndexes={stakeOut.reachedIndexes}
      />
    </MapFrame>
  );
}
