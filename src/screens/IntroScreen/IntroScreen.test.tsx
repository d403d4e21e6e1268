import {render, screen} from '@testing-library/react-native';

import {App} from '../../../App';
import {createFakeServices} from '../../../dev/fakes';
import {getButton, pressButton, runAction} from '../../../test/measuring';
import {advanceTime} from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens the Map and reports the failure when the storage is full', async () => {
  const {services, device} = createFakeServices();
  render(<App services={services} />);
  await advanceTime(100);
  await runAction(() => device.setState({isStorageFull: true}));

  await pressButton('Skip');

  expect(getButton('Measure parcel')).toBeOnTheScreen();
  expect(screen.getByTestId('toast')).toHaveTextContent(/space/);
});
