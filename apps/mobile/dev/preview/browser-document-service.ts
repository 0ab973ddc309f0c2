import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '../../src/services/document/document-service';

export function createBrowserDocumentService(): DocumentService {
  return {
    async saveDocument({ fileName, mimeType, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      link.download = fileName;
      link.click();
    },

    async pickDocument() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
  };
}
