import type {ErrorCatalog} from '../http/errorCatalog';

export const ROUTING_ERRORS = {} satisfies ErrorCatalog;
