import { describe, expect, it } from 'vitest';

import { createTestId } from '../../test/builders';
import { buildRunnerSession, runSession } from '../../test/runner-builders';
import { exerciseSchema } from '../plans';
import { advanceRunner } from './advance-runner';
import { createWorkoutDraft } from './create-workout-draft';
import {
  type AttemptOutcome,
  createMaxTestExercises,
  listMaxTestResults,
  type MaxTestOptions,
  reportAttemptOutcome,
} from './max-test';
import { isAwaitingOutcome } from './runner-state';

function buildExercises(overrides: Partial<MaxTestOptions> = {}) {
  const options: MaxTestOptions = {
    leftGripId: createTestId(),
    rightGripId: createTestId(),
    gripPosition: 'halfCrimp',
    movement: 'hang',
    isPerHand: false,
    firstAttemptKg: 10,
    incrementKg: 1,
    ...overrides,
  };
  return createMaxTestExercises(options, createTestId);
}

/** Runs a test in which the climber reports `outcomes`, then stops answering. */
function runMaxTest(outcomes: AttemptOutcome[], overrides: Partial<MaxTestOptions> = {}) {
  const session = buildRunnerSession(buildExercises(overrides), { isMaxTest: true });
  const { program, state: initialState } = runSession(session, 0);
  const pendingOutcomes = [...outcomes];
  let state = initialState;
  while (state.status === 'running') {
    state = advanceRunner(program, state, 1000);
    const outcome = isAwaitingOutcome(state) ? pendingOutcomes.shift() : undefined;
    if (outcome) state = reportAttemptOutcome(program, state, outcome, overrides.incrementKg ?? 1);
  }
  const workout = createWorkoutDraft(session, state);
  const attemptLoadsKg = workout.exercises
    .filter(({ exercise }) => !exercise.isWarmUp)
    .flatMap(({ sets }) => sets.map((set) => set.addedKg));
  return { state, attemptLoadsKg, results: listMaxTestResults(workout) };
}

describe('the max-hang test', () => {
  it.each([-50, 0, 1, 100])(
    'has valid exercises for a first attempt of %i kg',
    (firstAttemptKg) => {
      const exercises = buildExercises({ firstAttemptKg });
      expect(exerciseSchema.array().safeParse(exercises).error).toBeUndefined();
    },
  );

  it('warms up with rising loads below the first attempt', () => {
    expect(buildExercises({ firstAttemptKg: 15 })).toMatchObject([
      { isWarmUp: true, isFeetDown: true },
      { isWarmUp: true, addedKg: 0 },
      { isWarmUp: true, addedKg: 7 },
      { hangSec: 7, addedKg: 15 },
    ]);
  });

  it('adds 5 kg after an easy attempt and 2 kg after a hard one', () => {
    expect(runMaxTest(['easy', 'hard', 'failed']).attemptLoadsKg).toEqual([10, 15, 17]);
  });

  it('changes the load only by multiples of the smallest weight', () => {
    const { attemptLoadsKg } = runMaxTest(['hard', 'failed'], { incrementKg: 1.25 });
    expect(attemptLoadsKg).toEqual([10, 12.5]);
  });

  it('gives the heaviest attempt held as the result', () => {
    expect(runMaxTest(['easy', 'hard', 'failed']).results).toEqual([
      {
        date: '2027-01-04',
        depthMm: 20,
        gripPosition: 'halfCrimp',
        movement: 'hang',
        hand: 'both',
        addedKg: 15,
      },
    ]);
  });

  it('lowers the load while no attempt has been held', () => {
    expect(runMaxTest(['failed', 'hard', 'failed']).attemptLoadsKg).toEqual([10, 5, 7]);
  });

  it('ends after eight attempts', () => {
    const { state, attemptLoadsKg } = runMaxTest(Array<AttemptOutcome>(9).fill('easy'));
    expect(state.status).toBe('finished');
    expect(attemptLoadsKg).toHaveLength(8);
  });

  it('never exceeds the load limit', () => {
    expect(runMaxTest(['easy', 'easy'], { firstAttemptKg: 98 }).attemptLoadsKg).toEqual([98, 100]);
  });

  it('starts no attempt before the last one is reported', () => {
    const { state, attemptLoadsKg } = runMaxTest([]);
    expect(state.status).toBe('interrupted');
    expect(attemptLoadsKg).toEqual([10]);
  });

  it('takes no unreported attempt as the result', () => {
    expect(runMaxTest(['easy']).results).toMatchObject([{ addedKg: 10 }]);
  });

  it('tests each hand separately', () => {
    const { results } = runMaxTest(['easy', 'hard', 'failed', 'hard', 'failed'], {
      isPerHand: true,
    });
    expect(results).toMatchObject([
      { hand: 'left', addedKg: 12 },
      { hand: 'right', addedKg: 10 },
    ]);
  });
});
