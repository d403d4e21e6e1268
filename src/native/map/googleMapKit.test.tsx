import {setPlatform} from '../../../test/native/mockDeviceLibraries';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef, type ReactNode} from 'react';
import {PixelRatio, Text, View} from 'react-native';

import type {MapHandle} from '@/services';

import MockMapView from '../../../test/native/mapsMock';
import {googleMapKit} from './googleMapKit';

const {MapView, Polygon, Polyline, Circle, Marker} = googleMapKit;
const CENTER = {lat: 45.7225, lon: 25.6405};
const TRIANGLE = [
  CENTER,
  {lat: 45.723, lon: 25.6405},
  {lat: 45.723, lon: 25.641},
];
const STROKE = {strokeColor: 'yellow', strokeWidth: 3};
const MARKER = {
  position: CENTER,
  width: 40,
  height: 40,
  children: <Text>1</Text>,
};

const handleRef = createRef<MapHandle>();
const callbacks = {
  onPress: jest.fn(),
  onReady: jest.fn(),
  onCameraIdle: jest.fn(),
};

const createMap = (children?: ReactNode) => (
  <MapView
    ref={handleRef}
    initialCamera={{center: CENTER, zoom: 18}}
    {...callbacks}>
    {children}
  </MapView>
);
const getNativeMap = (): MockMapView =>
  screen.UNSAFE_getByType(MockMapView).instance;
const getProps = (testID: string) => screen.getByTestId(testID).props;
const emitMapEvent = (name: string, ...eventArguments: unknown[]) =>
  act(async () =>
    screen.UNSAFE_getByType(MockMapView).props[name](...eventArguments),
  );

async function finishLoading() {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 844}},
  });
  await emitMapEvent('onMapReady');
}

