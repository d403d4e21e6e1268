import path from 'node:path';

import {resolveArgumentPath} from '../src/command';

const directory = process.env.REFERENCE_DATA_DIR;

export const hasReferenceData = Boolean(directory);

export function resolveReferencePath(relativePath: string): string {
  if (!directory) {
    throw new Error('REFERENCE_DATA_DIR is not set');
  }
  return path.join(resolveArgumentPath(directory), relativePath);
}
