import { listUpcomingBeeps, type RunnerProgram, type RunnerState } from '@hangboard/core';

import type { BackgroundAudioService } from '../../../services/background-audio/background-audio-service';
import { ignoreFailure } from './ignore-failure';

interface BeepTrack {
  /** True while a segment sounds the beeps, so that no other player may. */
  isAudible: () => boolean;
  /** Makes the track sound the beeps that follow `state`. Call it at least every second. */
  play: (state: RunnerState, volume: number) => void;
  /** Takes the beeps out of a track that is playing. */
  silence: () => void;
  /** Forgets the segment of a track that has stopped, because its position is now wrong. */
  reset: () => void;
}

const SEGMENT_DURATION_MS = 60_000;
const SEGMENT_RENEWAL_AGE_MS = 45_000;
/** Beeps start on a whole second and have ended this long after it. */
const BEEP_GAP_START_MS = 500;

/** Plays the beeps as rendered audio, in segments of a bounded size. */
export function createBeepTrack(
  program: RunnerProgram,
  backgroundAudio: BackgroundAudioService,
): BeepTrack {
  let segment: { startActiveMs: number; hasFailed: boolean } | undefined;

  function isSegmentDue(state: RunnerState): boolean {
    if (!segment) return true;
    const isBetweenBeeps = state.phaseElapsedMs % 1000 >= BEEP_GAP_START_MS;
    return isBetweenBeeps && state.activeMs - segment.startActiveMs >= SEGMENT_RENEWAL_AGE_MS;
  }

  return {
    isAudible: () => segment?.hasFailed === false,

    play(state, volume) {
      if (state.status !== 'running' || !isSegmentDue(state)) return;
      const nextSegment = { startActiveMs: state.activeMs, hasFailed: false };
      segment = nextSegment;
      const beeps = listUpcomingBeeps(program, state, SEGMENT_DURATION_MS);
      const playing = backgroundAudio.playSegment({
        beeps,
        durationMs: SEGMENT_DURATION_MS,
        volume,
      });
      ignoreFailure(
        playing.catch((error: unknown) => {
          nextSegment.hasFailed = true;
          throw error;
        }),
      );
    },

    silence() {
      if (segment) ignoreFailure(backgroundAudio.enterStandby());
      segment = undefined;
    },

    reset() {
      segment = undefined;
    },
  };
}
