/**
 * Converts ANCPI's binary distortion grid, shipped in the `polygis` package, to the JSON module
 * that core/src/stereo70 imports. The values are copied unchanged, as CC BY-ND 4.0 requires.
 */
import {createHash} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';

const SOURCE_PATH =
  'node_modules/polygis/dist/gis_files/ETRS89_KRASOVSCHI42_2DJ.GRD';
const SOURCE_SHA256 =
  'de4f99cbbcbd1c48ea41b62c3b48324de2c0203cb23468143091b313f31161cb';
const OUTPUT_PATH = 'core/src/stereo70/distortionGrid.json';
const HEADER_VALUE_COUNT = 6;

const bytes = readFileSync(SOURCE_PATH);
const checksum = createHash('sha256').update(bytes).digest('hex');
if (checksum !== SOURCE_SHA256) {
  throw new Error(
    `SHA-256 of ${SOURCE_PATH} is ${checksum}, expected ${SOURCE_SHA256}`,
  );
}

const readValue = (index: number) => bytes.readDoubleLE(index * 8);
const [minEast, maxEast] = [readValue(0), readValue(1)];
const [minNorth, maxNorth] = [readValue(2), readValue(3)];
const [eastStep, northStep] = [readValue(4), readValue(5)];
const nodeValues = Array.from(
  {length: bytes.length / 8 - HEADER_VALUE_COUNT},
  (_, index) => readValue(HEADER_VALUE_COUNT + index),
);

const grid = {
  credit:
    'ETRS89_KRASOVSCHI42_2DJ.GRD © Centrul Național de Cartografie, CC BY-ND 4.0',
  minEast,
  minNorth,
  eastStep,
  northStep,
  columnCount: Math.round((maxEast - minEast) / eastStep) + 1,
  rowCount: Math.round((maxNorth - minNorth) / northStep) + 1,
  eastShifts: nodeValues.filter((_, index) => index % 2 === 0),
  northShifts: nodeValues.filter((_, index) => index % 2 === 1),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(grid)}\n`);
