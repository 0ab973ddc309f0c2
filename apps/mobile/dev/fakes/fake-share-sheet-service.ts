import type { ShareSheetService } from '../../src/services/share-sheet/share-sheet-service';

export interface FakeShareSheetService extends ShareSheetService {
  sharedMessages: string[];
}

export function createFakeShareSheetService(): FakeShareSheetService {
  const sharedMessages: string[] = [];
  return { sharedMessages, shareText: async (message) => void sharedMessages.push(message) };
}
