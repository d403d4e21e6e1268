import axios from 'axios';

import {describeServicesContract} from '../../test/servicesContract';
import {applyOffset, createFakeServices, DEFAULT_DEVICE_STATE} from '.';

describeServicesContract('the fakes', async () => {
  const {services, device} = createFakeServices();
  return {
    services,
    emitFix: device.setPosition,
    switchLocationOff() {
      device.setState({gpsStatus: 'off'});
      jest.advanceTimersByTime(1000);
    },
    setPermissionAnswer: permissionAnswer =>
      device.setState({permission: 'undetermined', permissionAnswer}),
    setHeading: headingDeg => device.setState({headingDeg}),
    setOnline: isOnline => device.setState({isAirplaneMode: !isOnline}),
    setForeground: isForeground => device.setState({isForeground}),
    setLanguage: languageCode => device.setState({languageCode}),
    setPickedFile: (name, content) => device.setNextPickedFile({name, content}),
    cancelNextShare: () => device.setNextShareOutcome('cancelled'),
    isScreenKeptAwake: () => device.log.isScreenKeptAwake,
  };
});

describe('the simulated device', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function watchFakeLocation() {
    const {services, device} = createFakeServices();
    const onFix = jest.fn();
    services.location.watch({onFix, onError: jest.fn()});
    return {device, onFix};
  }

  it('walks to a waypoint at the given speed and course', () => {
    const {device, onFix} = watchFakeLocation();
    const target = applyOffset(DEFAULT_DEVICE_STATE.position, {
      northM: 0,
      eastM: 9,
    });
    device.walk([target], 2);

    jest.advanceTimersByTime(4000);
    expect(onFix).toHaveBeenLastCalledWith(
      expect.objectContaining({speedMps: 2, courseDeg: 90}),
    );
    jest.advanceTimersByTime(1000);
    expect(device.getState().position).toEqual(target);
  });

  it('replays fixes in order, then resumes its own', () => {
    const {device, onFix} = watchFakeLocation();
    device.replayFixes([{accuracyM: 60}, {accuracyM: 7}]);
    jest.advanceTimersByTime(2000);
    expect(onFix.mock.calls.map(([fix]) => fix.accuracyM)).toEqual([60, 7, 3]);
  });

  it('sends no request in airplane mode', async () => {
    const httpAdapter = jest.fn();
    const {services} = createFakeServices({
      state: {isAirplaneMode: true},
      httpAdapter,
    });
    await expect(
      axios.get('/items', {adapter: services.network.httpAdapter}),
    ).rejects.toMatchObject({code: 'ERR_NETWORK'});
    expect(httpAdapter).not.toHaveBeenCalled();
  });

  it('keeps the previous value when storage is full', () => {
    const {services, device} = createFakeServices();
    services.storage.set('item', 'old');
    device.setState({isStorageFull: true});
    expect(() => services.storage.set('item', 'new')).toThrow('full');
    expect(services.storage.getString('item')).toBe('old');
  });
});
