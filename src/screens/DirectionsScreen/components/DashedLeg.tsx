import type {LatLon} from '@hotar/core';
import {useMemo} from 'react';

import {Z_INDEX} from '@/components/map/zIndex';
import {colors} from '@/constants/theme';
import {useServices} from '@/services';

/** The part of the way that follows no road. */
export function DashedLeg({start, end}: {start: LatLon; end: LatLon}) {
  const {Polyline} = useServices().map;
  const points = useMemo(() => [start, end], [start, end]);
  return (
    <Polyline
      isDashed
      points={points}
      strokeColor={colors.white}
      strokeWidth={3}
      zIndex={Z_INDEX.highlight}
    />
  );
}
