import type { ScheduledBeep } from '@hangboard/core';

export type PlaybackListener = (isPlaying: boolean) => void;

export interface TrackSegment {
  beeps: readonly ScheduledBeep[];
  durationMs: number;
  /** 0-1. */
  volume: number;
}

/** One continuous player, mixed with other apps' audio, that also plays with the screen locked. */
export interface BackgroundAudioService {
  /**
   * Starts the player in standby. Call it in the foreground. `listener` receives true about ten
   * times a second from a native timer, also while JavaScript timers are frozen, and false when
   * the OS stops the audio or a segment ends.
   */
  start: (title: string, listener: PlaybackListener) => Promise<void>;
  /** Replaces what is playing with `segment`. After a rejection the player is in standby. */
  playSegment: (segment: TrackSegment) => Promise<void>;
  /** Keeps the player running without sound, ready for the next segment. */
  enterStandby: () => Promise<void>;
  stop: () => Promise<void>;
}
