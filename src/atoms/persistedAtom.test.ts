import {createRuntimeServices} from '../../test/runtimeServices';
import {createCredentials} from '../../test/userFixtures';
import {createRuntime} from '../sync/runtime';
import {createAccountAtom, createDeviceAtom} from './persistedAtom';
import {createAtomStore} from './runtime';

const deviceAtom = createDeviceAtom('count', 0);
const accountAtom = createAccountAtom('count', 0);

function launchApp({services, device} = createRuntimeServices()) {
  const runtime = createRuntime(services);
  return {services, device, runtime, store: createAtomStore(runtime)};
}

it('reads the stored value after a restart', () => {
  const app = launchApp();

  app.store.set(deviceAtom, count => count + 1);

  expect(launchApp(app).store.get(deviceAtom)).toBe(1);
});

it('keeps the previous value when the write fails', () => {
  const {device, store} = launchApp();
  device.setState({isStorageFull: true});

  expect(() => store.set(deviceAtom, 1)).toThrow('storage_failed');
  expect(store.get(deviceAtom)).toBe(0);
});

it('shows an account value to its own account only', async () => {
  const {runtime, store} = launchApp();
  const credentials = createCredentials();
  await runtime.signIn(credentials);
  store.set(accountAtom, 1);

  await runtime.signIn(createCredentials());
  expect(store.get(accountAtom)).toBe(0);

  await runtime.signIn(credentials);
  expect(store.get(accountAtom)).toBe(1);
});

it('moves a value set without an account into the account', async () => {
  const {runtime, store} = launchApp();
  store.set(accountAtom, 1);

  await runtime.signIn(createCredentials());
  expect(store.get(accountAtom)).toBe(1);

  await runtime.signOut();
  expect(store.get(accountAtom)).toBe(0);
});
