import type {ErrorCatalog} from '../http/errorCatalog';

export const PUBLIC_PARCEL_ERRORS = {
  parcel_not_public: {
    status: 404,
    message: 'No visible public parcel has this ID.',
  },
} satisfies ErrorCatalog;
