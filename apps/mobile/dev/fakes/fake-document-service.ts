import type {
  DocumentService,
  OutgoingDocument,
} from '../../src/services/document/document-service';

interface FakeDocumentService extends DocumentService {
  savedDocuments: OutgoingDocument[];
  /** The content of the file that the user picks; null cancels the picker. */
  pickedBytes: Uint8Array | null;
}

export function createFakeDocumentService(): FakeDocumentService {
  const service: FakeDocumentService = {
    savedDocuments: [],
    pickedBytes: null,
    saveDocument: async (outgoing) => void service.savedDocuments.push(outgoing),
    async pickDocument() {
      const bytes = service.pickedBytes;
      return bytes && { byteCount: bytes.length, readBytes: async () => bytes };
    },
  };
  return service;
}
