export type BackgroundAudioService = object;
