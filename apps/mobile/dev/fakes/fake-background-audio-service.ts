import type { BackgroundAudioService } from '../../src/services/background-audio/background-audio-service';

export function createFakeBackgroundAudioService(): BackgroundAudioService {
  return {};
}
