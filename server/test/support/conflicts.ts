import type {Item} from '../../src/items/schemas';
import {createItem, pullPage} from './items';
import type {TestUser} from './users';

const BASE_TIME = '2026-05-01T10:00:00.000Z';
export const EARLIER_TIME = '2026-05-01T11:00:00.000Z';
export const LATER_TIME = '2026-05-01T12:00:00.000Z';
export const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

/** The public version that both phones hold. */
export function createBaseItem(user: TestUser): Promise<Item> {
  return createItem(user, {
    name: 'Base',
    visibility: 'public',
    updatedAt: BASE_TIME,
  });
}

/** Summarizes the user's items as `name (visibility)`, and marks the conflict copies of `base`. */
export async function describeItems(
  user: TestUser,
  base: Item,
): Promise<string[]> {
  const {items} = await pullPage(user);
  return items
    .map(
      item =>
        `${item.conflictOfId === base.id ? 'copy of ' : ''}${item.name} (${item.visibility})`,
    )
    .sort();
}
