import { BUILT_IN_BOARD_SUMMARIES } from '@hangboard/boards';
import { listWeekVolumes } from '@hangboard/core';
import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';
import { setDefaultBoard } from '../boards/board-queries';

const UNMEASURED_BOARD = BUILT_IN_BOARD_SUMMARIES.find(({ slug }) => slug === 'moon-phat-boy');

async function answerQuestions() {
  for (const name of [/^Intermediate/, /^Power endurance/, /^6 weeks/, /^3 days/])
    await press(name);
  await press('Build my plan');
}

function renderOnUnmeasuredBoard() {
  return renderApp({
    url: '/generate',
    prepare: ({ database }) =>
      database.write((transaction) => setDefaultBoard(transaction, UNMEASURED_BOARD.id)),
  });
}

describe('Generator', () => {
  it('acceptance 4: six weeks of three days give 18 sessions with a lighter week 4', async () => {
    const { database } = await renderApp({ url: '/generate' });

    await answerQuestions();
    await press('Save plan');

    const [plan] = await listRecords(database, 'plans');
    expect(plan.sessions).toHaveLength(18);
    expect(listWeekVolumes(plan).map(({ volumeSec }) => volumeSec)).toEqual([
      630, 630, 756, 525, 756, 756,
    ]);
  });

  it('stores no plan before Save', async () => {
    const { database } = await renderApp({ url: '/generate' });

    await answerQuestions();

    expect(screen.getByRole('button', { name: 'Save plan' })).toBeOnTheScreen();
    expect(await listRecords(database, 'plans')).toEqual([]);
  });

  it('returns to the previous question on Back', async () => {
    await renderApp({ url: '/generate' });
    await press(/^Beginner/);

    await press('Back');

    expect(screen.getByText('How strong are your fingers?')).toBeOnTheScreen();
  });

  it('links to the caution for minors', async () => {
    await renderApp({ url: '/generate' });

    await press('Under 18');

    expect(screen.getByText('Your bones are still growing')).toBeOnTheScreen();
  });

  it('asks once for each target edge on a board without known depths', async () => {
    await renderOnUnmeasuredBoard();

    await answerQuestions();

    expect(screen.getAllByText('Choose a grip')).toHaveLength(2);
  });

  it('applies the chosen grips to every session', async () => {
    const { database } = await renderOnUnmeasuredBoard();
    await answerQuestions();

    await press(/^Grip 4, left/);
    await press(/^Grip 5, left/);
    await press('Use these grips');
    await press('Save plan');

    const [plan] = await listRecords(database, 'plans');
    const exercises = plan.sessions.flatMap((session) => session.exercises);
    expect(exercises.filter(({ leftGripId, rightGripId }) => !leftGripId || !rightGripId)).toEqual(
      [],
    );
  });

  it('lets the user choose skipped grips later, in the editor', async () => {
    await renderOnUnmeasuredBoard();
    await answerQuestions();
    await press('Use these grips');
    await press('Continue without');

    await press('Choose grips');
    await press(/^Grip 4, left/);
    await press(/^Grip 5, left/);
    await press('Use these grips');

    expect(screen.getByRole('button', { name: 'Save plan' })).toBeOnTheScreen();
    expect(screen.queryByText('No grip chosen')).toBeNull();
  });

  it('keeps the answers when storing the draft fails', async () => {
    const { connection } = await renderApp({ url: '/generate' });
    connection.failStatements(/insert into "local_values"/);
    await answerQuestions();
    await press('OK');
    connection.failStatements(null);

    await press('Build my plan');

    expect(screen.getByText('18 sessions')).toBeOnTheScreen();
  });

  it('warns before continuing without a grip', async () => {
    await renderOnUnmeasuredBoard();
    await answerQuestions();

    await press('Use these grips');

    expect(screen.getByText(/Still to choose: deepest edge, 20 mm edge/)).toBeOnTheScreen();
  });
});
