import type {
  BackgroundAudioService,
  PlaybackListener,
} from '../../src/services/background-audio/background-audio-service';

export interface FakeBackgroundAudioService extends BackgroundAudioService {
  isStarted: () => boolean;
  /** Delivers one playback event, as the native player does. */
  emitPlayback: PlaybackListener;
}

export function createFakeBackgroundAudioService(): FakeBackgroundAudioService {
  let currentListener: PlaybackListener | undefined;
  return {
    isStarted: () => currentListener !== undefined,
    emitPlayback: (isPlaying) => currentListener?.(isPlaying),
    async start(_title, listener) {
      currentListener = listener;
    },
    async stop() {
      currentListener = undefined;
    },
  };
}
