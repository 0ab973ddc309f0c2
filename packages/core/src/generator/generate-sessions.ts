import type { ExerciseKind, Goal, GripPosition, Level } from '../plans';
import { type ExerciseDraft, type SessionDraft, UNASSIGNED_EXERCISE_FIELDS } from './drafts';
import { fitExerciseToGrip } from './fit-exercise';
import { type GripOption, type GripProfile, listGripOptions } from './grip-options';
import { isDeloadWeek, prescribeWork } from './prescription';
import { createEdgeTarget, DEEPEST_EDGE_TARGET, selectGripForTarget } from './select-grip';
import { BASIC_WARM_UP, buildRampedWarmUp } from './warm-ups';

export const GENERATOR_WEEK_COUNTS = [4, 6, 8] as const;
export const GENERATOR_DAY_COUNTS = [2, 3, 4] as const;

export interface GeneratorAnswers {
  level: Level;
  goal: Goal;
  weeks: number;
  daysPerWeek: number;
}

/** With the default training weekdays, only the fourth session has no rest day before it. */
const BACK_TO_BACK_DAY_INDEX = 3;

function assertAllowedValue(name: string, value: number, allowedValues: readonly number[]): void {
  if (allowedValues.includes(value)) return;
  throw new RangeError(`${name} must be one of ${allowedValues.join(', ')}, received ${value}`);
}

function selectKind(goal: Goal, dayIndex: number): ExerciseKind {
  if (goal === 'both') return dayIndex % 2 === 0 ? 'strength' : 'powerEndurance';
  return goal === 'maxStrength' ? 'strength' : 'powerEndurance';
}

function selectGripPosition(kind: ExerciseKind, level: Level, rotation: number): GripPosition {
  if (level === 'beginner' && kind === 'strength') return 'openHand';
  return rotation % 2 === 1 ? 'halfCrimp' : 'openHand';
}

function buildSession(answers: GeneratorAnswers, week: number, dayIndex: number): SessionDraft {
  const { level, goal } = answers;
  const kind = selectKind(goal, dayIndex);
  const { title, depthMm, ...work } = prescribeWork(kind, level, week);
  const isBackToBack = dayIndex === BACK_TO_BACK_DAY_INDEX;
  const workingGrip = {
    targetGrip: isBackToBack ? DEEPEST_EDGE_TARGET : createEdgeTarget(depthMm),
    gripPosition: selectGripPosition(kind, level, week + dayIndex),
  };
  const warmUp = level === 'beginner' ? BASIC_WARM_UP : buildRampedWarmUp(workingGrip);
  return {
    week,
    title: isBackToBack ? `${title}, easy day` : title,
    isDeload: isDeloadWeek(week),
    exercises: [...warmUp, { ...UNASSIGNED_EXERCISE_FIELDS, ...work, ...workingGrip, kind }],
  };
}

function assignGrip(
  exercise: ExerciseDraft,
  options: readonly GripOption[],
  isBeginner: boolean,
): ExerciseDraft {
  const source = exercise.targetGrip;
  const option = source && selectGripForTarget(options, source, isBeginner);
  if (!option) return { ...exercise };
  const { leftGripId, rightGripId } = option;
  const assignedExercise = { ...exercise, leftGripId, rightGripId };
  return fitExerciseToGrip({
    exercise: assignedExercise,
    source,
    option,
    isBeginner,
    isNoteReplaceable: true,
  }).exercise;
}

/**
 * Returns `weeks` x `daysPerWeek` sessions in training order. An exercise for which `grips` has
 * nothing suitable keeps null grip ids; `mapPlanToBoard` fills them from the user's choices.
 */
export function generateSessions(
  answers: GeneratorAnswers,
  grips: readonly GripProfile[],
): SessionDraft[] {
  const { level, weeks, daysPerWeek } = answers;
  assertAllowedValue('weeks', weeks, GENERATOR_WEEK_COUNTS);
  assertAllowedValue('daysPerWeek', daysPerWeek, GENERATOR_DAY_COUNTS);

  const options = listGripOptions(grips);
  return Array.from({ length: weeks * daysPerWeek }, (_, sessionIndex) => {
    const week = Math.floor(sessionIndex / daysPerWeek) + 1;
    const session = buildSession(answers, week, sessionIndex % daysPerWeek);
    const exercises = session.exercises.map((exercise) =>
      assignGrip(exercise, options, level === 'beginner'),
    );
    return { ...session, exercises };
  });
}
