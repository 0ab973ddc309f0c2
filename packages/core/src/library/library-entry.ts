import type { ExerciseDraft } from '../generator';
import type { Goal, Level, TargetGrip } from '../plans';

/** An exercise that is written for a target grip instead of a board. */
export interface LibraryExercise extends Omit<
  ExerciseDraft,
  'leftGripId' | 'rightGripId' | 'addedKg' | 'targetGrip'
> {
  targetGrip: TargetGrip;
  /** Absent means 0. */
  addedKg?: number;
}

type ProgressionField = 'hangSec' | 'reps' | 'sets' | 'addedKg' | 'loadPercent';

export interface ProgressiveExercise extends LibraryExercise {
  /** Replaces a field with one value for each week of the block. */
  byWeek?: Partial<Record<ProgressionField, readonly number[]>>;
}

/** `ramped` and `lift` build up on the grip of the first exercise. */
type WarmUpType = 'none' | 'basic' | 'ramped' | 'lift';

export interface LibrarySession {
  title: string;
  warmUp: WarmUpType;
  exercises: readonly ProgressiveExercise[];
}

/** Consecutive weeks that repeat the same sessions. A block without sessions is a rest. */
export interface TrainingBlock {
  weekCount: number;
  sessions: readonly LibrarySession[];
}

interface LibraryEntryFields {
  /** A slug that is unique across plans and workouts. */
  id: string;
  name: string;
  level: Level;
  purpose: string;
  /** Who should not do it. */
  caution: string;
  /** The published protocol, and how this entry differs from it. */
  basedOn: string;
}

export interface LibraryPlan extends LibraryEntryFields {
  type: 'plan';
  goal: Goal;
  blocks: readonly TrainingBlock[];
  /** Counted from 1 over the whole plan. */
  deloadWeeks: readonly number[];
}

export type WorkoutCategory =
  | 'warmUp'
  | 'maxHangs'
  | 'repeaters'
  | 'ladders'
  | 'densityHangs'
  | 'noHangs'
  | 'endurance'
  | 'pullUps';

export interface LibraryWorkout extends LibraryEntryFields {
  type: 'workout';
  goal: Goal | 'warmUp';
  category: WorkoutCategory;
  warmUp: WarmUpType;
  exercises: readonly LibraryExercise[];
}

export type LibraryEntry = LibraryPlan | LibraryWorkout;
