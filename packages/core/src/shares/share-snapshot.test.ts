import { expect, it } from 'vitest';

import {
  buildExercise,
  buildGrip,
  buildPlan,
  buildSession,
  createTestId,
} from '../../test/builders';
import { copyShareSnapshot, createShareSnapshot, parseShareSnapshot } from './share-snapshot';

const CREATED_AT = '2027-02-01T09:00:00.000Z';

const grips = [buildGrip({ number: 1 }), buildGrip({ number: 2 })];
const board = {
  name: 'Garage rail',
  maker: null,
  photoFileName: `${createTestId()}.jpg`,
  aspectRatio: 3,
  grips,
};
const exercise = buildExercise({ leftGripId: grips[1].id, rightGripId: grips[0].id });
const plan = buildPlan({ sessions: [buildSession({ exercises: [exercise] })] });

it('leaves archived sessions out of a snapshot', () => {
  const archivedSessions = [buildSession({ title: 'Private draft' })];

  const snapshot = createShareSnapshot({ ...plan, archivedSessions }, null);

  expect(JSON.stringify(snapshot)).not.toContain('Private draft');
});

it('asks for an app update when the format is newer', () => {
  expect(parseShareSnapshot({ formatVersion: 2 })).toEqual({ status: 'needsAppUpdate' });
});

it('rejects a snapshot with an exercise outside the limits', () => {
  const sessions = [buildSession({ exercises: [buildExercise({ hangSec: 0 })] })];
  const snapshot = { formatVersion: 1, plan: { ...plan, sessions }, customBoard: null };

  expect(parseShareSnapshot(snapshot)).toEqual({ status: 'invalid' });
});

it('keeps the grips of a built-in board in a copy', () => {
  const copy = copyShareSnapshot(createShareSnapshot(plan, null), createTestId, CREATED_AT);

  expect(copy.plan.sessions[0].exercises).toEqual([{ ...exercise, id: expect.any(String) }]);
});

it('points the exercises of a copy to the grips of the copied board', () => {
  const copy = copyShareSnapshot(createShareSnapshot(plan, board), createTestId, CREATED_AT);

  expect(copy.plan.sessions[0].exercises[0]).toMatchObject({
    leftGripId: copy.customBoard.grips[1].id,
    rightGripId: copy.customBoard.grips[0].id,
  });
});

it('shares no id between a snapshot and its copy', () => {
  const snapshot = createShareSnapshot(plan, board);
  const listIds = (value) => JSON.stringify(value).match(/[0-9a-f-]{36}/g);

  const copy = copyShareSnapshot(snapshot, createTestId, CREATED_AT);

  expect(listIds(copy).filter((id) => listIds(snapshot).includes(id))).toEqual([]);
});
