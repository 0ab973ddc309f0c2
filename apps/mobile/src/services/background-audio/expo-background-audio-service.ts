import type { BackgroundAudioService } from './background-audio-service';

export function createExpoBackgroundAudioService(): BackgroundAudioService {
  return {};
}
