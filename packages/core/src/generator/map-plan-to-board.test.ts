import { describe, expect, it } from 'vitest';

import {
  buildExercise,
  buildGrip,
  buildPlan,
  buildSession,
  createTestId,
} from '../../test/builders';
import { mapPlanToBoard } from './map-plan-to-board';

const EDGE_20 = buildGrip({ depthMm: 20 });

function mapExercise({ from = EDGE_20, to, exercise = {}, level = null, choices = {} }) {
  const source = buildExercise({ leftGripId: from.id, rightGripId: from.id, ...exercise });
  const plan = buildPlan({ level, sessions: [buildSession({ exercises: [source] })] });
  const toBoard = { id: createTestId(), grips: to };
  const mapping = mapPlanToBoard({ plan, fromGrips: [from], toBoard, choices });
  return { ...mapping, toBoard, exercise: mapping.plan.sessions[0].exercises[0] };
}

function buildEdges(...depthsMm) {
  return depthsMm.map((depthMm, index) => buildGrip({ number: index + 1, depthMm }));
}

describe('mapPlanToBoard', () => {
  it('sets the board of the plan', () => {
    const { plan, toBoard } = mapExercise({ to: buildEdges(20) });
    expect(plan.boardId).toBe(toBoard.id);
  });

  it('selects the nearest depth', () => {
    const to = buildEdges(30, 19, 10);
    expect(mapExercise({ to }).exercise.leftGripId).toBe(to[1].id);
  });

  it('selects the deeper grip on a tie', () => {
    const to = buildEdges(15, 25);
    expect(mapExercise({ to }).exercise.leftGripId).toBe(to[1].id);
  });

  it('prefers the same type to a nearer depth', () => {
    const to = [buildGrip({ type: 'pocket', depthMm: 20 }), buildGrip({ depthMm: 25 })];
    expect(mapExercise({ to }).exercise.leftGripId).toBe(to[1].id);
  });

  it('prefers an edge to a pocket for fewer fingers', () => {
    const from = buildGrip({ type: 'pocket', fingerCount: 3 });
    const to = [buildGrip({ type: 'pocket', fingerCount: 2 }), buildGrip({ depthMm: 25 })];
    expect(mapExercise({ from, to }).exercise.leftGripId).toBe(to[1].id);
  });

  it('prefers a grip for both hands to a nearer one for one hand', () => {
    const to = [buildGrip({ handCount: 1 }), buildGrip({ depthMm: 25 })];
    expect(mapExercise({ to }).exercise.leftGripId).toBe(to[1].id);
  });

  it.each([
    ['clears added weight on a shallower grip', 18, 10, 0],
    ['keeps added weight on a deeper grip', 22, 10, 10],
    ['keeps assistance on a shallower grip', 18, -10, -10],
  ])('%s', (_, depthMm, addedKg, expectedKg) => {
    const { exercise } = mapExercise({ to: buildEdges(depthMm), exercise: { addedKg } });
    expect(exercise.addedKg).toBe(expectedKg);
  });

  it('reports a cleared load in the substitution', () => {
    const { substitutions } = mapExercise({ to: buildEdges(18), exercise: { addedKg: 10 } });
    expect(substitutions).toMatchObject([{ adjustments: ['loadCleared'] }]);
  });

  it('asks for the grip when no depth is known', () => {
    const { exercise, substitutions } = mapExercise({ to: buildEdges(null, null) });
    expect([exercise.leftGripId, substitutions[0].option]).toEqual([null, undefined]);
  });

  it('applies the choice of the user', () => {
    const to = buildEdges(20, 30);
    const { key } = mapExercise({ to }).substitutions[0].source;
    expect(mapExercise({ to, choices: { [key]: to[1].id } }).exercise.rightGripId).toBe(to[1].id);
  });

  it('clears added weight on a chosen grip of unknown depth', () => {
    const to = buildEdges(null);
    const choices = { [mapExercise({ to }).substitutions[0].source.key]: to[0].id };
    expect(mapExercise({ to, choices, exercise: { addedKg: 10 } }).exercise.addedKg).toBe(0);
  });

  it('maps an unmeasured edge by the target that it was chosen for', () => {
    const to = buildEdges(30, 15);
    const exercise = { targetGrip: { type: 'edge', depthMm: 15 } };
    const from = buildGrip({ depthMm: null });
    expect(mapExercise({ from, to, exercise }).exercise.leftGripId).toBe(to[1].id);
  });

  it('keeps the feet of a beginner down on a smaller edge', () => {
    const from = buildGrip({ depthMm: 35 });
    const { exercise } = mapExercise({ from, to: buildEdges(20), level: 'beginner' });
    expect(exercise.isFeetDown).toBe(true);
  });

  it('keeps the feet of a beginner down on a chosen edge of unknown depth', () => {
    const to = buildEdges(null);
    const choices = { [mapExercise({ to }).substitutions[0].source.key]: to[0].id };
    expect(mapExercise({ to, choices, level: 'beginner' }).exercise.isFeetDown).toBe(true);
  });

  it('turns a single two-handed hang into one no-hang for each hand', () => {
    const { exercise } = mapExercise({ to: [buildGrip({ handCount: 1 })], exercise: { reps: 1 } });
    expect(exercise).toMatchObject({ movement: 'lift', handMode: 'alternating', reps: 2 });
  });

  it('turns a one-arm hang into a no-hang on a much smaller edge', () => {
    const { exercise } = mapExercise({ to: buildEdges(15), exercise: { handMode: 'left' } });
    expect(exercise).toMatchObject({ movement: 'lift', handMode: 'left' });
  });

  it('keeps a note that the user wrote', () => {
    const to = [buildGrip({ handCount: 1 })];
    const exercise = { note: 'Slowly', targetGrip: { type: 'edge', depthMm: 20 } };
    expect(mapExercise({ to, exercise }).exercise.note).toBe('Slowly');
  });

  it('moves jug pull-ups off a board that has only a small edge', () => {
    const from = buildGrip({ type: 'jug', depthMm: null });
    const mapping = mapExercise({ from, to: buildEdges(15), exercise: { movement: 'pullUp' } });
    expect(mapping.exercise.leftGripId).toBeNull();
  });

  it('leaves the unused hand of a one-arm hang without a grip', () => {
    const to = buildEdges(20);
    const { exercise } = mapExercise({ to, exercise: { handMode: 'left', rightGripId: null } });
    expect([exercise.leftGripId, exercise.rightGripId]).toEqual([to[0].id, null]);
  });

  it('lists no substitution for an exercise that is already on the board', () => {
    expect(mapExercise({ to: [EDGE_20] }).substitutions).toEqual([]);
  });
});
