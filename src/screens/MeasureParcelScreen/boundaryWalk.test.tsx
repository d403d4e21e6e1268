import {calculateArea, convertToLatLon} from '@hotar/core';
import {screen} from '@testing-library/react-native';

import {A, B, C, createPoint, D} from '../../../core/test/fixtures';
import {createNewParcel, createVertices} from '../../../test/itemFixtures';
import {
  getButton,
  pressButton,
  runAction,
  startFieldSession,
} from '../../../test/measuring';
import {advanceTime} from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const GAP_MESSAGE = /Nothing was recorded between corners/;

async function startWalk() {
  const session = await startFieldSession();
  await pressButton('Measure parcel');
  await pressButton('Walk the boundary');
  await pressButton('Start walking');

  async function walkTo(...points) {
    session.device.walk(points.map(convertToLatLon), 2);
    while (session.device.isWalking()) {
      await advanceTime(1000);
    }
  }
  return {...session, walkTo};
}

it('simplifies a walked loop that passes its starting point', async () => {
  const {walkTo, readVertices} = await startWalk();

  await walkTo(B, C, D, createPoint(-4, 1));
  await pressButton('Finish');

  expect(readVertices().length).toBeLessThanOrEqual(8);
  expect(calculateArea(readVertices()) / 2000).toBeCloseTo(1, 1);
  expect(getButton('Save')).toBeEnabled();
});

it('can be mixed with single vertices', async () => {
  const {walkTo, recordVertex} = await startWalk();
  await walkTo(B);
  await pressButton('Finish');

  await recordVertex(C);
  await recordVertex(D);

  expect(screen.getByText('4 corners')).toBeOnTheScreen();
  expect(screen.getByText('2,000 m²')).toBeOnTheScreen();
});

it('records nothing during a pause', async () => {
  const {walkTo, readVertices} = await startWalk();

  await pressButton('Pause');
  await walkTo(createPoint(20, 10), createPoint(0, 20));
  await pressButton('Resume');

  expect(readVertices()).toHaveLength(2);
  expect(screen.queryByText(GAP_MESSAGE)).toBeNull();
});

it.each([
  ['a poor fix', {...convertToLatLon(createPoint(4, 0)), accuracyM: 40}],
  ['a position jump', convertToLatLon(createPoint(300, 0))],
])('skips %s', async (_, fix) => {
  const {device, readVertices} = await startWalk();

  await runAction(() => device.emitFix(fix));

  expect(readVertices()).toMatchObject([{x70: expect.closeTo(A.x70)}]);
});

it('shows the gap after the app was in the background, until the user accepts it', async () => {
  const {setState, walkTo} = await startWalk();
  await setState({isForeground: false});
  await walkTo(B);

  await setState({isForeground: true});
  await advanceTime(1000);
  expect(screen.getByText(GAP_MESSAGE)).toBeOnTheScreen();

  await pressButton('Finish');
  await pressButton('It is straight there');
  expect(screen.queryByText(GAP_MESSAGE)).toBeNull();
});

it('shows the gap after a loss of signal', async () => {
  const {setState, walkTo} = await startWalk();
  await setState({gpsStatus: 'no_fix'});
  await walkTo(B);

  await setState({gpsStatus: 'on'});
  await advanceTime(1000);

  expect(screen.getByText(GAP_MESSAGE)).toBeOnTheScreen();
});

describe('gaps in a closed ring', () => {
  async function walkWithGaps(...gapEnds) {
    const {setState, walkTo} = await startWalk();
    await walkTo(B);
    for (const point of gapEnds) {
      await setState({isForeground: false});
      await walkTo(point);
      await setState({isForeground: true});
      await advanceTime(1000);
    }
    await pressButton('Finish');
  }

  it('disable Save until they are confirmed', async () => {
    await walkWithGaps(C);
    expect(getButton('Save')).toBeDisabled();

    await pressButton('It is straight there');

    expect(getButton('Save')).toBeEnabled();
  });

  it('are confirmed one at a time', async () => {
    await walkWithGaps(C, D);

    await pressButton('It is straight there');

    expect(screen.getByText(/between corners 3 and 4/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

it('does not let the form save an edited parcel with an unconfirmed gap', async () => {
  const {setState, standAt} = await startFieldSession({
    items: [createNewParcel({vertices: createVertices([B, C, D])})],
  });
  await pressButton('My items');
  await pressButton(/Orchard/);
  await pressButton('Edit, copy or delete');
  await pressButton('Edit');
  await pressButton('Edit corners');
  await pressButton('Walk the boundary');
  await pressButton('Start walking');
  await setState({isForeground: false});
  await standAt(createPoint(-10, 25));
  await advanceTime(30_000);
  await setState({isForeground: true});
  await advanceTime(1000);
  await pressButton('Finish');

  await pressButton('Close');
  await pressButton(/^Keep.* changes/);

  expect(getButton('Save changes')).toBeDisabled();
});

it('keeps the screen awake until the walk is finished', async () => {
  const {device} = await startWalk();
  expect(device.log.isScreenKeptAwake).toBe(true);

  await pressButton('Finish');

  expect(device.log.isScreenKeptAwake).toBe(false);
});
