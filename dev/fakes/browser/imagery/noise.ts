import {hashToUnit} from '../../hashToUnit';

const smooth = (value: number) => value * value * (3 - 2 * value);

/** Smooth value noise in [0, 1], with features one unit wide. */
function sampleNoise(x: number, y: number, seed: number) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const interpolateRow = (rowIndex: number) => {
    const left = hashToUnit(column, rowIndex, seed);
    const right = hashToUnit(column + 1, rowIndex, seed);
    return left + (right - left) * smooth(x - column);
  };
  const top = interpolateRow(row);
  return top + (interpolateRow(row + 1) - top) * smooth(y - row);
}

/** The sum of `octaveCount` ever finer layers of noise, in [0, 1]. */
export function sampleFractalNoise(x: number, y: number, octaveCount: number) {
  let sum = 0;
  let weightSum = 0;
  for (let octave = 0; octave < octaveCount; octave += 1) {
    const frequency = 2.1 ** octave;
    const weight = 0.62 ** octave;
    // Shearing each octave hides the lattice.
    sum +=
      weight *
      sampleNoise((x + y * 0.4) * frequency, (y - x * 0.4) * frequency, octave);
    weightSum += weight;
  }
  return sum / weightSum;
}
