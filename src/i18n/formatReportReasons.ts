import type {ReportReason} from '@hotar/core';
import type {TFunction} from 'i18next';

/** Lists each distinct reason once. */
export function formatReportReasons(
  t: TFunction,
  reasons: readonly ReportReason[],
): string {
  return [...new Set(reasons)]
    .map(reason => t(`community.report.reasons.${reason}`))
    .join(', ');
}
