import { calculateTotalLoadKg, type WorkoutDraft, type WorkoutSet } from '../workouts';
import { createStrengthSeries, formatSeriesKey, type StrengthSeries } from './strength-series';

/** Differences below this are floating-point noise, such as that of a conversion from lb. */
export const LOAD_TOLERANCE_KG = 0.001;

/** The heaviest set of one workout in one series. */
export interface SeriesResult {
  seriesKey: string;
  series: StrengthSeries;
  set: WorkoutSet;
  /** Null when the load is not comparable: feet down, held to failure, or no body weight. */
  totalLoadKg: number | null;
}

export interface NewRecord extends SeriesResult {
  totalLoadKg: number;
  previousTotalLoadKg: number;
}

function wasHeld(set: WorkoutSet): boolean {
  return set.repsDone > 0;
}

/** Returns one result per series. Warm-ups and sets without a rep held do not count. */
export function listSeriesResults({
  exercises,
  bodyWeightKg,
}: Pick<WorkoutDraft, 'exercises' | 'bodyWeightKg'>): SeriesResult[] {
  const resultsByKey = new Map<string, SeriesResult>();
  for (const { exercise, sets, ...grips } of exercises) {
    if (exercise.isWarmUp) continue;
    for (const set of sets.filter(wasHeld)) {
      const { hand, addedKg } = set;
      const series = createStrengthSeries(exercise, grips, hand);
      const seriesKey = formatSeriesKey(series);
      if (addedKg <= (resultsByKey.get(seriesKey)?.set.addedKg ?? -Infinity)) continue;
      const totalLoadKg = exercise.isToFailure
        ? null
        : calculateTotalLoadKg({ exercise, addedKg, bodyWeightKg });
      resultsByKey.set(seriesKey, { seriesKey, series, set, totalLoadKg });
    }
  }
  return [...resultsByKey.values()];
}

/** Returns the `results` that beat an earlier total load. A series' first result is no record. */
export function listNewRecords(
  results: readonly SeriesResult[],
  previousLoadsKgBySeriesKey: Readonly<Record<string, number>>,
): NewRecord[] {
  return results.flatMap((result) => {
    const { seriesKey, totalLoadKg } = result;
    const previousTotalLoadKg = previousLoadsKgBySeriesKey[seriesKey];
    if (totalLoadKg === null || previousTotalLoadKg === undefined) return [];
    const isRecord = totalLoadKg > previousTotalLoadKg + LOAD_TOLERANCE_KG;
    return isRecord ? [{ ...result, totalLoadKg, previousTotalLoadKg }] : [];
  });
}

export function calculateBodyWeightPercent(totalLoadKg: number, bodyWeightKg: number): number {
  return (totalLoadKg / bodyWeightKg) * 100;
}
