import {defineConfig} from 'vitest/config';

export default defineConfig({
  // @hotar/core is a symlink, and its libraries must resolve from this package.
  resolve: {preserveSymlinks: true},
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    server: {deps: {inline: ['@hotar/core']}},
    // Worker threads inherit these, and load their TypeScript without Vite.
    execArgv: ['--import', 'tsx', '--preserve-symlinks'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
