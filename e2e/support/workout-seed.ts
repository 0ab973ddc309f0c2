import type { Exercise } from '@hangboard/core';
import { buildDailyPlanRecords } from '@hangboard/core/testing';

import type { Seed } from '../../apps/mobile/dev/seed-app';

/** A paid climber whose next session, due every day, has `exercises` and no lead-in. */
export function buildWorkoutSeed(exercises: Exercise[], overrides: Seed = {}): Seed {
  return {
    tier: 'yearly',
    ...overrides,
    settings: { leadInSec: 0, weightUnit: 'kg', ...overrides.settings },
    records: { ...buildDailyPlanRecords(exercises), ...overrides.records },
  };
}
