import type {ErrorCatalog} from '../http/errorCatalog';

export const AUTH_ERRORS = {
  unauthorized: {
    status: 401,
    message: 'The session token is missing, expired or revoked.',
  },
  account_deleted: {
    status: 401,
    message: 'The account of this session token was deleted.',
  },
  invalid_credentials: {
    status: 401,
    message: 'The e-mail address or the password is wrong.',
  },
  forbidden: {status: 403, message: 'This route requires the moderator role.'},
  email_taken: {
    status: 409,
    message: 'An account with this e-mail address exists.',
  },
  invalid_link: {
    status: 400,
    message: 'The link token is unknown, used or expired.',
  },
} satisfies ErrorCatalog;
