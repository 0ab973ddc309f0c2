import type { SpeechService } from '../../src/services/speech/speech-service';

export interface FakeSpeechService extends SpeechService {
  utterances: { text: string; volume: number; atMs: number }[];
  /** How long each utterance takes. */
  utteranceDurationMs: number;
  isFailing: boolean;
}

export function createFakeSpeechService(): FakeSpeechService {
  let endUtterance: (() => void) | undefined;
  const service: FakeSpeechService = {
    utterances: [],
    utteranceDurationMs: 0,
    isFailing: false,
    prepare: async () => undefined,
    async speak(text, volume) {
      if (service.isFailing) throw new Error('The fake speech engine is set to fail');
      endUtterance?.();
      service.utterances.push({ text, volume, atMs: Date.now() });
      if (service.utteranceDurationMs === 0) return;
      await new Promise<void>((resolve) => {
        endUtterance = resolve;
        setTimeout(resolve, service.utteranceDurationMs);
      });
    },
    stop: async () => endUtterance?.(),
  };
  return service;
}
