import { buildCustomBoard, buildPlanOnBoard } from '@hangboard/boards/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, press, renderApp, restartApp, typeText } from '../../../../test/render-app';
import { listRecords } from '../../../database/record-store';

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

function setWidth(testId, width, height = 0) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width, height } } });
}

/** Shows the photo at 400 x 200 points. */
async function openEditorWithPhoto(prepare = undefined) {
  const services = await renderApp({ url: '/boards', prepare });
  await press('Add my board');
  await press('Choose from gallery');
  await press('Use photo');
  setWidth('zoom-viewport', 400);
  await flushUpdates();
  return services;
}

function tapPhoto(x, y) {
  return fireGesture('board-tap', [{ x, y }]);
}

async function saveBoard({ database }, name = 'Garage board') {
  await typeText('Board name', name);
  await press('Save board');
  const [board] = await listRecords(database, 'boards');
  return board;
}

function listMarkerLabels() {
  return screen
    .queryAllByLabelText(/^Grip \d+,/)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

describe('Board Editor', () => {
  it('acceptance 2: lists a saved board with markers numbered 1-3', async () => {
    const services = await openEditorWithPhoto();
    for (const x of [100, 200, 300]) await tapPhoto(x, 100);

    await saveBoard(services);

    const card = screen.getByRole('radio', { name: 'Garage board, My board · 3 grips' });
    expect(card).toHaveTextContent(/^123Garage board/);
  });

  it('places the grip of the other hand too when mirrored', async () => {
    await openEditorWithPhoto();
    fireEvent(screen.getByLabelText('Mirror'), 'valueChange', true);
    await flushUpdates();

    await tapPhoto(100, 100);

    expect(listMarkerLabels()).toEqual(['Grip 1, left, Edge', 'Grip 1, right, Edge']);
  });

  it('pairs the grips that were marked on both sides', async () => {
    await openEditorWithPhoto();
    for (const x of [100, 300]) await tapPhoto(x, 100);

    await press('Pair them');

    expect(listMarkerLabels()).toEqual(['Grip 1, left, Edge', 'Grip 1, right, Edge']);
  });

  it('moves a dragged marker', async () => {
    const services = await openEditorWithPhoto();
    await tapPhoto(100, 100);

    await fireGesture('marker-drag-1-center', [
      { state: State.BEGAN, absoluteX: 120, absoluteY: 200 },
      { state: State.ACTIVE, absoluteX: 220, absoluteY: 250 },
      { state: State.END, absoluteX: 220, absoluteY: 250 },
    ]);

    expect((await saveBoard(services)).grips).toMatchObject([{ x: 0.5, y: 0.75 }]);
  });

  it('deletes a marker on a long press, and restores it with Undo', async () => {
    await openEditorWithPhoto();
    await tapPhoto(100, 100);

    await fireGesture('marker-long-press-1-center', []);
    expect(listMarkerLabels()).toEqual([]);
    await press('Undo');

    expect(listMarkerLabels()).toEqual(['Grip 1, Edge']);
  });

  it('adds and describes a grip without a gesture', async () => {
    const services = await openEditorWithPhoto();

    await press('Add a grip');
    await press('Pocket', 'radio');
    await typeText('Depth', '7,5');
    await press('2', 'radio');
    await typeText('From the left', '40');
    await press('Done');

    expect((await saveBoard(services)).grips).toMatchObject([
      { type: 'pocket', depthMm: 7.5, fingerCount: 2, x: 0.4 },
    ]);
  });

  it('needs a name and a grip to save', async () => {
    await saveBoard(await openEditorWithPhoto(), '  ');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Mark at least one grip',
      'Enter a name',
    ]);
  });

  it('keeps the edits when the save fails', async () => {
    const services = await openEditorWithPhoto();
    await tapPhoto(100, 100);
    services.connection.failStatements(/^insert into "records"/);

    await saveBoard(services);
    await press('OK');

    expect(listMarkerLabels()).toEqual(['Grip 1, Edge']);
  });

  it('restores the draft after a termination', async () => {
    const services = await openEditorWithPhoto();
    await tapPhoto(100, 100);

    await restartApp(services, '/boards/new');

    expect(listMarkerLabels()).toEqual(['Grip 1, Edge']);
  });

  it('removes the photo of a discarded draft', async () => {
    const { photoStore } = await openEditorWithPhoto();

    await press('Back');
    await press('Discard');

    expect(await photoStore.listPhotoFileNames()).toEqual([]);
  });
});

