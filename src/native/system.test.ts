import {
  emitAppState,
  emitHeading,
  emitNetworkState,
  nativeCompass,
} from '../../test/native/mockDeviceLibraries';

import NetInfo from '@react-native-community/netinfo';
import {Linking, Vibration} from 'react-native';

import {createAppState} from './appState';
import {createCompass} from './compass';
import {links} from './links';
import {createNetwork} from './network';
import {vibration} from './vibration';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

describe('app state', () => {
  it('stays in the foreground under an iOS system dialog', () => {
    const appState = createAppState();
    emitAppState('inactive');
    expect(appState.isForeground()).toBe(true);
  });
});

describe('network', () => {
  const openNetwork = () =>
    createNetwork('https://api.hotar.example', createAppState());

  it('probes the API instead of a third party', () => {
    openNetwork();
    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        reachabilityUrl: 'https://api.hotar.example/health',
      }),
    );
  });

  it.each([
    [null, true],
    [false, false],
  ])('with reachability %j is online: %j', (isInternetReachable, expected) => {
    const network = openNetwork();
    emitNetworkState({isConnected: true, isInternetReachable});
    expect(network.isOnline()).toBe(expected);
  });

  it('checks the connection on return to the foreground', () => {
    openNetwork();
    emitAppState('background');
    emitAppState('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('compass', () => {
  it('still reports after a watch is replaced at once', async () => {
    const compass = createCompass();
    const listener = jest.fn();
    compass.watchHeading(jest.fn())();
    const stopWatch = compass.watchHeading(listener);
    await flushPromises();
    emitHeading(360);
    expect(listener.mock.calls).toEqual([[0]]);
    stopWatch();
    await flushPromises();
  });

  it('stops the sensor even when it failed to start', async () => {
    nativeCompass.start.mockRejectedValueOnce(new Error('failed_start'));
    createCompass().watchHeading(jest.fn())();
    await flushPromises();
    expect(nativeCompass.stop).toHaveBeenCalledTimes(1);
  });
});

describe('links', () => {
  it('returns the launch URL', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce('hotar://sign-in?token=a');
    expect(await links.getInitialUrl()).toBe('hotar://sign-in?token=a');
  });

  it('reports an incoming URL', () => {
    const listener = jest.fn();
    links.subscribe(listener);
    jest
      .mocked(Linking.addEventListener)
      .mock.lastCall?.[1]({url: 'hotar://sign-in'});
    expect(listener).toHaveBeenCalledWith('hotar://sign-in');
  });

  it('resolves to false when no app handles the URL', async () => {
    jest
      .mocked(Linking.openURL)
      .mockRejectedValueOnce(new Error('No Activity found'));
    expect(await links.openUrl('tel:0700000000')).toBe(false);
  });
});

it('vibrates once, briefly', () => {
  vibration.vibrate();
  expect(jest.mocked(Vibration.vibrate).mock.calls).toEqual([[300]]);
});
