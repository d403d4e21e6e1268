import {
  emitLocationError,
  emitPosition,
  nativeLocation,
  setPlatform,
} from '../../test/native/mockDeviceLibraries';
import {createLocation} from './location';

const MINUTE_MS = 60_000;
const onFix = jest.fn();
const onError = jest.fn();
let stopWatch: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  stopWatch = createLocation().watch({onFix, onError});
});
afterEach(() => {
  stopWatch();
  jest.useRealTimers();
});

it('asks for precise fixes every second, also while standing still', () => {
  expect(nativeLocation.startObserving).toHaveBeenCalledWith({
    accuracy: {android: 'high', ios: 'best'},
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    forceRequestLocation: true,
    showLocationDialog: false,
  });
});

it('stops the GPS with the last watch', () => {
  stopWatch();
  expect(nativeLocation.stopObserving).toHaveBeenCalledTimes(1);
});

it.each([{latitude: 0}, {longitude: 0}, {accuracy: 0}, {accuracy: -1}])(
  'discards a fix with %j',
  coords => {
    emitPosition(coords);
    expect(onFix).not.toHaveBeenCalled();
  },
);

it('discards a stale first fix and delivers the next', () => {
  emitPosition({latitude: 46}, Date.now() - 10 * MINUTE_MS);
  emitPosition({latitude: 45});
  expect(onFix.mock.calls.map(([fix]) => fix.lat)).toEqual([45]);
});

it('discards a cached fix that is repeated every second', () => {
  const timestamp = Date.now() - MINUTE_MS;
  for (let second = 0; second < 5; second += 1) {
    emitPosition({}, timestamp);
    jest.advanceTimersByTime(1000);
  }
  expect(onFix).not.toHaveBeenCalled();
});

it('discards a burst of consecutive cached fixes', () => {
  for (let second = 0; second < 5; second += 1) {
    emitPosition({}, Date.now() - MINUTE_MS + second * 1000);
  }
  expect(onFix).not.toHaveBeenCalled();
});

it.each([-5, 5])(
  'delivers live fixes when the device clock is %i minutes off',
  minutes => {
    emitPosition({}, Date.now() + minutes * MINUTE_MS);
    jest.advanceTimersByTime(1000);
    emitPosition({}, Date.now() + minutes * MINUTE_MS);
    expect(onFix.mock.calls.map(([fix]) => fix.timestampMs)).toEqual([
      Date.now(),
    ]);
  },
);

it.each([
  [
    {speed: -1, heading: -1},
    {speedMps: null, courseDeg: null},
  ],
  [
    {speed: 1.4, heading: -1},
    {speedMps: 1.4, courseDeg: null},
  ],
  [
    {speed: 1.4, heading: 270},
    {speedMps: 1.4, courseDeg: 270},
  ],
])('converts the movement %j', (coords, expected) => {
  emitPosition(coords);
  expect(onFix).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it.each([
  ['android', 1, 'permission_denied'],
  ['android', 2, 'location_disabled'],
  ['android', 5, 'location_disabled'],
  ['android', -1, 'position_unavailable'],
  ['ios', 1, 'permission_denied'],
  ['ios', 2, 'position_unavailable'],
] as const)('reports %s error %i as %s', (platform, code, expected) => {
  setPlatform(platform);
  emitLocationError(code, 'Unable to retrieve location');
  expect(onError).toHaveBeenCalledWith(expected);
});

it('restarts the native watch after an error', () => {
  emitLocationError(2);
  jest.advanceTimersByTime(3000);
  expect(nativeLocation.startObserving).toHaveBeenCalledTimes(2);
});

it('does not restart when a fix follows the error', () => {
  emitLocationError(2);
  emitPosition();
  jest.advanceTimersByTime(3000);
  expect(nativeLocation.startObserving).toHaveBeenCalledTimes(1);
});

it('does not restart after the watch has stopped', () => {
  emitLocationError(2);
  stopWatch();
  jest.advanceTimersByTime(3000);
  expect(nativeLocation.startObserving).toHaveBeenCalledTimes(1);
});
