import { findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { ACTIVE_PLAN_RECORD_ID, generatePlan, type Plan } from '@hangboard/core';
import { buildPlan, buildWorkout, createTestId } from '@hangboard/core/testing';

import type { Seed } from '../../apps/mobile/dev/seed-app';

const MONDAY_WEDNESDAY_FRIDAY = [1, 3, 5];

/** Six weeks of three sessions on the initial board. */
export function buildGeneratedPlan(overrides: Partial<Plan> = {}): Plan {
  const draft = generatePlan({
    answers: { level: 'advanced', goal: 'both', weeks: 6, daysPerWeek: 3 },
    board: { id: INITIAL_BOARD_ID, grips: findBuiltInBoard(INITIAL_BOARD_ID)?.grips ?? [] },
    createdAt: '2026-12-28T09:00:00.000Z',
    createId: createTestId,
  });
  return buildPlan({ ...draft, name: 'Winter finger strength', ...overrides });
}

/** Makes `plan` active from `startDate`, with its first sessions logged on `workoutDates`. */
export function buildActivePlanRecords(
  plan: Plan,
  startDate: string,
  workoutDates: readonly string[] = [],
): NonNullable<Seed['records']> {
  const version = { updatedAt: plan.updatedAt, deleted: false };
  return {
    plans: [plan],
    activePlan: [{ ...version, id: ACTIVE_PLAN_RECORD_ID, activePlanId: plan.id }],
    planSchedules: [
      {
        ...version,
        id: plan.id,
        startDate,
        trainingWeekdays: MONDAY_WEDNESDAY_FRIDAY,
        skippedSessionIds: [],
      },
    ],
    workouts: workoutDates.map((date, index) =>
      buildWorkout({ date, planId: plan.id, sessionId: plan.sessions[index]?.id ?? null }),
    ),
  };
}
