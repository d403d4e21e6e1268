import {LIMITS} from '@hotar/core';

import type {ErrorCatalog} from '../http/errorCatalog';

export const SHARE_ERRORS = {
  share_limit_reached: {
    status: 429,
    message: `An account can make at most ${LIMITS.sharesPerDay} shares in 24 hours.`,
  },
} satisfies ErrorCatalog;
