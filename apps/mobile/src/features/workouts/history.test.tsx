import { TRAIN_HABIT_ID } from '@hangboard/core';
import { buildActivePlanRecords, buildBodyWeight, buildEdgeWorkout } from '@hangboard/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, restartApp, typeText } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';
import { readHabitSummaries } from '../habits/habit-queries';
import { listPersonalRecords } from '../progress/record-queries';

const TUESDAY = '2027-01-12';
const BODY_WEIGHTS = [buildBodyWeight('2027-01-01', 70)];

async function addMondayWorkout(tier?: 'yearly') {
  const services = await renderApp({
    url: '/history',
    now: `${TUESDAY}T09:00:00Z`,
    tier,
    records: { ...buildActivePlanRecords({ addedKg: 50 }), bodyWeights: BODY_WEIGHTS },
  });
  await press(/^Monday,? 11 January/, 'radio');
  await press('Add a workout on this day');
  await press(/next in your plan/);
  await press('Save workout');
  return services;
}

async function readTrainStreak({ database }) {
  const summaries = await readHabitSummaries(database, TUESDAY, 1);
  return summaries.find(({ habit }) => habit.id === TRAIN_HABIT_ID).currentStreak;
}

describe("adding Monday's workout on Tuesday", () => {
  it('marks Monday in the calendar', async () => {
    await addMondayWorkout();

    expect(screen.getByLabelText(/^Monday,? 11 January, trained$/)).toBeOnTheScreen();
  });

  it('recomputes the streak', async () => {
    expect(await readTrainStreak(await addMondayWorkout('yearly'))).toBe(1);
  });

  it('leaves the streak unchanged without paid access', async () => {
    expect(await readTrainStreak(await addMondayWorkout())).toBe(0);
  });

  it('recomputes the record when 50 kg is corrected to 5 kg', async () => {
    const { database } = await addMondayWorkout();

    await press(/^Max hangs/);
    await press('Edit workout');
    await press(/^Set 1:/);
    await typeText('Added weight', '5');
    fireEvent(screen.getByLabelText('Use this weight for every set'), 'valueChange', true);
    await press('Done');
    await press('Save workout');

    expect(await listPersonalRecords(database)).toMatchObject([{ totalLoadKg: 75 }]);
  });
});

describe('Workout details', () => {
  it('makes -15 kg the record over -20 kg, set with on-screen controls only', async () => {
    const workouts = ['2027-01-04', '2027-01-06'].map((date) =>
      buildEdgeWorkout(date, { sets: 1, addedKg: 20 }),
    );
    const services = await renderApp({
      url: `/workouts/${workouts[0].id}/edit`,
      records: { workouts },
    });
    await press(/^Set 1:/);
    await press('Switch sign of Added weight');
    await press('Done');
    await press('Save workout');

    await restartApp(services, `/workouts/${workouts[1].id}/edit`);
    await press(/^Set 1:/);
    await press('Switch sign of Added weight');
    for (let step = 0; step < 4; step++) await press('Increase Added weight');
    await press('Done');
    await press('Save workout');
    await restartApp(services, '/progress');
    await press('Total kg', 'radio');

    expect(screen.getByLabelText(/from 50 kg total load .* to 55 kg total load/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /6 Jan · −15 kg$/ })).toHaveTextContent(/55 kg/);
  });

  it('refuses a load beyond the limits and names them', async () => {
    const workout = buildEdgeWorkout('2027-01-04');
    await renderApp({ url: `/workouts/${workout.id}/edit`, records: { workouts: [workout] } });

    await press(/^Set 1:/);
    await typeText('Added weight', '150');
    await press('Done');

    expect(screen.getByText('Enter -50 to 100 kg')).toBeOnTheScreen();
  });

  it('removes a deleted workout from History', async () => {
    await renderApp({ url: '/history', records: { workouts: [buildEdgeWorkout('2027-01-04')] } });

    await press(/^Repeaters/);
    await press('Delete workout');
    await press('Delete');

    expect(screen.getByText('No workouts this month')).toBeOnTheScreen();
  });

  it('starts the timer on Repeat', async () => {
    const workout = buildEdgeWorkout('2027-01-04');
    const url = `/workouts/${workout.id}`;
    await renderApp({ url, tier: 'yearly', records: { workouts: [workout] } });

    await press('Repeat workout');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('a workout from scratch', () => {
  async function openExerciseForm() {
    const services = await renderApp({ url: '/history' });
    await press('Add a past workout');
    await press(/^Start from scratch/);
    await typeText('Name', 'Hotel door frame');
    await press('Add exercise');
    return services;
  }

  it('logs the exercises that were entered', async () => {
    const { database } = await openExerciseForm();

    await press(/^Grip 10, left/);
    await press('Add to workout');
    await press('Save workout');

    expect(await listRecords(database, 'workouts')).toMatchObject([
      { title: 'Hotel door frame', exercises: [{ leftGrip: { depthMm: 20 } }] },
    ]);
  });

  it('keeps what was typed when the exercise form is closed', async () => {
    await openExerciseForm();

    await press('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hotel door frame');
  });
});
