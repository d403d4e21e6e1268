import path from 'node:path';
import {fileURLToPath} from 'node:url';

// This module runs from src/ or from a bundle in dist/; both are one level below the root.
const SERVER_ROOT = fileURLToPath(new URL('..', import.meta.url));

export function resolveServerPath(...segments: string[]): string {
  return path.join(SERVER_ROOT, ...segments);
}
