import {
  emitAppState,
  emitPosition,
  nativeLocation,
  phone,
  setPlatform,
} from '../../test/native/mockDeviceLibraries';

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {App} from '../../App';
import {createRootComponent} from './createRootComponent';

async function openMap() {
  const Root = createRootComponent(App);
  render(<Root />);
  fireEvent.press(await screen.findByRole('button', {name: 'Skip'}));
  await screen.findByRole('button', {name: 'Measure parcel'});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'] as const)(
  'the app on the %s adapters',
  platform => {
    beforeEach(() => setPlatform(platform));

    it('shows the accuracy of a native fix on the Map', async () => {
      await openMap();
      await waitFor(() =>
        expect(nativeLocation.startObserving).toHaveBeenCalled(),
      );
      act(() => emitPosition({accuracy: 7}));
      expect(await screen.findByText(/±7 m/)).toBeOnTheScreen();
    });

    it('starts the GPS on return from granting precise location in Settings', async () => {
      phone.permission = 'approximate';
      await openMap();
      await screen.findByRole('button', {name: 'Open settings'});
      expect(nativeLocation.startObserving).not.toHaveBeenCalled();

      act(() => emitAppState('background'));
      phone.permission = 'precise';
      act(() => emitAppState('active'));
      await waitFor(() =>
        expect(nativeLocation.startObserving).toHaveBeenCalled(),
      );
    });
  },
);
