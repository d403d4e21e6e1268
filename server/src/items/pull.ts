import type {Queryable} from '../database/pool';
import {listChanges, listChangeSizes} from './repository';
import type {ItemPage} from './schemas';

export const CHANGES_PER_PAGE = 200;
/** About 1 MB of JSON. It exceeds the vertex limit of an item, so every page makes progress. */
const VERTICES_PER_PAGE = 5_000;

/** The cursor is the last revision that the phone has received. */
export async function pullItems(
  database: Queryable,
  ownerId: string,
  cursor = '',
): Promise<ItemPage> {
  const afterRevision = Number(cursor);
  const sizes = await listChangeSizes(
    database,
    ownerId,
    afterRevision,
    CHANGES_PER_PAGE + 1,
  );
  if (sizes.length === 0) {
    return {
      items: [],
      deletions: [],
      cursor: String(afterRevision),
      hasMore: false,
    };
  }

  let lastRevision = afterRevision;
  let vertexCount = 0;
  for (const size of sizes.slice(0, CHANGES_PER_PAGE)) {
    vertexCount += size.vertexCount;
    if (vertexCount > VERTICES_PER_PAGE) {
      break;
    }
    lastRevision = size.revision;
  }

  // An item that changes between the queries gets a higher revision and arrives in a later page.
  const changes = await listChanges(
    database,
    ownerId,
    afterRevision,
    lastRevision,
  );
  return {
    ...changes,
    cursor: String(lastRevision),
    hasMore: lastRevision !== sizes.at(-1)?.revision,
  };
}
