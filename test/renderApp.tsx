import {act, render} from '@testing-library/react-native';

import {App} from '../App';
import {createAtomStore} from '../src/atoms/runtime';
import {hasSeenIntroAtom} from '../src/atoms/intro';
import {createRuntime} from '../src/sync/runtime';

/** Lets promises settle and fake timers run. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Opens the whole app on the Map, with `items` stored. Needs fake timers. */
export async function renderApp(services, {items = []} = {}) {
  const runtime = createRuntime(services);
  createAtomStore(runtime).set(hasSeenIntroAtom, true);
  items.forEach(item => runtime.account.get().items.create(item));
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(100);
}
