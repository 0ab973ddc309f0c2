import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildExercise } from '../../test/builders';
import { EXERCISE_LIMITS } from '../plans';
import { buildTimeline, calculateDurationSec } from './build-timeline';
import { getRepHand } from './reps';

const timingArbitrary = fc.record({
  hangSec: fc.integer(EXERCISE_LIMITS.hangSec),
  restSec: fc.integer(EXERCISE_LIMITS.restSec),
  reps: fc.integer(EXERCISE_LIMITS.reps),
  sets: fc.integer(EXERCISE_LIMITS.sets),
  setRestSec: fc.integer(EXERCISE_LIMITS.setRestSec),
});

describe('buildTimeline', () => {
  it('acceptance 6: two 5 s hangs with a 3 s rest last 13 s plus the lead-in', () => {
    const exercise = buildExercise({ hangSec: 5, restSec: 3, reps: 2, sets: 1 });
    expect(calculateDurationSec([exercise], 5)).toBe(18);
  });

  it('follows the duration formula for every valid exercise', () => {
    fc.assert(
      fc.property(timingArbitrary, fc.integer({ min: 0, max: 10 }), (timing, leadInSec) => {
        const { hangSec, restSec, reps, sets, setRestSec } = timing;
        const setSec = reps * hangSec + (reps - 1) * restSec;
        const expectedSec = sets * setSec + (sets - 1) * setRestSec + leadInSec;
        expect(calculateDurationSec([timing], leadInSec)).toBe(expectedSec);
      }),
      { seed: 1 },
    );
  });

  it('puts the set rest of the first exercise between two exercises', () => {
    const first = buildExercise({ reps: 1, sets: 1, setRestSec: 60 });
    const second = buildExercise({ reps: 1, sets: 1, setRestSec: 90 });
    expect(buildTimeline([first, second], 0)).toMatchObject([
      { type: 'hang' },
      { type: 'setRest', durationMs: 60_000 },
      { type: 'hang' },
    ]);
  });

  it('omits phases of 0 s', () => {
    const exercise = buildExercise({ reps: 2, sets: 2, restSec: 0, setRestSec: 0 });
    const phaseTypes = buildTimeline([exercise], 0).map((phase) => phase.type);
    expect(phaseTypes).toEqual(['hang', 'hang', 'hang', 'hang']);
  });

  it('has no lead-in without an exercise', () => {
    expect(buildTimeline([], 5)).toEqual([]);
  });
});

describe('getRepHand', () => {
  it('continues the alternation across sets', () => {
    const exercise = buildExercise({ handMode: 'alternating', reps: 1 });
    const hands = [0, 1, 2].map((setIndex) => getRepHand(exercise, setIndex, 0));
    expect(hands).toEqual(['left', 'right', 'left']);
  });
});
