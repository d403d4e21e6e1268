import {LIMITS} from '@hotar/core';

import type {ErrorCatalog} from '../http/errorCatalog';

export const SUBMISSION_ERRORS = {
  parcel_required: {
    status: 400,
    message: 'A registration request needs a parcel, and the item is a point.',
  },
  city_changed: {
    status: 409,
    message: 'siruta is not the current city of the item.',
  },
  no_office_address: {
    status: 409,
    message: 'The city has no confirmed office address.',
  },
  submission_limit_reached: {
    status: 429,
    message: `A parcel can be submitted at most ${LIMITS.submissionsPerParcelPerDay} times in 24 hours.`,
  },
  pdf_limit_reached: {
    status: 429,
    message: `An account can mail at most ${LIMITS.mailedPdfsPerDay} PDFs in 24 hours.`,
  },
} satisfies ErrorCatalog;
