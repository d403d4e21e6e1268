import {render, screen} from '@testing-library/react-native';

import {App} from '../../App';
import {createFakeServices} from '../../dev/fakes';
import {ro} from '../i18n/locales/ro';

it("explains a crash at launch in the phone's language", async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {services} = createFakeServices({state: {languageCode: 'ro'}});
  services.storage.getString = () => {
    throw new Error('Injected storage failure');
  };

  render(<App services={services} />);

  expect(await screen.findByText(ro.device.recovery.title)).toBeOnTheScreen();
});
