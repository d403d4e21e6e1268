import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';

import {createFakeServices} from '../../../dev/fakes';
import {
  createNewParcel,
  createRectangle,
  PARCEL_ORIGIN,
} from '../../../test/itemFixtures';
import {advanceTime, renderApp} from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getButton = name => screen.getByRole('button', {name});

async function openMap(state = {}) {
  const {services, device} = createFakeServices({state});
  await renderApp(services);
  return device;
}

async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTime(0);
  await advanceTime(100);
}

test.each([
  ['undetermined', 'Hotar needs your location'],
  ['denied', 'Location is not allowed'],
  ['blocked', 'Location is blocked'],
  ['approximate', 'Precise location is off'],
])(
  'permission %s disables measuring and says why',
  async (permission, title) => {
    await openMap({permission});

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getButton('Measure parcel')).toBeDisabled();
    expect(getButton('Measure point')).toBeDisabled();
  },
);

test('granting the permission enables measuring', async () => {
  await openMap({permission: 'undetermined'});

  await pressButton('Allow location');

  expect(getButton('Measure parcel')).toBeEnabled();
});

test('Open settings opens the system settings', async () => {
  const device = await openMap({permission: 'blocked'});

  await pressButton('Open settings');

  expect(device.log.openedSettings).toHaveLength(1);
});

test('a permission granted in the system settings applies on return', async () => {
  const device = await openMap({permission: 'blocked'});

  act(() => device.setState({isForeground: false}));
  act(() => device.setState({isForeground: true, permission: 'granted'}));
  await advanceTime(0);

  expect(getButton('Measure parcel')).toBeEnabled();
});

test('a fix older than 10 s is not shown as the position', async () => {
  const device = await openMap();

  act(() => device.setState({gpsStatus: 'no_fix'}));
  await advanceTime(12_000);

  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

test('a position beyond the border disables measuring', async () => {
  await openMap({position: {lat: 44.81, lon: 20.46}});

  expect(screen.getByText('You are outside Romania')).toBeOnTheScreen();
  expect(getButton('Measure parcel')).toBeDisabled();
});

test('the GPS stops in the background', async () => {
  const device = await openMap();
  expect(device.isWatchingLocation()).toBe(true);

  act(() => device.setState({isForeground: false}));

  expect(device.isWatchingLocation()).toBe(false);
});

test('the GPS stops under a screen that does not need it', async () => {
  const device = await openMap();

  await pressButton('My items');

  expect(device.isWatchingLocation()).toBe(false);
});

test('a GPS fix re-renders none of 300 parcels', async () => {
  const {services, device} = createFakeServices();
  const {Polygon} = services.map;
  const onPolygonRender = jest.fn();
  const ProfiledPolygon = props => (
    <Profiler id="polygon" onRender={onPolygonRender}>
      <Polygon {...props} />
    </Profiler>
  );
  const items = Array.from({length: 300}, (_, index) =>
    createNewParcel({
      vertices: createRectangle({
        x70: PARCEL_ORIGIN.x70 + index / 10,
        y70: PARCEL_ORIGIN.y70,
      }),
    }),
  );
  await renderApp(
    {...services, map: {...services.map, Polygon: ProfiledPolygon}},
    {items},
  );
  // Each parcel is an outline over a casing.
  expect(screen.getAllByTestId('map-polygon')).toHaveLength(600);
  onPolygonRender.mockClear();

  act(() => device.emitFix({accuracyM: 7}));

  expect(screen.getByText('GPS ±7 m')).toBeOnTheScreen();
  expect(onPolygonRender).not.toHaveBeenCalled();
});
