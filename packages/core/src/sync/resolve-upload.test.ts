import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPlan } from '../../test/builders';
import { DEFAULT_TRAIN_HABIT } from '../habits';
import { planSchema } from '../plans';
import { calculateRecordVersion } from './record-version';
import { createRecordState, resolveUpload } from './resolve-upload';

const original = buildPlan({ name: 'Original' });
const originalVersion = calculateRecordVersion(original);

function editPlan(name, time, overrides = {}) {
  return { ...original, name, updatedAt: `2027-01-05T${time}:00.000Z`, ...overrides };
}

function uploadPlan(current, deviceId, record, baseVersion = originalVersion) {
  return resolveUpload(current, { collection: 'plans', record, baseVersion, deviceId });
}

describe('last write wins', () => {
  it('lets the tombstone win at an equal updatedAt', () => {
    const current = createRecordState(editPlan('A', '10:00', { deleted: true }), 'a');

    expect(uploadPlan(current, 'b', editPlan('B', '10:00')).state.record.deleted).toBe(true);
  });

  it('compares instants, whatever their precision', () => {
    const current = createRecordState({ ...original, updatedAt: '2027-01-05T10:00:00Z' });
    const later = { ...original, updatedAt: '2027-01-05T10:00:00.500Z' };

    expect(uploadPlan(current, 'a', later).isStored).toBe(true);
  });

  it('gives the same version whatever the order of the keys', () => {
    const reordered = Object.fromEntries(Object.entries(original).reverse());

    expect(calculateRecordVersion(reordered)).toBe(originalVersion);
  });

  it('keeps the same record for every arrival order', () => {
    const edit = fc
      .tuple(fc.constantFrom('A', 'B', 'C'), fc.constantFrom('10:00', '11:00'), fc.boolean())
      .map(([name, time, deleted]) => editPlan(name, time, { deleted }));
    const uploadAll = (edits) =>
      edits.reduce((state, record) => uploadPlan(state, 'a', record).state, undefined).record;

    fc.assert(
      fc.property(fc.array(edit, { minLength: 1 }), (edits) => {
        expect(uploadAll([...edits].reverse())).toEqual(uploadAll(edits));
      }),
      { seed: 6 },
    );
  });
});

describe('conflict copies', () => {
  const stateOfA = createRecordState(editPlan('A', '11:00'), 'a');

  it('copies an upload that loses', () => {
    const { conflictCopy } = uploadPlan(stateOfA, 'b', editPlan('B', '10:00'));

    expect(conflictCopy.name).toBe('B (other version)');
  });

  it('copies the stored edit when the upload wins', () => {
    const { conflictCopy } = uploadPlan(stateOfA, 'b', editPlan('B', '12:00'));

    expect(conflictCopy.name).toBe('A (other version)');
  });

  it('gives the same copy whichever edit arrives first', () => {
    const stateOfB = createRecordState(editPlan('B', '10:00'), 'b');

    expect(uploadPlan(stateOfB, 'a', stateOfA.record).conflictCopy).toEqual(
      uploadPlan(stateOfA, 'b', stateOfB.record).conflictCopy,
    );
  });

  it('copies an edit that loses to a deletion', () => {
    const tombstone = editPlan('Original', '12:00', { deleted: true });

    expect(uploadPlan(stateOfA, 'b', tombstone).conflictCopy.deleted).toBe(false);
  });

  it('keeps the name of a copy within the limit', () => {
    const { conflictCopy } = uploadPlan(stateOfA, 'b', editPlan('x'.repeat(60), '10:00'));

    expect(planSchema.safeParse(conflictCopy).success).toBe(true);
  });

  it('makes no copy of a deletion that loses', () => {
    const tombstone = editPlan('Original', '10:00', { deleted: true });

    expect(uploadPlan(stateOfA, 'b', tombstone).conflictCopy).toBeUndefined();
  });

  it('makes no copy when both phones made the same edit', () => {
    expect(uploadPlan(stateOfA, 'b', editPlan('A', '12:00')).conflictCopy).toBeUndefined();
  });

  it('makes no copy of an edit based on the stored version', () => {
    const resolution = uploadPlan(stateOfA, 'b', editPlan('B', '12:00'), stateOfA.version);

    expect(resolution.conflictCopy).toBeUndefined();
  });

  it('makes no copy when a phone edits again after a lost response', () => {
    expect(uploadPlan(stateOfA, 'a', editPlan('A2', '12:00')).conflictCopy).toBeUndefined();
  });

  it('makes no copy of a repeated upload that another phone has since edited', () => {
    const { state } = uploadPlan(stateOfA, 'b', editPlan('B', '12:00'), stateOfA.version);

    expect(uploadPlan(state, 'a', stateOfA.record).conflictCopy).toBeUndefined();
  });

  it('makes no copy of the older version that a restored server holds', () => {
    const lostEdit = editPlan('B', '12:00');
    const resolution = uploadPlan(stateOfA, 'b', lostEdit, calculateRecordVersion(lostEdit));

    expect(resolution.conflictCopy).toBeUndefined();
  });
});

it('keeps the past schedules of the train habit when a new phone also edited it', () => {
  const buildHabit = (startDate, targetDays) => ({
    ...DEFAULT_TRAIN_HABIT,
    schedules: [...DEFAULT_TRAIN_HABIT.schedules, { startDate, targetDays }],
    updatedAt: `${startDate}T09:00:00.000Z`,
    deleted: false,
  });

  const { state } = resolveUpload(createRecordState(buildHabit('2026-03-02', [2, 4]), 'a'), {
    collection: 'habits',
    record: buildHabit('2027-01-04', [6]),
    baseVersion: null,
    deviceId: 'b',
  });

  expect(state.record.schedules.map(({ targetDays }) => targetDays)).toEqual([
    [1, 3, 5],
    [2, 4],
    [6],
  ]);
});
