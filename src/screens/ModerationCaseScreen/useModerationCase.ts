import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {ApiClient} from '@/api/client';
import {getReasonCode} from '@/api/reasonCode';
import {
  dismissReport,
  getModerationCase,
  hideReportedParcel,
  restoreParcel,
} from '@/generated';
import {communityQueryKeys} from '@/hooks/communityQueryKeys';
import {useApiClient} from '@/hooks/useApiClient';
import {useModerationMutation} from '@/hooks/useModerationMutation';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';

export type Decision =
  | {type: 'dismiss'; reportIds: string[]}
  | {type: 'hide'; reportId: string}
  | {type: 'restore'; itemId: string};

const RESULT_TEXT_KEYS = {
  dismiss: 'dismissed',
  hide: 'hidden',
  restore: 'restored',
} as const;

async function sendDecision(client: ApiClient, decision: Decision) {
  if (decision.type === 'hide') {
    await hideReportedParcel({client, path: {id: decision.reportId}});
  } else if (decision.type === 'restore') {
    await restoreParcel({client, path: {id: decision.itemId}});
  } else {
    for (const id of decision.reportIds) {
      await dismissReport({client, path: {id}});
    }
  }
}

export function useModerationCase(itemId: string) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const client = useApiClient();
  const {showToast} = useToast();
  const mutation = useModerationMutation(sendDecision);
  const query = useQuery({
    queryKey: communityQueryKeys.moderationCase(itemId),
    queryFn: async ({signal}) =>
      (await getModerationCase({client, path: {id: itemId}, signal})).data
        .moderationCase,
    gcTime: 0,
  });

  /** Returns to the list, unless reports remain open. */
  function applyDecision(decision: Decision) {
    const hasRemainingReports =
      decision.type === 'dismiss' &&
      decision.reportIds.length < (query.data?.reports.length ?? 0);
    mutation.mutate(decision, {
      onSuccess() {
        showToast(
          t(`community.moderation.cases.${RESULT_TEXT_KEYS[decision.type]}`),
        );
        if (!hasRemainingReports) {
          navigation.goBack();
        }
      },
    });
  }

  return {
    query,
    applyDecision,
    pendingType: mutation.isPending ? mutation.variables.type : null,
    decisionReasonCode: mutation.error && getReasonCode(mutation.error),
  };
}
