import type { Cue } from '@hangboard/core';

import type { Services } from '../../../services/services';
import { ignoreFailure } from './ignore-failure';

export type CueServices = Pick<Services, 'speech' | 'beeps' | 'haptics'>;

export interface CueOutputSettings {
  isVoiceEnabled: boolean;
  /** 0-1, for speech and beeps. */
  volume: number;
}

interface CuePlayer {
  prepare: () => void;
  play: (cue: Cue, settings: CueOutputSettings & { isBeepEnabled: boolean }) => void;
  stop: () => void;
}

/** Plays a cue as a beep, a haptic pulse and speech, each independent of the others. */
export function createCuePlayer({ speech, beeps, haptics }: CueServices): CuePlayer {
  let currentUtterance: Promise<void> | undefined;

  async function speak(text: string, volume: number): Promise<void> {
    const utterance = speech.speak(text, volume);
    currentUtterance = utterance;
    try {
      await utterance;
    } finally {
      if (currentUtterance === utterance) currentUtterance = undefined;
    }
  }

  return {
    prepare() {
      ignoreFailure(beeps.prepare());
      ignoreFailure(speech.prepare());
    },

    play(cue, { isBeepEnabled, isVoiceEnabled, volume }) {
      if (cue.beep && isBeepEnabled) ignoreFailure(beeps.play(cue.beep, volume));
      if (cue.type === 'phase') haptics.trigger(cue.beep === 'hang' ? 'hang' : 'rest');

      // Other cues interrupt the voice. A count is dropped instead: its tick carries the time.
      const isDropped = cue.type === 'count' && currentUtterance !== undefined;
      if (cue.speech && isVoiceEnabled && !isDropped) ignoreFailure(speak(cue.speech, volume));
    },

    stop: () => ignoreFailure(speech.stop()),
  };
}
