import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished} from 'vitest';

/** Returns the path of a file that is removed after the current test. */
export async function writeTemporaryFile(
  content: string | Buffer,
  fileName = 'input.csv',
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hotar-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
