import { describe, expect, it } from 'vitest';

import { buildExercise, buildPlan, buildSession } from '../../test/builders';
import { calculateVolumeSec, listWeekVolumes } from './plan-weeks';

describe('calculateVolumeSec', () => {
  it('omits warm-ups', () => {
    expect(calculateVolumeSec([buildExercise({ isWarmUp: true }), buildExercise()])).toBe(126);
  });
});

describe('listWeekVolumes', () => {
  it('sums the sessions of each week, rest weeks included', () => {
    const sessions = [1, 1, 3].map((week) => buildSession({ week }));
    const volumes = listWeekVolumes(buildPlan({ weeks: 3, sessions }));
    expect(volumes.map(({ volumeSec }) => volumeSec)).toEqual([252, 0, 126]);
  });

  it('marks a week as a deload only when it has sessions and all are deloads', () => {
    const sessions = [
      buildSession({ week: 1, isDeload: true }),
      buildSession({ week: 1 }),
      buildSession({ week: 2, isDeload: true }),
    ];
    const volumes = listWeekVolumes(buildPlan({ weeks: 3, sessions }));
    expect(volumes.map(({ isDeload }) => isDeload)).toEqual([false, true, false]);
  });
});
