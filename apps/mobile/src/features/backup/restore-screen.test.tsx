import { decodeBackup, encodeBackup } from '@hangboard/core';
import { buildPlan, buildWorkout } from '@hangboard/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { seedApp } from '../../../dev/seed-app';
import { createTestServices } from '../../../test/create-test-services';
import { press, renderApp } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';
import { createBackup } from './create-backup';

const WORKOUTS = [buildWorkout({ bodyWeightKg: 70.5 }), buildWorkout()];

async function createArchive() {
  const oldPhone = await createTestServices();
  await seedApp(oldPhone, { records: { workouts: WORKOUTS, plans: [buildPlan()] } });
  return encodeBackup(await createBackup(oldPhone));
}

async function pickFile(bytes, options = {}) {
  const services = await renderApp({ url: '/restore', ...options });
  services.documents.pickedBytes = bytes;
  await press('Choose a backup file');
  return services;
}

describe('Your data', () => {
  it('saves a backup without an account or a purchase', async () => {
    const { documents } = await renderApp({ url: '/settings', records: { workouts: WORKOUTS } });

    await press(/^Save a backup/);

    const [{ fileName, bytes }] = documents.savedDocuments;
    expect(fileName).toBe('hangboard-backup-2027-01-11.zip');
    expect(decodeBackup(bytes).records.workouts).toHaveLength(2);
  });

  it("exports the sets in the number format of the phone's locale", async () => {
    const { documents } = await renderApp({
      url: '/settings',
      records: { workouts: WORKOUTS },
      prepare: ({ locale }) => locale.updateLocale({ languageTag: 'de-DE' }),
    });

    await press(/^Export to a spreadsheet/);

    expect(new TextDecoder().decode(documents.savedDocuments[0].bytes)).toContain(';"70,5";');
  });

  it('says when there are no workouts to export', async () => {
    await renderApp({ url: '/settings' });

    await press(/^Export to a spreadsheet/);

    expect(screen.getByText('No workouts to export yet')).toBeOnTheScreen();
  });

  it('reports a file that could not be written', async () => {
    const { documents } = await renderApp({ url: '/settings' });
    jest.spyOn(documents, 'saveDocument').mockRejectedValue(new Error('disk full'));

    await press(/^Save a backup/);

    expect(screen.getByText("Couldn't create the file")).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('previews a backup without changing anything', async () => {
    const { database } = await pickFile(await createArchive());

    expect(screen.root).toHaveTextContent(/New to this phone2workouts1plan/);
    expect(await listRecords(database, 'workouts')).toEqual([]);
  });

  it('restores after confirmation', async () => {
    const { database } = await pickFile(await createArchive());

    await press('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(await listRecords(database, 'workouts')).toHaveLength(2);
  });

  it('offers to recover a deleted workout', async () => {
    const tombstone = { ...WORKOUTS[0], updatedAt: '2027-01-10T09:00:00.000Z', deleted: true };
    const { database } = await pickFile(await createArchive(), {
      records: { workouts: [tombstone] },
    });

    fireEvent(screen.getByLabelText('Bring back what I deleted'), 'valueChange', true);
    await press('Restore');

    expect(await listRecords(database, 'workouts')).toHaveLength(2);
  });

  it('names the cause for a damaged file', async () => {
    await pickFile((await createArchive()).subarray(0, 200));

    expect(screen.getByText(/^The file is incomplete/)).toBeOnTheScreen();
  });

  it('reports a restore that could not be saved', async () => {
    const { connection } = await pickFile(await createArchive());
    connection.failStatements(/^insert/);

    await press('Restore');

    expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
  });
});
