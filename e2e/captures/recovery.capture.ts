import {crashApp} from '../flows/crash';
import {captureState} from '../support/capture';
import {launchApp} from '../support/phone';
import {test} from '../support/test';

test('the recovery screen', async ({page}) => {
  await launchApp(page);
  await crashApp(page);
  await captureState(page, 'recovery');
});
