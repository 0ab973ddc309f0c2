import { buildCustomBoard, buildPlanOnBoard } from '@hangboard/boards/testing';
import { findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, press, renderApp, restartApp, typeText } from '../../../test/render-app';
import { findBoard, readDefaultBoard } from './board-queries';

const BUILT_IN_URL = `/boards/${INITIAL_BOARD_ID}`;

function listBoardNames() {
  return screen
    .queryAllByRole('radio', { name: /grips?/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

async function readDepths(database, gripNumber) {
  const { grips } = await findBoard(database, INITIAL_BOARD_ID);
  return grips.filter(({ number }) => number === gripNumber).map(({ depthMm }) => depthMm);
}

async function measureGrip10(depthText) {
  await press(/^10: /);
  await typeText('Depth', depthText);
  await press('Save measurement');
}

describe('Board Picker', () => {
  it("lists the user's boards, then the well-known ones", async () => {
    await renderApp({ url: '/boards', records: { boards: [buildCustomBoard()] } });

    expect(listBoardNames().slice(0, 3)).toEqual([
      'Garage board',
      'Beastmaker 1000',
      'Beastmaker 2000',
    ]);
  });

  it('finds a board without its accent', async () => {
    await renderApp({ url: '/boards' });

    await typeText('Search boards', 'ocun');

    expect(listBoardNames()).toEqual(['Ocún Finger Board']);
  });

  it('filters by material', async () => {
    await renderApp({ url: '/boards' });

    await press('Resin', 'radio');

    expect(listBoardNames()[0]).toBe('Metolius Simulator 3D');
  });

  it('leads to the editor when nothing matches', async () => {
    await renderApp({ url: '/boards' });
    await typeText('Search boards', 'xyzzy');
    expect(screen.getByText('No board found')).toBeOnTheScreen();

    await press('Add my board');

    expect(screen).toHavePathname('/boards/new');
  });

  it('keeps the selected board as the default after a restart', async () => {
    const services = await renderApp({ url: '/boards' });

    await press(/^Beastmaker 2000/, 'radio');
    await restartApp(services, '/boards');

    expect(screen.getByRole('radio', { name: /^Beastmaker 2000/ })).toBeChecked();
  });
});

describe('details of a built-in board', () => {
  it('outlines both grips of a tapped pair', async () => {
    await renderApp({ url: BUILT_IN_URL });

    await press(/^Grip 10, left/);

    expect(screen.getAllByTestId(/^grip-outline-/).map(({ props }) => props.testID)).toEqual([
      'grip-outline-10-left',
      'grip-outline-10-right',
    ]);
  });

  it('selects the nearest grip for a tap that misses it', async () => {
    await renderApp({ url: BUILT_IN_URL });
    // The image is then 170 points high, and grip 10 ends at about 150.
    fireEvent(screen.getByTestId('zoom-viewport'), 'layout', {
      nativeEvent: { layout: { width: 616 } },
    });
    await flushUpdates();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('board-tap'), [{ x: 118, y: 162 }]),
    );

    expect(screen.getByText('10 · 20 mm edge')).toBeOnTheScreen();
  });

  it('applies a measured depth with a decimal comma to both grips of the pair', async () => {
    const { database } = await renderApp({ url: BUILT_IN_URL });

    await measureGrip10(' 18,5 mm');

    expect(await readDepths(database, 10)).toEqual([18.5, 18.5]);
  });

  it('leaves the catalog unchanged by a measurement', async () => {
    await renderApp({ url: BUILT_IN_URL });

    await measureGrip10('18');

    expect(
      findBuiltInBoard(INITIAL_BOARD_ID).grips.find(({ number }) => number === 10).depthMm,
    ).toBe(20);
  });

  it('states the limit for a depth outside it', async () => {
    await renderApp({ url: BUILT_IN_URL });

    await measureGrip10('200');

    expect(screen.getByText('Enter 1 to 150 mm')).toBeOnTheScreen();
  });

  it('restores the original depth', async () => {
    const { database } = await renderApp({ url: BUILT_IN_URL });
    await measureGrip10('18');

    await press(/^10: 18 mm/);
    await press('Restore the original values');

    expect(await readDepths(database, 10)).toEqual([20, 20]);
  });
});

describe('deleting a custom board', () => {
  const board = buildCustomBoard();

  async function renderDetails(plans = []) {
    return renderApp({
      url: `/boards/${board.id}`,
      records: { boards: [board], plans },
      prepare: ({ photoStore }) => photoStore.writePhoto(board.photoFileName, new Uint8Array(1)),
    });
  }

  it('removes its photo', async () => {
    const { photoStore } = await renderDetails();

    await press('Delete board');
    await press('Delete board');

    expect(await photoStore.listPhotoFileNames()).toEqual([]);
  });

  it('returns the default to the initial board', async () => {
    const { database } = await renderDetails();
    await press('Use for new plans');

    await press('Delete board');
    await press('Delete board');

    expect((await readDefaultBoard(database)).id).toBe(INITIAL_BOARD_ID);
  });

  it('is blocked by a plan, and leads to it', async () => {
    const plan = buildPlanOnBoard(board);
    await renderDetails([plan]);

    await press('Delete board');
    await press('Winter strength');

    expect(screen).toHavePathname(`/plans/${plan.id}`);
  });
});
