import type {LatLon} from '@hotar/core';
import {memo} from 'react';

import {Z_INDEX} from '@/components/map/zIndex';
import {colors} from '@/constants/theme';
import {useServices} from '@/services';

export const RouteLine = memo(function RouteLine({
  points,
}: {
  points: readonly LatLon[];
}) {
  const {Polyline} = useServices().map;
  return (
    <>
      <Polyline
        points={points}
        strokeColor={colors.white}
        strokeWidth={8}
        zIndex={Z_INDEX.casing}
      />
      <Polyline
        points={points}
        strokeColor={colors.brand[40]}
        strokeWidth={5}
        zIndex={Z_INDEX.outline}
      />
    </>
  );
});
