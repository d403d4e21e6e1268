import type {ErrorCatalog} from '../http/errorCatalog';

export const PUBLIC_PARCEL_ERRORS = {} satisfies ErrorCatalog;
