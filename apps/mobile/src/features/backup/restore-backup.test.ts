import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLLECTION_NAMES, decodeBackup, encodeBackup } from '@hangboard/core';
import { buildWorkout } from '@hangboard/core/testing';
import fc from 'fast-check';

import { seedApp } from '../../../dev/seed-app';
import { createTestServices } from '../../../test/create-test-services';
import { recordsArbitrary } from '../../../test/record-arbitraries';
import { deleteRecord, findRecord, listRecords, saveRecord } from '../../database/record-store';
import { outbox, records } from '../../database/record-tables';
import { readSettings } from '../settings/settings';
import { createBackup } from './create-backup';
import { restoreBackup } from './restore-backup';

const FIXTURE = readFileSync(path.join(__dirname, '../../../test/fixtures/backup-v1.zip'));
const WORKOUT = buildWorkout({ updatedAt: '2020-01-04T09:00:00.000Z', note: 'Backed up' });

async function createPhone(seed = {}) {
  const phone = await createTestServices();
  await seedApp(phone, seed);
  return phone;
}

async function createArchive(phone) {
  return encodeBackup(await createBackup(phone));
}

function restoreArchive(phone, archive, shouldRecover = false) {
  return restoreBackup(phone, decodeBackup(archive), { shouldRecover });
}

/** Returns the rows of every table in a fixed order, and the bytes of every photo. */
async function dumpPhone({ connection, photoStore }) {
  const dump = {};
  for (const [table] of await connection.execute(
    "select name from sqlite_master where type = 'table'",
  )) {
    const rows = await connection.execute(`select * from ${table}`);
    dump[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  for (const fileName of await photoStore.listPhotoFileNames()) {
    dump[fileName] = [...(await photoStore.readPhoto(fileName))];
  }
  return dump;
}

describe('backup, then restore', () => {
  it('gives a new phone equal tables and photos', async () => {
    const property = fc.asyncProperty(recordsArbitrary, fc.uint8Array(), async (seed, photo) => {
      const oldPhone = await createPhone({ records: seed, settings: { weightUnit: 'lb' } });
      for (const board of seed.boards)
        await oldPhone.photoStore.writePhoto(board.photoFileName, photo);
      const newPhone = await createTestServices();

      await restoreArchive(newPhone, await createArchive(oldPhone));

      expect(await dumpPhone(newPhone)).toEqual(await dumpPhone(oldPhone));
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('has generated records for every collection', () => {
    expect(Object.keys(fc.sample(recordsArbitrary, 1)[0])).toEqual(COLLECTION_NAMES);
  });

  it('leaves deleted records out of the backup', async () => {
    const phone = await createPhone({ records: { workouts: [{ ...WORKOUT, deleted: true }] } });

    expect((await createBackup(phone)).records.workouts).toEqual([]);
  });
});

describe('the committed version 1 backup', () => {
  it('restores whole', async () => {
    const phone = await createPhone();

    await restoreArchive(phone, FIXTURE);

    const counts = {};
    for (const name of COLLECTION_NAMES)
      counts[name] = (await listRecords(phone.database, name)).length;
    expect(counts).toEqual({
      boards: 1,
      boardMeasurements: 1,
      plans: 1,
      planSchedules: 1,
      activePlan: 1,
      workouts: 19,
      habits: 10,
      checkIns: 174,
      medals: 1,
      bodyWeights: 5,
      maxTests: 2,
    });
    expect(await phone.photoStore.listPhotoFileNames()).toHaveLength(1);
  });
});

describe('restoreBackup', () => {
  async function setUpBackedUpPhone() {
    const phone = await createPhone({ records: { workouts: [WORKOUT] } });
    const findWorkout = () => findRecord(phone.database, 'workouts', WORKOUT.id);
    const deleteWorkout = () =>
      phone.database.write((transaction) => deleteRecord(transaction, 'workouts', WORKOUT.id));
    return { phone, archive: await createArchive(phone), findWorkout, deleteWorkout };
  }

  it('keeps a newer edit', async () => {
    const { phone, archive, findWorkout } = await setUpBackedUpPhone();
    await phone.database.write((transaction) =>
      saveRecord(transaction, 'workouts', { ...WORKOUT, note: 'Edited' }),
    );

    await restoreArchive(phone, archive);

    expect((await findWorkout())?.note).toBe('Edited');
  });

  it('replaces an older version', async () => {
    const { archive } = await setUpBackedUpPhone();
    const older = { ...WORKOUT, updatedAt: '2020-01-01T09:00:00.000Z', note: 'Older' };
    const phone = await createPhone({ records: { workouts: [older] } });

    await restoreArchive(phone, archive);

    expect(await listRecords(phone.database, 'workouts')).toEqual([WORKOUT]);
  });

  it('keeps a record that the backup lacks', async () => {
    const { archive } = await setUpBackedUpPhone();
    const phone = await createPhone({ records: { workouts: [buildWorkout()] } });

    await restoreArchive(phone, archive);

    expect(await listRecords(phone.database, 'workouts')).toHaveLength(2);
  });

  it('leaves a deleted record deleted by default', async () => {
    const { phone, archive, findWorkout, deleteWorkout } = await setUpBackedUpPhone();
    await deleteWorkout();

    await restoreArchive(phone, archive);

    expect(await findWorkout()).toBeNull();
  });

  it("recovers a deleted record with an updatedAt above its tombstone's", async () => {
    const { phone, archive, findWorkout, deleteWorkout } = await setUpBackedUpPhone();
    await deleteWorkout();
    const [tombstone] = await phone.database.orm.select().from(records);

    await restoreArchive(phone, archive, true);

    const { updatedAt } = await findWorkout();
    expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(tombstone.updatedAt));
  });

  it('queues restored records for sync', async () => {
    const { archive } = await setUpBackedUpPhone();
    const phone = await createPhone();

    await restoreArchive(phone, archive);

    expect(await phone.database.orm.select().from(outbox)).toMatchObject([{ id: WORKOUT.id }]);
  });

  it('writes nothing the second time', async () => {
    const phone = await createPhone();
    await restoreArchive(phone, FIXTURE);

    expect(await restoreArchive(phone, FIXTURE)).toEqual([]);
  });

  it('fills in only the settings that this phone has not changed', async () => {
    const oldPhone = await createPhone({ settings: { theme: 'dark', leadInSec: 3 } });
    const phone = await createPhone({ settings: { theme: 'light' } });

    await restoreArchive(phone, await createArchive(oldPhone));

    const settings = await readSettings(phone.database, phone.locale.getLocale());
    expect(settings).toMatchObject({ theme: 'light', leadInSec: 3 });
  });

  it.each([
    ['a statement fails', (phone) => phone.connection.failStatements(/insert into "local_values"/)],
    ['the commit fails', (phone) => phone.connection.failStatements(/^commit/)],
    [
      'a photo cannot be written',
      (phone) => jest.spyOn(phone.photoStore, 'writePhoto').mockRejectedValue(new Error('full')),
    ],
  ])('changes nothing when %s', async (_description, injectFault) => {
    const phone = await createPhone();
    const expected = await dumpPhone(phone);
    injectFault(phone);

    await expect(restoreArchive(phone, FIXTURE)).rejects.toThrow();

    expect(await dumpPhone(phone)).toEqual(expected);
  });
});
