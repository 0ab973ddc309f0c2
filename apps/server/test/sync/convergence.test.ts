import { createCheckInId, DEFAULT_TRAIN_HABIT, TRAIN_HABIT_ID } from '@hangboard/core';
import { buildPlan, buildWorkout } from '@hangboard/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { OfflineError } from '../../../mobile/src/services/http/http-client';
import { loseUploadResponse, runInFlight, startSyncServer, syncInOrder } from './sync-fixture';

const SEED = 20_270_111;
const PHONE_COUNT = 3;
const PLANS = [buildPlan(), buildPlan()];
const START_MS = Date.parse('2027-01-11T09:00:00Z');
const YEAR_MS = 365 * 86_400_000;

const failRequest = () => Promise.reject(new TypeError('Network request failed'));

function ignoreOffline(error) {
  if (!(error instanceof OfflineError)) throw error;
}

async function addWorkout({ phone, history }) {
  history.workoutIds.push((await phone.save('workouts', buildWorkout())).id);
}

/** Each edit appends its id to a list in the plan, which thus shows the edits that it contains. */
async function editPlan({ phone, history, variant }) {
  const template = PLANS[variant % PLANS.length];
  const plan = (await phone.list('plans')).find(({ id }) => id === template.id);
  const editId = history.editIds.length + 1;
  history.editIds.push(editId);
  const edits = [...(plan?.sessions[0].edits ?? []), editId];
  await phone.save('plans', { ...template, sessions: [{ ...template.sessions[0], edits }] });
}

const DATE_OF_VARIANT = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];

const ACTIONS = {
  addWorkout,
  editPlan,
  editHabit: ({ phone, variant }) =>
    phone.save('habits', {
      ...DEFAULT_TRAIN_HABIT,
      schedules: [{ startDate: DATE_OF_VARIANT[variant], targetDays: [variant] }],
    }),
  checkIn: ({ phone }) =>
    phone.save('checkIns', {
      id: createCheckInId(TRAIN_HABIT_ID, '2027-01-04'),
      habitId: TRAIN_HABIT_ID,
      date: '2027-01-04',
      createdAt: '2027-01-04T09:00:00.000Z',
    }),
  undoCheckIn: ({ phone }) =>
    phone.delete('checkIns', createCheckInId(TRAIN_HABIT_ID, '2027-01-04')),
  async deletePlan({ phone, history, variant }) {
    const { id } = PLANS[variant % PLANS.length];
    const plan = (await phone.list('plans')).find((candidate) => candidate.id === id);
    history.deletedEditIds.push(...(plan?.sessions[0].edits ?? []));
    await phone.delete('plans', id);
  },
  skewClock: ({ phone, variant }) => phone.setTime(START_MS + [-YEAR_MS, 0, 1, YEAR_MS][variant]),
  restart: ({ phone }) => phone.restart(),
  sync: ({ phone }) => phone.sync(),
  syncAll: ({ phones }) => Promise.all(phones.map((phone) => phone.sync())),
  syncOffline: ({ phone }) => phone.sync(failRequest).catch(ignoreOffline),
  syncWithLostResponse: ({ phone }) => phone.sync(loseUploadResponse).catch(ignoreOffline),
  syncWithoutPull: ({ phone }) =>
    phone
      .sync((send, { method }) => (method === 'GET' ? failRequest() : send()))
      .catch(ignoreOffline),
  syncWithDuplicates: ({ phone }) => phone.sync((send) => send().then(send)),
  editDuringUpload: (step) => step.phone.sync(runInFlight('POST', () => editPlan(step))),
  editDuringPull: (step) => step.phone.sync(runInFlight('GET', () => editPlan(step))),
};

const RESTORE_ACTIONS = {
  async backUpServer({ history, backUp }) {
    history.restore = await backUp();
  },
  restoreServer: ({ history }) => history.restore(),
};

function generateSteps(actions) {
  const step = fc.record({
    action: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(actions)) },
      { weight: 1, arbitrary: fc.constantFrom('editPlan', 'addWorkout') },
    ),
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    variant: fc.nat(3),
  });
  return fc.array(step, { maxLength: 50, size: 'max' });
}

/** Runs generated steps on three phones, lets them sync without faults, then calls `assert`. */
async function checkProperty(actions, assert) {
  const server = await startSyncServer();
  const property = fc.asyncProperty(generateSteps(actions), async (steps) => {
    const { email, phones } = await server.createAccount(PHONE_COUNT);
    const backUp = () => server.backUp(email);
    const history = { workoutIds: [], editIds: [], deletedEditIds: [], restore: await backUp() };
    for (const { action, phoneIndex, variant } of steps) {
      await actions[action]({ phone: phones[phoneIndex], phones, variant, history, backUp });
    }
    await syncInOrder(...phones, ...phones);

    const newPhone = await server.addPhone(email);
    await newPhone.sync();
    await assert([newPhone, ...phones], history);
  });
  await fc.assert(property, { seed: SEED, numRuns: Number(process.env.SYNC_RUN_COUNT ?? 25) });
}

const TIMEOUT_MS = 600_000;

it(
  'ends with equal records and every workout on all phones, even after server restores',
  () =>
    checkProperty({ ...ACTIONS, ...RESTORE_ACTIONS }, async ([newPhone, ...phones], history) => {
      for (const phone of phones) {
        expect(await phone.readAllRecords()).toEqual(await newPhone.readAllRecords());
        expect(await phone.readStatus()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
      }
      const workoutIds = (await newPhone.list('workouts')).map(({ id }) => id);
      expect(workoutIds.sort()).toEqual(history.workoutIds.sort());
    }),
  TIMEOUT_MS,
);

it(
  'keeps every plan edit that nobody deleted, in the plan or in a conflict copy',
  () =>
    checkProperty(ACTIONS, async ([newPhone], { editIds, deletedEditIds }) => {
      const keptIds = (await newPhone.list('plans')).flatMap(({ sessions }) => sessions[0].edits);
      const lostIds = editIds.filter((id) => !keptIds.includes(id) && !deletedEditIds.includes(id));
      expect(lostIds).toEqual([]);
    }),
  TIMEOUT_MS,
);
