import { and, eq } from 'drizzle-orm';
import { useEffect } from 'react';

import { readLocalValue } from '../../database/local-values';
import { records } from '../../database/record-tables';
import type { Services } from '../../services/services';
import { useServices } from '../../services/services-context';
import { BOARD_DRAFTS } from './editor/board-draft';

type PhotoServices = Pick<Services, 'database' | 'photoStore'>;

/**
 * Deletes the photo files that no board and no draft names. Never rejects, because the next call
 * deletes what a failed one left.
 */
export async function deleteUnusedPhotos({ database, photoStore }: PhotoServices): Promise<void> {
  try {
    // The files are listed first, so that a photo that is added meanwhile is kept.
    const fileNames = await photoStore.listPhotoFileNames();
    if (fileNames.length === 0) return;
    // The raw bodies include boards from a newer app version, which the record store skips.
    const boardRows = await database.orm
      .select({ body: records.body })
      .from(records)
      .where(and(eq(records.collection, 'boards'), eq(records.deleted, false)));
    const drafts = Object.values((await readLocalValue(database, BOARD_DRAFTS)) ?? {});

    for (const fileName of fileNames) {
      const isUsed =
        boardRows.some(({ body }) => body.includes(fileName)) ||
        drafts.some(({ photo }) => photo?.photoFileName === fileName);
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
