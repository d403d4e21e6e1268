import {convertToLatLon, type Stereo70Point} from '@hotar/core';
import {act, fireEvent, screen} from '@testing-library/react-native';
import type {AxiosAdapter} from 'axios';

import {A} from '../core/test/fixtures';
import {createFakeServices} from '../dev/fakes';
import type {DeviceState} from '../dev/fakes/deviceState';
import {DraftStore} from '../src/sync/draftStore';
import {createRuntime} from '../src/sync/runtime';
import {advanceTime, renderApp} from './renderApp';

export const getButton = (name: string | RegExp) =>
  screen.getAllByRole('button', {name}).at(-1)!;

/** The two steps let a sheet or a new screen appear. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(getButton(name));
  await advanceTime(0);
  await advanceTime(100);
}

export async function runAction(action: () => void) {
  act(action);
  await advanceTime(0);
}

/** Opens the app on the Map, standing at `A`, and returns the user's actions in the field. */
export async function startFieldSession({
  state = {} as Partial<DeviceState>,
  items = [],
  httpAdapter = undefined as AxiosAdapter | undefined,
} = {}) {
  const {services, device} = createFakeServices({
    state: {position: convertToLatLon(A), ...state},
    httpAdapter,
  });
  await renderApp(services, {items});

  const standAt = (point: Stereo70Point) =>
    runAction(() => device.setPosition(convertToLatLon(point)));
  const tapMap = (point: Stereo70Point) =>
    runAction(() => device.map.press(convertToLatLon(point)));

  // These read the storage as a new launch would.
  const readAccount = () => createRuntime(services).account.get();
  const readDrafts = () => new DraftStore(readAccount().storage).get();

  return {
    device,
    standAt,
    tapMap,
    setState: (changes: Partial<DeviceState>) =>
      runAction(() => device.setState(changes)),
    /** Stands at each point and taps it. Digitize must be on. */
    async digitizeVertices(...points: Stereo70Point[]) {
      for (const point of points) {
        await standAt(point);
        await tapMap(point);
      }
    },
    async recordVertex(point: Stereo70Point) {
      await standAt(point);
      await pressButton('Record GPS');
      await advanceTime(10_000);
    },
    async restartApp() {
      screen.unmount();
      await renderApp(services);
    },
    readDrafts,
    readVertices: () => readDrafts()[0]?.vertices ?? [],
    readItems: () => readAccount().items.list(),
  };
}
