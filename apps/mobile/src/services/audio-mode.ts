import { setAudioModeAsync } from 'expo-audio';

/**
 * Lets cues sound with the silent switch on and the screen locked, over the user's music. Speech
 * shares this mode. Each call replaces the whole mode, so no field is left to its default.
 */
export function applyCueAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
}
