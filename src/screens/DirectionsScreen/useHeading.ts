import {selectHeading, type Heading} from '@hotar/core';
import {magvar} from 'magvar';
import {useEffect, useMemo, useState} from 'react';

import type {DevicePosition} from '@/atoms/location';
import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import {useServices} from '@/services';

/** Changes with every compass reading, so use it in a leaf component. */
export function useHeading({
  lat,
  lon,
  courseDeg,
  speedMps,
}: DevicePosition): Heading {
  const {compass} = useServices();
  const isActive = useIsScreenActive();
  const [magneticHeadingDeg, setMagneticHeadingDeg] = useState<number | null>(
    null,
  );
  const declinationDeg = useMemo(() => magvar(lat, lon), [lat, lon]);

  useEffect(
    () => (isActive ? compass.watchHeading(setMagneticHeadingDeg) : undefined),
    [isActive, compass],
  );

  return selectHeading({
    magneticHeadingDeg,
    declinationDeg,
    courseDeg,
    speedMps,
  });
}
