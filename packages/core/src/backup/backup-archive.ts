import { strFromU8, strToU8, unzipSync, ZipPassThrough, type Zippable, zipSync } from 'fflate';
import { z } from 'zod';

import { dateTimeSchema } from '../common';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, type CollectionName } from '../records';
import { type Backup, BackupError, MAX_BACKUP_BYTES, type RecordsByCollection } from './backup';

const FORMAT_NAME = 'hangboard-backup';
/** Raise it when a collection is added, or a schema accepts values that it rejected before. */
const FORMAT_VERSION = 1;
const DOCUMENT_FILE_NAME = 'backup.json';
const ZIP_SIGNATURE = 'PK';

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const documentSchema = z.object({ checksum: z.int(), content: z.unknown() });
const contentSchema = z.object({
  createdAt: dateTimeSchema,
  records: z.partialRecord(z.enum(COLLECTION_NAMES), z.array(z.unknown())),
  preferences: z.record(z.string(), z.unknown()),
  photoChecksums: z.record(z.string(), z.int()),
});
type Content = z.infer<typeof contentSchema>;
type Files = Map<string, Uint8Array>;

/**
 * Returns a ZIP archive with `backup.json` and the photos.
 * @throws BackupError when the result would be too large to restore.
 */
export function encodeBackup({ createdAt, records, preferences, photos }: Backup): Uint8Array {
  const photoEntries = Object.entries(photos);
  const photoChecksums = Object.fromEntries(
    photoEntries.map(([fileName, bytes]) => [fileName, calculateCrc32(bytes)]),
  );
  const content: Content = { createdAt, records, preferences, photoChecksums };
  const checksum = calculateContentChecksum(content);
  const document = strToU8(
    JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, checksum, content }),
  );
  assertSize(photoEntries.reduce((sum, [, bytes]) => sum + bytes.length, document.length));

  const entries: Zippable = { [DOCUMENT_FILE_NAME]: [document, { level: 1 }] };
  for (const [fileName, bytes] of photoEntries)
    entries[`photos/${fileName}`] = [bytes, { level: 0 }];
  return zipSync(entries, { mtime: createdAt });
}

/** @throws BackupError unless every record and photo of `archive` is intact. */
export function decodeBackup(archive: Uint8Array): Backup {
  const files = extractFiles(archive);
  const content = parseContent(files.get(DOCUMENT_FILE_NAME));
  const records = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, validateRecords(name, content.records[name] ?? [])]),
  ) as RecordsByCollection;

  const photos: Backup['photos'] = {};
  for (const { name: boardName, photoFileName } of records.boards) {
    const expectedChecksum = content.photoChecksums[photoFileName];
    if (expectedChecksum === undefined) continue;
    const bytes = files.get(photoFileName);
    if (!bytes || calculateCrc32(bytes) !== expectedChecksum) {
      throw new BackupError({ type: 'damagedPhoto', boardName });
    }
    photos[photoFileName] = bytes;
  }
  return { createdAt: content.createdAt, records, preferences: content.preferences, photos };
}

/** Keys files by base name: compressing an extracted backup again adds a parent directory. */
function extractFiles(archive: Uint8Array): Files {
  assertSize(archive.length);
  if (strFromU8(archive.subarray(0, ZIP_SIGNATURE.length), true) !== ZIP_SIGNATURE) {
    throw new BackupError({ type: 'notABackup' });
  }

  let extractedByteCount = 0;
  try {
    const filesByPath = unzipSync(archive, {
      filter({ originalSize, size }) {
        extractedByteCount += Math.max(originalSize, size);
        assertSize(extractedByteCount);
        return true;
      },
    });
    return new Map(
      Object.entries(filesByPath).map(([path, bytes]) => [path.replace(/^.*[/\\]/, ''), bytes]),
    );
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError({ type: 'damagedArchive' });
  }
}

function parseContent(documentBytes: Uint8Array | undefined): Content {
  if (!documentBytes) throw new BackupError({ type: 'notABackup' });
  let json: unknown;
  try {
    json = JSON.parse(strFromU8(documentBytes));
  } catch {
    throw new BackupError({ type: 'damagedData' });
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError({ type: 'notABackup' });
  if (header.version > FORMAT_VERSION) throw new BackupError({ type: 'newerVersion' });

  const document = documentSchema.safeParse(json).data;
  const content = contentSchema.safeParse(document?.content).data;
  if (!content || calculateContentChecksum(document?.content) !== document?.checksum) {
    throw new BackupError({ type: 'damagedData' });
  }
  return content;
}

/** Returns `records` unchanged, so that the fields of a newer app version survive. */
function validateRecords(collection: CollectionName, records: unknown[]): unknown[] {
  const ids = new Set<string>();
  for (const [index, record] of records.entries()) {
    const createError = (field: string): BackupError =>
      new BackupError({ type: 'invalidRecord', collection, index, field });
    const { data, error } = COLLECTION_SCHEMAS[collection].safeParse(record);
    if (!data) throw createError(error?.issues[0]?.path.join('.') ?? '');
    if (data.deleted) throw createError('deleted');
    if (ids.has(data.id)) throw createError('id');
    ids.add(data.id);
  }
  return records;
}

function assertSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new BackupError({ type: 'tooLarge' });
}

/** Covers the values instead of the file's bytes, so white space and line ends have no effect. */
function calculateContentChecksum(content: unknown): number {
  return calculateCrc32(strToU8(JSON.stringify(content)));
}

/** fflate does not check an entry's CRC when it extracts, and exposes CRC-32 only on a stream. */
function calculateCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}
