import type {ErrorCatalog} from '../http/errorCatalog';

export const CITY_ERRORS = {
  city_not_found: {status: 404, message: 'No city has this SIRUTA code.'},
} satisfies ErrorCatalog;
