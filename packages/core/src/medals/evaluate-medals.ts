import type { EarnedMedal } from './earned-medal';
import { MEDAL_DEFINITIONS, type MedalDefinition, type MedalMetric } from './medal-definitions';

/** A metric that was not measured is absent and counts as 0. */
export type MedalMetricValues = Partial<Record<MedalMetric, number>>;

export interface Medal extends MedalDefinition {
  /** Null while the medal is locked. */
  earnedAt: string | null;
  /** 0 to `threshold`. */
  progress: number;
}

/** Returns every medal with its progress. An earned medal stays complete, whatever `values` say. */
export function evaluateMedals(
  earnedMedals: readonly EarnedMedal[],
  values: MedalMetricValues = {},
): Medal[] {
  return MEDAL_DEFINITIONS.map((definition) => {
    const earnedAt = earnedMedals.find(({ code }) => code === definition.code)?.earnedAt ?? null;
    const value = earnedAt === null ? Math.floor(values[definition.metric] ?? 0) : Infinity;
    return { ...definition, earnedAt, progress: Math.min(value, definition.threshold) };
  });
}

/** Returns the earned medals, newest first. */
export function listEarnedMedals(medals: readonly Medal[]): Medal[] {
  return medals
    .filter(({ earnedAt }) => earnedAt !== null)
    .sort((first, second) => Date.parse(second.earnedAt ?? '') - Date.parse(first.earnedAt ?? ''));
}

/** Returns the locked medals, the one nearest to its threshold first. */
export function listLockedMedals(medals: readonly Medal[]): Medal[] {
  return medals
    .filter(({ earnedAt }) => earnedAt === null)
    .sort(
      (first, second) =>
        second.progress / second.threshold - first.progress / first.threshold ||
        first.threshold - second.threshold,
    );
}

/** Returns the locked medals whose condition is met. */
export function listDueMedals(medals: readonly Medal[]): Medal[] {
  return listLockedMedals(medals).filter(({ progress, threshold }) => progress === threshold);
}

/** Returns the metrics that a locked medal still depends on. */
export function listLockedMetrics(earnedMedals: readonly EarnedMedal[]): MedalMetric[] {
  const lockedMedals = listLockedMedals(evaluateMedals(earnedMedals));
  return [...new Set(lockedMedals.map(({ metric }) => metric))];
}
