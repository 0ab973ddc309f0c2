import type { Exercise, PlanDraft, Session } from '../plans';
import type { ExerciseGrips } from '../workouts';
import { isSameLoad } from './load-increments';
import { type LoadContext, resolveLoad } from './resolve-load';
import type { LoadSuggestion, SuggestionReason } from './suggest-load';

const MISSED_REP_REASONS: SuggestionReason[] = [
  'missedReps',
  'missedManyReps',
  'missedRepsAtLimit',
];

/** The planned exercises that a suggestion changes. */
export interface SuggestionTarget {
  /** The exercise as the next session plans it. */
  nextExercise: Exercise;
  /** The load at which `nextExercise` would start. Null for a percentage that no test resolves. */
  plannedKg: number | null;
  exerciseIds: string[];
}

interface SuggestionTargetInput {
  suggestion: LoadSuggestion;
  /** The exercises of the session that the suggestion is about, and the index among them. */
  exercises: readonly Exercise[];
  exerciseIndex: number;
  /** The sessions that are still to be trained, in order. */
  remainingSessions: readonly Session[];
  /** The grips of the exercise and the tests, which resolve a planned percentage. */
  grips: ExerciseGrips;
  context: LoadContext;
}

function isSameExercise(first: Exercise, second: Exercise): boolean {
  return (
    first.kind === second.kind &&
    first.leftGripId === second.leftGripId &&
    first.rightGripId === second.rightGripId &&
    first.gripPosition === second.gripPosition &&
    first.hangSec === second.hangSec &&
    first.movementName === second.movementName &&
    (first.movement ?? 'hang') === (second.movement ?? 'hang') &&
    (first.handMode ?? 'both') === (second.handMode ?? 'both') &&
    Boolean(first.isWarmUp) === Boolean(second.isWarmUp) &&
    Boolean(first.isFeetDown) === Boolean(second.isFeetDown) &&
    Boolean(first.isToFailure) === Boolean(second.isToFailure)
  );
}

/**
 * Finds the next occurrence of an exercise, and the later ones that are planned at the same load.
 * Returns null when the exercise does not come up again, or when its plan must stay as it is.
 */
export function findSuggestionTarget({
  suggestion,
  exercises,
  exerciseIndex,
  remainingSessions,
  grips,
  context,
}: SuggestionTargetInput): SuggestionTarget | null {
  const exercise = exercises[exerciseIndex];
  if (!exercise || suggestion.reason === 'deload') return null;
  const listMatches = (candidates: readonly Exercise[]): Exercise[] =>
    candidates.filter((candidate) => isSameExercise(candidate, exercise));
  // A session can repeat an exercise at rising loads: the second matches the second.
  const occurrenceIndex = listMatches(exercises.slice(0, exerciseIndex)).length;

  const matches = remainingSessions.flatMap((session) => {
    const match = listMatches(session.exercises)[occurrenceIndex];
    if (!match) return [];
    const isLowered = match.loadPercent === undefined && suggestion.addedKg < match.addedKg;
    return session.isDeload && !isLowered ? [] : [match];
  });
  const [nextExercise] = matches;
  if (!nextExercise) return null;
  const resolution = resolveLoad(nextExercise, grips, context);
  const plannedKg = resolution.status === 'resolved' ? resolution.addedKg : null;
  // Missed reps never lead to more than the plan already asks for.
  const hasMissedReps = MISSED_REP_REASONS.includes(suggestion.reason);
  if (hasMissedReps && plannedKg !== null && suggestion.addedKg > plannedKg) return null;
  // Later percentages stay, so that they keep following the climber's tests.
  if (nextExercise.loadPercent !== undefined) {
    return { nextExercise, plannedKg, exerciseIds: [nextExercise.id] };
  }
  const exerciseIds = matches
    .filter((match) => match.loadPercent === undefined)
    .filter((match) => isSameLoad(match.addedKg, nextExercise.addedKg))
    .map((match) => match.id);
  return { nextExercise, plannedKg, exerciseIds };
}

export type PlannedLoad = Pick<Exercise, 'addedKg' | 'loadPercent'>;

/** Returns `plan` with `load` on the exercises `exerciseIds`. */
export function setPlannedLoad<Plan extends PlanDraft>(
  plan: Plan,
  exerciseIds: readonly string[],
  { addedKg, loadPercent }: PlannedLoad,
): Plan {
  const sessions = plan.sessions.map((session) => ({
    ...session,
    exercises: session.exercises.map((exercise) =>
      exerciseIds.includes(exercise.id) ? { ...exercise, addedKg, loadPercent } : exercise,
    ),
  }));
  return { ...plan, sessions };
}
