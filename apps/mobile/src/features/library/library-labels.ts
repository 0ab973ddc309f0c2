import {
  calculateDurationSec,
  DURATION_LIMITS,
  type DurationClass,
  expandFirstSession,
  type Level,
  type LibraryEntry,
  measureLibraryPlan,
  type WorkoutCategory,
} from '@hangboard/core';

import { formatCount, formatDuration } from '../../ui/formatters';

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const GOAL_LABELS: Record<LibraryEntry['goal'], string> = {
  maxStrength: 'Max strength',
  powerEndurance: 'Power endurance',
  both: 'All-round',
  warmUp: 'Warm-up',
};

const CATEGORY_LABELS: Record<WorkoutCategory, string> = {
  warmUp: 'Warm-up',
  maxHangs: 'Strength hangs',
  repeaters: 'Repeaters',
  ladders: 'Ladders',
  densityHangs: 'Density hangs',
  noHangs: 'No-hangs',
  endurance: 'Endurance',
  pullUps: 'Pull-ups',
};

export function formatEntryFocus(entry: LibraryEntry): string {
  return entry.type === 'plan' ? GOAL_LABELS[entry.goal] : CATEGORY_LABELS[entry.category];
}

/** "Beginner · 4 weeks" or "Advanced · 25 min". */
export function formatEntrySummary(entry: LibraryEntry): string {
  const length =
    entry.type === 'plan'
      ? formatCount(measureLibraryPlan(entry).weeks, 'week')
      : formatDuration(calculateDurationSec(expandFirstSession(entry), 0));
  return `${LEVEL_LABELS[entry.level]} · ${length}`;
}

export function formatDurationClass(type: LibraryEntry['type'], duration: DurationClass): string {
  const { short, medium } = DURATION_LIMITS[type];
  const unit = type === 'plan' ? 'weeks' : 'min';
  if (duration === 'short') return `Up to ${short} ${unit}`;
  return duration === 'medium' ? `${short + 1}–${medium} ${unit}` : `${medium + 1}+ ${unit}`;
}
