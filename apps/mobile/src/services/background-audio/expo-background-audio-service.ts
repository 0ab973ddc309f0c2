import { Mutex } from 'async-mutex';
import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import silenceSound from '../../../assets/sounds/silence.wav';
import { applyCueAudioMode } from '../audio-mode';
import type { BackgroundAudioService } from './background-audio-service';

/** The upper bound on the lateness of a cue while JavaScript timers are frozen. */
const UPDATE_INTERVAL_MS = 100;

export function createExpoBackgroundAudioService(): BackgroundAudioService {
  const mutex = new Mutex();
  let releasePlayer: (() => void) | undefined;

  function stopPlayback(): void {
    releasePlayer?.();
    releasePlayer = undefined;
  }

  return {
    start: (title, listener) =>
      mutex.runExclusive(async () => {
        stopPlayback();
        await applyCueAudioMode();
        const player = createAudioPlayer(silenceSound, {
          updateInterval: UPDATE_INTERVAL_MS,
          keepAudioSessionActive: true,
        });

        let hasPlayed = false;
        const subscription = player.addListener('playbackStatusUpdate', (status) => {
          hasPlayed ||= status.playing;
          // A player also reports `playing: false` while it loads and between two loops.
          if (status.playing || (hasPlayed && !status.isBuffering)) listener(status.playing);
        });
        releasePlayer = () => {
          subscription.remove();
          player.pause();
          player.clearLockScreenControls();
          player.remove();
          player.release();
        };

        player.loop = true;
        // Only this call starts Android's foreground service. On iOS it would take the lock
        // screen controls from the user's music.
        if (Platform.OS === 'android') {
          player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
        }
        player.play();
      }),

    stop: () => mutex.runExclusive(stopPlayback),
  };
}
