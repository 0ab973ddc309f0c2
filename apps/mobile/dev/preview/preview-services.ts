import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { openDatabase } from '../../src/database/database';
import { openExpoSqliteConnection } from '../../src/database/expo-sqlite-connection';
import { createHttpApiService } from '../../src/services/api/http-api-service';
import { nativeAppStateService } from '../../src/services/app-state';
import { createExpoBeepService } from '../../src/services/beep/expo-beep-service';
import { expoClipboardService } from '../../src/services/clipboard';
import { systemClock } from '../../src/services/clock';
import { createHttpClient } from '../../src/services/http/http-client';
import { expoLinkService } from '../../src/services/links';
import { expoLocaleService } from '../../src/services/locale';
import { getServerUrl } from '../../src/services/server-url';
import { createExpoSpeechService } from '../../src/services/speech/expo-speech-service';
import type { DevServices } from '../dev-services';
import { createFakeBackgroundAudioService } from '../fakes/fake-background-audio-service';
import { createFakeHapticsService } from '../fakes/fake-haptics-service';
import { createFakeLinkService } from '../fakes/fake-link-service';
import { createFakeNetworkService, createSwitchableFetch } from '../fakes/fake-network-service';
import { createFakeNotificationService } from '../fakes/fake-notification-service';
import { createFakePurchaseService } from '../fakes/fake-purchase-service';
import { createFakeRestAlertService } from '../fakes/fake-rest-alert-service';
import { createFakeScreenService } from '../fakes/fake-screen-service';
import { createFakeShareSheetService } from '../fakes/fake-share-sheet-service';
import { createFakeTokenStore } from '../fakes/fake-token-store';
import { createFakeWidgetService } from '../fakes/fake-widget-service';
import { createBrowserDocumentService } from './browser-document-service';
import { createBrowserPhotoPickerService } from './browser-photo-picker-service';
import { createBrowserPhotoStore } from './browser-photo-store';

/** Real SQLite, speech, sound and API calls, with fakes for what only a phone has. */
export async function createPreviewServices(): Promise<DevServices> {
  const serverUrl = getServerUrl();
  const clock = systemClock;
  const network = createFakeNetworkService();
  const tokenStore = createFakeTokenStore(AsyncStorage);
  const http = createHttpClient(serverUrl, createSwitchableFetch(network));

  return {
    serverUrl,
    createId: () => randomUUID(),
    api: createHttpApiService({ http }),
    appState: nativeAppStateService,
    backgroundAudio: createFakeBackgroundAudioService(),
    beeps: createExpoBeepService(),
    cacheStorage: AsyncStorage,
    clipboard: expoClipboardService,
    clock,
    database: await openDatabase(await openExpoSqliteConnection(), clock.getNowMs),
    documents: createBrowserDocumentService(),
    haptics: createFakeHapticsService(),
    links: { ...createFakeLinkService(), openUrl: expoLinkService.openUrl },
    locale: expoLocaleService,
    network,
    notifications: createFakeNotificationService(),
    photoPicker: createBrowserPhotoPickerService(),
    photoStore: await createBrowserPhotoStore(),
    purchases: createFakePurchaseService({ storage: AsyncStorage, network, clock }),
    restAlert: createFakeRestAlertService(),
    screen: createFakeScreenService(),
    shareSheet: createFakeShareSheetService(),
    speech: createExpoSpeechService(),
    tokenStore,
    widget: createFakeWidgetService(),
  };
}
