import {
  convertFromKg,
  convertToKg,
  type Exercise,
  formatGrip,
  type StrengthSeries,
  type TestConditions,
} from '@hangboard/core';

import type { Formatters } from '../../ui/formatters';
import {
  formatMovement,
  GRIP_POSITION_LABELS,
  HAND_MODE_LABELS,
  joinDetails,
} from '../exercises/exercise-labels';

/** "20 mm edge · half crimp · 10 s" */
export function formatSeriesName(series: StrengthSeries): string {
  const { grips, gripPosition, movement, movementName, kind, hangSec, hand } = series;
  return joinDetails([
    (movement !== 'hang' || grips.length === 0) &&
      formatMovement({ movement, movementName: movementName ?? undefined }),
    grips.map((grip) => [formatGrip(grip), grip.number].filter(Boolean).join(' no. ')).join(' / '),
    gripPosition && GRIP_POSITION_LABELS[gripPosition].toLowerCase(),
    hangSec !== null && `${hangSec}\u00a0s${kind === 'powerEndurance' ? ' endurance' : ''}`,
    hand !== 'both' && HAND_MODE_LABELS[hand].toLowerCase(),
  ]);
}

/** "20 mm · half crimp · left hand" */
export function formatTestConditions(conditions: TestConditions): string {
  const { depthMm, gripPosition, movement, hand } = conditions;
  return joinDetails([
    movement !== 'hang' && formatMovement(conditions),
    `${depthMm} mm`,
    GRIP_POSITION_LABELS[gripPosition].toLowerCase(),
    hand !== 'both' && HAND_MODE_LABELS[hand].toLowerCase(),
  ]);
}

/** "+7.5 kg" or "body weight", and "40 kg" for a lift. */
export function formatLoad(
  { movement }: Pick<Exercise, 'movement'>,
  addedKg: number,
  formatters: Formatters,
): string {
  if (movement === 'lift') return formatters.formatWeight(addedKg);
  const isBodyWeight = convertFromKg(addedKg, 'kg') === 0;
  return isBodyWeight ? 'body weight' : formatters.formatAddedWeight(addedKg);
}

/** "91.3 kg": a sum with body weight is no more exact than one decimal. */
export function formatTotalLoad(totalLoadKg: number, formatters: Formatters): string {
  const { weightUnit, formatWeight } = formatters;
  const weight = Math.round(convertFromKg(totalLoadKg, weightUnit) * 10) / 10;
  return formatWeight(convertToKg(weight, weightUnit));
}
