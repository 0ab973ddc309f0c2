import { createWorkoutDraft, getCountdownSec, pauseRunner } from '@hangboard/core';
import { buildRunnerSession, REPEATER_EXERCISE, SHORT_EXERCISE } from '@hangboard/core/testing';

import { advanceClocksOnly, startTestRunner } from '../../../../test/start-test-runner';
import type { RunnerController } from './runner-controller';

const HOUR_MS = 3_600_000;
const shortSession = buildRunnerSession([SHORT_EXERCISE]);
const repeaterSession = buildRunnerSession([REPEATER_EXERCISE]);

function describeRunner({ program, getState }: RunnerController) {
  const state = getState();
  const { repsDone, durationSec } = createWorkoutDraft(program.session, state);
  const countdownSec = getCountdownSec(program, state);
  return { status: state.status, phaseType: state.phase.type, countdownSec, repsDone, durationSec };
}

/** Runs the repeaters for 60 s, then suspends the app without audio until `untilSec`. */
async function suspendRepeaters(untilSec: number) {
  const runner = startTestRunner(repeaterSession);
  await jest.advanceTimersByTimeAsync(60_000);
  runner.appState.setForeground(false);
  advanceClocksOnly(untilSec * 1000 - 60_000);
  runner.appState.setForeground(true);
  return runner;
}

afterEach(() => jest.restoreAllMocks());

describe('the timer', () => {
  it('ends at the first callback after 13,000 ms and logs 13 s when callbacks come every 1,400 ms', () => {
    const { controller } = startTestRunner(shortSession, {
      prepare() {
        const setFakeTimeout = globalThis.setTimeout;
        jest
          .spyOn(globalThis, 'setTimeout')
          .mockImplementation((callback) => setFakeTimeout(callback, 1400));
      },
    });

    jest.runAllTimers();

    expect(Date.now()).toBe(14_000);
    expect(describeRunner(controller)).toMatchObject({ status: 'finished', durationSec: 13 });
  });

  it('has 77 s of set rest left after a suspension from 60 s to 160 s', async () => {
    const { controller } = await suspendRepeaters(160);
    expect(describeRunner(controller)).toMatchObject({
      status: 'running',
      phaseType: 'setRest',
      countdownSec: 77,
    });
  });

  it('replays no cue that a suspension missed', async () => {
    const { speech, beeps } = await suspendRepeaters(231);
    const outputs = [...speech.utterances, ...beeps.playedBeeps];
    expect(outputs.filter(({ atMs }) => atMs > 60_000)).toEqual([]);
  });

  it('pauses before set 2 with 6 reps done after a suspension from 60 s to 300 s', async () => {
    const { controller } = await suspendRepeaters(300);
    expect(describeRunner(controller)).toMatchObject({
      status: 'interrupted',
      phaseType: 'setRest',
      repsDone: 6,
    });
  });

  it('includes device sleep, which the monotonic clock omits', async () => {
    const { controller, appState, clock } = startTestRunner(repeaterSession);
    await jest.advanceTimersByTimeAsync(60_000);
    appState.setForeground(false);
    clock.shiftWallClock(100_000);
    appState.setForeground(true);
    expect(describeRunner(controller).countdownSec).toBe(77);
  });

  it.each([-HOUR_MS, HOUR_MS])('continues when the device clock jumps by %i ms', async (jumpMs) => {
    const { controller, clock } = startTestRunner(repeaterSession);
    await jest.advanceTimersByTimeAsync(21_000);
    clock.shiftWallClock(jumpMs);
    await jest.advanceTimersByTimeAsync(2000);
    expect(describeRunner(controller)).toMatchObject({ phaseType: 'hang', countdownSec: 4 });
  });

  it('continues when the device clock jumps back in the background', async () => {
    const { controller, appState, clock } = startTestRunner(repeaterSession);
    appState.setForeground(false);
    await jest.advanceTimersByTimeAsync(21_000);
    clock.shiftWallClock(-HOUR_MS);
    await jest.advanceTimersByTimeAsync(2000);
    expect(describeRunner(controller)).toMatchObject({ phaseType: 'hang', countdownSec: 4 });
  });

  it('saves a checkpoint at the start and at each phase boundary', async () => {
    const { onCheckpoint } = startTestRunner(shortSession);
    await jest.advanceTimersByTimeAsync(20_000);
    const checkpointTimesMs = onCheckpoint.mock.calls.map(([state]) => state.activeMs);
    expect(checkpointTimesMs).toEqual([0, 5000, 8000, 13_000]);
  });

  it('is silent once stopped', async () => {
    const { beeps, stop } = startTestRunner(shortSession);
    stop();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(beeps.playedBeeps).toHaveLength(1);
  });
});

