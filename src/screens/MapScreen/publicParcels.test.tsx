import {act, fireEvent, screen} from '@testing-library/react-native';
import type {AxiosAdapter} from 'axios';
import {Profiler} from 'react';

import {colors} from '@/constants/theme';
import type {PublicParcel} from '@/generated';
import type {MapPolygonProps} from '@/services';
import type {NewItem} from '@/sync/item';

import {createFakeServices} from '../../../dev/fakes';
import {DEFAULT_DEVICE_STATE} from '../../../dev/fakes/deviceState';
import {createNewParcel, createRectangle} from '../../../test/itemFixtures';
import {advanceTime, renderApp} from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const RETRY_DELAY_MS = 2000;

function createParcel(id: string, areaM2 = 2000): PublicParcel {
  const vertices = createRectangle().map(({lat, lon}) => ({lat, lon}));
  return {id, name: `Parcel ${id}`, landUse: 'arable', areaM2, vertices};
}

function getPublicPolygons() {
  return screen
    .queryAllByTestId('map-polygon')
    .filter(polygon => polygon.props.strokeColor === colors.map.public);
}

async function openMap(parcels: PublicParcel[], items: NewItem[] = []) {
  const getResponse = jest.fn(async () => ({parcels, isTruncated: false}));
  const httpAdapter: AxiosAdapter = async config => ({
    data: JSON.stringify(await getResponse()),
    status: 200,
    statusText: 'OK',
    headers: {},
    config,
  });
  const {services, device} = createFakeServices({httpAdapter});
  const {Polygon} = services.map;
  const onPolygonRender = jest.fn();
  const ProfiledPolygon = (props: MapPolygonProps) => (
    <Profiler id="polygon" onRender={onPolygonRender}>
      <Polygon {...props} />
    </Profiler>
  );
  await renderApp(
    {...services, map: {...services.map, Polygon: ProfiledPolygon}},
    {items},
  );

  async function setZoom(zoom: number) {
    act(() =>
      device.map.setView({center: DEFAULT_DEVICE_STATE.position, zoom}),
    );
    await advanceTime(100);
  }
  await setZoom(18);
  onPolygonRender.mockClear();
  return {device, getResponse, onPolygonRender, setZoom};
}

test('a GPS fix re-renders none of 300 public parcels', async () => {
  const {device, onPolygonRender} = await openMap(
    Array.from({length: 300}, (_, index) => createParcel(`p${index}`)),
  );

  act(() => device.emitFix({accuracyM: 7}));

  expect(getPublicPolygons()).toHaveLength(300);
  expect(onPolygonRender).not.toHaveBeenCalled();
});

test('a new viewport renders only the parcels that are new', async () => {
  const {getResponse, onPolygonRender, setZoom} = await openMap([
    createParcel('a'),
    createParcel('c'),
  ]);
  getResponse.mockResolvedValue({
    parcels: ['c', 'b', 'a'].map(id => createParcel(id)),
    isTruncated: false,
  });

  await setZoom(17);

  expect(getPublicPolygons()).toHaveLength(3);
  expect(onPolygonRender).toHaveBeenCalledTimes(1);
});

test('the last result stays while the next one loads', async () => {
  const {getResponse, setZoom} = await openMap([createParcel('a')]);
  getResponse.mockReturnValue(new Promise(() => {}));

  await setZoom(17);

  expect(getPublicPolygons()).toHaveLength(1);
});

test('the last result stays after a failure, and Retry loads the next', async () => {
  const {getResponse, setZoom} = await openMap([createParcel('a')]);
  getResponse.mockRejectedValue(new Error('Connection reset'));
  await setZoom(17);
  await advanceTime(RETRY_DELAY_MS);
  expect(getPublicPolygons()).toHaveLength(1);

  getResponse.mockResolvedValue({parcels: [], isTruncated: false});
  fireEvent.press(screen.getByText('Public parcels did not load. Retry'));
  await advanceTime(100);

  expect(getPublicPolygons()).toHaveLength(0);
});

test('a wide view asks to zoom in and sends no request', async () => {
  const {getResponse, setZoom} = await openMap([createParcel('a')]);
  getResponse.mockClear();

  await setZoom(12);

  expect(screen.getByText('Zoom in to see public parcels')).toBeOnTheScreen();
  expect(getPublicPolygons()).toHaveLength(0);
  expect(getResponse).not.toHaveBeenCalled();
});

test('a truncated result asks to zoom in for the rest', async () => {
  const {getResponse, setZoom} = await openMap([]);
  getResponse.mockResolvedValue({
    parcels: [createParcel('a')],
    isTruncated: true,
  });

  await setZoom(16);

  expect(
    screen.getByText('Zoom in to see all public parcels'),
  ).toBeOnTheScreen();
});

test('an own public parcel is not drawn as another user’s', async () => {
  await openMap(
    [createParcel('own'), createParcel('other')],
    [createNewParcel({id: 'own', visibility: 'public'})],
  );

  expect(getPublicPolygons()).toHaveLength(1);
});

test('a small parcel lies above a large one', async () => {
  await openMap([createParcel('a', 200), createParcel('b', 20_000)]);

  const [small, large] = getPublicPolygons();
  expect(small?.props.zIndex).toBeGreaterThan(large?.props.zIndex);
});
