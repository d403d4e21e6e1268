import {LIMITS} from '@hotar/core';

import type {ErrorCatalog} from '../http/errorCatalog';

export const REPORT_ERRORS = {
  own_item_report: {status: 403, message: 'An owner cannot report their item.'},
  already_reported: {
    status: 409,
    message: 'This user has already reported this item.',
  },
  report_limit_reached: {
    status: 429,
    message: `A user can send at most ${LIMITS.reportsPerDay} reports in 24 hours.`,
  },
  report_not_found: {status: 404, message: 'No report has this ID.'},
} satisfies ErrorCatalog;
