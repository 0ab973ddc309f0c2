import { describe, expect, it } from 'vitest';

import { buildPhotoBoard, buildRecords } from '../../test/backup-builders';
import { buildPlan, buildWorkout } from '../../test/builders';
import { planRestore, selectWrites } from './restore-plan';

const EARLIER = '2027-01-01T09:00:00.000Z';
const BACKED_UP = '2027-01-04T09:00:00.000Z';
const LATER = '2027-01-09T09:00:00.000Z';
const WORKOUT = buildWorkout({ updatedAt: BACKED_UP });

function buildTombstone(collection, { id }) {
  return { collection, id, updatedAt: LATER, deleted: true };
}

describe('planRestore', () => {
  const records = buildRecords({ workouts: [WORKOUT] });

  it('adds a record that the phone lacks', () => {
    expect(planRestore(records, [])).toEqual([
      { collection: 'workouts', record: WORKOUT, action: 'add' },
    ]);
  });

  it.each([
    ['an older version', 'update', EARLIER, false],
    ['the same version', 'keep', BACKED_UP, false],
    ['a newer edit', 'keep', LATER, false],
    ['an older tombstone', 'add', EARLIER, true],
    ['a newer tombstone', 'recover', LATER, true],
  ])('answers %s on the phone with %s', (_description, expected, updatedAt, deleted) => {
    const stored = { collection: 'workouts', id: WORKOUT.id, updatedAt, deleted } as const;

    expect(planRestore(records, [stored])[0].action).toBe(expected);
  });

  it('matches an id only within its collection', () => {
    expect(planRestore(records, [buildTombstone('plans', WORKOUT)])[0].action).toBe('add');
  });
});

describe('selectWrites', () => {
  function listWrittenRecords(partialRecords, tombstone, shouldRecover) {
    const records = buildRecords(partialRecords);
    const steps = planRestore(records, [tombstone]);
    return selectWrites(records, steps, shouldRecover).map((step) => step.record);
  }

  it('leaves a deleted record deleted by default', () => {
    const tombstone = buildTombstone('workouts', WORKOUT);

    expect(listWrittenRecords({ workouts: [WORKOUT] }, tombstone, false)).toEqual([]);
  });

  it('recovers a deleted record on request', () => {
    const tombstone = buildTombstone('workouts', WORKOUT);

    expect(listWrittenRecords({ workouts: [WORKOUT] }, tombstone, true)).toEqual([WORKOUT]);
  });

  it('recovers the deleted board of a restored plan', () => {
    const board = buildPhotoBoard();
    const plan = buildPlan({ boardId: board.id });
    const tombstone = buildTombstone('boards', board);

    expect(listWrittenRecords({ boards: [board], plans: [plan] }, tombstone, false)).toEqual([
      board,
      plan,
    ]);
  });
});
