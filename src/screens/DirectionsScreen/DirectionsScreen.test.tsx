import {convertToLatLon} from '@hotar/core';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {createFakeServices} from '../../../dev/fakes';
import {advanceTime, renderApp} from '../../../test/renderApp';

/** In Timișoara, where grid north is 357.3° true and the declination is about 6°. */
const START = {x70: 479134, y70: 205238};
const getPositionNorthOfStart = (northM: number) =>
  convertToLatLon({...START, x70: START.x70 + northM});

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-15T10:00:00Z')}));
afterEach(() => jest.useRealTimers());

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(0);
  await advanceTime(100);
}

/** Opens Directions to a point 100 m along +X. */
async function openDirections(headingDeg: number | null) {
  const {services, device} = createFakeServices({
    state: {position: getPositionNorthOfStart(0), headingDeg},
  });
  await renderApp(services);
  device.log.clipboardText = `${START.x70 + 100} ${START.y70}`;
  for (const name of ['Find', 'Paste', 'Go']) {
    await pressButton(name);
  }
  await advanceTime(7000);
  return device;
}

test('shows the true bearing', async () => {
  await openDirections(0);

  expect(screen.getByText('Walk north · 357°')).toBeOnTheScreen();
});

test('corrects the compass by the declination', async () => {
  // The target is 20° to the left of this magnetic heading, and 26° to the left of the true one.
  await openDirections(17.3);

  expect(
    screen.getByRole('img', {name: '100 m, ahead to your left, north'}),
  ).toBeOnTheScreen();
});

test('is north-up without a compass, and follows the course while walking', async () => {
  const device = await openDirections(null);
  expect(screen.getByText(/north is up/)).toBeOnTheScreen();

  act(() => device.walk([getPositionNorthOfStart(-50)]));
  await advanceTime(2000);

  expect(
    screen.getByRole('img', {name: /behind you, north$/}),
  ).toBeOnTheScreen();
});

test('speaks the distance and direction at intervals while walking', async () => {
  const device = await openDirections(90);
  announce.mockClear();

  act(() => device.walk([getPositionNorthOfStart(80)]));
  for (let second = 0; second < 14; second++) {
    await advanceTime(1000);
  }

  expect(announce.mock.calls).toEqual([
    [expect.stringMatching(/^9\d m, .+, north$/)],
    [expect.stringMatching(/^8\d m, .+, north$/)],
  ]);
});

test('speaks the arrival at once', async () => {
  const device = await openDirections(0);

  act(() => device.setPosition(getPositionNorthOfStart(98)));

  expect(announce).toHaveBeenLastCalledWith('Reached: Destination');
});
