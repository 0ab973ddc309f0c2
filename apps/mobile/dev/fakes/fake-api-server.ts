import {
  type CollectionName,
  createRecordState,
  type PullPage,
  type RecordState,
  type RemoteRecord,
  resolveUpload,
  type Share,
  type ShareSnapshot,
  type SyncedRecord,
  type Upload,
  type UploadResult,
} from '@hangboard/core';

interface StoredRecord {
  collection: string;
  state: RecordState;
  isConflictCopy: boolean;
  sequence: number;
}

export interface FakeAccount {
  email: string;
  lastSequence: number;
  /** Keyed by collection and id. */
  records: Map<string, StoredRecord>;
  photos: Map<string, Uint8Array>;
}

/** The in-memory state behind the fake API. Several simulated phones can share one. */
export interface FakeApiServer {
  accountsByEmail: Map<string, FakeAccount>;
  accountsByToken: Map<string, FakeAccount>;
  emailsByChallenge: Map<string, string>;
  sharesByCode: Map<string, { share: Share; snapshot: ShareSnapshot; owner: FakeAccount }>;
  /** The server rejects uploads of the records with these ids. */
  rejectedIds: Set<string>;
  createSerialNumber: () => number;
}

export function createFakeApiServer(): FakeApiServer {
  let serialNumber = 0;
  return {
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    emailsByChallenge: new Map(),
    sharesByCode: new Map(),
    rejectedIds: new Set(),
    createSerialNumber: () => ++serialNumber,
  };
}

export function findOrCreateAccount(server: FakeApiServer, email: string): FakeAccount {
  const account = server.accountsByEmail.get(email) ?? {
    email,
    lastSequence: 0,
    records: new Map(),
    photos: new Map(),
  };
  server.accountsByEmail.set(email, account);
  return account;
}

function storeRecord(account: FakeAccount, change: Omit<StoredRecord, 'sequence'>): void {
  const key = `${change.collection}/${change.state.record.id}`;
  account.records.set(key, { ...change, sequence: ++account.lastSequence });
}

function convertToRemoteRecord(stored: Omit<StoredRecord, 'sequence'>): RemoteRecord {
  const { collection, state, isConflictCopy } = stored;
  const { record, version } = state;
  return { collection, id: record.id, version, record, isConflictCopy };
}

/** Does not validate, so that a test can upload what a newer app version would. */
export function applyUpload(account: FakeAccount, upload: Upload, deviceId?: string): UploadResult {
  const collection = upload.collection as CollectionName;
  const record = upload.record as SyncedRecord;
  const current = account.records.get(`${collection}/${record.id}`)?.state;
  const { state, isStored, conflictCopy } = resolveUpload(current, {
    collection,
    record,
    baseVersion: upload.baseVersion,
    deviceId,
  });

  const change = { collection, state, isConflictCopy: false };
  if (state !== current) storeRecord(account, change);
  if (conflictCopy && !account.records.has(`${collection}/${conflictCopy.id}`)) {
    storeRecord(account, {
      collection,
      state: createRecordState(conflictCopy),
      isConflictCopy: true,
    });
  }
  return isStored
    ? { status: 'stored', version: state.version }
    : { status: 'superseded', current: convertToRemoteRecord(change) };
}

export function readChanges(account: FakeAccount, since = '0'): PullPage {
  const records = [...account.records.values()]
    .filter(({ sequence }) => sequence > Number(since))
    .map(convertToRemoteRecord);
  return { records, cursor: String(account.lastSequence), hasMore: false, checkpoint: null };
}
