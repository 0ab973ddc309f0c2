import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildBackup, buildPhotoBoard } from '../../test/backup-builders';
import { buildPlan, buildWorkout } from '../../test/builders';
import { BackupError, MAX_BACKUP_BYTES } from './backup';
import { decodeBackup, encodeBackup } from './backup-archive';

const BOARD = buildPhotoBoard();
const PHOTO_PATH = `photos/${BOARD.photoFileName}`;
const BACKUP = buildBackup(
  { boards: [BOARD], plans: [buildPlan()], workouts: [buildWorkout({ note: 'Süß 🧗' })] },
  { [BOARD.photoFileName]: new Uint8Array([255, 216, 1, 2, 3]) },
);
const ARCHIVE = encodeBackup(BACKUP);
const FILES = unzipSync(ARCHIVE);

function editDocument(edit) {
  return zipSync({ ...FILES, 'backup.json': strToU8(edit(strFromU8(FILES['backup.json']))) });
}

function findProblem(archive) {
  try {
    decodeBackup(archive);
  } catch (error) {
    if (error instanceof BackupError) return error.problem;
    throw error;
  }
}

describe('a backup archive', () => {
  it('decodes to the data that was encoded', () => {
    expect(decodeBackup(ARCHIVE)).toEqual(BACKUP);
  });

  it('keeps the fields of a newer app version', () => {
    const workout = { ...buildWorkout(), heartRate: 120 };

    const { records } = decodeBackup(encodeBackup(buildBackup({ workouts: [workout] })));

    expect(records.workouts).toEqual([workout]);
  });

  it('keeps a board whose photo was not on the phone', () => {
    const backup = buildBackup({ boards: [BOARD] });

    expect(decodeBackup(encodeBackup(backup))).toEqual(backup);
  });

  it('opens after being extracted and compressed again on a Mac', () => {
    const archive = zipSync({ backup: FILES, '__MACOSX/backup/._backup.json': strToU8('x') });

    expect(decodeBackup(archive)).toEqual(BACKUP);
  });

  it('opens after an editor saved it with indentation, CRLF and a byte order mark', () => {
    const archive = editDocument(
      (json) => `\uFEFF${JSON.stringify(JSON.parse(json), null, 2).replaceAll('\n', '\r\n')}`,
    );

    expect(decodeBackup(archive)).toEqual(BACKUP);
  });

  it('is either refused or unchanged when any one bit is flipped', () => {
    const byteIndex = fc.nat(ARCHIVE.length - 1);
    const property = fc.property(byteIndex, fc.nat(7), (index, bit) => {
      const archive = ARCHIVE.slice();
      archive[index] ^= 1 << bit;
      if (!findProblem(archive)) expect(decodeBackup(archive)).toEqual(BACKUP);
    });

    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

describe('decodeBackup refuses', () => {
  it.each([
    ['an empty file', new Uint8Array()],
    ['a CSV file', strToU8('Date,Workout\r\n')],
    ['another ZIP archive', zipSync({ 'notes.txt': strToU8('text') })],
    ["another app's backup", zipSync({ 'backup.json': strToU8('{"version":7}') })],
  ])('%s as not a backup', (_description, archive) => {
    expect(findProblem(archive)).toEqual({ type: 'notABackup' });
  });

  it('a truncated file', () => {
    expect(findProblem(ARCHIVE.subarray(0, -30))).toEqual({ type: 'damagedArchive' });
  });

  it('a newer format version, whatever its content', () => {
    const archive = editDocument(() => '{"format":"hangboard-backup","version":2}');

    expect(findProblem(archive)).toEqual({ type: 'newerVersion' });
  });

  it('a changed value', () => {
    const archive = editDocument((json) => json.replace('"bodyWeightKg":70', '"bodyWeightKg":71'));

    expect(findProblem(archive)).toEqual({ type: 'damagedData' });
  });

  it("a changed photo, with its board's name", () => {
    const archive = zipSync({ ...FILES, [PHOTO_PATH]: new Uint8Array([0]) });

    expect(findProblem(archive)).toEqual({ type: 'damagedPhoto', boardName: 'Garage board' });
  });

  it('a missing photo', () => {
    expect(findProblem(zipSync({ 'backup.json': FILES['backup.json'] }))?.type).toBe(
      'damagedPhoto',
    );
  });

  it('an invalid record, with its index and field', () => {
    const backup = buildBackup({ workouts: [buildWorkout(), buildWorkout({ effort: 9 })] });

    expect(findProblem(encodeBackup(backup))).toEqual({
      type: 'invalidRecord',
      collection: 'workouts',
      index: 1,
      field: 'effort',
    });
  });

  it('a repeated id', () => {
    const archive = encodeBackup(buildBackup({ boards: [BOARD, BOARD] }));

    expect(findProblem(archive)).toMatchObject({ index: 1, field: 'id' });
  });

  it('a photo file name with a directory', () => {
    const board = buildPhotoBoard({ photoFileName: '../photo.jpg' });

    expect(findProblem(encodeBackup(buildBackup({ boards: [board] })))).toMatchObject({
      field: 'photoFileName',
    });
  });

  it('content above the size limit, before extracting it', () => {
    const archive = Buffer.from(zipSync({ 'backup.json': strToU8('{}') }, { level: 0 }));
    const originalSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(MAX_BACKUP_BYTES + 1, originalSizeOffset);

    expect(findProblem(archive)).toEqual({ type: 'tooLarge' });
  });
});
