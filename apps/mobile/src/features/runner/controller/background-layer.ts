import {
  findLongRestEndDelayMs,
  REST_WARNING_SEC,
  type RunnerProgram,
  type RunnerState,
} from '@hangboard/core';

import type { Services } from '../../../services/services';
import { ignoreFailure } from './ignore-failure';

export type BackgroundServices = Pick<
  Services,
  'appState' | 'backgroundAudio' | 'clock' | 'restAlert'
>;

interface BackgroundLayer {
  /** True once the OS has stopped audio that was playing, as it does for a call. */
  isAudioInterrupted: () => boolean;
  /** Makes the audio and the rest alert match `state`. */
  update: (state: RunnerState) => void;
  /** Ends an interruption, so that the next `update` starts the audio again. */
  clearInterruption: () => void;
  stop: () => void;
}

/** The audio outlasts the timer by this long, so that the last cue is heard to its end. */
const AUDIO_STOP_DELAY_MS = 3_000;
const ALERT_TOLERANCE_MS = 1_000;

/** Keeps cues going while the app is not visible. The timer works without any part of it. */
export function createBackgroundLayer(
  program: RunnerProgram,
  { appState, backgroundAudio, clock, restAlert }: BackgroundServices,
  onPlaybackEvent: () => void,
): BackgroundLayer {
  let audioStatus: 'off' | 'starting' | 'playing' | 'interrupted' = 'off';
  let lastRunningMs = 0;
  let alertAtMs: number | undefined;

  function startAudio(): void {
    audioStatus = 'starting';
    const started = backgroundAudio.start(program.session.title, (isPlaying) => {
      if (audioStatus === 'off') return;
      audioStatus = isPlaying ? 'playing' : 'interrupted';
      onPlaybackEvent();
    });
    ignoreFailure(started);
  }

  function stopAudio(): void {
    if (audioStatus === 'off') return;
    audioStatus = 'off';
    ignoreFailure(backgroundAudio.stop());
  }

  function updateAudio(state: RunnerState): void {
    if (state.status === 'running') {
      lastRunningMs = clock.getMonotonicMs();
      if (audioStatus === 'off' && appState.isForeground()) startAudio();
    } else if (
      audioStatus === 'interrupted' ||
      clock.getMonotonicMs() - lastRunningMs >= AUDIO_STOP_DELAY_MS
    ) {
      stopAudio();
    }
  }

  function cancelAlert(): void {
    if (alertAtMs === undefined) return;
    alertAtMs = undefined;
    ignoreFailure(restAlert.cancel());
  }

  // A suspended app cannot schedule anything. So the alert is scheduled ahead, and cancelled
  // only when the audio is still playing at the spoken warning.
  function updateAlert(state: RunnerState): void {
    if (appState.isForeground()) return cancelAlert();
    if (state.status === 'interrupted') return;

    const delayMs = findLongRestEndDelayMs(program, state);
    if (delayMs === undefined) return cancelAlert();
    if (audioStatus === 'playing' && delayMs <= REST_WARNING_SEC * 1000) return cancelAlert();

    const restEndMs = clock.getNowMs() + delayMs;
    if (alertAtMs !== undefined && Math.abs(restEndMs - alertAtMs) < ALERT_TOLERANCE_MS) return;
    alertAtMs = restEndMs;
    ignoreFailure(restAlert.schedule(delayMs));
  }

  return {
    isAudioInterrupted: () => audioStatus === 'interrupted',
    update(state) {
      updateAudio(state);
      updateAlert(state);
    },
    clearInterruption() {
      if (audioStatus === 'interrupted') stopAudio();
    },
    stop() {
      stopAudio();
      cancelAlert();
    },
  };
}
