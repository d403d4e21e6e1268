import {randomUUID} from 'node:crypto';

import {createItemWrite} from '../../dev/itemWrites';
import type {
  Item,
  ItemPage,
  ItemWrite,
  WriteResult,
} from '../../src/items/schemas';
import type {TestUser} from './users';

export * from '../../dev/itemWrites';

export async function pushWrite(
  user: TestUser,
  write: object,
): Promise<WriteResult> {
  const response = await user.api
    .put('/items')
    .send({items: [write]})
    .expect(200);
  return response.body.results[0];
}

export async function pullPage(user: TestUser, cursor = ''): Promise<ItemPage> {
  const response = await user.api.get('/items').query({cursor}).expect(200);
  return response.body;
}

async function saveWrite(user: TestUser, write: ItemWrite): Promise<Item> {
  const result = await pushWrite(user, write);
  if (result.status !== 'applied' || !result.item) {
    throw new Error(
      `Expected status applied, got ${result.status} with code ${result.code}`,
    );
  }
  return result.item;
}

/** A write that was edited from `item`. */
export function createEdit(
  item: Item | ItemWrite,
  changes: Partial<ItemWrite> = {},
): ItemWrite {
  return createItemWrite({
    ...item,
    writeId: randomUUID(),
    baseWriteId: item.writeId,
    updatedAt: new Date().toISOString(),
    ...changes,
  });
}

export function createItem(
  user: TestUser,
  overrides: Partial<ItemWrite> = {},
): Promise<Item> {
  return saveWrite(user, createItemWrite(overrides));
}

export function updateItem(
  user: TestUser,
  item: Item,
  changes: Partial<ItemWrite>,
): Promise<Item> {
  return saveWrite(user, createEdit(item, changes));
}
