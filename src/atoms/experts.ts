import type {CountyCode, ExpertType} from '@hotar/core';

import type {Expert} from '@/generated';

import {createAccountAtom} from './persistedAtom';

const MAX_SAVED_RESULTS = 8;
const MAX_EXPERTS_PER_RESULT = 300;

export interface ExpertFilter {
  type: ExpertType;
  /** Absent for the whole country. */
  county?: CountyCode;
}

export interface SavedExpertResult {
  filter: ExpertFilter;
  experts: Expert[];
}

/** The most recent result first. They keep the directory readable offline. */
export const savedExpertResultsAtom = createAccountAtom<SavedExpertResult[]>(
  'savedExpertResults',
  [],
);

export function isSameFilter(
  first: ExpertFilter,
  second: ExpertFilter,
): boolean {
  return first.type === second.type && first.county === second.county;
}

/** An empty result only removes the earlier one of its filter. */
export function addSavedResult(
  savedResults: SavedExpertResult[],
  {filter, experts}: SavedExpertResult,
): SavedExpertResult[] {
  return [
    {filter, experts: experts.slice(0, MAX_EXPERTS_PER_RESULT)},
    ...savedResults.filter(result => !isSameFilter(result.filter, filter)),
  ]
    .filter(result => result.experts.length > 0)
    .slice(0, MAX_SAVED_RESULTS);
}
