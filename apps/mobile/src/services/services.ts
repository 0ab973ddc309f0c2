import type { IdGenerator } from '@hangboard/core';

import type { Database } from '../database/database';
import type { ApiService } from './api/api-service';
import type { AppStateService } from './app-state';
import type { BackgroundAudioService } from './background-audio/background-audio-service';
import type { BeepService } from './beep/beep-service';
import type { ClipboardService } from './clipboard';
import type { Clock } from './clock';
import type { DocumentService } from './document/document-service';
import type { HapticsService } from './haptics/haptics-service';
import type { KeyValueStorage } from './key-value-storage';
import type { LinkService } from './links';
import type { LocaleService } from './locale';
import type { NetworkService } from './network/network-service';
import type { NotificationService } from './notification/notification-service';
import type { PhotoPickerService } from './photo-picker/photo-picker-service';
import type { PhotoStore } from './photo-store/photo-store';
import type { PurchaseService } from './purchase/purchase-service';
import type { RestAlertService } from './rest-alert/rest-alert-service';
import type { ScreenService } from './screen/screen-service';
import type { ShareSheetService } from './share-sheet/share-sheet-service';
import type { SpeechService } from './speech/speech-service';
import type { TokenStore } from './token-store/token-store';
import type { WidgetService } from './widget/widget-service';

/** Every device and network capability of the app. An entry point supplies the implementations. */
export interface Services {
  /** The public address of the API server, without a trailing slash. */
  serverUrl: string;
  createId: IdGenerator;
  api: ApiService;
  appState: AppStateService;
  backgroundAudio: BackgroundAudioService;
  beeps: BeepService;
  cacheStorage: KeyValueStorage;
  clipboard: ClipboardService;
  clock: Clock;
  database: Database;
  documents: DocumentService;
  haptics: HapticsService;
  links: LinkService;
  locale: LocaleService;
  network: NetworkService;
  notifications: NotificationService;
  photoPicker: PhotoPickerService;
  photoStore: PhotoStore;
  purchases: PurchaseService;
  restAlert: RestAlertService;
  screen: ScreenService;
  shareSheet: ShareSheetService;
  speech: SpeechService;
  tokenStore: TokenStore;
  widget: WidgetService;
}

export type ServicesLoader = () => Promise<Services>;
