import type { SpeechService } from '../../src/services/speech/speech-service';

export function createFakeSpeechService(): SpeechService {
  return {};
}
