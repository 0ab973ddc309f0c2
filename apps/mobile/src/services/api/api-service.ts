import type {
  AccountSession,
  CodeSubmission,
  PullPage,
  PullQuery,
  Share,
  ShareSnapshot,
  UploadBatch,
  UploadBatchResult,
} from '@hangboard/core';

/** The API server's account, sync and share calls. Each rejects with `OfflineError` or `HttpError`. */
export interface ApiService {
  /** Mails a code, and returns the challenge to submit with it. */
  requestSignInCode: (email: string) => Promise<string>;
  signIn: (submission: CodeSubmission) => Promise<AccountSession>;
  signOut: (token: string) => Promise<void>;
  deleteAccount: (token: string) => Promise<void>;

  pullRecords: (token: string, query: PullQuery) => Promise<PullPage>;
  uploadRecords: (token: string, batch: UploadBatch) => Promise<UploadBatchResult>;

  /** Returns the file names of the account's photos. */
  listPhotos: (token: string) => Promise<string[]>;
  uploadPhoto: (token: string, fileName: string, bytes: Uint8Array) => Promise<void>;
  downloadPhoto: (token: string, fileName: string) => Promise<Uint8Array>;

  /** The photo of a custom board must be uploaded first. An equal snapshot gives the same code. */
  createShare: (token: string, snapshot: ShareSnapshot) => Promise<Share>;
  /** Newest first. */
  listShares: (token: string) => Promise<Share[]>;
  revokeShare: (token: string, code: string) => Promise<void>;
  /** Returns the input for `parseShareSnapshot`. An unknown code gives status 404. */
  getShare: (code: string) => Promise<unknown>;
  downloadSharePhoto: (code: string) => Promise<Uint8Array>;
}
