import type {ApiClient} from '@/api/client';
import {getReasonCode} from '@/api/reasonCode';
import * as api from '@/generated';

import {getItemContent, type Item} from './item';
import type {ItemTransport, ItemWrite, WriteResult} from './itemTransport';

/** For requests that carry a batch or a page of items. */
const BULK_TIMEOUT_MS = 60_000;

export function createHttpItemTransport(client: ApiClient): ItemTransport {
  return {
    async pushItems(writes) {
      const {data} = await api.pushItems({
        client,
        body: {items: writes.map(convertToRequestItem)},
        timeout: BULK_TIMEOUT_MS,
      });
      return new Map(
        data.results.map(result => [result.id, convertToResult(result)]),
      );
    },

    async pushDeletion(id, write) {
      try {
        const {data} = await api.deleteItem({
          client,
          path: {id},
          query: {
            deletedAt: write.writtenAt,
            writeId: write.writeId,
            baseWriteId: write.baseWriteId ?? undefined,
            unacknowledgedWriteIds: write.unacknowledgedWriteIds,
          },
        });
        return convertToResult(data);
      } catch (error) {
        if (getReasonCode(error) === 'item_not_found') {
          return {status: 'acknowledged', item: null, isRestored: false};
        }
        throw error;
      }
    },

    async pullChanges(cursor) {
      const {data} = await api.pullItems({
        client,
        query: {cursor},
        timeout: BULK_TIMEOUT_MS,
      });
      return {
        items: data.items.map(convertToItem),
        deletedIds: data.deletions.map(({id}) => id),
        cursor: data.cursor,
        hasMore: data.hasMore,
      };
    },
  };
}

function convertToRequestItem({item, write}: ItemWrite): api.ItemWrite {
  return {
    ...getItemContent(item),
    id: item.id,
    writeId: write.writeId,
    baseWriteId: write.baseWriteId,
    unacknowledgedWriteIds: write.unacknowledgedWriteIds,
    pickedSiruta: item.isCityPicked ? item.siruta : null,
    updatedAt: item.updatedAt,
  };
}

function convertToResult(result: api.WriteResult): WriteResult {
  if (result.status === 'rejected') {
    return {status: 'rejected', code: result.code ?? 'unknown'};
  }
  return {
    status: 'acknowledged',
    item: result.item ? convertToItem(result.item) : null,
    isRestored: result.isRestored ?? false,
  };
}

function convertToItem({
  ownerId: _ownerId,
  revision: _revision,
  ...item
}: api.Item): Item {
  return item;
}
