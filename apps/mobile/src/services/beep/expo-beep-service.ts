import type { BeepName } from '@hangboard/core';
import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import finishSound from '../../../assets/sounds/finish.wav';
import hangSound from '../../../assets/sounds/hang.wav';
import restSound from '../../../assets/sounds/rest.wav';
import setDoneSound from '../../../assets/sounds/set-done.wav';
import tickSound from '../../../assets/sounds/tick.wav';
import warningSound from '../../../assets/sounds/warning.wav';
import { applyCueAudioMode } from '../audio-mode';
import { memoizeLoader } from '../memoize-loader';
import type { BeepService } from './beep-service';

function createBeepPlayer(sound: number): AudioPlayer {
  // Without this option iOS deactivates the audio session after a beep, which cuts off speech.
  return createAudioPlayer(sound, { keepAudioSessionActive: true });
}

export function createExpoBeepService(): BeepService {
  const loadPlayers = memoizeLoader(async (): Promise<Record<BeepName, AudioPlayer>> => {
    await applyCueAudioMode();
    return {
      tick: createBeepPlayer(tickSound),
      hang: createBeepPlayer(hangSound),
      rest: createBeepPlayer(restSound),
      setDone: createBeepPlayer(setDoneSound),
      warning: createBeepPlayer(warningSound),
      finish: createBeepPlayer(finishSound),
    };
  });

  return {
    async prepare() {
      await loadPlayers();
    },

    async play(name, volume) {
      const player = (await loadPlayers())[name];
      player.volume = volume;
      // A player stays at the end of its sound.
      await player.seekTo(0);
      player.play();
    },
  };
}
