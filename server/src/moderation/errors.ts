import type {ErrorCatalog} from '../http/errorCatalog';

export const MODERATION_ERRORS = {} satisfies ErrorCatalog;
