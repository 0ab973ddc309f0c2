import type { RunnerState } from '@hangboard/core';

import { COLORS_BY_SCHEME, PHASE_COLORS } from '../../../ui/tokens';
import { useRunnerValue } from '../runner-context';

interface PanelColors {
  background: string;
  text: string;
}

// Colour alone tells the phase from a distance, so a stopped clock never keeps the phase's colour.
const PAUSED_COLORS: PanelColors = {
  background: COLORS_BY_SCHEME.dark.border,
  text: COLORS_BY_SCHEME.dark.text,
};

function getPanelColors({ status, phase }: RunnerState): PanelColors {
  return status === 'running' ? PHASE_COLORS[phase.type] : PAUSED_COLORS;
}

export function usePanelColors(): PanelColors {
  return useRunnerValue(getPanelColors);
}

/** Returns the fill of a control on the panel: its text colour at 14 % opacity. */
export function getControlFill({ text }: PanelColors): string {
  return `${text}24`;
}
