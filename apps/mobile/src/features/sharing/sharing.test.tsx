import { findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { createDeterministicId, createShareSnapshot } from '@hangboard/core';
import {
  buildExercise,
  buildGrip,
  buildPlan,
  buildSession,
  createTestId,
} from '@hangboard/core/testing';
import { act, screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../../../dev/fakes/fake-api-service';
import { advanceTime, press, renderApp, restartApp, typeText } from '../../../test/render-app';
import { signIn } from '../../../test/sign-in';
import { listRecords } from '../../database/record-store';
import { HttpError } from '../../services/http/http-client';

const FAKE_CODE_PATTERN = /^7K3M-\d{4}$/;
const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

function buildPlanOnGrip(boardId, gripId) {
  const exercise = buildExercise({ leftGripId: gripId, rightGripId: gripId, addedKg: 7.5 });
  return buildPlan({ boardId, sessions: [buildSession({ exercises: [exercise] })] });
}

const plan = buildPlanOnGrip(INITIAL_BOARD_ID, findBuiltInBoard(INITIAL_BOARD_ID).grips[4].id);
const customBoard = {
  id: createTestId(),
  updatedAt: plan.updatedAt,
  createdAt: plan.createdAt,
  deleted: false,
  name: 'Garage rail',
  maker: null,
  photoFileName: `${createTestId()}.jpg`,
  aspectRatio: 3,
  grips: [buildGrip()],
};
const customPlan = buildPlanOnGrip(customBoard.id, customBoard.grips[0].id);

function renderShareScreen(sharedPlan = plan, boards = []) {
  return renderApp({
    url: `/plans/${sharedPlan.id}/share`,
    records: { plans: [sharedPlan], boards },
    async prepare(services) {
      await services.photoStore.writePhoto(customBoard.photoFileName, PHOTO_BYTES);
      await signIn(services);
    },
  });
}

/** Shares `snapshot` from a friend's account, and opens its link from a cold start. */
async function openShareLink(snapshot, options = {}) {
  const services = await renderApp(options);
  const { api } = services;
  const challenge = await api.requestSignInCode('friend@example.com');
  const { token } = await api.signIn({ challenge, code: FAKE_SIGN_IN_CODE });
  await api.uploadPhoto(token, customBoard.photoFileName, PHOTO_BYTES);
  const { code } = await api.createShare(token, snapshot);
  await restartApp(services, `/s/${code}`);
  return { ...services, code };
}

describe('sharing a plan', () => {
  it('acceptance 9: shows a code to a signed-in user', async () => {
    await renderShareScreen();

    await press('Create share code');

    expect(screen.getByText(FAKE_CODE_PATTERN)).toBeOnTheScreen();
  });

  it('asks a signed-out user to sign in', async () => {
    await renderApp({ url: `/plans/${plan.id}/share`, records: { plans: [plan] } });

    expect(screen.getByRole('button', { name: 'Sign in to share' })).toBeOnTheScreen();
  });

  it('says that the photo of a custom board is included', async () => {
    await renderShareScreen(customPlan, [customBoard]);

    expect(screen.getByText('The photo of your board')).toBeOnTheScreen();
  });

  it('sends the link through the share sheet', async () => {
    const { shareSheet } = await renderShareScreen();

    await press('Create share code');
    await press('Send to a friend');

    expect(shareSheet.sharedMessages).toEqual([expect.stringContaining('example/s/7K3M')]);
  });

  it('awards the medal for the first shared plan', async () => {
    const { database } = await renderShareScreen();

    await press('Create share code');

    expect(await listRecords(database, 'medals')).toMatchObject([{ code: 'firstSharedPlan' }]);
  });

  it('says so when the phone is offline', async () => {
    const { network } = await renderShareScreen();
    act(() => network.setOnline(false));

    await press('Create share code');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('offers a retry after a server error', async () => {
    const { api } = await renderShareScreen();
    api.createShare = () => Promise.reject(new HttpError(500, 'Internal error'));

    await press('Create share code');

    expect(screen.getByText('Nothing was lost. Try again in a moment.')).toBeOnTheScreen();
  });

  it('shows the code when the disk is too full for the medal', async () => {
    const { connection } = await renderShareScreen();
    connection.failStatements(/^insert/);

    await press('Create share code');

    expect(screen.getByText(FAKE_CODE_PATTERN)).toBeOnTheScreen();
  });

  it('keeps no cached code after a sign-out', async () => {
    const services = await renderShareScreen();
    await press('Create share code');
    await press('Your shared plans');
    await advanceTime(1_000);
    await restartApp(services, '/settings');

    await press(/^Sign out/);
    await press(/^Sign out/);
    await advanceTime(1_000);

    expect(await services.cacheStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).not.toContain('7K3M');
  });

  it('can be revoked from the list of shares', async () => {
    const { api } = await renderShareScreen();
    await press('Create share code');

    await press('Your shared plans');
    await press(/Winter strength/);
    await press('Stop sharing');
    await press('Stop sharing');

    expect(api.server.sharesByCode.size).toBe(0);
  });
});

describe('importing a plan', () => {
  it('acceptance 9: gives a second phone an identical copy from the typed code', async () => {
    const { api } = await renderShareScreen();
    await press('Create share code');
    const typedCode = ` ${screen.getByText(FAKE_CODE_PATTERN).props.children.toLowerCase()} `;
    screen.unmount();
    const { database } = await renderApp({
      url: '/import',
      prepare: (services) => (services.api.server = api.server),
    });

    await typeText('Share code', typedCode);
    await press('Find plan');
    await press('Add to my plans');

    const [copy] = await listRecords(database, 'plans');
    expect(copy.sessions[0].exercises).toEqual([
      { ...plan.sessions[0].exercises[0], id: expect.any(String) },
    ]);
  });

  it('stores nothing while the plan is only previewed', async () => {
    const { database } = await openShareLink(createShareSnapshot(plan, null));

    expect(await listRecords(database, 'plans')).toEqual([]);
  });

  it('opens a link on a new install before the onboarding', async () => {
    await openShareLink(createShareSnapshot(plan, null), { settings: { isOnboarded: false } });

    await press('Add to my plans');

    expect(screen.getByText('Active plan')).toBeOnTheScreen();
  });

  it('finds the code in a pasted message', async () => {
    const services = await openShareLink(createShareSnapshot(plan, null));
    await services.clipboard.writeText(`Try this: https://hangboard.example/s/${services.code}`);
    await restartApp(services, '/import');

    await press('Paste');

    expect(screen.getByText('Winter strength')).toBeOnTheScreen();
  });

  it('stores the photo of a custom board', async () => {
    const { database, photoStore } = await openShareLink(
      createShareSnapshot(customPlan, customBoard),
    );

    await press('Add to my plans');

    const [board] = await listRecords(database, 'boards');
    expect(await photoStore.readPhoto(board.photoFileName)).toEqual(PHOTO_BYTES);
  });

  it('asks for free storage when the disk is full', async () => {
    const { connection } = await openShareLink(createShareSnapshot(plan, null));
    connection.failStatements(/^insert/);

    await press('Add to my plans');

    expect(screen.getByText(/has free storage/)).toBeOnTheScreen();
  });

  it('leaves no photo behind when the disk is full', async () => {
    const { connection, photoStore } = await openShareLink(
      createShareSnapshot(customPlan, customBoard),
    );
    connection.failStatements(/^insert/);

    await press('Add to my plans');

    expect(await photoStore.listPhotoFileNames()).toEqual([]);
  });

  it("moves the copy to the user's own board on request", async () => {
    const { database } = await openShareLink(createShareSnapshot(customPlan, customBoard));

    await press('Add to my plans');
    await press('Match my grips');
    await press('Use these grips');

    expect(await listRecords(database, 'plans')).toMatchObject([{ boardId: INITIAL_BOARD_ID }]);
  });

  it('rejects a plan that breaks a limit', async () => {
    const snapshot = createShareSnapshot(plan, null);
    snapshot.plan.sessions[0].exercises[0].hangSec = 0;

    await openShareLink(snapshot);

    expect(screen.getByText("This plan can't be opened")).toBeOnTheScreen();
  });

  it('asks for an update when the built-in board is unknown', async () => {
    const boardId = createDeterministicId('board', 'released-later');

    await openShareLink(createShareSnapshot({ ...plan, boardId }, null));

    expect(screen.getByText('Update the app')).toBeOnTheScreen();
  });

  it('reports an unknown code', async () => {
    await renderApp({ url: '/s/AAAAAAAA' });

    expect(screen.getByText('Code not found.')).toBeOnTheScreen();
  });

  it('offers a retry while the phone is offline', async () => {
    await renderApp({ url: '/s/AAAAAAAA', prepare: ({ network }) => network.setOnline(false) });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('explains text that holds no code', async () => {
    await renderApp({ url: '/import' });

    await typeText('Share code', '7K3M');
    await press('Find plan');

    expect(screen.getByText(/^Enter the 8 letters and digits/)).toBeOnTheScreen();
  });
});
