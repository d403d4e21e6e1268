import type {ErrorCatalog} from '../http/errorCatalog';

export const ROUTING_ERRORS = {
  route_not_found: {
    status: 404,
    message: 'No road connects the origin and the destination.',
  },
  routing_unavailable: {
    status: 503,
    message: 'This server has no routing tiles.',
  },
} satisfies ErrorCatalog;