describe('photos', () => {
  it('offers the system settings when the camera is denied', async () => {
    const { links, photoPicker } = await renderApp({ url: '/boards/new' });
    const openSystemSettings = jest.spyOn(links, 'openSystemSettings');
    photoPicker.setResult('camera', { status: 'failed', failure: 'cameraDenied' });

    await press('Take a photo');
    await press('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps the draft when a replacement photo is unreadable', async () => {
    const { photoPicker } = await openEditorWithPhoto();
    await tapPhoto(100, 100);
    photoPicker.setResult('gallery', { status: 'failed', failure: 'unreadable' });

    await press('Replace photo');
    await press('Choose from gallery');

    expect(screen.getByText("Couldn't read that image")).toBeOnTheScreen();
    expect(listMarkerLabels()).toEqual(['Grip 1, Edge']);
  });

  it('continues with a photo that Android delivered after destroying the app', async () => {
    const photo = { uri: 'file:///cache/pending.jpg', widthPx: 400, heightPx: 300 };
    await renderApp({
      url: '/boards/new',
      prepare: ({ photoPicker }) => photoPicker.setResult('pending', { status: 'picked', photo }),
    });

    expect(screen.getByText('Crop photo')).toBeOnTheScreen();
  });

  it('stores the cropped area', async () => {
    const services = await renderApp({ url: '/boards/new' });
    await press('Take a photo');
    setWidth('crop-space', 444, 600);
    await flushUpdates();

    await fireGesture('crop-top-left', [{ translationX: 0, translationY: 100 }]);
    await press('Use photo');
    await tapPhoto(300, 80);

    expect((await saveBoard(services)).aspectRatio).toBe(4);
  });

  it('shows a marker on the same hold after the documents path and the screen size change', async () => {
    const services = await openEditorWithPhoto();
    await tapPhoto(100, 100);
    const board = await saveBoard(services);
    services.photoStore.findPhotoUri = async (fileName) => `file:///new-container/${fileName}`;

    await restartApp(services, `/boards/${board.id}`);
    setWidth('zoom-viewport', 280);

    expect(screen.getByTestId('board-photo').props.source).toEqual([
      { uri: `file:///new-container/${board.photoFileName}` },
    ]);
    expect(screen.getByTestId('grip-marker')).toHaveStyle({ left: '25%', top: '50%' });
  });
});

describe('editing a saved board', () => {
  const board = buildCustomBoard();

  function renderEditor(plans = []) {
    return renderApp({
      url: `/boards/${board.id}/edit`,
      records: { boards: [board], plans },
      prepare: ({ photoStore }) => photoStore.writePhoto(board.photoFileName, new Uint8Array(1)),
    });
  }

  it('keeps its grip ids', async () => {
    const savedBoard = await saveBoard(await renderEditor(), 'Attic board');

    expect(savedBoard).toMatchObject({ id: board.id, name: 'Attic board', grips: board.grips });
  });

  it('removes a replaced photo', async () => {
    const services = await renderEditor();

    await press('Replace photo');
    await press('Take a photo');
    await press('Use photo');
    const { photoFileName } = await saveBoard(services);

    expect(await services.photoStore.listPhotoFileNames()).toEqual([photoFileName]);
  });

  it('blocks deleting a grip that a plan uses, and names the plan', async () => {
    await renderEditor([buildPlanOnBoard(board)]);

    await fireGesture('marker-long-press-1-center', []);

    expect(screen.getByRole('button', { name: 'Winter strength' })).toBeOnTheScreen();
  });
});
