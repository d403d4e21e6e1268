import type {ErrorCatalog} from '../http/error-catalog';

export const DELIVERY_ERRORS = {
  delivery_not_found: {
    status: 404,
    message: 'The account has no delivery with this ID.',
  },
  delivery_id_taken: {
    status: 409,
    message: 'id belongs to a delivery of another item or type.',
  },
  item_changed: {
    status: 409,
    message: 'writeId is not the current version of the item.',
  },
} satisfies ErrorCatalog;