describe('cues', () => {
  it('starts the second "Hang" at 8,000 ms and drops the late count when speech takes 1,200 ms', async () => {
    const { speech } = startTestRunner(shortSession, {
      prepare: (services) => (services.speech.utteranceDurationMs = 1200),
    });
    await jest.advanceTimersByTimeAsync(13_000);
    expect(speech.utterances.map(({ text, atMs }) => [text, atMs])).toEqual([
      ['Hang', 0],
      ['Rest', 5000],
      ['1', 7000],
      ['Hang', 8000],
      ['Set done', 13_000],
    ]);
  });

  it.each([
    { voice: 'off', isVoiceEnabled: false, isFailing: false },
    { voice: 'throwing', isVoiceEnabled: true, isFailing: true },
  ])('beeps and pulses at 0, 5, 8 and 13 s with the voice $voice', async (voiceState) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { beeps, haptics } = startTestRunner(shortSession, {
      settings: { isVoiceEnabled: voiceState.isVoiceEnabled },
      prepare: (services) => (services.speech.isFailing = voiceState.isFailing),
    });
    await jest.advanceTimersByTimeAsync(13_000);

    const boundaryBeeps = beeps.playedBeeps.filter(({ name }) => name !== 'tick');
    expect(boundaryBeeps.map(({ atMs }) => atMs)).toEqual([0, 5000, 8000, 13_000]);
    expect(haptics.pulses.map(({ atMs }) => atMs)).toEqual([0, 5000, 8000, 13_000]);
  });

  it('uses the volume setting for speech and beeps', () => {
    const { speech, beeps } = startTestRunner(shortSession, { settings: { volume: 0.4 } });
    expect([speech.utterances[0].volume, beeps.playedBeeps[0].volume]).toEqual([0.4, 0.4]);
  });

  it('plays no cue while paused', async () => {
    const { controller, beeps } = startTestRunner(shortSession);
    controller.dispatch(pauseRunner);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(beeps.playedBeeps).toHaveLength(1);
  });
});

