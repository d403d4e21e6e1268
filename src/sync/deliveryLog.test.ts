import {createMemoryStorage} from '../../dev/fakes';
import type {Delivery} from '../generated';
import {DeliveryLog} from './deliveryLog';
import {JsonStorage} from './storage';

function createDelivery(id: string, itemId: string): Delivery {
  const createdAt = '2026-05-04T08:00:00.000Z';
  return {id, itemId, status: 'queued', createdAt} as Delivery;
}

function openLog() {
  const log = new DeliveryLog(new JsonStorage(createMemoryStorage(), ''));
  log.merge([createDelivery('a', 'item-1'), createDelivery('b', 'item-2')]);
  return {log, listIds: () => log.deliveries.get().map(({id}) => id)};
}

it('drops a delivery that the server has erased with its item', () => {
  const {log, listIds} = openLog();

  log.startRefresh()([createDelivery('b', 'item-2')]);

  expect(listIds()).toEqual(['b']);
});

it('keeps the deliveries of other items when one item is refreshed', () => {
  const {log, listIds} = openLog();

  log.startRefresh('item-1')([]);

  expect(listIds()).toEqual(['b']);
});

it('keeps a delivery that was accepted while the list was loading', () => {
  const {log, listIds} = openLog();
  const completeRefresh = log.startRefresh();

  log.merge([createDelivery('c', 'item-1')]);
  completeRefresh([]);

  expect(listIds()).toEqual(['c']);
});
