import { type Backup, COLLECTION_NAMES, type CustomBoard, type RecordsByCollection } from '../src';
import { buildGrip, createTestId } from './builders';

const TIMESTAMP = '2027-01-04T09:00:00.000Z';

export function buildPhotoBoard(overrides: Partial<CustomBoard> = {}): CustomBoard {
  return {
    id: createTestId(),
    updatedAt: TIMESTAMP,
    deleted: false,
    name: 'Garage board',
    maker: null,
    photoFileName: `${createTestId()}.jpg`,
    aspectRatio: 3,
    grips: [buildGrip()],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildRecords(records: Partial<RecordsByCollection> = {}): RecordsByCollection {
  const entries = COLLECTION_NAMES.map((name) => [name, records[name] ?? []]);
  return Object.fromEntries(entries) as RecordsByCollection;
}

export function buildBackup(
  records: Partial<RecordsByCollection> = {},
  photos: Backup['photos'] = {},
): Backup {
  return { createdAt: TIMESTAMP, records: buildRecords(records), preferences: {}, photos };
}
