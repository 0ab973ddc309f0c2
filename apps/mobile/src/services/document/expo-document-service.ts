import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from './document-service';

export function createExpoDocumentService(): DocumentService {
  return {
    async saveDocument({ fileName, mimeType, bytes }) {
      // The receiving app can read the file after the sheet closes, so it stays until the next one.
      const directory = new Directory(Paths.cache, 'exports');
      if (directory.exists) directory.delete();
      directory.create();

      const file = new File(directory, fileName);
      file.create();
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },

    async pickDocument() {
      // No type filter: cloud drives and mail apps label a ZIP file in many ways.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets?.[0]) return null;
      const file = new File(assets[0].uri);
      return { byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
