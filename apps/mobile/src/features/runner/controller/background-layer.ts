import {
  findLongRestEndDelayMs,
  REST_WARNING_SEC,
  type RunnerProgram,
  type RunnerState,
} from '@hangboard/core';

import type { Services } from '../../../services/services';
import { createBeepTrack } from './beep-track';
import { ignoreFailure } from './ignore-failure';

export type BackgroundServices = Pick<
  Services,
  'appState' | 'backgroundAudio' | 'clock' | 'restAlert'
>;

interface BackgroundLayer {
  /** True once the OS has stopped audio that was playing, as it does for a call. */
  isAudioInterrupted: () => boolean;
  /** True while the track sounds the beeps, so that the cue player must not. */
  isPlayingBeeps: () => boolean;
  /** Makes the audio and the rest alert match `state`. `volume` is 0-1. */
  update: (state: RunnerState, volume: number) => void;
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
  const beepTrack = createBeepTrack(program, backgroundAudio);
  let audioStatus: 'off' | 'starting' | 'playing' | 'interrupted' = 'off';
  let lastRunningMs = 0;
  let alertAtMs: number | undefined;

  function startAudio(): void {
    audioStatus = 'starting';
    const started = backgroundAudio.start(program.session.title, (isPlaying) => {
      if (audioStatus === 'off') return;
      audioStatus = isPlaying ? 'playing' : 'interrupted';
      if (!isPlaying) beepTrack.reset();
      onPlaybackEvent();
    });
    ignoreFailure(started);
  }

  function stopAudio(): void {
    if (audioStatus === 'off') return;
    audioStatus = 'off';
    beepTrack.reset();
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

  function updateBeepTrack(state: RunnerState, volume: number): void {
    if (audioStatus !== 'playing') return;
    const isPaused = state.status === 'paused' || state.status === 'interrupted';
    if (appState.isForeground() || isPaused) beepTrack.silence();
    else beepTrack.play(state, volume);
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
    isPlayingBeeps: beepTrack.isAudible,
    update(state, volume) {
      updateAudio(state);
      updateBeepTrack(state, volume);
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
