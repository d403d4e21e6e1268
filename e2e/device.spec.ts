import {crashApp} from './flows/crash';
import {getApiUrl, getButton, launchApp, tapButton} from './support/phone';
import {expect, test} from './support/test';

test('restarts on the Map after a crash', async ({page}) => {
  await launchApp(page);
  await crashApp(page);
  await tapButton(page, 'Restart Hotar');
  await expect(getButton(page, 'Measure parcel')).toBeVisible();
});

test('reports no crash without consent', async ({page}) => {
  await launchApp(page);
  await crashApp(page);
  expect(await page.evaluate(() => window.device.log.crashReports)).toEqual([]);
});

test('runs the GPS only in the foreground', async ({page}) => {
  const isWatching = () =>
    page.evaluate(() => window.device.isWatchingLocation());
  await launchApp(page);
  await expect.poll(isWatching).toBe(true);

  await page.evaluate(() => window.device.setState({isForeground: false}));
  await expect.poll(isWatching).toBe(false);
  await page.evaluate(() => window.device.setState({isForeground: true}));
  await expect.poll(isWatching).toBe(true);
});

test('the device panel controls the framed phone', async ({page}) => {
  const query = new URLSearchParams({
    api: getApiUrl(),
    'webpack-dev-server-live-reload': 'false',
  });
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`);
  const phone = page.frameLocator('iframe[title="Hotar"]');
  await phone.getByRole('button', {name: 'Skip'}).click();

  await page.getByLabel('Location permission').selectOption('granted');
  await page.getByLabel('Accuracy').fill('12');
  await expect(phone.getByText('±12 m')).toBeVisible();
});
