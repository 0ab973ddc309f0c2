export interface OutgoingDocument {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface PickedDocument {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentService {
  /** Lets the user choose where the file goes. The system does not report a cancellation. */
  saveDocument: (outgoing: OutgoingDocument) => Promise<void>;
  /** Returns null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}
