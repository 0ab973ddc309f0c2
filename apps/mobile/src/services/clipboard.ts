import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}

export const expoClipboardService: ClipboardService = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
