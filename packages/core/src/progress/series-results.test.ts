import { describe, expect, it } from 'vitest';

import { buildExercise, buildWorkoutExercise } from '../../test/builders';
import { listNewRecords, listSeriesResults } from './series-results';
import { parseSeriesKey } from './strength-series';

function logExercise(overrides = {}) {
  return buildWorkoutExercise(buildExercise(overrides));
}

function listResults(...exercises) {
  return listSeriesResults({ exercises, bodyWeightKg: 70 });
}

describe('listSeriesResults', () => {
  it('returns the heaviest set of a series', () => {
    const results = listResults(logExercise({ addedKg: -20 }), logExercise({ addedKg: -15 }));
    expect(results).toMatchObject([{ set: { addedKg: -15 }, totalLoadKg: 55 }]);
  });

  it('ignores a set in which no rep was held', () => {
    const exercise = logExercise({ addedKg: 10 });
    exercise.sets[2] = { ...exercise.sets[2], addedKg: 30, repsDone: 0 };
    expect(listResults(exercise)).toMatchObject([{ totalLoadKg: 80 }]);
  });

  it('ignores warm-ups', () => {
    expect(listResults(logExercise({ isWarmUp: true }))).toEqual([]);
  });

  it('counts only the lifted weight of a lift', () => {
    const results = listResults(logExercise({ movement: 'lift', addedKg: 40 }));
    expect(results).toMatchObject([{ totalLoadKg: 40 }]);
  });

  it.each([{ isFeetDown: true }, { isToFailure: true }])('has no total load for %j', (fields) => {
    expect(listResults(logExercise(fields))).toMatchObject([{ totalLoadKg: null }]);
  });

  it.each([
    { hangSec: 10 },
    { gripPosition: 'openHand' },
    { movement: 'pullUp' },
    { kind: 'powerEndurance' },
  ])('starts a separate series for %j', (fields) => {
    expect(listResults(logExercise(), logExercise(fields))).toHaveLength(2);
  });

  it('separates edges of different depths', () => {
    const grip = { number: 4, type: 'edge', depthMm: 15, fingerCount: 4 };
    const shallowExercise = { ...logExercise(), leftGrip: grip, rightGrip: grip };
    expect(listResults(logExercise(), shallowExercise)).toHaveLength(2);
  });

  it('joins edges of one depth from different boards', () => {
    const grip = { number: 3, type: 'edge', depthMm: 20, fingerCount: null };
    const otherBoardExercise = { ...logExercise(), leftGrip: grip, rightGrip: grip };
    expect(listResults(logExercise(), otherBoardExercise)).toHaveLength(1);
  });

  it('separates the hands', () => {
    const exercise = logExercise({ sets: 2 });
    exercise.sets[0].hand = 'left';
    exercise.sets[1].hand = 'right';
    expect(listResults(exercise).map(({ series }) => series.hand)).toEqual(['left', 'right']);
  });
});

describe('parseSeriesKey', () => {
  it('returns the series of a result', () => {
    const [result] = listResults(logExercise({ movement: 'other', movementName: 'Shrug, "slow"' }));
    expect(parseSeriesKey(result.seriesKey)).toEqual(result.series);
  });
});

describe('listNewRecords', () => {
  const results = listResults(logExercise({ addedKg: -15 }));
  const { seriesKey } = results[0];

  it('counts less assistance as a record', () => {
    expect(listNewRecords(results, { [seriesKey]: 50 })).toMatchObject([
      { totalLoadKg: 55, previousTotalLoadKg: 50 },
    ]);
  });

  it('does not count an equal load', () => {
    expect(listNewRecords(results, { [seriesKey]: 55 })).toEqual([]);
  });

  it('does not count the first result of a series', () => {
    expect(listNewRecords(results, {})).toEqual([]);
  });
});
