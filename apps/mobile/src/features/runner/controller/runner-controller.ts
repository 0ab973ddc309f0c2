import {
  advanceRunner,
  findDueCue,
  getNextSecondDelayMs,
  type RunnerCommand,
  type RunnerProgram,
  type RunnerState,
  type WeightUnit,
} from '@hangboard/core';

import { type BackgroundServices, createBackgroundLayer } from './background-layer';
import { createCuePlayer, type CueOutputSettings, type CueServices } from './cue-player';
import { createStopwatch } from './stopwatch';

export interface RunnerSettings extends CueOutputSettings {
  weightUnit: WeightUnit;
}

interface RunnerControllerOptions {
  program: RunnerProgram;
  initialState: RunnerState;
  initialSettings: RunnerSettings;
  services: CueServices & BackgroundServices;
  /** Called at each phase boundary, change of status and command. */
  onCheckpoint: (state: RunnerState) => void;
}

export interface RunnerController {
  program: RunnerProgram;
  /** Starts the clock. Returns the function that stops it and releases the audio. */
  start: () => () => void;
  dispatch: (command: RunnerCommand) => void;
  setSettings: (settings: RunnerSettings) => void;
  getState: () => RunnerState;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

/**
 * Connects the pure runner to the clock and the cue services. Timeouts and playback events only
 * wake it: the state always comes from measured time, so a late callback causes no drift.
 */
export function createRunnerController(options: RunnerControllerOptions): RunnerController {
  const { program, services, onCheckpoint } = options;
  const listeners = new Set<() => void>();
  const stopwatch = createStopwatch(services.clock, services.appState.isForeground());
  const cuePlayer = createCuePlayer(services);
  const backgroundLayer = createBackgroundLayer(program, services, tick);
  let state = options.initialState;
  let settings = options.initialSettings;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function advanceToNow(): RunnerState {
    const canStartHang = !backgroundLayer.isAudioInterrupted();
    return advanceRunner(program, state, stopwatch.takeLapMs(), { canStartHang });
  }

  function tick(): void {
    const nextState = advanceToNow();
    const isBoundary =
      nextState.phaseSequence !== state.phaseSequence || nextState.status !== state.status;
    applyState(state, nextState);
    if (isBoundary) onCheckpoint(nextState);
  }

  function applyState(previousState: RunnerState | undefined, nextState: RunnerState): void {
    state = nextState;
    const cue = findDueCue(program, previousState, state, settings.weightUnit);
    if (cue) cuePlayer.play(cue, { ...settings, isBeepEnabled: !backgroundLayer.isPlayingBeeps() });
    scheduleTick();
    backgroundLayer.update(state, settings.volume);
    listeners.forEach((listener) => listener());
  }

  function scheduleTick(): void {
    clearTimeout(timeoutId);
    if (state.status !== 'running') return;
    timeoutId = setTimeout(tick, getNextSecondDelayMs(state));
  }

  function handleAppStateChange(isForeground: boolean): void {
    stopwatch.setForeground(isForeground);
    tick();
    if (!isForeground) return;
    backgroundLayer.clearInterruption();
    backgroundLayer.update(state, settings.volume);
  }

  return {
    program,

    start() {
      const unsubscribe = services.appState.subscribe(handleAppStateChange);
      cuePlayer.prepare();
      // The time before the start is not part of the workout.
      stopwatch.takeLapMs();
      if (state.status !== 'finished') applyState(undefined, state);
      onCheckpoint(state);
      return () => {
        unsubscribe();
        clearTimeout(timeoutId);
        backgroundLayer.stop();
        cuePlayer.stop();
      };
    },

    dispatch(command) {
      const currentState = advanceToNow();
      const nextState =
        currentState.status === 'finished' ? currentState : command(program, currentState);
      if (nextState.status === 'paused') cuePlayer.stop();
      applyState(state, nextState);
      onCheckpoint(nextState);
    },

    setSettings(nextSettings) {
      if (settings.isVoiceEnabled && !nextSettings.isVoiceEnabled) cuePlayer.stop();
      settings = nextSettings;
    },

    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
