import { describe, expect, it } from 'vitest';

import { buildExercise, buildPlan, buildSession } from '../../test/builders';
import { buildMaxTest } from '../../test/progress-builders';
import { findSuggestionTarget, setPlannedLoad } from './apply-load';

const RAISE = { action: 'raise', addedKg: 11, reason: 'feltSolid' };
const LOWER = { action: 'lower', addedKg: 6, reason: 'missedManyReps' };

const EDGE = { number: 10, type: 'edge', depthMm: 20, fingerCount: 4 };
const GRIPS = { leftGrip: EDGE, rightGrip: EDGE };
/** A maximum of 100 kg in total. */
const CONTEXT = { tests: [buildMaxTest('2027-01-04')], bodyWeightKg: 70, smallestWeightKg: 1 };

function buildSessionAt(addedKg, { isDeload, ...exerciseFields } = {}) {
  return buildSession({ isDeload, exercises: [buildExercise({ addedKg, ...exerciseFields })] });
}

/** Applies `suggestion` for an exercise that was done at +10 kg, and returns the planned loads. */
function applyToSessions(suggestion, remainingSessions, exercises = [buildExercise()]) {
  const exerciseIndex = exercises.length - 1;
  const target = findSuggestionTarget({
    suggestion,
    exercises,
    exerciseIndex,
    remainingSessions,
    grips: GRIPS,
    context: CONTEXT,
  });
  const plan = setPlannedLoad(
    buildPlan({ sessions: remainingSessions }),
    target?.exerciseIds ?? [],
    {
      addedKg: suggestion.addedKg,
    },
  );
  return plan.sessions
    .flatMap((session) => session.exercises)
    .map(({ addedKg, loadPercent }) => (loadPercent ? `${loadPercent} %` : addedKg));
}

describe('applying a suggestion', () => {
  it('changes the remaining sessions that are planned at the same load', () => {
    const sessions = [buildSessionAt(10), buildSessionAt(10), buildSessionAt(15)];
    expect(applyToSessions(RAISE, sessions)).toEqual([11, 11, 15]);
  });

  it('leaves other exercises unchanged', () => {
    const sessions = [buildSessionAt(10, { gripPosition: 'openHand' }), buildSessionAt(10)];
    expect(applyToSessions(RAISE, sessions)).toEqual([10, 11]);
  });

  it('does not raise a deload session', () => {
    const sessions = [buildSessionAt(10, { isDeload: true }), buildSessionAt(10)];
    expect(applyToSessions(RAISE, sessions)).toEqual([10, 11]);
  });

  it('does not raise a lighter planned load after missed reps', () => {
    expect(applyToSessions(LOWER, [buildSessionAt(5)])).toEqual([5]);
  });

  it('does not raise a lighter planned percentage after missed reps', () => {
    const fields = { gripPosition: 'halfCrimp', loadPercent: 60 };
    const sessions = [buildSessionAt(0, fields)];
    expect(applyToSessions(LOWER, sessions, [buildExercise(fields)])).toEqual(['60 %']);
  });

  it('lowers a deload session', () => {
    const sessions = [buildSessionAt(10, { isDeload: true }), buildSessionAt(10)];
    expect(applyToSessions(LOWER, sessions)).toEqual([6, 6]);
  });

  it('replaces a percentage in the next session only', () => {
    const sessions = [
      buildSessionAt(0, { loadPercent: 80 }),
      buildSessionAt(0, { loadPercent: 80 }),
    ];
    expect(applyToSessions(RAISE, sessions)).toEqual([11, '80 %']);
  });

  it('matches a repeated exercise by its position among the repeats', () => {
    const buildLadder = () => [buildExercise({ addedKg: 5 }), buildExercise({ addedKg: 10 })];
    const sessions = [buildSession({ exercises: buildLadder() })];
    expect(applyToSessions(RAISE, sessions, buildLadder())).toEqual([5, 11]);
  });

  it('does not carry the load of a deload week into the next week', () => {
    const suggestion = { action: 'hold', addedKg: 5, reason: 'deload' };
    expect(applyToSessions(suggestion, [buildSessionAt(10)])).toEqual([10]);
  });
});
