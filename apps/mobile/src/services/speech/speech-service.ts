export interface SpeechService {
  /** Starts the speech engine, so that the first cue is on time. */
  prepare: () => Promise<void>;
  /** Replaces the current utterance, and settles when this one ends. `volume` is 0-1. */
  speak: (text: string, volume: number) => Promise<void>;
  stop: () => Promise<void>;
}
