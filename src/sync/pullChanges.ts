import type {Item} from './item';
import type {SyncContext} from './syncContext';

const STATE_KEY = 'pull';

interface PullState {
  cursor?: string;
  /** Conflict copies that arrive with the first pull are not news. */
  isFirstPullComplete: boolean;
}

/**
 * Applies the server's changes page by page. A record with a pending write is
 * left alone: the response to its push carries the server's version.
 */
export async function pullChanges(context: SyncContext): Promise<void> {
  const {records, storage, transport} = context;
  let state = storage.read<PullState>(STATE_KEY) ?? {
    isFirstPullComplete: false,
  };
  let hasMore = true;
  while (hasMore) {
    const page = await transport.pullChanges(state.cursor);
    records.runBatch(() => {
      page.items.forEach(item => applyItem(context, item, state));
      page.deletedIds
        .filter(id => !records.get(id)?.pendingWrite)
        .forEach(id => records.remove(id));
    });
    hasMore = page.hasMore;
    state = {
      cursor: page.cursor,
      isFirstPullComplete: state.isFirstPullComplete || !hasMore,
    };
    storage.write(STATE_KEY, state);
  }
}

function applyItem(
  {conflicts, records}: SyncContext,
  item: Item,
  {isFirstPullComplete}: PullState,
): void {
  const record = records.get(item.id);
  if (
    record?.pendingWrite ||
    JSON.stringify(record?.item) === JSON.stringify(item)
  ) {
    return;
  }
  if (!record && item.conflictOfId && isFirstPullComplete) {
    conflicts.add({outcome: 'copied', itemId: item.id, itemName: item.name});
  }
  records.write({id: item.id, item, pendingWrite: null});
}
