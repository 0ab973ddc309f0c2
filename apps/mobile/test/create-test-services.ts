import { randomUUID } from 'node:crypto';

import { createFakeApiService } from '../dev/fakes/fake-api-service';
import { createFakeAppStateService } from '../dev/fakes/fake-app-state-service';
import { createFakeBackgroundAudioService } from '../dev/fakes/fake-background-audio-service';
import { createFakeBeepService } from '../dev/fakes/fake-beep-service';
import { createFakeClipboardService } from '../dev/fakes/fake-clipboard-service';
import { createFakeClock } from '../dev/fakes/fake-clock';
import { createFakeDocumentService } from '../dev/fakes/fake-document-service';
import { createFakeHapticsService } from '../dev/fakes/fake-haptics-service';
import { createFakeLinkService } from '../dev/fakes/fake-link-service';
import { createFakeLocaleService } from '../dev/fakes/fake-locale-service';
import { createFakeNetworkService } from '../dev/fakes/fake-network-service';
import { createFakeNotificationService } from '../dev/fakes/fake-notification-service';
import { createFakePhotoPickerService } from '../dev/fakes/fake-photo-picker-service';
import { createFakePhotoStore } from '../dev/fakes/fake-photo-store';
import { createFakePurchaseService } from '../dev/fakes/fake-purchase-service';
import { createFakeRestAlertService } from '../dev/fakes/fake-rest-alert-service';
import { createFakeScreenService } from '../dev/fakes/fake-screen-service';
import { createFakeShareSheetService } from '../dev/fakes/fake-share-sheet-service';
import { createFakeSpeechService } from '../dev/fakes/fake-speech-service';
import { createFakeTokenStore } from '../dev/fakes/fake-token-store';
import { createFakeWidgetService } from '../dev/fakes/fake-widget-service';
import { createMemoryStorage } from '../dev/fakes/memory-storage';
import { openDatabase } from '../src/database/database';
import { openSqlJsConnection } from './sql-js-connection';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** One phone: real SQLite, and a fake for every other service. */
export async function createTestServices() {
  const clock = createFakeClock();
  const network = createFakeNetworkService();
  const tokenStore = createFakeTokenStore(createMemoryStorage());
  const connection = await openSqlJsConnection();

  return {
    connection,
    serverUrl: 'https://hangboard.example',
    createId: (): string => randomUUID(),
    api: createFakeApiService({ network, clock }),
    appState: createFakeAppStateService(),
    backgroundAudio: createFakeBackgroundAudioService(),
    beeps: createFakeBeepService(),
    cacheStorage: createMemoryStorage(),
    clipboard: createFakeClipboardService(),
    clock,
    database: await openDatabase(connection, clock.getNowMs),
    documents: createFakeDocumentService(),
    haptics: createFakeHapticsService(),
    links: createFakeLinkService(),
    locale: createFakeLocaleService(),
    network,
    notifications: createFakeNotificationService(),
    photoPicker: createFakePhotoPickerService(),
    photoStore: createFakePhotoStore(),
    purchases: createFakePurchaseService({ storage: createMemoryStorage(), network, clock }),
    restAlert: createFakeRestAlertService(),
    screen: createFakeScreenService(),
    shareSheet: createFakeShareSheetService(),
    speech: createFakeSpeechService(),
    tokenStore,
    widget: createFakeWidgetService(),
  };
}
