import type {LatLon} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {colors} from '@/constants/theme';
import type {Overlap} from '@/generated';
import {useServices} from '@/services';

import {ParcelShape} from '../map/ParcelShape';
import {PublicParcelLayer} from '../map/PublicParcelLayer';
import {StaticMap} from '../map/StaticMap';
import {Z_INDEX} from '../map/zIndex';

interface OverlapMapProps {
  vertices: readonly LatLon[];
  overlaps: Overlap[];
}

export function OverlapMap({vertices, overlaps}: OverlapMapProps) {
  const {t} = useTranslation();
  const {Polygon} = useServices().map;

  return (
    <StaticMap
      points={vertices}
      accessibilityLabel={t('community.overlap.mapLabel')}
      className="h-56 rounded-xl">
      <PublicParcelLayer parcels={overlaps.map(overlap => overlap.parcel)} />
      <ParcelShape points={vertices} />
      {overlaps
        .flatMap(overlap => overlap.rings)
        .map((ring, ringIndex) => (
          <Polygon
            key={ringIndex}
            points={ring}
            strokeColor={colors.white}
            strokeWidth={1.5}
            fillColor={colors.map.overlapFill}
            zIndex={Z_INDEX.highlight}
          />
        ))}
    </StaticMap>
  );
}
