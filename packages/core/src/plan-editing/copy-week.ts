import type { IdGenerator } from '../common';
import { getAddedKgRange } from '../workouts';
import { type Exercise, listWeekNumbers, listWeekSessions, type PlanDraft } from '../plans';
import { rebuildWeeks } from './session-edits';

interface WeekCopy {
  sourceWeek: number;
  targetWeeks: readonly number[];
  /** The first target week gets one step more than the source, the second two, and so on. */
  weightStepKg: number;
}

/** Warm-ups, feet-down hangs and percentages of a maximum take no step in weight. */
function isWeightStepApplicable(exercise: Exercise): boolean {
  return !exercise.isWarmUp && !exercise.isFeetDown && exercise.loadPercent === undefined;
}

/** Returns the weight that `copy` adds in the target week `week`. */
export function calculateWeightOffsetKg(copy: WeekCopy, week: number): number {
  return copy.targetWeeks.filter((targetWeek) => targetWeek <= week).length * copy.weightStepKg;
}

/** Returns the first target week in which `copy` would put a weight outside its limits. */
export function findOutOfRangeWeek(plan: PlanDraft, copy: WeekCopy): number | undefined {
  const exercises = listWeekSessions(plan, copy.sourceWeek)
    .flatMap((session) => session.exercises)
    .filter(isWeightStepApplicable);
  return listWeekNumbers(plan.weeks)
    .filter((week) => copy.targetWeeks.includes(week) && copy.weightStepKg !== 0)
    .find((week) =>
      exercises.some((exercise) => {
        const addedKg = exercise.addedKg + calculateWeightOffsetKg(copy, week);
        const { min, max } = getAddedKgRange(exercise);
        return addedKg < min || addedKg > max;
      }),
    );
}

/**
 * Replaces the sessions of the target weeks with those of the source week. A replaced session
 * passes its id to the copy at its position, so that a logged session stays logged.
 */
export function copyWeek(plan: PlanDraft, copy: WeekCopy, createId: IdGenerator): PlanDraft {
  const outOfRangeWeek = findOutOfRangeWeek(plan, copy);
  if (outOfRangeWeek !== undefined) {
    throw new RangeError(
      `weightStepKg ${copy.weightStepKg} puts addedKg out of range in week ${outOfRangeWeek}`,
    );
  }
  const sourceSessions = listWeekSessions(plan, copy.sourceWeek);

  return rebuildWeeks(plan, plan.weeks, (week, currentSessions) => {
    if (!copy.targetWeeks.includes(week)) return currentSessions;
    const offsetKg = calculateWeightOffsetKg(copy, week);
    return sourceSessions.map((session, index) => ({
      ...session,
      id: currentSessions[index]?.id ?? createId(),
      week,
      exercises: session.exercises.map((exercise) => ({
        ...exercise,
        id: createId(),
        addedKg: exercise.addedKg + (isWeightStepApplicable(exercise) ? offsetKg : 0),
      })),
    }));
  });
}

/** Lists the weeks after `sourceWeek` that have sessions, but no exercise in any of them. */
export function listUnfilledWeeks(plan: PlanDraft, sourceWeek: number): number[] {
  return listWeekNumbers(plan.weeks).filter((week) => {
    const sessions = week > sourceWeek ? listWeekSessions(plan, week) : [];
    return sessions.length > 0 && sessions.every(({ exercises }) => exercises.length === 0);
  });
}
