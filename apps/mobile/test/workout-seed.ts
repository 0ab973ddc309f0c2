import { findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { ACTIVE_PLAN_RECORD_ID, type Exercise, findGripPair, type GripPair } from '@hangboard/core';
import { buildPlan, buildSession } from '@hangboard/core/testing';

import type { Seed } from '../dev/seed-app';

/** Returns the ids of the grips with `gripNumber` on the Beastmaker 1000. */
export function getGripPair(gripNumber: number): GripPair {
  const grips = findBuiltInBoard(INITIAL_BOARD_ID)?.grips ?? [];
  const grip = grips.find(({ number }) => number === gripNumber);
  if (!grip) throw new RangeError(`gripNumber must be on the board, received ${gripNumber}`);
  return findGripPair(grips, grip.id);
}

/** A paid climber whose next session, due every day, has `exercises` and no lead-in. */
export function buildWorkoutSeed(exercises: Exercise[], overrides: Seed = {}): Seed {
  const plan = buildPlan({ sessions: [buildSession({ exercises })] });
  const record = { updatedAt: plan.updatedAt, deleted: false };
  return {
    tier: 'yearly',
    ...overrides,
    settings: { leadInSec: 0, weightUnit: 'kg', ...overrides.settings },
    records: {
      plans: [plan],
      activePlan: [{ ...record, id: ACTIVE_PLAN_RECORD_ID, activePlanId: plan.id }],
      planSchedules: [
        {
          ...record,
          id: plan.id,
          startDate: '2027-01-11',
          trainingWeekdays: [0, 1, 2, 3, 4, 5, 6],
          skippedSessionIds: [],
        },
      ],
      ...overrides.records,
    },
  };
}
