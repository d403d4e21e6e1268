import {calculateDistance} from '../geometry';
import {convertToStereo70, type LatLon, type Stereo70Point} from '../stereo70';
import {type GpsFix, isFixRecordable, MAX_FIX_AGE_MS} from './fix';

/** Equal to the maximum fix age, so that the fresh fixes at the end are those of the window. */
export const AVERAGING_DURATION_MS = MAX_FIX_AGE_MS;

/** A fix this far from the median is a position jump: neither noise nor walking explains it. */
const OUTLIER_DISTANCE_M = 60;
/** Static phones drift by up to 5 m in 10 s; a walker covers about 13 m. */
const MIN_MOVEMENT_M = 7;
/** A displacement counts as movement only when it exceeds this multiple of the noise. */
const MIN_MOVEMENT_TO_NOISE_RATIO = 3;
/** With fewer samples, the residuals of a line fit say nothing about the noise. */
const MIN_SAMPLE_COUNT_FOR_RESIDUALS = 4;

export type AveragingResult =
  | {
      status: 'averaged';
      position: LatLon;
      /** The mean reported accuracy. Consecutive fixes are correlated, so it is not divided by √n. */
      accuracyM: number;
      fixCount: number;
      lastFix: GpsFix;
    }
  | {status: 'moved'; distanceM: number}
  | {status: 'no_fix'};

type Sample = GpsFix & Stereo70Point;

function calculateSum<T>(values: T[], getTerm: (value: T) => number) {
  return values.reduce((sum, value) => sum + getTerm(value), 0);
}

function calculateMean<T>(values: T[], getTerm: (value: T) => number) {
  return calculateSum(values, getTerm) / values.length;
}

/** Drops the samples far from the medoid, the sample with the least total distance to the others. */
function removeOutliers(samples: Sample[]) {
  const totals = samples.map(sample =>
    calculateSum(samples, other => calculateDistance(sample, other)),
  );
  const medoid = samples[totals.indexOf(Math.min(...totals))];
  return samples.filter(
    sample => medoid && calculateDistance(sample, medoid) <= OUTLIER_DISTANCE_M,
  );
}

/** Least-squares line of one coordinate against time: its total change and mean squared residual. */
function fitTrend(samples: Sample[], axis: keyof Stereo70Point) {
  const meanTime = calculateMean(samples, sample => sample.timestampMs);
  const meanValue = calculateMean(samples, sample => sample[axis]);
  const centered = samples.map(sample => ({
    time: sample.timestampMs - meanTime,
    value: sample[axis] - meanValue,
  }));
  const slope =
    calculateSum(centered, ({time, value}) => time * value) /
    calculateSum(centered, ({time}) => time * time);
  const times = centered.map(({time}) => time);
  return {
    change: slope * (Math.max(...times) - Math.min(...times)),
    variance: calculateMean(
      centered,
      ({time, value}) => (value - slope * time) ** 2,
    ),
  };
}

/** Returns the distance travelled in metres, or `null` when noise explains the samples. */
function detectMovement(samples: Sample[], accuracyM: number) {
  if (samples.length < 2) {
    return null;
  }
  const north = fitTrend(samples, 'x70');
  const east = fitTrend(samples, 'y70');
  const distanceM = Math.hypot(north.change, east.change);
  const noiseM =
    samples.length >= MIN_SAMPLE_COUNT_FOR_RESIDUALS
      ? Math.sqrt(north.variance + east.variance)
      : accuracyM / 2;
  return distanceM >
    Math.max(MIN_MOVEMENT_M, MIN_MOVEMENT_TO_NOISE_RATIO * noiseM)
    ? distanceM
    : null;
}

/** Keeps the recordable fixes of the window that ends at `endMs`, one per timestamp. */
export function selectWindowFixes(
  fixes: readonly GpsFix[],
  endMs: number,
): GpsFix[] {
  const recordableFixes = fixes.filter(fix => isFixRecordable(fix, endMs));
  return [
    ...new Map(recordableFixes.map(fix => [fix.timestampMs, fix])).values(),
  ];
}

/** Averages the fixes of the 10 s window that ends at `endMs`, weighted by 1 / accuracy². */
export function averageFixes(
  fixes: readonly GpsFix[],
  endMs: number,
): AveragingResult {
  const samples = removeOutliers(
    selectWindowFixes(fixes, endMs).map(fix => ({
      ...fix,
      ...convertToStereo70(fix),
    })),
  );
  const lastFix = samples[samples.length - 1];
  if (!lastFix) {
    return {status: 'no_fix'};
  }

  const accuracyM = calculateMean(samples, sample => sample.accuracyM);
  const distanceM = detectMovement(samples, accuracyM);
  if (distanceM !== null) {
    return {status: 'moved', distanceM};
  }

  const totalWeight = calculateSum(
    samples,
    sample => 1 / sample.accuracyM ** 2,
  );
  const calculateWeightedMean = (axis: keyof LatLon) =>
    calculateSum(samples, sample => sample[axis] / sample.accuracyM ** 2) /
    totalWeight;
  return {
    status: 'averaged',
    position: {
      lat: calculateWeightedMean('lat'),
      lon: calculateWeightedMean('lon'),
    },
    accuracyM,
    fixCount: samples.length,
    lastFix,
  };
}
