import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { TrackSegment } from './background-audio/background-audio-service';
import { createExpoBackgroundAudioService } from './background-audio/expo-background-audio-service';
import { createExpoBeepService } from './beep/expo-beep-service';
import { createExpoRestAlertService } from './rest-alert/expo-rest-alert-service';
import { createExpoSpeechService } from './speech/expo-speech-service';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const player = {
  addListener: jest.fn(),
  seekTo: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  clearLockScreenControls: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

const file = { uri: 'file:///cache/track.wav', create: jest.fn(), write: jest.fn() };

function getCallOrder(mockedFunction: (...parameters: never[]) => unknown) {
  return jest.mocked(mockedFunction).mock.invocationCallOrder[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(performance, 'now').mockReturnValue(0);
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  jest.mocked(File).mockImplementation(() => file as never);
  jest.mocked(Speech.speak).mockImplementation((_text, options) => options?.onDone?.());
  player.addListener.mockReturnValue({ remove: jest.fn() });
});

describe('the speech service', () => {
  it('speaks English at the given volume', async () => {
    await createExpoSpeechService().speak('Hang', 0.5);
    expect(Speech.speak).toHaveBeenCalledWith(
      'Hang',
      expect.objectContaining({ language: 'en', volume: 0.5 }),
    );
  });

  it('stops the current utterance first, so that nothing is queued', async () => {
    await createExpoSpeechService().speak('Hang', 1);
    expect(getCallOrder(Speech.stop)).toBeLessThan(getCallOrder(Speech.speak));
  });

  it('drops an utterance that a newer one overtakes', async () => {
    const service = createExpoSpeechService();
    await Promise.all([service.speak('1', 1), service.speak('Hang', 1)]);
    expect(jest.mocked(Speech.speak).mock.calls.map(([text]) => text)).toEqual(['Hang']);
  });
});

describe('the beep service', () => {
  it('sounds with the silent switch on and leaves music playing', async () => {
    await createExpoBeepService().play('hang', 1);
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('keeps the audio session active for speech', async () => {
    await createExpoBeepService().prepare();
    expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
      keepAudioSessionActive: true,
    });
  });

  it('rewinds a sound before it plays it', async () => {
    await createExpoBeepService().play('tick', 1);
    expect(getCallOrder(player.seekTo)).toBeLessThan(getCallOrder(player.play));
  });
});

describe('the background audio service', () => {
  const segment: TrackSegment = {
    beeps: [{ name: 'hang', offsetMs: 1000 }],
    durationMs: 2000,
    volume: 1,
  };

  async function startService(listener = jest.fn(), isCallActive = () => false) {
    const service = createExpoBackgroundAudioService(isCallActive);
    await service.start('Repeaters', listener);
    return service;
  }

  it('renders a 280 ms beep at its offset in the segment', async () => {
    await (await startService()).playSegment(segment);
    const [[bytes]] = file.write.mock.calls as [Uint8Array][];
    const samples = new Int16Array(bytes.buffer, 44);
    const soundIndices = [samples.findIndex(Boolean), samples.findLastIndex(Boolean)];
    expect(soundIndices.map((index) => Math.round(index / 11.025))).toEqual([1000, 1280]);
  });

  it('plays a segment once, on the player that is running', async () => {
    await (await startService()).playSegment(segment);
    expect(player.replace).toHaveBeenCalledWith({ uri: file.uri });
    expect(player).toMatchObject({ loop: false });
  });

  it('returns to standby when a segment cannot be written', async () => {
    const service = await startService();
    await service.playSegment(segment);
    file.write.mockImplementation(() => {
      throw new Error('Disk full');
    });
    await expect(service.playSegment(segment)).rejects.toThrow('Disk full');
    expect(player).toMatchObject({ loop: true });
  });

  it('reports a call that starts during playback as a stop', async () => {
    const listener = jest.fn();
    await startService(listener, jest.fn().mockReturnValueOnce(false).mockReturnValue(true));
    const [[, emitStatus]] = player.addListener.mock.calls;

    emitStatus({ playing: true, isBuffering: false });

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('plays through a call that was active at the start', async () => {
    const listener = jest.fn();
    await startService(listener, () => true);
    const [[, emitStatus]] = player.addListener.mock.calls;

    emitStatus({ playing: true, isBuffering: false });

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('does not report the pause of a source change as a stop', async () => {
    const listener = jest.fn();
    await (await startService(listener)).playSegment(segment);
    const [[, emitStatus]] = player.addListener.mock.calls;

    emitStatus({ playing: true, isBuffering: false });
    emitStatus({ playing: false, isBuffering: false });

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('uses the lock screen controls on Android only', async () => {
    await createExpoBackgroundAudioService(() => false).start('Repeaters', jest.fn());
    const androidCalls = [[true, { title: 'Repeaters' }, { isLiveStream: true }]];
    expect(player.setActiveForLockScreen.mock.calls).toEqual(
      Platform.OS === 'android' ? androidCalls : [],
    );
  });

  it('reports a stop, but neither loading nor buffering', async () => {
    const listener = jest.fn();
    await createExpoBackgroundAudioService(() => false).start('Repeaters', listener);
    const [[, emitStatus]] = player.addListener.mock.calls;

    emitStatus({ playing: false, isBuffering: false });
    emitStatus({ playing: true, isBuffering: false });
    emitStatus({ playing: false, isBuffering: true });
    emitStatus({ playing: false, isBuffering: false });

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  it('releases a player that is stopped while it starts', async () => {
    const service = createExpoBackgroundAudioService(() => false);
    await Promise.all([service.start('Repeaters', jest.fn()), service.stop()]);
    expect(player.release).toHaveBeenCalledTimes(1);
  });
});

describe('the rest alert service', () => {
  it('schedules one notification on its own channel', async () => {
    await createExpoRestAlertService().schedule(177_000);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        identifier: 'rest-end',
        trigger: { type: 'timeInterval', seconds: 177, channelId: 'rest-end' },
      }),
    );
  });

  it('cancels only after a pending schedule call', async () => {
    const service = createExpoRestAlertService();
    await Promise.all([service.schedule(60_000), service.cancel()]);
    expect(getCallOrder(Notifications.scheduleNotificationAsync)).toBeLessThan(
      getCallOrder(Notifications.cancelScheduledNotificationAsync),
    );
  });
});
