import type {ErrorCatalog} from '../http/errorCatalog';

export const REPORT_ERRORS = {} satisfies ErrorCatalog;
