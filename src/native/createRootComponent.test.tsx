import {phone} from '../../test/native/mockDeviceLibraries';

import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import type {Services} from '@/services';

import {createRootComponent} from './createRootComponent';

const App = jest.fn(({services}: {services: Services}) => (
  <Text>{services.config.apiUrl}</Text>
));

it('keeps its services when Android remounts the root', async () => {
  const Root = createRootComponent(App);
  for (let mountCount = 0; mountCount < 2; mountCount += 1) {
    render(<Root />);
    await screen.findByText('http://localhost:4000');
    screen.unmount();
  }
  expect(new Set(App.mock.calls.map(([props]) => props.services)).size).toBe(1);
});

it("offers a restart in the phone's language when the Keychain cannot be read", async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  Object.assign(phone, {isKeychainLocked: true, languageCode: 'ro'});
  const Root = createRootComponent(App);
  render(<Root />);

  const restartButton = await screen.findByRole('button', {
    name: 'Repornește aplicația',
  });
  phone.isKeychainLocked = false;
  fireEvent.press(restartButton);
  expect(await screen.findByText('http://localhost:4000')).toBeOnTheScreen();
});
