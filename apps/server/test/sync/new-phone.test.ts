import { ACTIVE_PLAN_RECORD_ID } from '@hangboard/core';
import { buildPlan } from '@hangboard/core/testing';
import { expect, it } from 'vitest';

import {
  readDefaultBoard,
  setDefaultBoard,
} from '../../../mobile/src/features/boards/board-queries';
import { readSyncState } from '../../../mobile/src/features/sync/sync-state';
import { buildCustomBoard } from '../requests';
import { startSyncServer, syncInOrder } from './sync-fixture';

/** The old phone has synced an active plan on a custom board. */
async function setUpOldPhone() {
  const server = await startSyncServer();
  const { email, phones } = await server.createAccount(1);
  const [oldPhone] = phones;
  const board = await oldPhone.save('boards', buildCustomBoard());
  const plan = await oldPhone.save('plans', buildPlan({ boardId: board.id }));
  await oldPhone.save('activePlan', { id: ACTIVE_PLAN_RECORD_ID, activePlanId: plan.id });
  await oldPhone.sync();
  return { server, email, oldPhone, board, plan };
}

it('makes the board of the active plan the default on a new phone', async () => {
  const { server, email, board } = await setUpOldPhone();
  const newPhone = await server.addPhone(email);

  await newPhone.sync();

  expect((await readDefaultBoard(newPhone.services.database)).id).toBe(board.id);
});

it('keeps a default board that was chosen on the new phone', async () => {
  const { server, email } = await setUpOldPhone();
  const newPhone = await server.addPhone(email);
  const { database } = newPhone.services;
  const chosenBoard = await newPhone.save('boards', buildCustomBoard());
  await database.write((transaction) => setDefaultBoard(transaction, chosenBoard.id));

  await newPhone.sync();

  expect((await readDefaultBoard(database)).id).toBe(chosenBoard.id);
});

it('reports no earlier conflict on a new phone', async () => {
  const { server, email, oldPhone, plan } = await setUpOldPhone();
  const tablet = await server.addPhone(email);
  await tablet.sync();
  await tablet.save('plans', { ...plan, name: 'Tablet' });
  await oldPhone.save('plans', { ...plan, name: 'Old phone' });
  await syncInOrder(tablet, oldPhone);
  const newPhone = await server.addPhone(email);

  await newPhone.sync();

  expect(await newPhone.list('plans')).toHaveLength(2);
  expect((await readSyncState(newPhone.services.database)).conflictCopyIds).toEqual([]);
});

it('keeps both plan edits of a phone and its copy from a system backup', async () => {
  const { server, email, oldPhone, plan } = await setUpOldPhone();
  const newPhone = await server.addPhone();
  await newPhone.copyDatabase(oldPhone);
  await newPhone.signIn(await server.openSession(email));
  await oldPhone.save('plans', { ...plan, name: 'Old phone' });
  newPhone.setTime('2027-01-11T10:00:00Z');
  await newPhone.save('plans', { ...plan, name: 'New phone' });

  await syncInOrder(oldPhone, newPhone);

  const names = (await newPhone.list('plans')).map(({ name }) => name);
  expect(names.sort()).toEqual(['New phone', 'Old phone (other version)']);
});
