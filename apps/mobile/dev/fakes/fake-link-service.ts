import type { LinkService } from '../../src/services/links';

export interface FakeLinkService extends LinkService {
  /** The system settings are recorded as `app-settings:`. */
  openedUrls: string[];
}

export function createFakeLinkService(): FakeLinkService {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openSystemSettings: async () => void openedUrls.push('app-settings:'),
  };
}
