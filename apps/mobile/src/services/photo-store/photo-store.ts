/** The JPEG files of custom boards, addressed by file name. */
export interface PhotoStore {
  /** Returns an address for an image view, or null when missing. Never store the address. */
  findPhotoUri: (fileName: string) => Promise<string | null>;
  readPhoto: (fileName: string) => Promise<Uint8Array | null>;
  /** After an interruption the file is either whole or missing. */
  writePhoto: (fileName: string, bytes: Uint8Array) => Promise<void>;
  deletePhoto: (fileName: string) => Promise<void>;
  listPhotoFileNames: () => Promise<string[]>;
}
