import {defineConfig} from 'vitest/config';

export default defineConfig({
  // @hotar/core is a symlink, and its libraries must resolve from this package.
  resolve: {preserveSymlinks: true},
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    server: {deps: {inline: ['@hotar/core']}},
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
