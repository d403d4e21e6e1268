import type {LatLon} from '@hotar/core';
import {Fragment} from 'react';

import {Z_INDEX} from '@/components/map/zIndex';
import {colors} from '@/constants/theme';
import {useServices} from '@/services';

interface EdgeHighlightsProps {
  vertices: readonly LatLon[];
  /** Edge `i` runs from vertex `i` to the next. */
  edgeIndexes: readonly number[];
  color: string;
  isDashed?: boolean;
}

/** Draws some edges again, in `color` over a white casing. */
export function EdgeHighlights({
  vertices,
  edgeIndexes,
  color,
  isDashed,
}: EdgeHighlightsProps) {
  const {Polyline} = useServices().map;

  return edgeIndexes.map(index => {
    const points = [index, (index + 1) % vertices.length].flatMap(
      vertexIndex => vertices[vertexIndex] ?? [],
    );
    return (
      <Fragment key={index}>
        <Polyline
          points={points}
          strokeColor={colors.white}
          strokeWidth={7}
          zIndex={Z_INDEX.highlight}
        />
        <Polyline
          points={points}
          strokeColor={color}
          strokeWidth={4}
          isDashed={isDashed}
          zIndex={Z_INDEX.highlight + 1}
        />
      </Fragment>
    );
  });
}
