import '@/i18n/i18n';

import {fireEvent, render, screen} from '@testing-library/react-native';

import {AppText} from './AppText';
import {ErrorBoundary} from './ErrorBoundary';

const renderError = new Error('render failed');

function renderFailingApp() {
  const fault = {isActive: true};
  const onError = jest.fn();
  function Screen() {
    if (fault.isActive) {
      throw renderError;
    }
    return <AppText>Map</AppText>;
  }
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <ErrorBoundary onError={onError}>
      <Screen />
    </ErrorBoundary>,
  );
  return {fault, onError};
}

afterEach(() => jest.restoreAllMocks());

it('shows the recovery screen and reports the error', () => {
  const {onError} = renderFailingApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(onError.mock.calls).toEqual([[renderError]]);
});

it('renders the app again on restart', () => {
  const {fault} = renderFailingApp();
  fault.isActive = false;
  fireEvent.press(screen.getByRole('button', {name: 'Restart Hotar'}));
  expect(screen.getByText('Map')).toBeOnTheScreen();
});
