export type PlaybackListener = (isPlaying: boolean) => void;

/** Holds the audio session open between cues, so that the app runs with the screen locked. */
export interface BackgroundAudioService {
  /**
   * Call it in the foreground. `listener` receives true about ten times a second from a native
   * timer, also while JavaScript timers are frozen, and false when the OS stops the audio.
   */
  start: (title: string, listener: PlaybackListener) => Promise<void>;
  stop: () => Promise<void>;
}
