import assert from 'node:assert/strict';
import {before, test} from 'node:test';

import {calculateCoreResults} from '../hermes/coreResults';
import {runOnHermes} from '../hermes/runOnHermes';

/** Engines differ in the last bits of trigonometry. This is 0.05 µm at 500 km. */
const RELATIVE_TOLERANCE = 1e-13;

function assertEquivalent(actual: unknown, expected: unknown, path: string) {
  if (typeof actual === 'number' && typeof expected === 'number') {
    assert.ok(
      Math.abs(actual - expected) <= Math.abs(expected) * RELATIVE_TOLERANCE,
      `${path}: ${actual} on Hermes, ${expected} on Node`,
    );
  } else if (actual instanceof Object && expected instanceof Object) {
    assert.deepEqual(Object.keys(actual), Object.keys(expected), path);
    const actualValues = Object.values(actual);
    Object.entries(expected).forEach(([key, value], index) =>
      assertEquivalent(actualValues[index], value, `${path}.${key}`),
    );
  } else {
    assert.equal(actual, expected, path);
  }
}

const nodeResults = JSON.parse(JSON.stringify(calculateCoreResults()));
let hermesResults: Record<string, unknown>;

before(async () => {
  hermesResults = JSON.parse(
    await runOnHermes('scripts/hermes/printCoreResults.ts'),
  );
});

for (const area of Object.keys(nodeResults)) {
  test(`${area} gives the same results on Hermes and Node`, () => {
    assertEquivalent(hermesResults[area], nodeResults[area], area);
  });
}
