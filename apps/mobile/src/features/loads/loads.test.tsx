import { getGripPair } from '@hangboard/boards/testing';
import {
  buildActivePlanRecords,
  buildBodyWeight,
  buildEdgeWorkout,
  buildMaxTest,
} from '@hangboard/core/testing';
import { screen } from '@testing-library/react-native';

import { press, renderApp, restartApp, typeText } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';
import { readCheckpoint } from '../runner/runner-repository';

const bodyWeights = [buildBodyWeight('2026-11-01', 70)];

async function readStartedLoadsKg(database) {
  const checkpoint = await readCheckpoint(database);
  return checkpoint?.session.exercises.map(({ exercise }) => exercise.addedKg);
}

async function startSession(loadPercents: number[], records = {}) {
  const planRecords = buildActivePlanRecords(
    ...loadPercents.map((loadPercent) => ({ loadPercent })),
  );
  const { database } = await renderApp({ tier: 'yearly', records: { ...planRecords, ...records } });
  await press('Start session');
  return database;
}

describe('a session in percentages', () => {
  const testedRecords = { bodyWeights, maxTests: [buildMaxTest('2027-01-04')] };

  it('starts 80 % and 50 % of +30 kg at +10 kg and -20 kg', async () => {
    const database = await startSession([80, 50], testedRecords);

    expect(await readStartedLoadsKg(database)).toEqual([10, -20]);
  });

  it('starts with a typed load when there is no test', async () => {
    const database = await startSession([80]);

    await typeText('80 % of max', '2,5');
    await press('Start with these loads');

    expect(await readStartedLoadsKg(database)).toEqual([2.5]);
  });

  it('takes its loads from a maximum that the climber enters', async () => {
    const database = await startSession([80]);

    await press('Enter my maximum');
    await typeText('Added weight', '30');
    await press('Save maximum');
    await press('Start with these loads');

    expect(await readStartedLoadsKg(database)).toEqual([10]);
  });

  it("opens the guided test on the exercise's pocket", async () => {
    const planRecords = buildActivePlanRecords({
      loadPercent: 80,
      gripPosition: 'middleTwo',
      ...getGripPair(7),
    });
    await startSession([], planRecords);

    await press('Take the test');

    expect(screen.getByText(/^Grip 7 · /)).toBeOnTheScreen();
  });

  it('explains a load beyond the limits', async () => {
    await startSession([10], testedRecords);

    expect(screen.getByText(/^That works out at −60 kg/)).toBeOnTheScreen();
  });
});

describe('advice on Home', () => {
  const breakRecords = {
    ...buildActivePlanRecords({ addedKg: 30 }),
    bodyWeights,
    workouts: [buildEdgeWorkout('2026-12-21', { addedKg: 30 })],
  };

  it('lowers the planned loads with one tap after a break of three weeks', async () => {
    const { database } = await renderApp({ records: breakRecords });

    await press('Lower my loads');

    const [plan] = await listRecords(database, 'plans');
    expect(plan.sessions.map(({ exercises }) => exercises[0].addedKg)).toEqual([20, 20]);
  });

  it('keeps dismissed advice hidden after a restart', async () => {
    const services = await renderApp({ records: breakRecords });

    await press('Keep them');
    await restartApp(services);

    expect(screen.queryByText('Ease back in')).not.toBeOnTheScreen();
  });

  it('suggests a retest after six weeks', async () => {
    await renderApp({ records: { maxTests: [buildMaxTest('2026-11-30')] } });

    expect(screen.getByText('Time to retest')).toBeOnTheScreen();
  });
});

describe('Body weight', () => {
  it('keeps one entry for a day that is entered twice', async () => {
    const { database } = await renderApp({ url: '/body-weight' });

    for (const text of ['71', '68,4']) {
      await press("Add today's weight");
      await typeText('Body weight', text);
      await press('Save body weight');
    }

    expect(await listRecords(database, 'bodyWeights')).toMatchObject([{ weightKg: 68.4 }]);
  });
});