async function renderReadyMap(children?: ReactNode) {
  render(createMap(children));
  await finishLoading();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('before the map is ready', () => {
  it('resolves conversions to null without a native call', async () => {
    render(createMap());
    expect(await handleRef.current?.getScreenPoint(CENTER)).toBeNull();
    expect(await handleRef.current?.getCoordinate({x: 1, y: 1})).toBeNull();
    expect(getNativeMap().pointForCoordinate).not.toHaveBeenCalled();
  });

  it('defers moves, and applies only the last', async () => {
    render(createMap());
    handleRef.current?.fitPoints(TRIANGLE);
    handleRef.current?.moveTo({lat: 44, lon: 26}, {zoom: 12});
    expect(getNativeMap().setCamera).not.toHaveBeenCalled();

    await finishLoading();
    expect(getNativeMap().setCamera.mock.calls).toEqual([
      [{center: {latitude: 44, longitude: 26}, zoom: 12, heading: 0, pitch: 0}],
    ]);
  });
});

describe('the camera', () => {
  it('is left alone when Android reports readiness again', async () => {
    await renderReadyMap();
    await emitMapEvent('onMapReady');
    expect(callbacks.onReady).toHaveBeenCalledTimes(1);
    expect(getNativeMap().setCamera).toHaveBeenCalledTimes(1);
  });

  it('reports the first viewport', async () => {
    await renderReadyMap();
    expect(callbacks.onCameraIdle).toHaveBeenCalledWith(
      expect.objectContaining({center: CENTER, zoom: 18, isGesture: false}),
    );
  });

  it("keeps the user's zoom in a later move", async () => {
    await renderReadyMap();
    getNativeMap().camera = {
      center: {latitude: 45, longitude: 25},
      zoom: 14,
      heading: 0,
      pitch: 0,
    };
    await emitMapEvent('onRegionChangeComplete', {}, {isGesture: true});
    handleRef.current?.moveTo(CENTER);
    expect(getNativeMap().animateCamera.mock.lastCall?.[0].zoom).toBe(14);
  });

  it('does not move to fit no points', async () => {
    await renderReadyMap();
    handleRef.current?.fitPoints([]);
    expect(getNativeMap().animateCamera).not.toHaveBeenCalled();
  });

  it('resolves a failed conversion to null', async () => {
    await renderReadyMap();
    getNativeMap().coordinateForPoint.mockRejectedValueOnce(
      new Error('detached'),
    );
    expect(await handleRef.current?.getCoordinate({x: 1, y: 1})).toBeNull();
  });
});

describe('taps', () => {
  const coordinate = {latitude: 45.5, longitude: 25.5};

  it.each(['press', undefined])(
    'reports a map tap with the action %j',
    async action => {
      await renderReadyMap();
      await emitMapEvent('onPress', {nativeEvent: {action, coordinate}});
      expect(callbacks.onPress.mock.calls).toEqual([[{lat: 45.5, lon: 25.5}]]);
    },
  );

  it.each([
    ['an Android polygon', {action: 'polygon-press', coordinate}],
    [
      'an iOS polygon',
      {action: 'press', coordinate: {latitude: 0, longitude: 0}},
    ],
    ['a marker', {action: 'marker-press', coordinate}],
  ])('does not report a tap on %s as a map tap', async (_name, nativeEvent) => {
    await renderReadyMap();
    await emitMapEvent('onPress', {nativeEvent});
    expect(callbacks.onPress).not.toHaveBeenCalled();
  });

  it('passes through a polygon without onPress', async () => {
    await renderReadyMap(<Polygon points={TRIANGLE} {...STROKE} />);
    expect(getProps('google-polygon').tappable).toBe(false);
  });

  it("calls a marker's own onPress alone", async () => {
    const onPress = jest.fn();
    await renderReadyMap(<Marker {...MARKER} onPress={onPress} />);
    await act(async () => getProps('google-marker').onPress());
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(callbacks.onPress).not.toHaveBeenCalled();
  });

  it("passes through a marker without onPress, at the finger's position", async () => {
    await renderReadyMap(<Marker {...MARKER} />);
    jest
      .mocked(screen.UNSAFE_getAllByType(View)[0]?.instance.measure)
      .mockImplementationOnce((report: (...frame: number[]) => void) =>
        report(0, 0, 390, 844, 0, 50),
      );
    fireEvent(screen.getByTestId('map'), 'touchStart', {
      nativeEvent: {pageX: 120, pageY: 350},
    });
    await act(async () => getProps('google-marker').onPress());

    expect(getNativeMap().coordinateForPoint).toHaveBeenCalledWith({
      x: 120,
      y: 300,
    });
    expect(callbacks.onPress.mock.calls).toEqual([[{lat: 45.1, lon: 25.1}]]);
  });
});

describe('shapes', () => {
  it('mounts no polygon with fewer than three vertices', async () => {
    await renderReadyMap(<Polygon points={TRIANGLE.slice(1)} {...STROKE} />);
    expect(screen.queryByTestId('google-polygon')).toBeNull();
  });

  it.each([
    ['android', PixelRatio.getPixelSizeForLayoutSize(6)],
    ['ios', 3],
  ] as const)(
    'gives dash lengths in the unit of %s',
    async (platform, expected) => {
      setPlatform(platform);
      await renderReadyMap(<Polyline points={TRIANGLE} {...STROKE} isDashed />);
      expect(getProps('google-polyline').lineDashPattern).toEqual([
        expected,
        expected,
      ]);
    },
  );

  it('lengthens the dashes of a long line on iOS', async () => {
    setPlatform('ios');
    const points = [CENTER, {...CENTER, lat: CENTER.lat + 1}];
    await renderReadyMap(<Polyline points={points} {...STROKE} isDashed />);
    expect(getProps('google-polyline').lineDashPattern[0]).toBeCloseTo(
      111.2,
      1,
    );
  });

  it("draws a circle's outline at its radius", async () => {
    await renderReadyMap(<Circle center={CENTER} radiusM={20} {...STROKE} />);
    const [north] = getProps('google-polyline').coordinates;
    expect((north.latitude - CENTER.lat) * 111_195).toBeCloseTo(20);
  });

  it('redraws a marker only for a moment after its content changes', async () => {
    await renderReadyMap(<Marker {...MARKER} contentKey="1" />);
    act(() => jest.advanceTimersByTime(1000));
    expect(getProps('google-marker').tracksViewChanges).toBe(false);

    screen.rerender(createMap(<Marker {...MARKER} contentKey="2" />));
    expect(getProps('google-marker').tracksViewChanges).toBe(true);
  });
});
