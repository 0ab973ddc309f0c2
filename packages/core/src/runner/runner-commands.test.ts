import { describe, expect, it } from 'vitest';

import { buildExercise } from '../../test/builders';
import { buildRunnerSession, REPEATER_EXERCISE, runSession } from '../../test/runner-builders';
import { advanceRunner } from './advance-runner';
import { createWorkoutDraft } from './create-workout-draft';
import {
  adjustRest,
  changeLoad,
  completeHang,
  pauseRunner,
  recoverRunner,
  resumeRunner,
  returnToPreviousHang,
  skipPhase,
  toggleRep,
} from './runner-commands';
import type { RunnerSession } from './runner-session';
import { getPhaseRemainingMs, type RunnerState } from './runner-state';

const session = buildRunnerSession([REPEATER_EXERCISE]);

function listLoggedSets(loggedSession: RunnerSession, state: RunnerState) {
  return createWorkoutDraft(loggedSession, state).exercises.flatMap((exercise) => exercise.sets);
}

describe('pause and resume', () => {
  it('stops the clock while paused', () => {
    const { program, state } = runSession(session, 2);
    expect(advanceRunner(program, pauseRunner(program, state), 60_000).activeMs).toBe(2000);
  });

  it('restarts a paused hang after a lead-in', () => {
    const { program, state } = runSession(session, 12);
    const resumedState = resumeRunner(program, pauseRunner(program, state));
    expect(resumedState.phase).toMatchObject({ type: 'prepare', repIndex: 1, durationMs: 4000 });
  });

  it('continues a long rest where it was paused', () => {
    const { program, state } = runSession(session, 100);
    expect(resumeRunner(program, pauseRunner(program, state))).toEqual(state);
  });

  it('gives a lead-in when little of the rest is left', () => {
    const { program, state } = runSession(session, 236);
    const resumedState = resumeRunner(program, pauseRunner(program, state));
    expect(resumedState.phase).toMatchObject({ type: 'prepare', setIndex: 1, repIndex: 0 });
  });
});

describe('skipPhase', () => {
  it('does not count a skipped hang', () => {
    const { program, state } = runSession(session, 6);
    expect(createWorkoutDraft(session, skipPhase(program, state)).repsDone).toBe(0);
  });

  it('ends a long rest with the lead-in', () => {
    const { program, state } = runSession({ ...session, leadInSec: 5 }, 100);
    expect(skipPhase(program, state).phase).toMatchObject({ type: 'prepare', durationMs: 5000 });
  });

  it('finishes the workout from the last hang', () => {
    const { program, state } = runSession(session, 530);
    expect(skipPhase(program, state).status).toBe('finished');
  });
});

describe('returnToPreviousHang', () => {
  it('returns from a rest to the hang before it', () => {
    const { program, state } = runSession(session, 18);
    const { phase } = returnToPreviousHang(program, state);
    expect(phase).toMatchObject({ type: 'prepare', repIndex: 1 });
  });

  it('goes back one more hang on the second use', () => {
    const { program, state } = runSession(session, 18);
    const { phase } = returnToPreviousHang(program, returnToPreviousHang(program, state));
    expect(phase).toMatchObject({ type: 'prepare', repIndex: 0 });
  });

  it('counts a repeated hang once', () => {
    const { program, state } = runSession(session, 8);
    const hangState = advanceRunner(program, returnToPreviousHang(program, state), 4000);
    expect(createWorkoutDraft(session, advanceRunner(program, hangState, 7000)).repsDone).toBe(1);
  });
});

describe('adjustRest', () => {
  it.each([
    [15, 152_000],
    [-15, 122_000],
  ])('changes the rest by %i s', (changeSec, expectedMs) => {
    const { program, state } = runSession(session, 100);
    expect(getPhaseRemainingMs(adjustRest(program, state, changeSec))).toBe(expectedMs);
  });

  it('leaves time for the count when it shortens a rest', () => {
    const { program, state } = runSession(session, 227);
    expect(getPhaseRemainingMs(adjustRest(program, state, -15))).toBe(4000);
  });

  it('never changes a hang', () => {
    const { program, state } = runSession(session, 1);
    expect(adjustRest(program, state, 15)).toBe(state);
  });
});

describe('the log', () => {
  it('holds each set as planned when the climber changes nothing', () => {
    const { state } = runSession(session, 531);
    const expectedSet = { hand: 'both', repsPlanned: 6, repsDone: 6, addedKg: 0, hangTimeSec: 42 };
    expect(listLoggedSets(session, state)).toMatchObject([expectedSet, expectedSet, expectedSet]);
  });

  it('leaves out a rep marked as failed', () => {
    const { program, state } = runSession(session, 100);
    const correctedState = toggleRep(program, state, { ...state.phase, repIndex: 4 });
    expect(listLoggedSets(session, correctedState)[0]).toMatchObject({
      repsDone: 5,
      hangTimeSec: 35,
    });
  });

  it('holds a changed load from its set on', () => {
    const loadedSession = buildRunnerSession([buildExercise({ addedKg: 10 })]);
    const { program, state } = runSession(loadedSession, 100);
    const changedState = changeLoad(program, state, { exerciseIndex: 0, setIndex: 1 }, 7.5);
    const loadsKg = listLoggedSets(loadedSession, changedState).map((set) => set.addedKg);
    expect(loadsKg).toEqual([10, 7.5, 7.5]);
  });

  it('has one entry for each hand of an alternating set', () => {
    const exercise = buildExercise({ handMode: 'alternating', reps: 4, sets: 1 });
    const { program, state } = runSession(buildRunnerSession([exercise]), 28);
    expect(listLoggedSets(program.session, state)).toMatchObject([
      { hand: 'left', repsPlanned: 2, repsDone: 2 },
      { hand: 'right', repsPlanned: 2, repsDone: 1 },
    ]);
  });

  it('holds the time until the tap of a hang to failure', () => {
    const exercise = buildExercise({ isToFailure: true, reps: 1, sets: 1 });
    const { program, state } = runSession(buildRunnerSession([exercise]), 34);
    expect(listLoggedSets(program.session, completeHang(program, state))).toMatchObject([
      { repsDone: 1, hangTimeSec: 34 },
    ]);
  });

  it('holds every rep of counted reps that are finished ahead of the pace', () => {
    const exercise = buildExercise({ movement: 'pullUp', hangSec: 3, restSec: 0, sets: 2 });
    const { program, state } = runSession(buildRunnerSession([exercise]), 10);
    const sets = listLoggedSets(program.session, completeHang(program, state));
    expect(sets.map((set) => set.repsDone)).toEqual([6, 0]);
  });
});

describe('recoverRunner', () => {
  it('deducts the time since the checkpoint from a rest', () => {
    const { program, state } = runSession(session, 57);
    expect(getPhaseRemainingMs(recoverRunner(program, state, 60_000))).toBe(120_000);
  });

  it('does not count the hang during which the process ended', () => {
    const { program, state } = runSession(session, 10);
    expect(createWorkoutDraft(session, recoverRunner(program, state, 60_000)).repsDone).toBe(1);
  });
});
