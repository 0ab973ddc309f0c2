import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildExercise } from '../../test/builders';
import {
  buildRunnerSession,
  REPEATER_EXERCISE,
  runSession,
  SHORT_EXERCISE,
} from '../../test/runner-builders';
import { advanceRunner } from './advance-runner';
import { createWorkoutDraft } from './create-workout-draft';
import { getCountdownSec, getSessionRemainingMs } from './runner-state';

const repeaterSession = buildRunnerSession([REPEATER_EXERCISE]);
const toFailureSession = buildRunnerSession([buildExercise({ isToFailure: true })]);

describe('advanceRunner', () => {
  it('logs the planned duration whatever the intervals between callbacks', () => {
    const intervalsArbitrary = fc.array(fc.double({ min: 50, max: 2000, noNaN: true }), {
      minLength: 300,
      maxLength: 300,
    });
    fc.assert(
      fc.property(intervalsArbitrary, (intervalsMs) => {
        const { program, state } = runSession(buildRunnerSession([SHORT_EXERCISE]), 0);
        const finalState = intervalsMs.reduce(
          (currentState, intervalMs) => advanceRunner(program, currentState, intervalMs),
          state,
        );
        const workout = createWorkoutDraft(program.session, finalState);
        expect(workout).toMatchObject({ durationSec: 13, repsDone: 2 });
      }),
      { seed: 1 },
    );
  });

  it('starts a hang whose cue is 2,000 ms late', () => {
    const { program, state } = runSession(repeaterSession, 9);
    expect(advanceRunner(program, state, 3000).phase).toMatchObject({ type: 'hang', repIndex: 1 });
  });

  it('stops before a hang whose cue would be over 2,000 ms late', () => {
    const { program, state } = runSession(repeaterSession, 9);
    expect(advanceRunner(program, state, 3001)).toMatchObject({
      status: 'interrupted',
      phase: { type: 'rest' },
      activeMs: 10_000,
    });
  });

  it('counts only the first of two adjacent hangs across a suspension', () => {
    const { program, state } = runSession(buildRunnerSession([buildExercise({ restSec: 0 })]), 1);
    const interruptedState = advanceRunner(program, state, 60_000);
    expect(createWorkoutDraft(program.session, interruptedState).repsDone).toBe(1);
  });

  it('stops before the next hang while cues cannot be heard', () => {
    const { program, state } = runSession(repeaterSession, 236);
    expect(advanceRunner(program, state, 1000, { canStartHang: false }).status).toBe('interrupted');
  });

  it('counts up past the estimate of a hang to failure', () => {
    const { program, state } = runSession(toFailureSession, 42);
    expect(getCountdownSec(program, state)).toBe(42);
  });

  it('logs nothing for a hang to failure that is left running', () => {
    const { program, state } = runSession(toFailureSession, 700);
    expect(state.status).toBe('interrupted');
    expect(createWorkoutDraft(program.session, state).repsDone).toBe(0);
  });

  it('reports the time left in the session', () => {
    const { program, state } = runSession(repeaterSession, 100);
    expect(getSessionRemainingMs(program, state)).toBe(431_000);
  });
});
