import {useMutation, useQueryClient} from '@tanstack/react-query';

import type {ApiClient} from '@/api/client';

import {communityQueryKeys} from './communityQueryKeys';
import {useApiClient} from './useApiClient';

/**
 * Runs a moderator's action and reloads every list that it can change. That
 * happens after a refusal too, which means that another moderator acted first.
 */
export function useModerationMutation<Variables>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<unknown>,
) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const {moderation, experts, publicParcels} = communityQueryKeys;

  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(client, variables),
    onSettled: () =>
      Promise.all(
        [moderation, experts, publicParcels].map(queryKey =>
          queryClient.invalidateQueries({queryKey}),
        ),
      ),
  });
}
