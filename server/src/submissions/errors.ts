import type {ErrorCatalog} from '../http/errorCatalog';

export const SUBMISSION_ERRORS = {} satisfies ErrorCatalog;
