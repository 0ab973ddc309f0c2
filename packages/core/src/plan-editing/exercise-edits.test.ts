import { describe, expect, it } from 'vitest';

import { buildExercise, buildPlan, buildSession, createTestId } from '../../test/builders';
import { type PlanDraft, planDraftSchema } from '../plans';
import {
  appendExercises,
  duplicateExercise,
  moveExercise,
  putExercise,
  removeExercise,
} from './exercise-edits';

const first = buildExercise({ note: 'first' });
const second = buildExercise({ note: 'second' });
const session = buildSession({ exercises: [first, second] });
const plan = buildPlan({ sessions: [session, buildSession()] });
const firstKey = { sessionId: session.id, exerciseId: first.id };

function listNotes({ sessions }: PlanDraft) {
  return sessions[0]?.exercises.map(({ note }) => note);
}

describe('exercise edits', () => {
  it('appends a new exercise', () => {
    const editedPlan = putExercise(plan, session.id, buildExercise({ note: 'third' }));
    expect(listNotes(editedPlan)).toEqual(['first', 'second', 'third']);
  });

  it('replaces an existing exercise at its index', () => {
    const editedPlan = putExercise(plan, session.id, { ...first, note: 'edited' });
    expect(listNotes(editedPlan)).toEqual(['edited', 'second']);
  });

  it('keeps the identity of other sessions', () => {
    expect(removeExercise(plan, firstKey).sessions[1]).toBe(plan.sessions[1]);
  });

  it('removes an exercise', () => {
    expect(listNotes(removeExercise(plan, firstKey))).toEqual(['second']);
  });

  it('inserts a duplicate after its original', () => {
    const editedPlan = duplicateExercise(plan, firstKey, createTestId);
    expect(listNotes(editedPlan)).toEqual(['first', 'first', 'second']);
  });

  it('moves an exercise down', () => {
    expect(listNotes(moveExercise(plan, firstKey, 1))).toEqual(['second', 'first']);
  });

  it('does not move the first exercise up', () => {
    expect(moveExercise(plan, firstKey, -1)).toBe(plan);
  });

  it('refuses a 51st exercise', () => {
    const fullSession = buildSession({
      exercises: Array.from({ length: 50 }, () => buildExercise()),
    });
    const fullPlan = buildPlan({ sessions: [fullSession] });
    expect(() => putExercise(fullPlan, fullSession.id, first)).toThrow('exceeds 50 exercises');
  });
});

describe('appendExercises', () => {
  const source = { title: 'Max hangs', exercises: [first] };

  it('appends copies with new ids', () => {
    const editedPlan = appendExercises(plan, { sessionId: session.id, source }, createTestId);
    expect(listNotes(planDraftSchema.parse(editedPlan))).toEqual(['first', 'second', 'first']);
  });

  it.each([
    ['takes the title of the source after only a warm-up', true, 'Max hangs'],
    ['keeps the title of a session that has work', false, 'Repeaters'],
  ])('%s', (_, isWarmUp, expectedTitle) => {
    const target = buildSession({ exercises: [buildExercise({ isWarmUp })] });
    const targetPlan = buildPlan({ sessions: [target] });
    const editedPlan = appendExercises(targetPlan, { sessionId: target.id, source }, createTestId);
    expect(editedPlan.sessions[0]?.title).toBe(expectedTitle);
  });
});