describe('with the screen locked', () => {
  function startLockedRunner(session = repeaterSession) {
    const runner = startTestRunner(session);
    runner.appState.setForeground(false);
    return runner;
  }

  it('speaks every cue on time from playback events alone', async () => {
    const { speech, playWithFrozenTimers } = startLockedRunner(shortSession);
    await playWithFrozenTimers(14_000);
    expect(speech.utterances.map(({ text, atMs }) => [text, atMs])).toEqual([
      ['Hang', 0],
      ['Rest', 5000],
      ['2', 6000],
      ['1', 7000],
      ['Hang', 8000],
      ['Set done', 13_000],
    ]);
  });

  /** Returns the beeps of both players, in order of time. */
  function listHeardBeeps({ beeps, backgroundAudio }: ReturnType<typeof startTestRunner>) {
    return [...beeps.playedBeeps, ...backgroundAudio.listPlayedBeeps()].sort(
      (first, second) => first.atMs - second.atMs,
    );
  }

  async function listForegroundBeeps(durationMs: number) {
    const { beeps, stop } = startTestRunner(repeaterSession);
    await jest.advanceTimersByTimeAsync(durationMs);
    stop();
    return beeps.playedBeeps;
  }

  it('has every later beep of a whole session in the track', async () => {
    const [, ...expectedBeeps] = await listForegroundBeeps(531_000);
    const { backgroundAudio, playWithFrozenTimers } = startLockedRunner();
    await playWithFrozenTimers(531_000);
    expect(backgroundAudio.listPlayedBeeps()).toEqual(expectedBeeps);
  });

  it('sounds each beep once while the screen is locked and unlocked', async () => {
    const expectedBeeps = await listForegroundBeeps(57_000);
    const runner = startTestRunner(repeaterSession);
    for (let round = 0; round < 10; round++) {
      runner.appState.setForeground(round % 2 === 1);
      await runner.playWithFrozenTimers(5700);
    }
    expect(listHeardBeeps(runner)).toEqual(expectedBeeps);
  });

  it('beeps on time after the audio returns from a call', async () => {
    const expectedBeeps = await listForegroundBeeps(240_000);
    const runner = startLockedRunner();
    await runner.playWithFrozenTimers(60_000);
    runner.backgroundAudio.emitPlayback(false);
    advanceClocksOnly(20_000);
    await runner.playWithFrozenTimers(160_000);
    expect(listHeardBeeps(runner)).toEqual(expectedBeeps);
  });

  it('beeps without the track when a segment cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const expectedBeeps = await listForegroundBeeps(20_000);
    const { backgroundAudio, beeps, playWithFrozenTimers } = startLockedRunner();
    jest.spyOn(backgroundAudio, 'playSegment').mockRejectedValue(new Error('Disk full'));
    await playWithFrozenTimers(20_000);
    expect(beeps.playedBeeps).toEqual(expectedBeeps);
  });

  it('counts every rep of a whole session from playback events alone', async () => {
    const { controller, playWithFrozenTimers } = startLockedRunner();
    await playWithFrozenTimers(531_000);
    expect(describeRunner(controller)).toMatchObject({ status: 'finished', repsDone: 18 });
  });

  it('pauses before the next hang when a call stops the audio', async () => {
    const { controller, backgroundAudio, playWithFrozenTimers } = startLockedRunner();
    await playWithFrozenTimers(12_000);
    backgroundAudio.emitPlayback(false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(describeRunner(controller)).toMatchObject({ status: 'interrupted', repsDone: 2 });
  });

  it('carries on when the audio returns within the rest', async () => {
    const { controller, backgroundAudio, playWithFrozenTimers } = startLockedRunner();
    await playWithFrozenTimers(60_000);
    backgroundAudio.emitPlayback(false);
    advanceClocksOnly(100_000);
    await playWithFrozenTimers(78_000);
    expect(describeRunner(controller)).toMatchObject({ status: 'running', phaseType: 'hang' });
  });

  it('carries on when the climber returns to the app after the audio stopped', async () => {
    const { controller, appState, backgroundAudio, playWithFrozenTimers } = startLockedRunner();
    await playWithFrozenTimers(60_000);
    backgroundAudio.emitPlayback(false);
    appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(178_000);
    expect(describeRunner(controller)).toMatchObject({ status: 'running', phaseType: 'hang' });
  });

  it.each([55_000, 60_000, 230_000])(
    'has a notification for the end of a long rest when the audio stops at %i ms',
    async (stopMs) => {
      const { backgroundAudio, restAlert, playWithFrozenTimers } = startLockedRunner();
      await playWithFrozenTimers(stopMs);
      backgroundAudio.emitPlayback(false);
      expect(restAlert.alertAtMs).toBe(237_000);
    },
  );

  it('cancels the notification when the cues reach the end of the rest', async () => {
    const { restAlert, playWithFrozenTimers } = startLockedRunner();
    await playWithFrozenTimers(230_000);
    expect(restAlert.alertAtMs).toBeNull();
  });

  it('cancels the notification when the app returns to the foreground', async () => {
    const { appState, restAlert, playWithFrozenTimers } = startLockedRunner();
    await playWithFrozenTimers(60_000);
    appState.setForeground(true);
    expect(restAlert.alertAtMs).toBeNull();
  });

  it('releases the audio after the last cue', async () => {
    const { backgroundAudio, playWithFrozenTimers } = startLockedRunner(shortSession);
    await playWithFrozenTimers(17_000);
    expect(backgroundAudio.isStarted()).toBe(false);
  });

  it('runs in the foreground when the background audio cannot start', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { controller } = startTestRunner(shortSession, {
      prepare: ({ backgroundAudio }) =>
        jest.spyOn(backgroundAudio, 'start').mockRejectedValue(new Error('No audio session')),
    });
    await jest.advanceTimersByTimeAsync(13_000);
    expect(describeRunner(controller)).toMatchObject({ status: 'finished', repsDone: 2 });
  });
});
