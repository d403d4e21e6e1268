import {createNewParcel} from '../../test/itemFixtures';
import {createRuntimeServices} from '../../test/runtimeServices';
import {ReasonError} from '../api/reasonCode';
import {openAccountData} from './accountData';
import {ConflictLog} from './conflictLog';
import {ItemStore} from './itemStore';
import type {ItemTransport, ItemWrite, WriteResult} from './itemTransport';
import {SyncEngine} from './syncEngine';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const acknowledgeWrites = async (writes: ItemWrite[]) =>
  new Map<string, WriteResult>(
    writes.map(({item}) => [
      item.id,
      {status: 'acknowledged', item, isRestored: false},
    ]),
  );

const failRequest = () =>
  Promise.reject(new ReasonError('service_unavailable'));

async function startEngine() {
  const {services, device} = createRuntimeServices();
  const {records, syncStorage: storage} = openAccountData(services, 'user');
  const items = new ItemStore(records);
  const transport = {
    pushItems: jest.fn(acknowledgeWrites),
    pushDeletion: jest.fn(),
    pullChanges: jest.fn(async () => ({
      items: [],
      deletedIds: [],
      cursor: '0',
      hasMore: false,
    })),
  } satisfies ItemTransport;
  const conflicts = new ConflictLog(storage);
  const engine = new SyncEngine({
    ...services,
    context: {conflicts, items, records, storage, transport},
    isAuthorized: () => true,
  });
  engine.start();
  await jest.advanceTimersByTimeAsync(0);
  transport.pullChanges.mockClear();
  return {device, engine, items, transport};
}

async function startFailingEngine() {
  const started = await startEngine();
  started.transport.pushItems.mockImplementation(failRequest);
  const {id} = started.items.create(createNewParcel());
  return {...started, id};
}

describe('automatic sync', () => {
  it('runs after a write', async () => {
    const {items} = await startEngine();

    const {id} = items.create(createNewParcel());
    await jest.advanceTimersByTimeAsync(0);

    expect(items.get(id)?.syncState).toBe('synced');
  });

  it('waits while offline, and runs on reconnect', async () => {
    const {device, items} = await startEngine();
    device.setState({isAirplaneMode: true});
    const {id} = items.create(createNewParcel());
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(items.get(id)?.syncState).toBe('local');

    device.setState({isAirplaneMode: false});
    await jest.advanceTimersByTimeAsync(0);

    expect(items.get(id)?.syncState).toBe('synced');
  });

  it('runs on a return to the foreground', async () => {
    const {device, transport} = await startEngine();

    device.setState({isForeground: false});
    device.setState({isForeground: true});
    await jest.advanceTimersByTimeAsync(0);

    expect(transport.pullChanges).toHaveBeenCalledTimes(1);
  });

  it('runs again for a write made during a run', async () => {
    const {items, transport} = await startEngine();
    const item = items.create(createNewParcel());
    transport.pushItems.mockImplementationOnce(async writes => {
      items.update(item, {name: 'Meadow'});
      await new Promise(resolve => setTimeout(resolve, 100));
      return acknowledgeWrites(writes);
    });

    await jest.advanceTimersByTimeAsync(100);

    expect(items.list()).toMatchObject([{name: 'Meadow', syncState: 'synced'}]);
  });

  it('ends with stop', async () => {
    const {engine, transport} = await startFailingEngine();
    await jest.advanceTimersByTimeAsync(0);

    engine.stop();
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(transport.pushItems).toHaveBeenCalledTimes(1);
  });
});

describe('failures while online', () => {
  it('are retried after growing delays of at most 5 minutes', async () => {
    const {transport} = await startFailingEngine();
    const attemptTimesMs: number[] = [];
    transport.pushItems.mockImplementation(() => {
      attemptTimesMs.push(Date.now());
      return failRequest();
    });

    await jest.advanceTimersByTimeAsync(3_600_000);

    const delaysMs = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - attemptTimesMs[index]!);
    expect(delaysMs[0]).toBeLessThanOrEqual(2_000);
    expect(delaysMs[5]).toBeGreaterThanOrEqual(48_000);
    expect(Math.max(...delaysMs)).toBeLessThanOrEqual(300_000);
  });

  it('mark the item as error, with the reason, only when they repeat', async () => {
    const {id, items} = await startFailingEngine();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(items.get(id)?.syncState).toBe('local');

    await jest.advanceTimersByTimeAsync(4_000);

    expect(items.get(id)).toMatchObject({
      syncState: 'error',
      syncErrorCode: 'service_unavailable',
    });
  });

  it('leave the item local once the phone is offline', async () => {
    const {device, id, items} = await startFailingEngine();
    await jest.advanceTimersByTimeAsync(60_000);

    device.setState({isAirplaneMode: true});

    expect(items.get(id)?.syncState).toBe('local');
  });

  it('are retried at once on Retry', async () => {
    const {engine, id, items, transport} = await startFailingEngine();
    await jest.advanceTimersByTimeAsync(600_000);
    transport.pushItems.mockImplementation(acknowledgeWrites);

    engine.retry(id);
    await jest.advanceTimersByTimeAsync(0);

    expect(items.get(id)?.syncState).toBe('synced');
    expect(engine.errorCode.get()).toBeNull();
  });
});

it('sends a rejected item again only on Retry', async () => {
  const {engine, items, transport} = await startEngine();
  const {id} = items.create(createNewParcel());
  transport.pushItems.mockResolvedValueOnce(
    new Map([[id, {status: 'rejected', code: 'item_limit_reached'}]]),
  );
  await jest.advanceTimersByTimeAsync(0);
  await engine.syncNow();
  expect(items.get(id)?.syncErrorCode).toBe('item_limit_reached');

  engine.retry(id);
  await jest.advanceTimersByTimeAsync(0);

  expect(items.get(id)?.syncState).toBe('synced');
});

it('splits large items over several batches', async () => {
  const {items, transport} = await startEngine();
  const [vertex] = createNewParcel().vertices;
  const vertices = Array.from({length: 2_000}, () => vertex!);
  items.create(createNewParcel({vertices}));
  items.create(createNewParcel({vertices}));

  await jest.advanceTimersByTimeAsync(0);

  expect(
    transport.pushItems.mock.calls.map(([writes]) => writes.length),
  ).toEqual([1, 1]);
});

it('runs a task after the push, and retries it when it fails', async () => {
  const {engine, items} = await startEngine();
  const {id} = items.create(createNewParcel());
  const observedStates: unknown[] = [];
  engine.addTask(async () => {
    observedStates.push(items.get(id)?.syncState);
    if (observedStates.length === 1) {
      await failRequest();
    }
  });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(observedStates).toEqual(['synced', 'synced']);
});
