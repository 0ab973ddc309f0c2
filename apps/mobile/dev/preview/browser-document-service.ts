export { createFakeDocumentService as createBrowserDocumentService } from '../fakes/fake-document-service';
