import {match} from 'ts-pattern';

import type {ApiClient} from '@/api/client';
import type {ReasonCode} from '@/api/reasonCode';
import {
  mailRequestPdf,
  shareItem,
  submitItem,
  type Delivery,
  type PdfRequest,
  type ShareRequest,
  type SubmissionRequest,
} from '@/generated';

type Fields<Request> = Omit<Request, 'id' | 'writeId'>;

export type OutboxRequest =
  | {type: 'share'; fields: Fields<ShareRequest>}
  | {type: 'submission'; fields: Fields<SubmissionRequest>}
  | {type: 'pdf'; fields: Fields<PdfRequest>};

/** A request that the server has not accepted yet. */
export interface OutboxEntry {
  /** The idempotency key, and the ID of the resulting delivery. */
  id: string;
  itemId: string;
  /** The item version that the user reviewed. */
  writeId: string;
  /** That version's `serializeMailedContent`. */
  reviewedContent: string;
  cityName: string | null;
  countyCode: string | null;
  request: OutboxRequest;
  createdAt: string;
  /** True after an attempt that got no answer: the server may have the request. */
  isOutcomeUnknown: boolean;
  /** Why the server refused it. A refused entry waits for the user. */
  failureCode: ReasonCode | null;
}

export async function postOutboxEntry(
  client: ApiClient,
  {id, itemId, writeId, request}: OutboxEntry,
): Promise<Delivery> {
  const options = {client, path: {id: itemId}};
  const {data} = await match(request)
    .with({type: 'share'}, ({fields}) =>
      shareItem({...options, body: {...fields, id, writeId}}),
    )
    .with({type: 'submission'}, ({fields}) =>
      submitItem({...options, body: {...fields, id, writeId}}),
    )
    .with({type: 'pdf'}, ({fields}) =>
      mailRequestPdf({...options, body: {...fields, id, writeId}}),
    )
    .exhaustive();
  return data;
}
