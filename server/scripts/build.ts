import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {build} from 'esbuild';

const manifest: Record<'dependencies' | 'optionalDependencies', object> =
  JSON.parse(readFileSync('package.json', 'utf8'));

// @hotar/core is TypeScript source, so it is the only bundled package.
const externalPackages = Object.keys({
  ...manifest.dependencies,
  ...manifest.optionalDependencies,
}).filter(name => name !== '@hotar/core');

rmSync('dist', {recursive: true, force: true});
await build({
  entryPoints: [
    'src/main.ts',
    'src/documents/pdfWorker.ts',
    ...readdirSync('src/cli').map(fileName => `src/cli/${fileName}`),
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  tsconfig: 'tsconfig.json',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  preserveSymlinks: true,
  external: externalPackages,
  logLevel: 'warning',
});
