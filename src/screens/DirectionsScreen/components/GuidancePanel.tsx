import {
  calculateGuidance,
  formatAccuracy,
  REACHED_DISTANCE_M,
  type GeoPoint,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import type {DevicePosition} from '@/atoms/location';
import {Notice} from '@/components/Notice';
import type {NavigationTarget} from '@/hooks/useNavigationTarget';
import {useLanguage} from '@/i18n/useLanguage';

import {getTargetTitle} from '../getTargetTitle';
import type {RoadGuidance} from '../useRoadRoute';
import type {StakeOut} from '../useStakeOut';
import {ArrivalActions} from './ArrivalActions';
import {BearingGuidance} from './BearingGuidance';
import {DrivingGuidance} from './DrivingGuidance';
import {RouteNotice} from './RouteNotice';
import {TargetHeader} from './TargetHeader';

interface GuidancePanelProps {
  target: NavigationTarget;
  stakeOut: StakeOut;
  road: RoadGuidance;
  position: DevicePosition;
  targetPoint: GeoPoint;
}

export function GuidancePanel({
  target,
  stakeOut,
  road,
  position,
  targetPoint,
}: GuidancePanelProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const guidance = calculateGuidance(position, targetPoint);
  const hasArrived = stakeOut.mode === 'arrived';
  const title = getTargetTitle(t, target, stakeOut.targetIndex ?? 0);
  const header = (
    <TargetHeader title={title} target={target} stakeOut={stakeOut} />
  );

  if (road.status === 'driving') {
    return (
      <>
        {header}
        <DrivingGuidance
          progress={road.progress}
          roadEnd={road.route.roadEnd}
          targetPoint={targetPoint}
        />
      </>
    );
  }
  if (!stakeOut.isNear) {
    return (
      <>
        {header}
        <BearingGuidance
          phase="straightLine"
          title={title}
          guidance={guidance}
          position={position}
        />
        <RouteNotice road={road} />
      </>
    );
  }
  const isImprecise =
    position.accuracyM > REACHED_DISTANCE_M &&
    (hasArrived || guidance.distanceM <= position.accuracyM);
  return (
    <>
      {header}
      <BearingGuidance
        phase={hasArrived ? 'arrived' : 'walking'}
        title={title}
        guidance={guidance}
        position={position}
      />
      {isImprecise && (
        <Notice
          tone="warning"
          message={t('find.directions.imprecise', {
            accuracy: formatAccuracy(position.accuracyM, language),
          })}
        />
      )}
      {hasArrived && <ArrivalActions target={target} stakeOut={stakeOut} />}
    </>
  );
}
