import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { SpeechService } from './speech-service';

export function createExpoSpeechService(): SpeechService {
  let latestRequestId = 0;

  return {
    async prepare() {
      // Android initializes its engine on the first call of any method.
      await getAvailableVoicesAsync();
    },

    async speak(text, volume) {
      const requestId = ++latestRequestId;
      // expo-speech queues utterances, and a queued cue would be late.
      await stop();
      if (requestId !== latestRequestId) return;
      await new Promise<void>((resolve, reject) => {
        // The cues are English whatever the device's language.
        speak(text, {
          language: 'en',
          volume,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      });
    },

    async stop() {
      latestRequestId += 1;
      await stop();
    },
  };
}
