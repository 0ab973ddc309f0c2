import { getGripPair } from '@hangboard/boards/testing';
import type { Exercise } from '@hangboard/core';
import {
  buildDailyPlanRecords,
  buildExercise,
  buildWorkout,
  buildWorkoutExercise,
  REPEATER_EXERCISE,
  SHORT_EXERCISE,
} from '@hangboard/core/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Seed } from '../../../dev/seed-app';
import type { TestServices } from '../../../test/create-test-services';
import {
  advanceTime,
  flushUpdates,
  press,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/render-app';
import { listRecords } from '../../database/record-store';

async function startSession(exercises: Exercise[], options: Seed & { now?: string } = {}) {
  const services = await renderApp({
    now: options.now,
    tier: 'yearly',
    settings: { leadInSec: 0, weightUnit: 'kg', ...options.settings },
    records: { ...buildDailyPlanRecords(exercises), ...options.records },
  });
  await press('Start session');
  return services;
}

async function runTimer(durationSec: number) {
  await advanceTime(durationSec * 1000);
  await flushUpdates();
}

async function endWorkout() {
  await press('End');
  await press('End workout');
}

async function pressSystemBack() {
  act(() => router.back());
  await flushUpdates();
}

function listLogs({ database }: TestServices) {
  return listRecords(database, 'workouts');
}

describe('the timer', () => {
  it('acceptance 6: speaks the cues of a 2-rep exercise in order', async () => {
    const { speech } = await startSession([SHORT_EXERCISE], { settings: { leadInSec: 5 } });
    await runTimer(18);
    expect(speech.utterances.map(({ text }) => text).join('|')).toBe(
      'Get ready|3|2|1|Hang|Rest|2|1|Hang|Set done',
    );
  });

  it('acceptance 6: totals 13 s plus the lead-in', async () => {
    await startSession([SHORT_EXERCISE], { settings: { leadInSec: 5 } });
    await runTimer(17);
    expect(screen.getByRole('timer')).toHaveTextContent('1');
    await runTimer(1);
    expect(screen.getByText('0:18')).toBeOnTheScreen();
  });

  it('shows and announces the next grip and load in the rest between two exercises', async () => {
    const { speech } = await startSession([
      { ...SHORT_EXERCISE, ...getGripPair(1) },
      buildExercise({ ...getGripPair(4), addedKg: 10 }),
    ]);
    await runTimer(20);
    const board = within(screen.getByTestId('timer-board'));
    expect(board.getByTestId('grip-outline-4-left', { hidden: true })).toBeOnTheScreen();
    expect(screen.getByText(/· \+10 kg$/)).toBeOnTheScreen();
    expect(speech.utterances.at(-1)?.text).toMatch(/^Next: grip 4, .*plus 10 kilos$/);
  });

  it('does not render the board between phase changes', async () => {
    await startSession([REPEATER_EXERCISE]);
    const boardProps = screen.getByTestId('timer-board').props;
    await runTimer(5);
    expect(screen.getByRole('timer')).toHaveTextContent('2');
    expect(screen.getByTestId('timer-board').props).toBe(boardProps);
  });

  it('keeps the screen awake and lets it rotate only while it runs', async () => {
    const services = await startSession([SHORT_EXERCISE]);
    expect(services.screen).toMatchObject({ isKeptAwake: true, isRotationAllowed: true });
    await runTimer(13);
    expect(services.screen).toMatchObject({ isKeptAwake: false, isRotationAllowed: false });
  });

  it('keeps its position when the climber goes back during set 2 and cancels', async () => {
    await startSession([REPEATER_EXERCISE]);
    await runTimer(249);
    await pressSystemBack();
    await runTimer(30);
    await press('Cancel');
    await runTimer(1);
    expect(screen.getByText('Set 2/3')).toBeOnTheScreen();
    expect(screen.getByText('Rep 2/6')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('4');
  });

  it('warns and keeps counting when the checkpoint cannot be written', async () => {
    const { connection } = await startSession([SHORT_EXERCISE]);
    connection.failStatements(/insert/);
    await runTimer(6);
    expect(screen.getByText(/^Couldn't store your progress/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('2');
  });

  it('logs a hang to failure with the time until the tap', async () => {
    const services = await startSession([buildExercise({ isToFailure: true, reps: 1, sets: 1 })]);
    await runTimer(34);
    await press(/when you let go/);
    await press('Save workout');
    const [log] = await listLogs(services);
    expect(log.exercises[0].sets).toMatchObject([{ repsDone: 1, hangTimeSec: 34 }]);
  });
});

describe('the set rest', () => {
  it('logs 10 and 7.5 kg when set 2 is changed, and leaves the plan at 10 kg', async () => {
    const services = await startSession([
      { ...SHORT_EXERCISE, sets: 2, setRestSec: 5, addedKg: 10 },
    ]);
    await runTimer(13);
    await typeText('Added weight', '7,5');
    await runTimer(18);
    await press('Save workout');

    const [log] = await listLogs(services);
    const [plan] = await listRecords(services.database, 'plans');
    expect(log.exercises[0].sets.map((set) => set.addedKg)).toEqual([10, 7.5]);
    expect(plan.sessions[0].exercises[0].addedKg).toBe(10);
  });

  it('logs a rep that is marked as missed', async () => {
    const services = await startSession([{ ...SHORT_EXERCISE, sets: 2 }]);
    await runTimer(13);
    await press('Rep 2', 'checkbox');
    await endWorkout();
    await press('Save workout');
    expect(await listLogs(services)).toMatchObject([{ repsDone: 1 }]);
  });

  it('grows by 15 s', async () => {
    await startSession([{ ...SHORT_EXERCISE, sets: 2, setRestSec: 180 }]);
    await runTimer(13);
    await press('+15 s of rest');
    expect(screen.getByRole('timer')).toHaveTextContent('3:15');
  });

  it("shows last time's result of the next set", async () => {
    const exercise = buildExercise(getGripPair(10));
    const lastExercise = buildWorkoutExercise({ ...exercise, addedKg: 5 });
    lastExercise.sets[1].repsDone = 4;
    await startSession([exercise], {
      records: { workouts: [buildWorkout({ exercises: [lastExercise] })] },
    });
    await runTimer(60);
    expect(screen.getByText('Last time: 4 of 6 at +5 kg')).toBeOnTheScreen();
  });
});

describe('Summary', () => {
  it('shows and saves 2 of 18 after a skipped rest, a second hang and End', async () => {
    const services = await startSession([REPEATER_EXERCISE]);
    await runTimer(7);
    await press('Skip');
    await runTimer(7);
    await endWorkout();
    expect(screen.root).toHaveTextContent(/Time2of 18Reps held/);

    await press('Save workout');
    expect(await listLogs(services)).toMatchObject([{ repsDone: 2, repsPlanned: 18 }]);
  });

  it('writes one log for a double tap on Save', async () => {
    const services = await startSession([SHORT_EXERCISE]);
    await runTimer(13);
    const saveButton = screen.getByRole('button', { name: 'Save workout' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await listLogs(services)).toHaveLength(1);
  });

  it('dates the log and the check-in by the start when the save is after midnight', async () => {
    const services = await startSession([SHORT_EXERCISE], { now: '2027-01-11T23:59:50Z' });
    await runTimer(13);
    await press('Save workout');
    expect(await listLogs(services)).toMatchObject([{ date: '2027-01-11' }]);
    expect(await listRecords(services.database, 'checkIns')).toMatchObject([
      { date: '2027-01-11' },
    ]);
  });

  it('keeps the workout for another try when the save fails', async () => {
    const services = await startSession([SHORT_EXERCISE]);
    await runTimer(13);
    services.connection.failStatements(/insert/);
    await press('Save workout');
    await press('OK');
    services.connection.failStatements(null);
    await press('Save workout');
    expect(await listLogs(services)).toHaveLength(1);
  });

  it('offers to save when the climber goes back', async () => {
    const services = await startSession([SHORT_EXERCISE]);
    await runTimer(13);
    await pressSystemBack();
    await press('Save');
    expect(await listLogs(services)).toHaveLength(1);
  });
});

describe('after a termination', () => {
  async function terminateRepeatersAt100Sec() {
    const services = await startSession([REPEATER_EXERCISE]);
    await runTimer(100);
    await restartApp(services);
    return services;
  }

  it('offers Save with 6 of 18, and one log results', async () => {
    const services = await terminateRepeatersAt100Sec();
    expect(screen.getByText('6 of 18')).toBeOnTheScreen();
    await press('Save');
    await press('Save workout');
    await restartApp(services);
    expect(screen).toHavePathname('/');
    expect(await listLogs(services)).toMatchObject([{ repsDone: 6, repsPlanned: 18 }]);
  });

  it('resumes the set rest where it stands', async () => {
    await terminateRepeatersAt100Sec();
    await press('Resume');
    expect(screen.getByRole('timer')).toHaveTextContent('2:17');
  });

  it('logs nothing and does not ask again after Discard', async () => {
    const services = await terminateRepeatersAt100Sec();
    await press('Discard');
    await press('Discard');
    await restartApp(services);
    expect(screen).toHavePathname('/');
    expect(await listLogs(services)).toEqual([]);
  });

  it('asks about the unfinished workout before it starts another', async () => {
    await terminateRepeatersAt100Sec();
    await press('Close');
    await press('Start session');
    expect(screen.getByText('Unfinished workout')).toBeOnTheScreen();
  });

  it('restores an unsaved Summary with its note', async () => {
    const services = await startSession([SHORT_EXERCISE]);
    await runTimer(13);
    await typeText(/^Note/, 'Damp skin');
    await restartApp(services);
    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Damp skin');
  });
});

describe('a hard session within 24 h of the last', () => {
  it('starts only after the note is dismissed', async () => {
    const lastWorkout = buildWorkout({ date: '2027-01-10', startedAt: '2027-01-10T18:00:00.000Z' });
    await startSession([REPEATER_EXERCISE], { records: { workouts: [lastWorkout] } });
    expect(screen.queryByRole('timer')).toBeNull();
    await press('Start anyway');
    expect(screen.getByRole('timer')).toHaveTextContent('7');
  });
});

it('starts nothing from a link to the workout route', async () => {
  await renderApp({ url: '/workout' });
  expect(screen).toHavePathname('/');
});
