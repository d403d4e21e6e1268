import {test as base, expect} from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the app. */
export const test = base.extend({
  page: async ({page}, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error =>
      uncaughtErrors.push(error.stack ?? error.message),
    );
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export {expect};
