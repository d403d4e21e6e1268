import type {LatLon} from '@hotar/core';

export type DirectionsTarget =
  | {type: 'item'; itemId: string}
  | {type: 'publicParcel'; parcelId: string; name: string; vertices: LatLon[]}
  | {type: 'coordinate'; lat: number; lon: number}
  | {type: 'list'; listId: string};

export type FindParams = {
  Find: undefined;
  CoordinateList: {listId?: string} | undefined;
  Directions: {target: DirectionsTarget};
};
