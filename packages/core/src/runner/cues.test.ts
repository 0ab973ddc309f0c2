import { describe, expect, it } from 'vitest';

import { buildExercise } from '../../test/builders';
import {
  buildRunnerExercise,
  buildRunnerSession,
  runSession,
  SHORT_EXERCISE,
} from '../../test/runner-builders';
import { convertToKg, type WeightUnit } from '../common';
import { advanceRunner } from './advance-runner';
import { type Cue, findDueCue } from './cues';
import type { RunnerSession } from './runner-session';
import type { RunnerState } from './runner-state';

/** Returns the cues of the first `durationSec`, keyed by second, with callbacks every 250 ms. */
function collectCues(session: RunnerSession, durationSec: number, weightUnit: WeightUnit = 'kg') {
  const { program, state: initialState } = runSession(session, 0);
  const cuesBySecond = new Map<number, Cue>();
  let previousState: RunnerState | undefined;
  let state = initialState;
  for (let second = 0; second <= durationSec; second += 0.25) {
    const cue = findDueCue(program, previousState, state, weightUnit);
    if (cue) cuesBySecond.set(second, cue);
    previousState = state;
    state = advanceRunner(program, state, 250);
  }
  return cuesBySecond;
}

function listSpeech(session: RunnerSession, durationSec: number) {
  return [...collectCues(session, durationSec).values()].flatMap((cue) => cue.speech ?? []);
}

function buildGripChangeSession(setRestSec: number, addedKg = 10) {
  return buildRunnerSession([], {
    exercises: [
      buildRunnerExercise(buildExercise({ reps: 1, sets: 1, setRestSec }), 1),
      buildRunnerExercise(buildExercise({ addedKg }), 4),
    ],
  });
}

describe('findDueCue', () => {
  it('speaks the lead-in, counts and phases in order', () => {
    const session = buildRunnerSession([SHORT_EXERCISE], { leadInSec: 5 });
    expect(listSpeech(session, 20).join('|')).toBe('Get ready|3|2|1|Hang|Rest|2|1|Hang|Set done');
  });

  it('ticks without speech in the last three seconds of a hang', () => {
    const cues = collectCues(buildRunnerSession([SHORT_EXERCISE]), 4);
    const tick = { type: 'count', beep: 'tick' };
    expect([1, 2, 3, 4].map((second) => cues.get(second))).toEqual([undefined, tick, tick, tick]);
  });

  it('announces a change of grip and load in a rest of 20 s', () => {
    expect(collectCues(buildGripChangeSession(20), 30).get(9)?.speech).toBe(
      'Next: grip 4, 20 millimetre edge, plus 10 kilos',
    );
  });

  it('announces the load in the unit of the climber', () => {
    const session = buildGripChangeSession(20, convertToKg(-25, 'lb'));
    expect(collectCues(session, 30, 'lb').get(9)?.speech).toMatch(/minus 25 pounds$/);
  });

  it('neither announces nor warns in a rest of 19 s', () => {
    expect(listSpeech(buildGripChangeSession(19), 26).join('|')).toBe('Hang|Set done|3|2|1|Hang');
  });

  it('only warns at 10 s in a long rest without a change', () => {
    const session = buildRunnerSession([buildExercise({ reps: 1, setRestSec: 60 })]);
    expect(listSpeech(session, 63)).toEqual(['Hang', 'Set done', '10 seconds']);
  });

  it('names the hand before and at each alternating rep', () => {
    const session = buildRunnerSession([{ ...SHORT_EXERCISE, handMode: 'alternating' }]);
    expect(listSpeech(session, 8).join('|')).toBe(
      'Hang, left hand|Rest, right next|2|1|Hang, right hand',
    );
  });

  it('says "Lift" for a lift', () => {
    const session = buildRunnerSession([{ ...SHORT_EXERCISE, movement: 'lift' }]);
    expect(listSpeech(session, 0)).toEqual(['Lift']);
  });

  it('counts the reps of pull-ups', () => {
    const exercise = buildExercise({ movement: 'pullUp', hangSec: 3, restSec: 0, reps: 3 });
    expect(listSpeech(buildRunnerSession([exercise]), 9).join('|')).toBe(
      'Pull up|Rep 2|Rep 3|Set done',
    );
  });

  it('speaks the time every 10 s in a hang to failure', () => {
    const session = buildRunnerSession([buildExercise({ isToFailure: true })]);
    expect(listSpeech(session, 25)).toEqual(['Hang, to failure', '10 seconds', '20 seconds']);
  });

  it('drops a count that is 400 ms late', () => {
    const { program, state } = runSession(buildRunnerSession([SHORT_EXERCISE]), 6);
    expect(findDueCue(program, state, advanceRunner(program, state, 1400), 'kg')).toBeUndefined();
  });
});
