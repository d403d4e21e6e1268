import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../dev/fakes';
import {createNewParcel, createNewPoint} from '../../../test/itemFixtures';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {createCredentials} from '../../../test/userFixtures';
import {createRuntime} from '../../sync/runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
  await advanceTime(100);
}

async function openSettings({credentials, items} = {}) {
  const {services, device} = createFakeServices({
    state: {isAirplaneMode: true},
  });
  if (credentials) {
    await createRuntime(services).signIn(credentials);
  }
  await renderApp(services, {items});
  await pressControl('button', 'Settings');
  return device;
}

test('signing out offline warns with the number of unsynced items', async () => {
  await openSettings({
    credentials: createCredentials(),
    items: [createNewParcel(), createNewPoint()],
  });

  await pressControl('button', 'Sign out');

  expect(screen.getByText(/^2 items are not synced yet/)).toBeOnTheScreen();
});

test('signing out offline warns of a deletion that the server lacks', async () => {
  const {services} = createFakeServices({state: {isAirplaneMode: true}});
  const runtime = createRuntime(services);
  await runtime.signIn(createCredentials());
  const {items, records} = runtime.account.get();
  const {id} = items.create(createNewParcel());
  records.write({...records.get(id), pendingWrite: null});
  items.delete(id);
  await renderApp(services);
  await pressControl('button', 'Settings');

  await pressControl('button', 'Sign out');

  expect(screen.getByText(/^A deletion is not synced yet/)).toBeOnTheScreen();
});

test('offering to move items on full storage shows the failure', async () => {
  const {services, device} = createFakeServices();
  const runtime = createRuntime(services);
  runtime.account.get().items.create(createNewPoint());
  await runtime.signIn(createCredentials());
  runtime.resolveAnonymousItems({shouldMove: false});
  await renderApp(services);
  await pressControl('button', 'Settings');
  device.setState({isStorageFull: true});

  await pressControl('button', /^1 measurement without an account/);

  expect(screen.getByText(/could not store this/)).toBeOnTheScreen();
});

test('crash reports are off until the user consents', async () => {
  const device = await openSettings();
  expect(device.log.isCrashReportingEnabled).toBe(false);

  await pressControl('switch', /Send crash reports/);

  expect(device.log.isCrashReportingEnabled).toBe(true);
});

test('the chosen language replaces that of the phone', async () => {
  await openSettings();

  await pressControl('button', /^Language/);
  await pressControl('radio', 'Română');

  expect(screen.getByText('Setări')).toBeOnTheScreen();
});

test.each([
  ['moderator', 1],
  ['user', 0],
])('role %s gets %i Moderation rows', async (role, rowCount) => {
  await openSettings({credentials: createCredentials({role})});

  expect(screen.queryAllByText('Moderation')).toHaveLength(rowCount);
});
