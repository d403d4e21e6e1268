import type {ErrorCatalog} from '../http/errorCatalog';

export const EXPERT_ERRORS = {} satisfies ErrorCatalog;
