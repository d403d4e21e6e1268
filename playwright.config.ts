import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 390, height: 844},
    timezoneId: 'Europe/Bucharest',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'captures',
      testDir: 'e2e/captures',
      testMatch: '*.capture.ts',
      timeout: 600_000,
    },
  ],
});
