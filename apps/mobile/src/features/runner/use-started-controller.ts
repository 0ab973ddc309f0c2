import { createRunnerProgram, type RunnerCheckpoint } from '@hangboard/core';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/services-context';
import { useShowToast } from '../../ui/toasts';
import { useSettings } from '../settings/settings';
import { createRunnerController, type RunnerController } from './controller/runner-controller';
import { writeCheckpoint } from './runner-repository';

/** Returns a controller that runs `checkpoint` until the component unmounts. */
export function useStartedController(checkpoint: RunnerCheckpoint): RunnerController {
  const services = useServices();
  const showToast = useShowToast();
  const { isVoiceEnabled, voiceVolume: volume, weightUnit } = useSettings();

  const [controller] = useState(() => {
    let hasReportedFailure = false;
    // A dialog would cover the countdown in the middle of a hang.
    function reportFailure(): void {
      if (hasReportedFailure) return;
      hasReportedFailure = true;
      showToast({ message: "Couldn't store your progress. Keep the app open until you save." });
    }
    return createRunnerController({
      program: createRunnerProgram(checkpoint.session),
      initialState: checkpoint.state,
      initialSettings: { isVoiceEnabled, volume, weightUnit },
      services,
      onCheckpoint(state) {
        services.database
          .write((transaction) => writeCheckpoint(transaction, { ...checkpoint, state }))
          .catch(reportFailure);
      },
    });
  });

  useEffect(() => controller.start(), [controller]);
  useEffect(
    () => controller.setSettings({ isVoiceEnabled, volume, weightUnit }),
    [controller, isVoiceEnabled, volume, weightUnit],
  );
  return controller;
}
