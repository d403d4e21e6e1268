import type {LatLon} from '@hotar/core';
import {useMemo} from 'react';

import {Z_INDEX} from '@/components/map/zIndex';
import {colors} from '@/constants/theme';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useServices} from '@/services';

/** The part of the way that follows no road. */
export function DashedLeg({start, end}: {start: LatLon; end: LatLon}) {
  const {Polyline} = useServices().map;
  const isOnline = useIsOnline();
  const points = useMemo(() => [start, end], [start, end]);
  return (
    <>
      {/* White alone is lost on the grey map that is shown offline. */}
      {!isOnline && (
        <Polyline
          points={points}
          strokeColor={colors.map.casing}
          strokeWidth={6}
          zIndex={Z_INDEX.casing}
        />
      )}
      <Polyline
        isDashed
        points={points}
        strokeColor={colors.white}
        strokeWidth={3}
        zIndex={Z_INDEX.highlight}
      />
    </>
  );
}
