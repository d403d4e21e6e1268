import {isNearShape} from './proximity';
import {
  createStakeOutState,
  updateStakeOut,
  type StakeOutAction,
} from './stakeOut';

const createPoint = (northM: number, eastM: number) => ({
  x70: 330000 + northM,
  y70: 590000 + eastM,
});
const PARCEL = [
  createPoint(0, 0),
  createPoint(0, 50),
  createPoint(40, 50),
  createPoint(40, 0),
];

type Step = [action: StakeOutAction, northM: number, eastM: number];

function applySteps(steps: Step[], reachedIndexes: number[] = []) {
  return steps.reduce(
    (state, [action, northM, eastM]) =>
      updateStakeOut(state, action, PARCEL, createPoint(northM, eastM)),
    createStakeOutState(reachedIndexes),
  );
}

describe('updateStakeOut', () => {
  it.each([
    [3, [0]],
    [3.01, []],
  ])('at %d m from a vertex has reached %j', (distanceM, expected) => {
    expect(applySteps([['move', -distanceM, 0]]).reachedIndexes).toEqual(
      expected,
    );
  });

  it('keeps a reached vertex as the target while the user stands near it', () => {
    expect(
      applySteps([
        ['move', 2, 0],
        ['move', 6, 0],
      ]),
    ).toMatchObject({targetIndex: 0, mode: 'arrived'});
  });

  it.each<Step>([
    ['move', 10, 0],
    ['next', 2, 0],
  ])('targets the nearest unreached vertex after %s', (...step) => {
    expect(applySteps([['move', 2, 0], step])).toMatchObject({
      reachedIndexes: [0],
      targetIndex: 3,
      mode: 'nearest',
    });
  });

  it('keeps the target under jitter between two equidistant vertices', () => {
    expect(
      applySteps([
        ['move', 19.5, 0],
        ['move', 20.5, 0],
      ]).targetIndex,
    ).toBe(0);
  });

  it('keeps a locked target while passing another vertex', () => {
    expect(
      applySteps([
        ['move', -10, 0],
        ['next', -10, 0],
        ['move', 0, 0],
      ]),
    ).toMatchObject({
      reachedIndexes: [],
      targetIndex: 1,
      mode: 'locked',
    });
  });

  it('wraps from the first vertex to the last', () => {
    expect(
      applySteps([
        ['move', -10, 0],
        ['previous', -10, 0],
      ]).targetIndex,
    ).toBe(3);
  });

  it('returns to the nearest vertex when unlocked', () => {
    expect(
      applySteps([
        ['move', -10, 0],
        ['next', -10, 0],
        ['unlock', -10, 0],
      ]).targetIndex,
    ).toBe(0);
  });

  it('does not mark an undone vertex again while the user stands at it', () => {
    expect(
      applySteps([
        ['move', 2, 0],
        ['undo', 2, 0],
        ['move', 1, 0],
      ]).reachedIndexes,
    ).toEqual([]);
  });

  it('marks an undone vertex again after the user leaves and returns', () => {
    expect(
      applySteps([
        ['move', 2, 0],
        ['undo', 2, 0],
        ['move', 15, 0],
        ['move', 1, 0],
      ]).reachedIndexes,
    ).toEqual([0]);
  });

  it('targets the nearest vertex once all are reached', () => {
    expect(applySteps([['move', 50, 60]], [0, 1, 2, 3]).targetIndex).toBe(2);
  });

  it('clears all progress on reset', () => {
    expect(applySteps([['reset', 0, 0]], [0, 1]).reachedIndexes).toEqual([]);
  });
});

describe('isNearShape', () => {
  it.each([
    [200, false, true],
    [201, false, false],
    [230, true, true],
    [241, true, false],
  ])('at %d m with wasNear %s is %s', (distanceM, wasNear, expected) => {
    expect(
      isNearShape(createPoint(distanceM, 0), [createPoint(0, 0)], wasNear),
    ).toBe(expected);
  });

  it('is near in the middle of a long strip', () => {
    const strip = [
      createPoint(0, 0),
      createPoint(0, 12),
      createPoint(600, 12),
      createPoint(600, 0),
    ];
    expect(isNearShape(createPoint(300, 6), strip, false)).toBe(true);
  });
});
