import {
  countDaysBetween,
  findSuggestionTarget,
  isLongBreak,
  isSameLoad,
  suggestLoadAfterBreak,
  type WeightUnit,
} from '@hangboard/core';

import type { DatabaseReader } from '../../database/database';
import { readActiveSchedule } from '../schedule/schedule-queries';
import { listLatestWorkoutRows } from '../workouts/history-queries';
import { type ExerciseLoad, getInitialAddedKg, readExerciseLoads } from './exercise-loads';
import type { TargetedSuggestion } from './use-apply-loads';

interface BreakReduction extends TargetedSuggestion {
  load: ExerciseLoad;
}

export interface BreakAdvice {
  lastWorkoutDate: string;
  weekCount: number;
  /** Null without a next session. */
  planId: string | null;
  /** The exercises of the next session that are planned above the load suggested after a break. */
  reductions: BreakReduction[];
}

/** Returns null unless the last workout is at least three weeks old. */
export async function readBreakAdvice(
  reader: DatabaseReader,
  { today, weightUnit }: { today: string; weightUnit: WeightUnit },
): Promise<BreakAdvice | null> {
  const [lastWorkout] = await listLatestWorkoutRows(reader, 1);
  if (!lastWorkout || !isLongBreak(lastWorkout.date, today)) return null;
  const advice = {
    lastWorkoutDate: lastWorkout.date,
    weekCount: Math.floor(countDaysBetween(lastWorkout.date, today) / 7),
  };

  const schedule = await readActiveSchedule(reader, today);
  if (!schedule?.nextSession) return { ...advice, planId: null, reductions: [] };
  const { exercises } = schedule.nextSession.session;
  const { id: planId, boardId } = schedule.plan;
  const remainingSessions = schedule.upcomingSessions.map(({ session }) => session);
  const { context, loads } = await readExerciseLoads(reader, {
    exercises,
    boardId,
    date: today,
    weightUnit,
  });

  const reductions = loads.flatMap((load, exerciseIndex) => {
    const lastKg = load.lastResult?.sets.findLast((set) => set.repsDone > 0)?.addedKg;
    const suggestion =
      lastKg !== undefined && suggestLoadAfterBreak(load.exercise, lastKg, context);
    if (!suggestion) return [];
    const plannedKg = getInitialAddedKg(load);
    if (plannedKg < suggestion.addedKg || isSameLoad(plannedKg, suggestion.addedKg)) return [];
    const target = findSuggestionTarget({
      suggestion,
      exercises,
      exerciseIndex,
      remainingSessions,
      grips: load.grips,
      context,
    });
    return target ? [{ load, suggestion, target }] : [];
  });
  return { ...advice, planId, reductions };
}
