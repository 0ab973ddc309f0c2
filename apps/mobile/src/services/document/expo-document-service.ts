import type { DocumentService } from './document-service';

export function createExpoDocumentService(): DocumentService {
  return {};
}
