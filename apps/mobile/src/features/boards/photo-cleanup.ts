import { and, eq, inArray } from 'drizzle-orm';
import { useEffect } from 'react';

import type { DatabaseReader } from '../../database/database';
import { readLocalValue } from '../../database/local-values';
import { archivedRecords, LOCAL_VALUE_COLLECTION, records } from '../../database/record-tables';
import type { Services } from '../../services/services';
import { useServices } from '../../services/services-context';
import { BOARD_DRAFTS } from './editor/board-draft';

type PhotoServices = Pick<Services, 'database' | 'photoStore'>;

/**
 * Returns texts that contain the name of each photo in use. Raw bodies include the boards that
 * the record store skips: those of a newer app version, and a signed-out account's boards
 * and drafts.
 */
async function listPhotoReferences(reader: DatabaseReader): Promise<string[]> {
  const boardRows = await reader.orm
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.collection, 'boards'), eq(records.deleted, false)));
  const archivedRows = await reader.orm
    .select({ body: archivedRecords.body })
    .from(archivedRecords)
    .where(inArray(archivedRecords.collection, ['boards', LOCAL_VALUE_COLLECTION]));
  const drafts = Object.values((await readLocalValue(reader, BOARD_DRAFTS)) ?? {});
  return [
    ...[...boardRows, ...archivedRows].map(({ body }) => body),
    ...drafts.flatMap(({ photo }) => photo?.photoFileName ?? []),
  ];
}

/**
 * Deletes the photo files that no board and no draft names. Never rejects, because the next call
 * deletes what a failed one left.
 */
export async function deleteUnusedPhotos({ database, photoStore }: PhotoServices): Promise<void> {
  try {
    // The files are listed first, so that a photo that is added meanwhile is kept.
    const fileNames = await photoStore.listPhotoFileNames();
    if (fileNames.length === 0) return;
    // One transaction, because a sign-in moves boards between the two tables.
    const references = await database.write(listPhotoReferences);
    for (const fileName of fileNames) {
      const isUsed = references.some((reference) => reference.includes(fileName));
      if (!isUsed) await photoStore.deletePhoto(fileName);
    }
  } catch (error) {
    console.warn('deleteUnusedPhotos failed', error);
  }
}

/** At launch, deletes the photos of boards that another phone deleted or changed. */
export function PhotoCleanup(): null {
  const { database, photoStore } = useServices();
  useEffect(() => void deleteUnusedPhotos({ database, photoStore }), [database, photoStore]);
  return null;
}
