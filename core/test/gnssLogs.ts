import type {GpsFix} from '../src/gps';
import type {Stereo70Point} from '../src/stereo70';
import {createFix} from './fixtures';
import {readNumericCsv} from './referenceData';

const LOG_PATHS = [
  'gnss/static_charleston_2016_06_30.csv',
  'gnss/static_charleston_2016_08_22.csv',
];
const METERS_PER_DEGREE = 111_200;

type Column =
  'timestamp_ms' | 'lat' | 'lon' | 'accuracy_m' | 'truth_lat' | 'truth_lon';

/** Reads the logs of a static phone, with its errors as offsets from `truePoint`. */
export function readStaticLogs(truePoint: Stereo70Point): GpsFix[][] {
  return LOG_PATHS.map(path =>
    readNumericCsv<Column>(path).map(row => {
      const northM = (row.lat - row.truth_lat) * METERS_PER_DEGREE;
      const eastM =
        (row.lon - row.truth_lon) *
        METERS_PER_DEGREE *
        Math.cos((row.truth_lat * Math.PI) / 180);
      return createFix(
        {x70: truePoint.x70 + northM, y70: truePoint.y70 + eastM},
        {accuracyM: row.accuracy_m, timestampMs: row.timestamp_ms},
      );
    }),
  );
}
