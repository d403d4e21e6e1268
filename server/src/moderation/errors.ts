import type {ErrorCatalog} from '../http/errorCatalog';

export const MODERATION_ERRORS = {
  report_closed: {
    status: 409,
    message: 'The report was already closed with the other outcome.',
  },
  parcel_not_hidden: {status: 404, message: 'No hidden parcel has this ID.'},
} satisfies ErrorCatalog;
