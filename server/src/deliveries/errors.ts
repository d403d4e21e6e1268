import type {ErrorCatalog} from '../http/errorCatalog';

export const DELIVERY_ERRORS = {
  delivery_not_found: {
    status: 404,
    message: 'The account has no delivery with this ID.',
  },
  delivery_id_taken: {
    status: 409,
    message: 'id belongs to a delivery of another item or type.',
  },
} satisfies ErrorCatalog;
