import { convertToEpochDay, correctWorkoutSet, TRAIN_HABIT_ID } from '@hangboard/core';
import {
  buildActivePlanRecords,
  buildEdgeExercise,
  buildEdgeWorkout,
  buildWorkout,
} from '@hangboard/core/testing';

import { createTestServices } from '../../../test/create-test-services';
import type { Database } from '../../database/database';
import { deleteRecord, findRecord, listRecords, saveRecord } from '../../database/record-store';
import { workoutSets } from '../../database/workout-tables';
import { listCheckInDays, removeCheckIn } from '../habits/habit-repository';
import { saveBodyWeight } from '../loads/body-weight-repository';
import { savePlannedLoads } from '../loads/planned-load-repository';
import { saveFinishedWorkout } from '../runner/runner-repository';
import { createPastWorkout } from './past-workouts';
import { findLastResult, saveEditedWorkout, saveWorkout } from './workout-repository';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';

let database: Database;

beforeEach(async () => {
  ({ database } = await createTestServices());
});

const save = (draft) => database.write((transaction) => saveWorkout(transaction, draft));
const saveEdited = (draft, canCheckIn = true) =>
  database.write((transaction) => saveEditedWorkout(transaction, { draft, canCheckIn }));
const enterBodyWeight = (date, weightKg) =>
  database.write((transaction) => saveBodyWeight(transaction, { date, weightKg }));
const readWorkout = ({ id }) => findRecord(database, 'workouts', id);

async function expectCheckIns(dates: string[]) {
  expect(await listCheckInDays(database, TRAIN_HABIT_ID)).toEqual(dates.map(convertToEpochDay));
}

describe('saveWorkout', () => {
  it('writes one row for each set, also when it is saved twice', async () => {
    const workout = buildWorkout();

    await save(workout);
    await save(workout);

    expect(await database.orm.select().from(workoutSets)).toHaveLength(3);
  });

  it("checks in the train habit on the workout's date", async () => {
    await save(buildWorkout({ date: MONDAY }));

    await expectCheckIns([MONDAY]);
  });

  it('copies the last body weight entered up to its date', async () => {
    await enterBodyWeight('2027-01-01', 68);
    await enterBodyWeight('2027-01-09', 72);

    const workout = await save(buildWorkout({ date: MONDAY, bodyWeightKg: null }));

    expect(workout.bodyWeightKg).toBe(68);
  });

  it('keeps the title, grip and load after the plan is edited and deleted', async () => {
    const [plan] = buildActivePlanRecords({ addedKg: 10 }).plans;
    const [session] = plan.sessions;
    await database.write((transaction) => saveRecord(transaction, 'plans', plan));
    const { id, date, startedAt } = buildWorkout();
    const source = { type: 'session', plan, session } as const;
    await save(
      await createPastWorkout(database, { id, date, startedAt, source, weightUnit: 'kg' }),
    );

    await database.write(async (transaction) => {
      const changes = [{ exerciseIds: [session.exercises[0].id], load: { addedKg: 20 } }];
      await savePlannedLoads(transaction, { planId: plan.id, changes });
      await deleteRecord(transaction, 'plans', plan.id);
    });

    expect(await readWorkout({ id })).toMatchObject({
      title: 'Max hangs',
      exercises: [
        { leftGrip: { number: 10, depthMm: 20 }, sets: [{ addedKg: 10 }, { addedKg: 10 }] },
      ],
    });
  });
});

describe('saveEditedWorkout', () => {
  it('creates no check-in without paid access', async () => {
    await saveEdited(buildWorkout(), false);

    await expectCheckIns([]);
  });

  it('does not restore an undone check-in when the date stays', async () => {
    const workout = await save(buildWorkout({ date: MONDAY }));
    await database.write((transaction) =>
      removeCheckIn(transaction, { habitId: TRAIN_HABIT_ID, date: MONDAY }),
    );

    await saveEdited({ ...workout, note: 'Cold' });

    await expectCheckIns([]);
  });

  it('moves the check-in with the date', async () => {
    const workout = await save(buildWorkout({ date: TUESDAY }));

    await saveEdited({ ...workout, date: MONDAY });

    await expectCheckIns([MONDAY]);
  });

  it('keeps the check-in of a date that has another workout', async () => {
    await save(buildWorkout({ date: TUESDAY }));
    const workout = await save(buildWorkout({ date: TUESDAY }));

    await saveEdited({ ...workout, date: MONDAY });

    await expectCheckIns([MONDAY, TUESDAY]);
  });
});

describe('saveBodyWeight', () => {
  it('fills the workouts that have no body weight', async () => {
    const workout = await save(buildWorkout({ date: MONDAY, bodyWeightKg: null }));

    await enterBodyWeight(TUESDAY, 64);

    expect((await readWorkout(workout)).bodyWeightKg).toBe(64);
  });

  it('leaves the body weight of earlier workouts unchanged', async () => {
    const workout = await save(buildWorkout({ date: MONDAY, bodyWeightKg: 70 }));

    await enterBodyWeight(TUESDAY, 64);

    expect((await readWorkout(workout)).bodyWeightKg).toBe(70);
  });
});

describe('findLastResult', () => {
  it('skips the attempts of a max-hang test', async () => {
    const workout = await save(buildEdgeWorkout(MONDAY, { addedKg: 5 }));
    await save({ ...buildEdgeWorkout(TUESDAY, { addedKg: 30 }), isMaxTest: true });

    const result = await findLastResult(database, buildEdgeExercise(), workout.exercises[0]);

    expect(result.date).toBe(MONDAY);
  });

  it('returns the latest log of the same exercise', async () => {
    const workout = await save(buildEdgeWorkout(MONDAY, { addedKg: 5 }));
    await save(buildEdgeWorkout('2027-01-01', { addedKg: 10 }));
    await save(buildEdgeWorkout(TUESDAY, { addedKg: 20, gripPosition: 'openHand' }));

    const result = await findLastResult(database, buildEdgeExercise(), workout.exercises[0]);

    expect(result).toMatchObject({ date: MONDAY, sets: [{ addedKg: 5 }, { addedKg: 5 }] });
  });
});

describe('correcting a logged max-hang test', () => {
  const FIRST_SET = { exerciseIndex: 0, entryIndex: 0 };

  async function saveTest() {
    const attempt = { addedKg: 40, sets: 1, reps: 1 };
    const draft = { ...buildEdgeWorkout(MONDAY, attempt), isMaxTest: true, bodyWeightKg: 70 };
    await database.write((transaction) => saveFinishedWorkout(transaction, draft));
    return draft;
  }

  it('changes the stored maximum', async () => {
    await saveEdited(correctWorkoutSet(await saveTest(), FIRST_SET, { addedKg: 4 }));

    expect(await listRecords(database, 'maxTests')).toMatchObject([{ addedKg: 4 }]);
  });

  it('deletes the maximum when no attempt is left held', async () => {
    await saveEdited(correctWorkoutSet(await saveTest(), FIRST_SET, { repsDone: 0 }));

    expect(await listRecords(database, 'maxTests')).toEqual([]);
  });

  it('does not bring back a maximum that was deleted', async () => {
    const draft = await saveTest();
    const [{ id }] = await listRecords(database, 'maxTests');
    await database.write((transaction) => deleteRecord(transaction, 'maxTests', id));

    await saveEdited({ ...draft, note: 'Humid' });

    expect(await listRecords(database, 'maxTests')).toEqual([]);
  });
});
