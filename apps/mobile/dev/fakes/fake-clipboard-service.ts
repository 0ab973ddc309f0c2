import type { ClipboardService } from '../../src/services/clipboard';

export function createFakeClipboardService(): ClipboardService {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    async writeText(text) {
      clipboardText = text;
    },
  };
}
