import {fireEvent, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';

import {A, B, C, D} from '../../../core/test/fixtures';
import {pressButton, startFieldSession} from '../../../test/measuring';
import {createCredentials} from '../../../test/userFixtures';

const INVITATION_TITLE = 'Make this parcel public?';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function answerOnlyLogIn(config) {
  if (!config.url.endsWith('/auth/login')) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const data = JSON.stringify(createCredentials());
  return {data, status: 200, statusText: 'OK', headers: {}, config};
}

test('a declined invitation does not return when the parcel moves into an account', async () => {
  const session = await startFieldSession({httpAdapter: answerOnlyLogIn});
  await pressButton('Measure parcel');
  await pressButton('Digitize');
  await session.digitizeVertices(A, B, C, D);
  await pressButton('Save');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Livada');
  await pressButton('Save parcel');
  expect(screen.getByText(INVITATION_TITLE)).toBeOnTheScreen();
  await pressButton('Keep private');

  await pressButton('Submit to town hall');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'owner@hotar.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');
  await pressButton('Move to my account');

  expect(
    screen.queryByText(INVITATION_TITLE, {includeHiddenElements: true}),
  ).toBeNull();
  expect(screen.getByLabelText('Full name')).toBeOnTheScreen();
});
