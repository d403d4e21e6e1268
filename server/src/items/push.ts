import {setImmediate} from 'node:timers/promises';

import {resolveCities, type CityMatch} from '../cities/repository';
import {runInTransaction, type Pool} from '../database/pool';
import {ApiError} from '../http/errors';
import {parseInput} from '../http/input';
import {ChangeSet} from './changeSet';
import {clampTimestamp, resolveWrite} from './conflicts';
import {
  deriveGeometry,
  formatWkt,
  haveSamePositions,
  type ItemGeometry,
} from './geometry';
import type {StoredItem} from './repository';
import {itemWriteSchema, type ItemWrite, type WriteResult} from './schemas';

type ValidWrite = Omit<ItemWrite, 'vertices'> & ItemGeometry;

/** Above this many vertices, validation yields to other requests after the item. */
const LARGE_ITEM_VERTEX_COUNT = 100;

function validateWrite(input: {id: string}): ValidWrite | WriteResult {
  try {
    const write = parseInput(itemWriteSchema, input);
    return {...write, ...deriveGeometry(write)};
  } catch (error) {
    if (error instanceof ApiError) {
      return {id: input.id, status: 'rejected', code: error.code};
    }
    throw error;
  }
}

function isValidWrite(entry: ValidWrite | WriteResult): entry is ValidWrite {
  return 'writeId' in entry;
}

function chooseCity(
  write: ValidWrite,
  match: CityMatch | undefined,
  current: StoredItem | undefined,
) {
  const keepsPickedCity =
    !match?.isCityPicked &&
    current?.isCityPicked &&
    haveSamePositions(current.vertices, write.vertices);
  const city = keepsPickedCity ? current : match;
  return {
    siruta: city?.siruta ?? null,
    cityName: city?.cityName ?? null,
    countyCode: city?.countyCode ?? null,
    isCityPicked: city?.isCityPicked ?? false,
  };
}

function applyWrite(
  changeSet: ChangeSet,
  write: ValidWrite,
  cityMatch: CityMatch | undefined,
  now: Date,
): WriteResult {
  const {baseWriteId, unacknowledgedWriteIds, pickedSiruta, ...content} = write;
  const {id, writeId} = write;
  const state = changeSet.getState(id);
  if (!state) {
    return {id, status: 'rejected', code: 'item_not_found'};
  }
  if (changeSet.isWriteRecorded({itemId: id, writeId})) {
    return {
      id,
      status: state.item?.contentWriteId === writeId ? 'applied' : 'superseded',
    };
  }

  const hiddenReason = (state.item ?? state.deletion)?.hiddenReason ?? null;
  const incoming: StoredItem = {
    ...content,
    ...chooseCity(write, cityMatch, state.item),
    ownerId: changeSet.ownerId,
    revision: 0,
    contentWriteId: writeId,
    conflictOfId: null,
    hidden: hiddenReason !== null,
    hiddenReason,
    updatedAt: clampTimestamp(write.updatedAt, now),
  };
  const ancestorWriteIds = [baseWriteId, ...unacknowledgedWriteIds].filter(
    ancestorId => ancestorId !== null,
  );
  const resolution = resolveWrite(state, incoming, ancestorWriteIds);
  if (changeSet.exceedsItemLimit(resolution)) {
    return {id, status: 'rejected', code: 'item_limit_reached'};
  }
  changeSet.applyResolution(resolution);
  changeSet.recordWrites(id, [writeId, ...unacknowledgedWriteIds]);
  const isRestored = state.deletion && resolution.status === 'applied';
  return {id, status: resolution.status, ...(isRestored && {isRestored})};
}

/** Applies the valid `inputs` in one transaction and returns one result for each input, in order. */
export async function pushItems(
  pool: Pool,
  ownerId: string,
  inputs: {id: string}[],
): Promise<WriteResult[]> {
  const entries: (ValidWrite | WriteResult)[] = [];
  for (const input of inputs) {
    const entry = validateWrite(input);
    entries.push(entry);
    if (
      isValidWrite(entry) &&
      entry.vertices.length > LARGE_ITEM_VERTEX_COUNT
    ) {
      await setImmediate();
    }
  }
  const writes = entries.filter(isValidWrite);

  return runInTransaction(pool, async transaction => {
    const writeKeys = writes.map(write => ({
      itemId: write.id,
      writeId: write.writeId,
    }));
    const changeSet = await ChangeSet.load(transaction, ownerId, writeKeys);
    const cityMatches = await resolveCities(
      transaction,
      writes.map(({vertices, pickedSiruta}) => ({
        wkt: formatWkt(vertices),
        pickedSiruta,
      })),
    );
    const now = new Date();
    const results = entries.map(entry =>
      isValidWrite(entry)
        ? applyWrite(changeSet, entry, cityMatches[writes.indexOf(entry)], now)
        : entry,
    );
    await changeSet.save();
    return results.map(result =>
      result.status === 'rejected'
        ? result
        : {...result, item: changeSet.getItem(result.id)},
    );
  });
}
