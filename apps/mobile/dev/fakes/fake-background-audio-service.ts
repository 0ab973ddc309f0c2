import type { BeepName } from '@hangboard/core';

import type {
  BackgroundAudioService,
  PlaybackListener,
  TrackSegment,
} from '../../src/services/background-audio/background-audio-service';

export interface FakeBackgroundAudioService extends BackgroundAudioService {
  isStarted: () => boolean;
  /** Delivers one playback event, as the native player does. */
  emitPlayback: PlaybackListener;
  /** Returns the beeps that the segments have sounded so far. */
  listPlayedBeeps: () => { name: BeepName; volume: number; atMs: number }[];
}

export function createFakeBackgroundAudioService(): FakeBackgroundAudioService {
  let currentListener: PlaybackListener | undefined;
  const playedSegments: (TrackSegment & { startMs: number; endMs: number })[] = [];

  function endSegment(): void {
    const segment = playedSegments.at(-1);
    if (segment) segment.endMs = Math.min(segment.endMs, Date.now());
  }

  return {
    isStarted: () => currentListener !== undefined,
    emitPlayback(isPlaying) {
      if (!isPlaying) endSegment();
      currentListener?.(isPlaying);
    },
    listPlayedBeeps: () =>
      playedSegments.flatMap(({ beeps, volume, startMs, endMs }) =>
        beeps
          .map(({ name, offsetMs }) => ({ name, volume, atMs: startMs + offsetMs }))
          .filter(({ atMs }) => atMs <= Math.min(endMs, Date.now())),
      ),
    async start(_title, listener) {
      currentListener = listener;
    },
    async playSegment(segment) {
      endSegment();
      const startMs = Date.now();
      playedSegments.push({ ...segment, startMs, endMs: startMs + segment.durationMs });
    },
    enterStandby: async () => endSegment(),
    async stop() {
      endSegment();
      currentListener = undefined;
    },
  };
}
