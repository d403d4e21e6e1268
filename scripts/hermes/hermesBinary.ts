import path from 'node:path';

const PLATFORM_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** `directory` is relative to node_modules and has one subdirectory per platform. */
export function getHermesBinaryPath(directory: string, name: string): string {
  const platformDirectory = PLATFORM_DIRECTORIES[process.platform];
  if (!platformDirectory) {
    throw new Error(`No Hermes binary for platform "${process.platform}"`);
  }
  return path.resolve('node_modules', directory, platformDirectory, name);
}
