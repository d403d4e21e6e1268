import type {ErrorCatalog} from '../http/errorCatalog';

export const SHARE_ERRORS = {} satisfies ErrorCatalog;
