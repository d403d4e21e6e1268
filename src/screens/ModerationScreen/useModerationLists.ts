import type {ExpertFilter} from '@/atoms/experts';
import {
  listAllExperts,
  listHiddenParcels,
  listModerationActions,
  listReportedParcels,
  listTownHalls,
  type Expert,
  type ModerationAction,
  type ModerationCase,
  type TownHallEntry,
} from '@/generated';
import {communityQueryKeys} from '@/hooks/communityQueryKeys';
import {useApiClient} from '@/hooks/useApiClient';
import {usePagedQuery} from '@/hooks/usePagedQuery';

const CASE_LOADERS = {reports: listReportedParcels, hidden: listHiddenParcels};

export type CaseListName = keyof typeof CASE_LOADERS;

const getId = (row: {id: string}) => row.id;
const getItemId = (moderationCase: ModerationCase) => moderationCase.itemId;
const getSiruta = (townHall: TownHallEntry) => townHall.siruta;

export function useCaseList(listName: CaseListName) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: communityQueryKeys.cases(listName),
    async fetchPage(offset, signal) {
      const {data} = await CASE_LOADERS[listName]({
        client,
        query: {offset},
        signal,
      });
      return {rows: data.cases, nextOffset: data.nextOffset};
    },
    getKey: getItemId,
  });
}

export function useExpertList(filter: ExpertFilter) {
  const client = useApiClient();
  return usePagedQuery<Expert>({
    queryKey: communityQueryKeys.allExperts(filter),
    async fetchPage(offset, signal) {
      const {data} = await listAllExperts({
        client,
        query: {...filter, offset},
        signal,
      });
      return {rows: data.experts, nextOffset: data.nextOffset};
    },
    getKey: getId,
  });
}

export function useTownHallList(search: string) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: communityQueryKeys.townHalls(search),
    async fetchPage(offset, signal) {
      const {data} = await listTownHalls({
        client,
        query: {search, offset},
        signal,
      });
      return {rows: data.townHalls, nextOffset: data.nextOffset};
    },
    getKey: getSiruta,
    keepsPreviousRows: true,
  });
}

export function useActionList() {
  const client = useApiClient();
  return usePagedQuery<ModerationAction>({
    queryKey: communityQueryKeys.actions,
    async fetchPage(offset, signal) {
      const {data} = await listModerationActions({
        client,
        query: {offset},
        signal,
      });
      return {rows: data.actions, nextOffset: data.nextOffset};
    },
    getKey: getId,
  });
}
