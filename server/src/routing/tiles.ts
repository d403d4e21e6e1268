import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {ValhallaConfig} from '@valhallajs/valhallajs';

import {OperatorError} from '../command';
import {runValhallaCli} from './valhalla';

/*
 * The tiles directory holds one subdirectory per import and a link to the current one. A server
 * resolves the link once at start-up, so an import never changes the tiles that it is reading.
 */
const CURRENT_LINK_NAME = 'current';
const BUILD_PREFIX = 'build-';
const PENDING_PREFIX = 'pending-';
const CONFIG_FILE_NAME = 'config.json';
const GRAPH_DIRECTORY_NAME = 'graph';

async function findCurrentBuild(
  tilesDirectory: string,
): Promise<string | null> {
  const linkPath = path.join(tilesDirectory, CURRENT_LINK_NAME);
  return existsSync(linkPath) ? fs.realpath(linkPath) : null;
}

/** Resolves to null when no import into `tilesDirectory` has completed. */
export async function readTilesConfig(
  tilesDirectory: string,
): Promise<ValhallaConfig | null> {
  const buildDirectory = await findCurrentBuild(tilesDirectory);
  if (!buildDirectory) {
    return null;
  }
  const config: ValhallaConfig = JSON.parse(
    await fs.readFile(path.join(buildDirectory, CONFIG_FILE_NAME), 'utf8'),
  );
  return {
    ...config,
    logging: {type: ''},
    // The directory may have been copied from the machine that built it.
    mjolnir: {
      ...config.mjolnir,
      tile_dir: path.join(buildDirectory, GRAPH_DIRECTORY_NAME),
    },
  };
}

/** The package's `getConfig` passes an option that its own script rejects, so this uses the CLI. */
async function writeBuildConfig(buildDirectory: string): Promise<void> {
  const config = await runValhallaCli(
    'build_config',
    '--mjolnir-tile-dir',
    GRAPH_DIRECTORY_NAME,
    '--mjolnir-tile-extract',
    '',
    '--mjolnir-traffic-extract',
    '',
    '--logging-color',
    'false',
  );
  await fs.writeFile(path.join(buildDirectory, CONFIG_FILE_NAME), config);
}

async function runTileBuilder(
  buildDirectory: string,
  roadsFile: string,
  onProgress: (line: string) => void,
): Promise<void> {
  // The CLI wrapper would exit with 0 when the builder is killed, for example when out of memory.
  const binaryDirectory = await runValhallaCli('print_bin_path');
  const builder = spawn(
    path.join(binaryDirectory, 'valhalla_build_tiles'),
    ['-c', CONFIG_FILE_NAME, path.resolve(roadsFile)],
    {cwd: buildDirectory, stdio: ['ignore', 'pipe', 'pipe']},
  );
  for (const input of [builder.stdout, builder.stderr]) {
    createInterface({input}).on('line', onProgress);
  }
  const [exitCode, signal] = await once(builder, 'close');
  const fileNames = await fs.readdir(buildDirectory, {recursive: true});
  if (exitCode !== 0 || !fileNames.some(name => name.endsWith('.gph'))) {
    throw new OperatorError(
      `No routing tiles were built from ${roadsFile} (exit status ${signal ?? exitCode}). Expected an OpenStreetMap .osm.pbf file with roads. The current tiles are unchanged.`,
    );
  }
}

/** Keeps the previous build, which running servers read until they restart. */
async function activateBuild(
  tilesDirectory: string,
  pendingDirectory: string,
): Promise<void> {
  const previousBuild = await findCurrentBuild(tilesDirectory);
  const buildDirectory = path.join(
    tilesDirectory,
    path.basename(pendingDirectory).replace(PENDING_PREFIX, BUILD_PREFIX),
  );
  await fs.rename(pendingDirectory, buildDirectory);
  const temporaryLink = `${pendingDirectory}.link`;
  await fs.symlink(path.basename(buildDirectory), temporaryLink);
  await fs.rename(temporaryLink, path.join(tilesDirectory, CURRENT_LINK_NAME));

  const keptNames = [buildDirectory, previousBuild ?? ''].map(build =>
    path.basename(build),
  );
  for (const name of await fs.readdir(tilesDirectory)) {
    if (name.startsWith(BUILD_PREFIX) && !keptNames.includes(name)) {
      await fs.rm(path.join(tilesDirectory, name), {recursive: true});
    }
  }
}

/** Builds Valhalla tiles from an .osm.pbf file. A failure leaves the current tiles in place. */
export async function buildRoutingTiles(
  roadsFile: string,
  tilesDirectory: string,
  onProgress: (line: string) => void = () => {},
): Promise<void> {
  if (!existsSync(roadsFile)) {
    throw new OperatorError(`Roads file not found: ${roadsFile}`);
  }
  await fs.mkdir(tilesDirectory, {recursive: true});
  const buildDirectory = await fs.mkdtemp(
    path.resolve(tilesDirectory, PENDING_PREFIX),
  );
  try {
    // mkdtemp creates a private directory, and the server can run as another user.
    await fs.chmod(buildDirectory, 0o755);
    await writeBuildConfig(buildDirectory);
    await runTileBuilder(buildDirectory, roadsFile, onProgress);
  } catch (error) {
    await fs.rm(buildDirectory, {recursive: true});
    throw error;
  }
  await activateBuild(tilesDirectory, buildDirectory);
}
