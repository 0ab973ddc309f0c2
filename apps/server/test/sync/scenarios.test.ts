import { createCheckInId, DEFAULT_TRAIN_HABIT, TRAIN_HABIT_ID } from '@hangboard/core';
import { buildPlan, buildWorkout } from '@hangboard/core/testing';
import { describe, expect, it } from 'vitest';

import { workouts } from '../../../mobile/src/database/workout-tables';
import { buildCustomBoard, JPEG_BYTES, putRecord } from '../requests';
import { loseUploadResponse, runInFlight, startSyncServer, syncInOrder } from './sync-fixture';

async function setUpPhones() {
  const server = await startSyncServer();
  const { email, phones } = await server.createAccount(2);
  return { server, email, a: phones[0], b: phones[1] };
}

/** Returns the plan as both phones have it. */
async function syncNewPlan(a, b, overrides) {
  const plan = await a.save('plans', buildPlan(overrides));
  await syncInOrder(a, b);
  return plan;
}

async function listPlanNames(phone) {
  return (await phone.list('plans')).map(({ name }) => name).sort();
}

async function saveBoard(phone, bytes = JPEG_BYTES) {
  const board = await phone.save('boards', buildCustomBoard());
  await phone.services.photoStore.writePhoto(board.photoFileName, bytes);
  return board;
}

