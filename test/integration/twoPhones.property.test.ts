import fc from 'fast-check';

import {createPhonePair} from './support/phone';
import {useServer} from './support/server';
import {Simulation, type Action, type UserAction} from './support/simulation';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1970);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 30);
const TIMEOUT_MS = RUN_COUNT * 20_000;
const DAY_MS = 24 * 60 * 60 * 1000;

const server = useServer();

const phoneIndex = fc.constantFrom(0, 1);
const itemIndex = fc.nat({max: 3});
const createAction = <Type extends string, Fields>(
  type: Type,
  fields: {[Name in keyof Fields]: fc.Arbitrary<Fields[Name]>},
) =>
  fc
    .tuple(phoneIndex, fc.record(fields))
    .map(([index, values]) => ({type, phoneIndex: index, ...values}));

const directAction = fc.oneof(
  {weight: 1, arbitrary: createAction('create', {})},
  {
    weight: 5,
    arbitrary: createAction('edit', {itemIndex, isPublic: fc.boolean()}),
  },
  {weight: 2, arbitrary: createAction('delete', {itemIndex})},
);

const anyUserAction = fc.oneof(
  {weight: 8, arbitrary: directAction},
  {weight: 1, arbitrary: createAction('openForm', {itemIndex})},
  {weight: 1, arbitrary: createAction('saveForm', {})},
);

const fault = fc.constantFrom(
  'none',
  'droppedRequest',
  'delayedRequest',
  'lostResponse',
  'truncatedResponse',
  'fullStorage',
  'restart',
);

const addSyncActions = (userAction: fc.Arbitrary<UserAction>) =>
  fc.oneof(
    {weight: 8, arbitrary: userAction},
    {weight: 3, arbitrary: createAction('sync', {requests: fc.constant([])})},
    {
      weight: 4,
      arbitrary: createAction('sync', {
        requests: fc.array(
          fc.record({fault, actionInFlight: fc.option(userAction, {freq: 2})}),
          {minLength: 1, maxLength: 3},
        ),
      }),
    },
    {weight: 1, arbitrary: createAction('restart', {})},
    {weight: 1, arbitrary: createAction('deliverDelayedRequest', {})},
  );

const clockAction = createAction('setClock', {
  skewMs: fc.constantFrom(0, -DAY_MS, DAY_MS, -365 * DAY_MS, 365 * DAY_MS),
});

const addClockActions = (action: fc.Arbitrary<Action>) =>
  fc.oneof({weight: 8, arbitrary: action}, {weight: 1, arbitrary: clockAction});

async function simulateActions(
  actions: Action[],
  {isSinglePhone = false} = {},
): Promise<Simulation> {
  const [first, second] = await createPhonePair(server.apiUrl);
  const simulation = new Simulation([first, isSinglePhone ? first : second]);
  await simulation.run([
    {type: 'create', phoneIndex: 0},
    {type: 'create', phoneIndex: 0},
    {type: 'sync', phoneIndex: 0, requests: []},
    {type: 'sync', phoneIndex: 1, requests: []},
    ...actions,
  ]);
  await simulation.settle();
  return simulation;
}

async function expectConvergence({phones: [first, second]}: Simulation) {
  const serverItems = await first.fetchServerItems();
  const describeVersions = (items: {id: string; writeId: string}[]) =>
    items.map(({id, writeId}) => `${id} ${writeId}`).sort();

  expect(first.items.list()).toEqual(second.items.list());
  expect(describeVersions(first.items.list())).toEqual(
    describeVersions(serverItems),
  );
  expect(first.account.records.listPending()).toEqual([]);
  expect(second.account.records.listPending()).toEqual([]);
}

/** Every save has a name of its own, by which its content is recognised. */
function expectNoLostEdit({phones: [phone], history}: Simulation) {
  const replacedNames = history.replacements.map(({name}) => name);
  const expectedNames = [...history.saveSteps.keys()].filter(
    name => !replacedNames.includes(name),
  );

  expect(phone.listNames()).toEqual(expect.arrayContaining(expectedNames));
}

/** A deleted item can exist only in a version that its deletion had not seen. */
function expectNoRevertedWrite({phones: [phone], history}: Simulation) {
  const revertedReplacements = history.replacements.filter(
    ({itemId, name}) => phone.items.get(itemId)?.name === name,
  );

  expect(revertedReplacements).toEqual([]);
}

function expectOnlyLaterEditsRestored({phones: [phone], history}: Simulation) {
  for (const {itemId, step} of history.deletions) {
    const item = phone.items.get(itemId);
    if (item) {
      expect(history.saveSteps.get(item.name)).toBeGreaterThan(step);
    }
  }
}

const createActions = (arbitrary: fc.Arbitrary<Action>) =>
  fc.array(arbitrary, {minLength: 1, maxLength: 60, size: 'max'});

it(
  'converges without losing an edit or reverting a write, whatever the clocks say',
  () =>
    fc.assert(
      fc.asyncProperty(
        createActions(addClockActions(addSyncActions(anyUserAction))),
        async actions => {
          const simulation = await simulateActions(actions);
          await expectConvergence(simulation);
          expectNoLostEdit(simulation);
          expectNoRevertedWrite(simulation);
        },
      ),
      {seed: SEED, numRuns: RUN_COUNT},
    ),
  TIMEOUT_MS,
);

it(
  'restores a deleted item only for a later edit, when the clocks agree',
  () =>
    fc.assert(
      fc.asyncProperty(
        createActions(addSyncActions(anyUserAction)),
        async actions => {
          expectOnlyLaterEditsRestored(await simulateActions(actions));
        },
      ),
      {seed: SEED, numRuns: RUN_COUNT},
    ),
  TIMEOUT_MS,
);

it(
  'never puts a single phone in conflict with its own writes',
  () =>
    fc.assert(
      fc.asyncProperty(
        createActions(addClockActions(addSyncActions(directAction))),
        async actions => {
          const {
            phones: [phone],
          } = await simulateActions(actions, {isSinglePhone: true});

          expect(phone.account.conflicts.get()).toEqual([]);
        },
      ),
      {seed: SEED, numRuns: RUN_COUNT},
    ),
  TIMEOUT_MS,
);
