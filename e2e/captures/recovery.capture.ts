import {crashApp} from '../flows/crash';
import {captureState} from '../support/capture';
import {launchApp} from '../support/phone';
import {test} from '../support/test';

// After a crash the app no longer follows the phone's language, so each has its own sheet.
for (const languageCode of ['en', 'ro']) {
  test(`the recovery screen in ${languageCode}`, async ({page}) => {
    await launchApp(page, {languageCode});
    await crashApp(page);
    await captureState(page, `recovery-${languageCode}`);
  });
}
