import { Mutex } from 'async-mutex';
import { type AudioPlayer, type AudioSource, createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import silenceSound from '../../../assets/sounds/silence.wav';
import { applyCueAudioMode } from '../audio-mode';
import { encodeWav, synthesizeTrack } from '../beep/beep-synthesis';
import type { BackgroundAudioService, TrackSegment } from './background-audio-service';

/** The upper bound on the lateness of speech while JavaScript timers are frozen. */
const UPDATE_INTERVAL_MS = 100;
/** iOS pauses a player to replace its source, and reports that pause like an interruption. */
const SOURCE_CHANGE_GRACE_MS = 1_000;
/** Above twice the highest harmonic of a beep, 3,520 Hz. */
const SAMPLE_RATE_HZ = 11_025;

function writeSegmentFile({ beeps, durationMs }: TrackSegment, fileIndex: number): File {
  const file = new File(Paths.cache, `beep-track-${fileIndex}.wav`);
  file.create({ overwrite: true });
  file.write(encodeWav(synthesizeTrack(beeps, durationMs, SAMPLE_RATE_HZ), SAMPLE_RATE_HZ));
  return file;
}

export function createExpoBackgroundAudioService(
  isCallActive: () => boolean,
): BackgroundAudioService {
  const mutex = new Mutex();
  let playback: { player: AudioPlayer; subscription: { remove: () => void } } | undefined;
  let hasSourcePlayed = false;
  let graceEndMs = 0;
  let fileIndex = 0;

  function stopPlayback(): void {
    if (!playback) return;
    const { player, subscription } = playback;
    playback = undefined;
    subscription.remove();
    player.pause();
    player.clearLockScreenControls();
    player.remove();
    player.release();
  }

  /** A new player cannot start Android's foreground service from the background, so one is kept. */
  function replaceSource(
    source: AudioSource,
    options: { isLooping: boolean; volume: number },
  ): void {
    if (!playback) return;
    hasSourcePlayed = false;
    graceEndMs = performance.now() + SOURCE_CHANGE_GRACE_MS;
    playback.player.loop = options.isLooping;
    playback.player.volume = options.volume;
    playback.player.replace(source);
  }

  function enterStandby(): void {
    replaceSource(silenceSound, { isLooping: true, volume: 1 });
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

        hasSourcePlayed = false;
        // A climber who starts or resumes during a call has chosen to train through it.
        let wasCallActive = isCallActive();
        const subscription = player.addListener('playbackStatusUpdate', (status) => {
          const isCallActiveNow = isCallActive();
          const hasCallStarted = isCallActiveNow && !wasCallActive;
          wasCallActive = isCallActiveNow;
          if (hasCallStarted) {
            player.pause();
            return listener(false);
          }

          hasSourcePlayed ||= status.playing && performance.now() >= graceEndMs;
          // A player also reports `playing: false` while it loads and between two loops.
          if (status.playing || (hasSourcePlayed && !status.isBuffering)) listener(status.playing);
        });
        playback = { player, subscription };

        player.loop = true;
        // Only this call starts Android's foreground service. On iOS it would take the lock
        // screen controls from the user's music.
        if (Platform.OS === 'android') {
          player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
        }
        player.play();
      }),

    playSegment: (segment) =>
      mutex.runExclusive(() => {
        try {
          // Two files alternate, because the player still reads the previous one.
          fileIndex = 1 - fileIndex;
          const { uri } = writeSegmentFile(segment, fileIndex);
          replaceSource({ uri }, { isLooping: false, volume: segment.volume });
        } catch (error) {
          enterStandby();
          throw error;
        }
      }),

    enterStandby: () => mutex.runExclusive(enterStandby),

    stop: () => mutex.runExclusive(stopPlayback),
  };
}
