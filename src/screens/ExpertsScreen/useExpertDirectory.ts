import {COUNTY_CODES} from '@hotar/core';
import {useAtom} from 'jotai';
import {useEffect, useState} from 'react';

import {
  addSavedResult,
  isSameFilter,
  savedExpertResultsAtom,
  type ExpertFilter,
} from '@/atoms/experts';
import {listExperts, type Expert} from '@/generated';
import {communityQueryKeys} from '@/hooks/communityQueryKeys';
import {useApiClient} from '@/hooks/useApiClient';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLatestParcel} from '@/hooks/useLatestParcel';
import {usePagedQuery} from '@/hooks/usePagedQuery';
import {useServices} from '@/services';

const getExpertKey = (expert: Expert) => expert.id;

export function useExpertDirectory() {
  const client = useApiClient();
  const {crashReporter} = useServices();
  const isOnline = useIsOnline();
  const latestParcel = useLatestParcel();
  const [savedResults, setSavedResults] = useAtom(savedExpertResultsAtom);

  // Offline, only a saved filter has anything to show.
  const [filter, setFilter] = useState<ExpertFilter>(
    (!isOnline && savedResults[0]?.filter) || {
      type: 'surveyor',
      county: COUNTY_CODES.find(code => code === latestParcel?.countyCode),
    },
  );

  const list = usePagedQuery({
    queryKey: communityQueryKeys.activeExperts(filter),
    async fetchPage(offset, signal) {
      const {data} = await listExperts({
        client,
        query: {...filter, offset},
        signal,
      });
      return {rows: data.experts, nextOffset: data.nextOffset};
    },
    getKey: getExpertKey,
  });

  const experts = list.rows;
  useEffect(() => {
    if (!experts) {
      return;
    }
    try {
      setSavedResults(results => addSavedResult(results, {filter, experts}));
    } catch (error) {
      // Full storage costs only the offline copy; the loaded list stays usable.
      crashReporter.recordError(error);
    }
  }, [filter, experts, setSavedResults, crashReporter]);

  const savedResult = savedResults.find(result =>
    isSameFilter(result.filter, filter),
  );
  return {
    filter,
    setFilter,
    list: {...list, rows: experts ?? savedResult?.experts},
  };
}
