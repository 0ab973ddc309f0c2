import type { SpeechService } from './speech-service';

export function createExpoSpeechService(): SpeechService {
  return {};
}
