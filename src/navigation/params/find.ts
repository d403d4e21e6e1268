import type {LatLon} from '@hotar/core';

export type DirectionsTarget =
  | {type: 'item'; itemId: string}
  | {type: 'publicParcel'; parcelId: string; name: string; vertices: LatLon[]}
  | {type: 'coordinate'; lat: number; lon: number}
  | {type: 'list'; listId: string};

export type FindParams = {
  Find: undefined;
  /** `listId` opens a stored list; `text` starts a new one. */
  CoordinateList: {listId?: string; text?: string} | undefined;
  Directions: {target: DirectionsTarget};
};
