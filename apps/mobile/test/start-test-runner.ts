import { createRunnerProgram, createRunnerState, type RunnerSession } from '@hangboard/core';

import { createFakeAppStateService } from '../dev/fakes/fake-app-state-service';
import { createFakeBackgroundAudioService } from '../dev/fakes/fake-background-audio-service';
import { createFakeBeepService } from '../dev/fakes/fake-beep-service';
import { createFakeClock } from '../dev/fakes/fake-clock';
import { createFakeHapticsService } from '../dev/fakes/fake-haptics-service';
import { createFakeRestAlertService } from '../dev/fakes/fake-rest-alert-service';
import { createFakeSpeechService } from '../dev/fakes/fake-speech-service';
import {
  createRunnerController,
  type RunnerSettings,
} from '../src/features/runner/controller/runner-controller';

const PLAYBACK_INTERVAL_MS = 100;

function createRunnerServices() {
  return {
    appState: createFakeAppStateService(),
    backgroundAudio: createFakeBackgroundAudioService(),
    beeps: createFakeBeepService(),
    clock: createFakeClock(),
    haptics: createFakeHapticsService(),
    restAlert: createFakeRestAlertService(),
    speech: createFakeSpeechService(),
  };
}

interface TestRunnerOptions {
  settings?: Partial<RunnerSettings>;
  prepare?: (services: ReturnType<typeof createRunnerServices>) => void;
}

/** Moves the clocks without running any timeout, as for a suspended or stalled app. */
export function advanceClocksOnly(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Starts a controller without a screen at time 0, with fake timers. */
export function startTestRunner(session: RunnerSession, options: TestRunnerOptions = {}) {
  jest.useFakeTimers({ now: 0 });
  const services = createRunnerServices();
  options.prepare?.(services);
  const program = createRunnerProgram(session);
  const onCheckpoint = jest.fn();
  const controller = createRunnerController({
    program,
    initialState: createRunnerState(program),
    initialSettings: { isVoiceEnabled: true, volume: 1, weightUnit: 'kg', ...options.settings },
    services,
    onCheckpoint,
  });
  const stop = controller.start();

  /** Advances time with frozen JavaScript timers: only playback events arrive. */
  async function playWithFrozenTimers(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += PLAYBACK_INTERVAL_MS) {
      advanceClocksOnly(PLAYBACK_INTERVAL_MS);
      services.backgroundAudio.emitPlayback(true);
      // Lets the fake utterance settle.
      await Promise.resolve();
    }
  }

  return { ...services, controller, onCheckpoint, stop, playWithFrozenTimers };
}
