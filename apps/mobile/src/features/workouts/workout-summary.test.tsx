import {
  buildActivePlanRecords,
  buildBodyWeight,
  buildEdgeWorkout,
  buildMaxTest,
} from '@hangboard/core/testing';
import { screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, press, renderApp, typeText } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';

/** Runs a session of 2 x 2 hangs at +10 kg to its end. */
async function finishSession(records = {}) {
  const { database } = await renderApp({
    tier: 'yearly',
    settings: { leadInSec: 0 },
    records: {
      ...buildActivePlanRecords({ addedKg: 10 }),
      bodyWeights: [buildBodyWeight('2027-01-01', 70)],
      ...records,
    },
  });
  await press('Start session');
  await advanceTime(25_000);
  await flushUpdates();
  return database;
}

async function readNextPlannedKg(database) {
  const [plan] = await listRecords(database, 'plans');
  return plan.sessions[1].exercises[0].addedKg;
}

describe('Summary', () => {
  it('saves the effort, the note and a corrected set', async () => {
    const database = await finishSession();

    await press('4, Hard', 'radio');
    await typeText('Note', 'Greasy');
    await press(/^Set 2:/);
    await press('Decrease Reps held');
    await typeText('Added weight', '7,5');
    await press('Done');
    await press('Save workout');

    expect(await listRecords(database, 'workouts')).toMatchObject([
      {
        effort: 4,
        note: 'Greasy',
        repsDone: 3,
        exercises: [{ sets: [{ addedKg: 10 }, { addedKg: 7.5, repsDone: 1 }] }],
      },
    ]);
  });

  it('shows a new record', async () => {
    await finishSession({ workouts: [buildEdgeWorkout('2027-01-04', { addedKg: 5 })] });

    expect(screen.getByText('New best: +10 kg')).toBeOnTheScreen();
  });

  it('leaves the plan unchanged when a suggestion is not applied', async () => {
    const database = await finishSession();

    await press('3, Solid', 'radio');
    await screen.findByText('Go up to +11.25 kg');
    await press('Save workout');

    expect(await readNextPlannedKg(database)).toBe(10);
  });

  it('applies a suggestion to the next session with one tap', async () => {
    const database = await finishSession();

    await press('3, Solid', 'radio');
    await press(/^Apply/);

    expect(await readNextPlannedKg(database)).toBe(11.25);
  });

  it('offers to keep a load that is above the percentage of the next session', async () => {
    const planRecords = buildActivePlanRecords({ addedKg: 15 });
    planRecords.plans[0].sessions[1].exercises[0].loadPercent = 80;
    await finishSession({ ...planRecords, maxTests: [buildMaxTest('2027-01-04')] });

    expect(screen.getByText(/Your plan says 80 % of max \(\+10 kg\)\.$/)).toBeOnTheScreen();
  });

  it('undoes an applied suggestion', async () => {
    const database = await finishSession();
    await press('3, Solid', 'radio');
    await press(/^Apply/);

    await press('Undo');

    expect(await readNextPlannedKg(database)).toBe(10);
  });
});
