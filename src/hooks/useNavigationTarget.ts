import {createGeoPoint, type LabelledPoint} from '@hotar/core';
import {useMemo} from 'react';

import type {DirectionsTarget} from '@/navigation/routeParams';

import {useCoordinateLists} from './useCoordinateLists';
import {useItem} from './useItem';

export interface NavigationTarget {
  /** Identifies the target's stored progress. */
  key: string;
  name: string | null;
  /** Never empty. */
  points: readonly LabelledPoint[];
  /** Whether `points` are the ring of a parcel instead of separate locations. */
  isParcel: boolean;
}

/** Returns null when the item or list no longer exists. */
export function useNavigationTarget(
  target: DirectionsTarget,
): NavigationTarget | null {
  const item = useItem(target.type === 'item' ? target.itemId : undefined);
  const {lists} = useCoordinateLists();
  const list = lists.find(
    ({id}) => target.type === 'list' && id === target.listId,
  );

  return useMemo(() => {
    switch (target.type) {
      case 'item':
        return item
          ? {
              key: item.id,
              name: item.name,
              points: item.vertices,
              isParcel: item.kind === 'parcel',
            }
          : null;
      case 'list':
        return list
          ? {
              key: list.id,
              name: list.name,
              points: list.points,
              isParcel: list.areaM2 !== null,
            }
          : null;
      case 'publicParcel':
        return {
          key: target.parcelId,
          name: target.name,
          points: target.vertices.map(createGeoPoint),
          isParcel: true,
        };
      case 'coordinate':
        return {
          key: `${target.lat},${target.lon}`,
          name: null,
          points: [createGeoPoint(target)],
          isParcel: false,
        };
    }
  }, [target, item, list]);
}
