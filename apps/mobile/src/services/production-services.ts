import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { openDatabase } from '../database/database';
import { openExpoSqliteConnection } from '../database/expo-sqlite-connection';
import { createHttpApiService } from './api/http-api-service';
import { nativeAppStateService } from './app-state';
import { isAndroidCallActive } from './background-audio/call-state';
import { createExpoBackgroundAudioService } from './background-audio/expo-background-audio-service';
import { createExpoBeepService } from './beep/expo-beep-service';
import { expoClipboardService } from './clipboard';
import { systemClock } from './clock';
import { createExpoDocumentService } from './document/expo-document-service';
import { nativeHapticsService } from './haptics/native-haptics-service';
import { createHttpClient } from './http/http-client';
import { expoLinkService } from './links';
import { expoLocaleService } from './locale';
import { createNetInfoNetworkService } from './network/net-info-network-service';
import { createExpoNotificationService } from './notification/expo-notification-service';
import { createExpoPhotoPickerService } from './photo-picker/expo-photo-picker-service';
import { createFilePhotoStore } from './photo-store/file-photo-store';
import { createStorePurchaseService } from './purchase/store-purchase-service';
import { createExpoRestAlertService } from './rest-alert/expo-rest-alert-service';
import { createExpoScreenService } from './screen/expo-screen-service';
import { getServerUrl } from './server-url';
import type { Services } from './services';
import { nativeShareSheetService } from './share-sheet/native-share-sheet-service';
import { createExpoSpeechService } from './speech/expo-speech-service';
import { secureTokenStore } from './token-store/secure-token-store';
import { createNativeWidgetService } from './widget/native-widget-service';

export async function createProductionServices(): Promise<Services> {
  const serverUrl = getServerUrl();
  const clock = systemClock;
  const tokenStore = secureTokenStore;
  const http = createHttpClient(serverUrl, fetch);
  const database = await openDatabase(await openExpoSqliteConnection(), clock.getNowMs);

  return {
    serverUrl,
    createId: () => randomUUID(),
    api: createHttpApiService({ http }),
    appState: nativeAppStateService,
    backgroundAudio: createExpoBackgroundAudioService(isAndroidCallActive),
    beeps: createExpoBeepService(),
    cacheStorage: AsyncStorage,
    clipboard: expoClipboardService,
    clock,
    database,
    documents: createExpoDocumentService(),
    haptics: nativeHapticsService,
    links: expoLinkService,
    locale: expoLocaleService,
    network: createNetInfoNetworkService(),
    notifications: createExpoNotificationService(),
    photoPicker: createExpoPhotoPickerService(),
    photoStore: createFilePhotoStore(),
    purchases: createStorePurchaseService({ http, tokenStore }),
    restAlert: createExpoRestAlertService(),
    screen: createExpoScreenService(),
    shareSheet: nativeShareSheetService,
    speech: createExpoSpeechService(),
    tokenStore,
    widget: createNativeWidgetService(),
  };
}
