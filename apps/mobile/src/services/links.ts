import { openSettings, openURL } from 'expo-linking';

export interface LinkService {
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
}

export const expoLinkService: LinkService = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: () => openSettings(),
};
