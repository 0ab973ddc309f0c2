import { and, eq, type SQL } from 'drizzle-orm';

import { addStoredBytes, writeToAccount } from '../accounts/account-repository';
import type { Database, Transaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { photos } from './photo-tables';

interface PhotoKey {
  ownerId: string;
  fileName: string;
}

function matchPhoto({ ownerId, fileName }: PhotoKey): SQL | undefined {
  return and(eq(photos.ownerId, ownerId), eq(photos.fileName, fileName));
}

export function createPhotoNotFoundError(): ApiError {
  return new ApiError(404, 'photoNotFound', 'The photo does not exist');
}

export async function hasPhoto(database: Database | Transaction, key: PhotoKey): Promise<boolean> {
  return (await database.$count(photos, matchPhoto(key))) > 0;
}

export async function listPhotoFileNames(database: Database, ownerId: string): Promise<string[]> {
  const rows = await database
    .select({ fileName: photos.fileName })
    .from(photos)
    .where(eq(photos.ownerId, ownerId));
  return rows.map(({ fileName }) => fileName);
}

export async function getPhoto(database: Database, key: PhotoKey): Promise<Buffer> {
  const [photo] = await database
    .select({ content: photos.content })
    .from(photos)
    .where(matchPhoto(key));
  if (!photo) throw createPhotoNotFoundError();
  return photo.content;
}

/** Photos are immutable: a second upload under the same name changes nothing. */
export async function savePhoto(database: Database, key: PhotoKey, content: Buffer): Promise<void> {
  await writeToAccount(database, key.ownerId, async (transaction, account) => {
    if (await hasPhoto(transaction, key)) return;
    await addStoredBytes(transaction, account, content.length);
    await transaction.insert(photos).values({ ...key, content });
  });
}
