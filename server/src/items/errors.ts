import {
  LIMITS,
  MAX_DEVICE_DISTANCE_M,
  type PolygonErrorCode,
} from '@hotar/core';

import type {ErrorCatalog} from '../http/errorCatalog';

const POLYGON_ERRORS = {
  too_few_vertices: {
    status: 400,
    message: 'A parcel needs at least 3 vertices.',
  },
  edges_cross: {status: 400, message: 'The edges of the parcel cross.'},
  area_too_small: {
    status: 400,
    message: 'The area of the parcel is under 1 m².',
  },
} satisfies ErrorCatalog<PolygonErrorCode>;

export const ITEM_ERRORS = {
  ...POLYGON_ERRORS,
  item_not_found: {
    status: 404,
    message: 'The account has no item with this ID.',
  },
  item_changed: {
    status: 409,
    message: 'writeId is not the current version of the item.',
  },
  invalid_point: {
    status: 400,
    message: 'A point needs exactly one vertex and cannot be public.',
  },
  outside_romania: {
    status: 400,
    message: 'A vertex is outside the bounding box of Romania.',
  },
  vertex_too_far: {
    status: 400,
    message: `deviceDistM must be from 0 to ${MAX_DEVICE_DISTANCE_M}.`,
  },
  too_many_vertices: {
    status: 400,
    message: `A parcel has at most ${LIMITS.verticesPerParcel} vertices.`,
  },
  too_many_items_in_push: {
    status: 400,
    message: `A push has at most ${LIMITS.itemsPerPush} items.`,
  },
  item_limit_reached: {
    status: 409,
    message: `An account holds at most ${LIMITS.itemsPerAccount} items.`,
  },
} satisfies ErrorCatalog;
