import type { Exercise, Level, PlanDraft } from '../plans';
import { type ExerciseAdjustment, fitExerciseToGrip } from './fit-exercise';
import {
  createGripOption,
  type GripOption,
  type GripProfile,
  listGripOptions,
} from './grip-options';
import {
  createBoardSource,
  createTargetSource,
  type GripSource,
  type GripSubstitution,
  isHarderGrip,
} from './grip-substitution';
import { selectGripForTarget, selectSubstituteGrip } from './select-grip';

/** The ids of the grips that the user chose, by `GripSource.key`. */
export type GripChoices = Readonly<Record<string, string>>;

interface MappingContext {
  /** Empty when the exercises have no board yet. */
  fromGrips: readonly GripProfile[];
  toGrips: readonly GripProfile[];
  level: Level | null;
  choices?: GripChoices;
}

interface ExerciseMapper {
  mapExercise: (exercise: Exercise) => Exercise;
  listSubstitutions: () => GripSubstitution[];
}

function findGripOption(
  grips: readonly GripProfile[],
  gripId: string | null | undefined,
): GripOption | undefined {
  const grip = grips.find(({ id }) => id === gripId);
  return grip && createGripOption(grips, grip);
}

function findGripSource(
  exercise: Exercise,
  gripId: string | null,
  fromGrips: readonly GripProfile[],
): GripSource | undefined {
  const option = findGripOption(fromGrips, gripId);
  const target = exercise.targetGrip;
  if (!option) return target && createTargetSource(target);
  const isUnmeasuredTarget = option.type === target?.type && option.depthMm === null;
  return isUnmeasuredTarget ? createTargetSource(target) : createBoardSource(option);
}

function createExerciseMapper(context: MappingContext): ExerciseMapper {
  const { fromGrips, toGrips, choices = {} } = context;
  const isBeginner = context.level === 'beginner';
  const options = listGripOptions(toGrips);
  const toGripIds = new Set<string | null>(toGrips.map((grip) => grip.id));
  const substitutionsByKey = new Map<string, GripSubstitution>();

  function selectOption(source: GripSource): GripOption | undefined {
    const chosenOption = findGripOption(toGrips, choices[source.key]);
    if (chosenOption) return chosenOption;
    return source.origin === 'target'
      ? selectGripForTarget(options, source, isBeginner)
      : selectSubstituteGrip(options, source);
  }

  function createSubstitution(source: GripSource): GripSubstitution {
    const option = selectOption(source);
    // Without an option, the load of a real grip may end up on any grip that the user picks later.
    const isHarder = option ? isHarderGrip(source, option) : source.origin === 'board';
    return { source, option, isHarder, adjustments: [] };
  }

  function findSubstitution(
    exercise: Exercise,
    gripId: string | null,
  ): GripSubstitution | undefined {
    const source = findGripSource(exercise, gripId, fromGrips);
    if (!source) return undefined;
    const substitution = substitutionsByKey.get(source.key) ?? createSubstitution(source);
    substitutionsByKey.set(source.key, substitution);
    return substitution;
  }

  function applySubstitution(
    exercise: Exercise,
    substitution: GripSubstitution,
    isNoteReplaceable: boolean,
  ): Exercise {
    const { source, option, isHarder } = substitution;
    const isLoadCleared = isHarder && exercise.addedKg > 0;
    const unloadedExercise = isLoadCleared ? { ...exercise, addedKg: 0 } : exercise;
    const fitted = option
      ? fitExerciseToGrip({
          exercise: unloadedExercise,
          source,
          option,
          isBeginner,
          isNoteReplaceable,
        })
      : { exercise: unloadedExercise, adjustments: [] };
    const loadAdjustments: ExerciseAdjustment[] = isLoadCleared ? ['loadCleared'] : [];
    substitution.adjustments = [
      ...new Set([...substitution.adjustments, ...loadAdjustments, ...fitted.adjustments]),
    ];
    return { ...fitted.exercise, id: exercise.id };
  }

  function mapExercise(exercise: Exercise): Exercise {
    if (toGripIds.has(exercise.leftGripId) || toGripIds.has(exercise.rightGripId)) return exercise;
    const left =
      exercise.handMode === 'right' ? undefined : findSubstitution(exercise, exercise.leftGripId);
    const right =
      exercise.handMode === 'left' ? undefined : findSubstitution(exercise, exercise.rightGripId);
    const movedExercise = {
      ...exercise,
      leftGripId: left?.option?.leftGripId ?? null,
      rightGripId: right?.option?.rightGripId ?? null,
    };
    // An exercise that never had a grip still has the note that it was generated with.
    const isNoteReplaceable = exercise.leftGripId === null && exercise.rightGripId === null;
    return [left, right]
      .filter((substitution) => substitution !== undefined)
      .reduce<Exercise>(
        (current, substitution) => applySubstitution(current, substitution, isNoteReplaceable),
        movedExercise,
      );
  }

  return { mapExercise, listSubstitutions: () => [...substitutionsByKey.values()] };
}

/** Maps the exercises of one workout as `mapPlanToBoard` maps those of a plan. */
export function mapExercisesToBoard(
  exercises: readonly Exercise[],
  context: MappingContext,
): { exercises: Exercise[]; substitutions: GripSubstitution[] } {
  const mapper = createExerciseMapper(context);
  return {
    exercises: exercises.map(mapper.mapExercise),
    substitutions: mapper.listSubstitutions(),
  };
}

interface PlanMappingInput extends Pick<MappingContext, 'fromGrips' | 'choices'> {
  plan: PlanDraft;
  toBoard: { id: string; grips: readonly GripProfile[] };
}

/**
 * Moves `plan` to `toBoard` and lists one substitution for each grip that it asks for. Ids stay,
 * and so do archived sessions and exercises that already use a grip of `toBoard`.
 */
export function mapPlanToBoard({ plan, fromGrips, toBoard, choices }: PlanMappingInput): {
  plan: PlanDraft;
  substitutions: GripSubstitution[];
} {
  const { level } = plan;
  const mapper = createExerciseMapper({ fromGrips, toGrips: toBoard.grips, level, choices });
  const sessions = plan.sessions.map((session) => ({
    ...session,
    exercises: session.exercises.map(mapper.mapExercise),
  }));
  return {
    plan: { ...plan, boardId: toBoard.id, sessions },
    substitutions: mapper.listSubstitutions(),
  };
}

/** Returns true if an exercise has a target grip, but no grip of the plan's board yet. */
export function hasMissingGrips({ sessions }: Pick<PlanDraft, 'sessions'>): boolean {
  return sessions.some(({ exercises }) =>
    exercises.some(
      ({ targetGrip, leftGripId, rightGripId }) =>
        targetGrip !== undefined && leftGripId === null && rightGripId === null,
    ),
  );
}
