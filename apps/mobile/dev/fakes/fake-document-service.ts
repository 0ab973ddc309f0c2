import type { DocumentService } from '../../src/services/document/document-service';

export function createFakeDocumentService(): DocumentService {
  return {};
}