describe('delivery', () => {
  it('gives B an edit that A made offline at 10:00 and uploaded after B synced', async () => {
    const { a, b } = await setUpPhones();
    const plan = await syncNewPlan(a, b);
    a.setTime('2027-01-11T10:00:00Z');
    await a.save('plans', { ...plan, name: 'Offline edit' });
    b.setTime('2027-01-11T11:00:00Z');
    await b.save('workouts', buildWorkout());
    await b.sync();

    a.setTime('2027-01-11T12:00:00Z');
    await syncInOrder(a, b);

    expect(await listPlanNames(b)).toEqual(['Offline edit']);
  });

  it('stores one record and empties the outbox when an upload is retried', async () => {
    const { a, b } = await setUpPhones();
    await a.save('plans', buildPlan());
    await expect(a.sync(loseUploadResponse)).rejects.toThrow();

    await syncInOrder(a, b);

    expect(await b.list('plans')).toHaveLength(1);
    expect((await a.readStatus()).pendingCount).toBe(0);
  });

  it('uploads an edit that was made while the previous one was in flight', async () => {
    const { a, b } = await setUpPhones();
    const plan = await a.save('plans', buildPlan());

    await a.sync(runInFlight('POST', () => a.save('plans', { ...plan, name: 'In flight' })));
    await syncInOrder(a, b);

    expect(await listPlanNames(b)).toEqual(['In flight']);
  });

  it('gives a new phone a history of several pages', async () => {
    const { a, b } = await setUpPhones();
    for (let count = 0; count < 520; count++) {
      await a.save('workouts', buildWorkout({ exercises: [] }));
    }

    await syncInOrder(a, b);

    expect(await b.services.database.orm.$count(workouts)).toBe(520);
  });

  it.each([
    ['a 500', () => Response.json({ code: 'internalError', message: 'Error' }, { status: 500 })],
    ['an invalid body', () => Response.json({ results: 'stored' })],
    ['a captive portal', () => new Response('<html>Log in to the Wi-Fi</html>')],
  ])('uploads a workout later that met %s', async (_title, createResponse) => {
    const { a, b } = await setUpPhones();
    const workout = await a.save('workouts', buildWorkout());
    await expect(a.sync(async () => createResponse())).rejects.toThrow();

    await syncInOrder(a, b);

    expect(await b.list('workouts')).toEqual([workout]);
  });

  it('pulls a page again that could not be stored', async () => {
    const { a, b } = await setUpPhones();
    await a.save('workouts', buildWorkout());
    await a.sync();
    b.failStatements(/insert into "workouts"/);
    await expect(b.sync()).rejects.toThrow();

    b.failStatements(null);
    await b.sync();

    expect(await b.list('workouts')).toHaveLength(1);
  });

  it.each([
    ['an invalid record', { name: 'a\0b' }],
    ['a record that fails the whole request', { extra: JSON.parse('{"__proto__": {}}') }],
  ])('uploads the other records beside %s', async (_title, overrides) => {
    const { a, b } = await setUpPhones();
    await a.save('plans', buildPlan(overrides));
    await a.save('plans', buildPlan({ name: 'Valid' }));

    await syncInOrder(a, b);

    expect(await listPlanNames(b)).toEqual(['Valid']);
    expect(await a.readStatus()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  it.each([
    ['workouts', buildWorkout],
    ['boards', buildCustomBoard],
  ])('uploads the other records beside a corrupt row of %s', async (collection, buildRecord) => {
    const { a, b } = await setUpPhones();
    await a.corruptRecord((await a.save(collection, buildRecord())).id);
    const record = await a.save(collection, buildRecord());

    await syncInOrder(a, b);

    expect(await b.list(collection)).toEqual([record]);
    expect(await a.readStatus()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  it('keeps a field of a newer app version through an edit that omits it', async () => {
    const { server, email, a, b } = await setUpPhones();
    const plan = buildPlan();
    await putRecord(await server.signIn(email), 'plans', { ...plan, coach: 'Club' });
    await a.sync();

    await a.save('plans', { ...plan, name: 'Edited' });
    await syncInOrder(a, b);

    expect(await b.list('plans')).toMatchObject([{ name: 'Edited', coach: 'Club' }]);
  });
});

describe('conflicts', () => {
  it('keeps the later of two plan edits, and the other as a copy', async () => {
    const { a, b } = await setUpPhones();
    const plan = await syncNewPlan(a, b);
    await a.save('plans', { ...plan, name: 'Earlier' });
    b.setTime('2027-01-11T10:00:00Z');
    await b.save('plans', { ...plan, name: 'Later' });

    await syncInOrder(b, a);

    expect(await listPlanNames(a)).toEqual(['Earlier (other version)', 'Later']);
  });

  it('keeps an edit that arrived while an editor held the previous version', async () => {
    const { a, b } = await setUpPhones();
    const planInEditor = await syncNewPlan(a, b);
    await b.save('plans', { ...planInEditor, name: 'From B' });
    await syncInOrder(b, a);

    await a.save('plans', { ...planInEditor, name: 'From A' });
    await a.sync();

    expect(await listPlanNames(a)).toEqual(['From A', 'From B (other version)']);
  });

  it('lets an edit win on a phone whose clock is a year behind', async () => {
    const { a, b } = await setUpPhones();
    const plan = await syncNewPlan(a, b);
    b.setTime('2026-01-11T09:00:00Z');

    await b.save('plans', { ...plan, name: 'Slow clock' });
    await syncInOrder(b, a);

    expect(await listPlanNames(a)).toEqual(['Slow clock']);
  });

  it.each([
    ['habits', DEFAULT_TRAIN_HABIT],
    [
      'checkIns',
      {
        id: createCheckInId(TRAIN_HABIT_ID, '2027-01-11'),
        habitId: TRAIN_HABIT_ID,
        date: '2027-01-11',
        createdAt: '2027-01-11T09:00:00.000Z',
      },
    ],
  ])('keeps one record when both phones create the same of %s', async (collection, record) => {
    const { a, b } = await setUpPhones();
    await a.save(collection, record);
    b.setTime('2027-01-11T10:00:00Z');
    await b.save(collection, record);

    await syncInOrder(a, b, a);

    expect(await a.list(collection)).toMatchObject([{ updatedAt: '2027-01-11T10:00:00.000Z' }]);
  });
});

describe('boards', () => {
  it('gives a new phone the photo of a board', async () => {
    const { a, b } = await setUpPhones();
    const { photoFileName } = await saveBoard(a);

    await syncInOrder(a, b);

    expect(await b.services.photoStore.readPhoto(photoFileName)).toEqual(
      new Uint8Array(JPEG_BYTES),
    );
  });

  it('holds back only the board while its photo cannot be uploaded', async () => {
    const { a, b } = await setUpPhones();
    await saveBoard(a);
    await a.save('workouts', buildWorkout());
    const failPhotos = (send, { method }) => (method === 'PUT' ? Promise.reject(Error()) : send());

    await expect(a.sync(failPhotos)).rejects.toThrow();
    await b.sync();

    expect([await b.list('boards'), await b.list('workouts')]).toMatchObject([[], [{}]]);
  });

  it('reports a board whose photo the server refuses', async () => {
    const { a } = await setUpPhones();
    await saveBoard(a, Buffer.from('not a JPEG'));

    await a.sync();

    expect((await a.readStatus()).firstRejectedRecords).toMatchObject([{ label: 'Garage rail' }]);
  });

  it('restores a deleted board when a plan on it arrives', async () => {
    const { a, b } = await setUpPhones();
    const board = await saveBoard(a);
    await syncInOrder(a, b);
    await a.delete('boards', board.id);
    await b.save('plans', buildPlan({ boardId: board.id }));

    await syncInOrder(b, a);

    expect(await a.list('boards')).toMatchObject([{ id: board.id }]);
  });
});

describe('a server restored from a backup', () => {
  it('gets back the records that it lost', async () => {
    const { server, email, a, b } = await setUpPhones();
    const restore = await server.backUp(email);
    await a.save('plans', buildPlan({ name: 'After the backup' }));
    await a.sync();

    await restore();
    await syncInOrder(a, b);

    expect(await listPlanNames(b)).toEqual(['After the backup']);
  });

  it('delivers new records that reuse positions below a cursor', async () => {
    const { server, email, a, b } = await setUpPhones();
    const restore = await server.backUp(email);
    await a.save('plans', buildPlan({ name: 'From A' }));
    await a.sync();

    await restore();
    await b.save('plans', buildPlan({ name: 'From B' }));
    await syncInOrder(b, a);

    expect(await listPlanNames(a)).toEqual(['From A', 'From B']);
  });
});
