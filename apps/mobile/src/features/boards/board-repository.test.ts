import { buildCustomBoard, buildPlanOnBoard } from '@hangboard/boards/testing';
import { createTestServices } from '../../../test/create-test-services';
import { findRecord, putRecord, saveRecord } from '../../database/record-store';
import { archiveRecords } from '../account/account-records';
import { readDefaultBoard } from './board-queries';
import { deleteCustomBoard, saveCustomBoard } from './board-repository';
import { convertToDraft, NEW_BOARD_KEY, writeBoardDraft } from './editor/board-draft';
import { deleteUnusedPhotos } from './photo-cleanup';

const board = buildCustomBoard();

async function createServicesWithPlan() {
  const services = await createTestServices();
  await services.database.write(async (transaction) => {
    await saveCustomBoard(transaction, board);
    await saveRecord(transaction, 'plans', buildPlanOnBoard(board));
  });
  return services;
}

describe('custom board writes', () => {
  it('makes a new board the default', async () => {
    const { database } = await createServicesWithPlan();

    expect((await readDefaultBoard(database)).id).toBe(board.id);
  });

  it.each([
    ['keeps a grip that a plan uses', 1, 2],
    ['removes a grip that no plan uses', 0, 1],
  ])('%s', async (_, keptGripIndex, expectedGripCount) => {
    const { database } = await createServicesWithPlan();

    await database.write((transaction) =>
      saveCustomBoard(transaction, { ...board, grips: [board.grips[keptGripIndex]] }),
    );

    expect((await findRecord(database, 'boards', board.id)).grips).toHaveLength(expectedGripCount);
  });

  it('keeps a board that a plan uses', async () => {
    const { database } = await createServicesWithPlan();

    await database.write((transaction) => deleteCustomBoard(transaction, board.id));

    expect(await findRecord(database, 'boards', board.id)).not.toBeNull();
  });
});

describe('deleteUnusedPhotos', () => {
  it('keeps the photo of a board that belongs to a signed-out account', async () => {
    const services = await createServicesWithPlan();
    await services.photoStore.writePhoto(board.photoFileName, new Uint8Array(1));
    await services.database.write((transaction) => archiveRecords(transaction, 'a@example.com'));

    await deleteUnusedPhotos(services);

    expect(await services.photoStore.listPhotoFileNames()).toEqual([board.photoFileName]);
  });

  it('keeps the photo of a draft that belongs to a signed-out account', async () => {
    const services = await createTestServices();
    await services.photoStore.writePhoto(board.photoFileName, new Uint8Array(1));
    await services.database.write(async (transaction) => {
      await writeBoardDraft(transaction, NEW_BOARD_KEY, convertToDraft(board));
      await archiveRecords(transaction, 'a@example.com');
    });

    await deleteUnusedPhotos(services);

    expect(await services.photoStore.listPhotoFileNames()).toEqual([board.photoFileName]);
  });

  it.each([
    ['deletes the photo of a board that sync deleted', { deleted: true }, []],
    [
      'keeps the photo of a board that this version cannot read',
      { grips: 'new format' },
      [board.photoFileName],
    ],
  ])('%s', async (_, changes, expectedFileNames) => {
    const services = await createTestServices();
    await services.photoStore.writePhoto(board.photoFileName, new Uint8Array(1));
    await services.database.write((transaction) =>
      putRecord(transaction, 'boards', { ...board, ...changes }),
    );

    await deleteUnusedPhotos(services);

    expect(await services.photoStore.listPhotoFileNames()).toEqual(expectedFileNames);
  });
});
