import type {ErrorCatalog} from '../http/errorCatalog';

export const EXPERT_ERRORS = {
  duplicate_expert: {
    status: 409,
    message: 'Another expert has the same type, countyCode, name and email.',
  },
} satisfies ErrorCatalog;
