import type { TargetGrip } from '../plans';
import type { ExerciseDraft } from './drafts';
import {
  DEPTH_TOLERANCE_MM,
  type GripOption,
  isEdgeOrPocket,
  LARGE_EDGE_DEPTH_MM,
} from './grip-options';

/** A change that makes an exercise safe or possible on its new grip. */
export type ExerciseAdjustment = 'loadCleared' | 'feetDown' | 'noHang' | 'offBoard';

interface FittedExercise {
  exercise: ExerciseDraft;
  adjustments: ExerciseAdjustment[];
}

interface FitInput {
  exercise: ExerciseDraft;
  /** The grip that `exercise` was written for. */
  source: TargetGrip;
  option: GripOption;
  isBeginner: boolean;
  /** False when the user may have written the note. */
  isNoteReplaceable: boolean;
}

const HAND_CHANGE_SEC = 5;

const LIGHT_NO_HANG_NOTE =
  'No-hang: stand and pull gently on the grip against a sling under your foot, at half effort or less.';
const WORKING_NO_HANG_NOTE =
  'No-hang: stand and lift a weight by the grip, or pull against a sling under your foot. Keep a few seconds in reserve, and take weight off if your fingers start to open.';
const FEET_DOWN_NOTE =
  'Keep your feet on the floor or a chair to take weight off: this grip is too small for your full weight yet.';
const UNMEASURED_EDGE_NOTE = `Keep your feet on the floor or a chair to take weight off, unless you know that this edge is ${LARGE_EDGE_DEPTH_MM} mm or deeper.`;
const OFF_BOARD_NOTE = 'Use a pull-up bar: this board has no grip for this exercise.';

function selectNote({ exercise, isNoteReplaceable }: FitInput, adjustedNote: string): string {
  return isNoteReplaceable || exercise.note === '' ? adjustedNote : exercise.note;
}

function isTwoHanded(exercise: ExerciseDraft): boolean {
  return (exercise.handMode ?? 'both') === 'both';
}

function isTooSmallForBodyWeight({ source, option, isBeginner }: FitInput): boolean {
  if (option.type === 'jug' || option.depthMm === null) return false;
  if (option.depthMm >= LARGE_EDGE_DEPTH_MM) return false;
  if (source.type === 'jug') return true;
  return isBeginner && (source.depthMm === null || option.depthMm < source.depthMm);
}

/** An edge of unknown depth may be too small for a beginner, whoever chose it. */
function isUnmeasuredBeginnerHang({ exercise, option, isBeginner }: FitInput): boolean {
  const isHang = (exercise.movement ?? 'hang') === 'hang';
  return isBeginner && isHang && isEdgeOrPocket(option) && option.depthMm === null;
}

function isTooSmallForOneArm({ exercise, source, option }: FitInput): boolean {
  if (exercise.isFeetDown || source.depthMm === null || option.depthMm === null) return false;
  return option.depthMm < source.depthMm - DEPTH_TOLERANCE_MM;
}

function convertToNoHang(input: FitInput): ExerciseDraft {
  const { isFeetDown, ...exercise } = input.exercise;
  const isLight = isFeetDown === true || exercise.isWarmUp === true;
  const noHang: ExerciseDraft = {
    ...exercise,
    movement: 'lift',
    addedKg: Math.max(exercise.addedKg, 0),
    note: selectNote(input, isLight ? LIGHT_NO_HANG_NOTE : WORKING_NO_HANG_NOTE),
  };
  if (!isTwoHanded(exercise)) return noHang;
  // `reps` counts both hands, so a single rep becomes one for each.
  const timing = exercise.reps === 1 ? { reps: 2, restSec: HAND_CHANGE_SEC } : {};
  return { ...noHang, ...timing, handMode: 'alternating' };
}

function convertToFeetDown(input: FitInput): ExerciseDraft {
  const isUnmeasured = input.option.depthMm === null;
  const note = selectNote(input, isUnmeasured ? UNMEASURED_EDGE_NOTE : FEET_DOWN_NOTE);
  const feetDownExercise = { ...input.exercise, isFeetDown: true, addedKg: 0, note };
  delete feetDownExercise.loadPercent;
  return feetDownExercise;
}

function moveOffBoard(input: FitInput): ExerciseDraft {
  const note = selectNote(input, OFF_BOARD_NOTE);
  const offBoardExercise = { ...input.exercise, leftGripId: null, rightGripId: null, note };
  delete offBoardExercise.targetGrip;
  return offBoardExercise;
}

/** Adjusts `exercise`, whose grip ids already refer to `option`, to what that grip allows. */
export function fitExerciseToGrip(input: FitInput): FittedExercise {
  const { exercise, option } = input;
  const movement = exercise.movement ?? 'hang';
  if (movement === 'lift') return { exercise, adjustments: [] };

  const isUnfitForHanging = isTwoHanded(exercise)
    ? option.isOneHanded && exercise.leftGripId === exercise.rightGripId
    : isTooSmallForOneArm(input);
  const isTooSmall =
    !exercise.isFeetDown && (isTooSmallForBodyWeight(input) || isUnmeasuredBeginnerHang(input));

  if (movement !== 'hang' && (isUnfitForHanging || isTooSmall)) {
    return { exercise: moveOffBoard(input), adjustments: ['offBoard'] };
  }
  if (isUnfitForHanging) return { exercise: convertToNoHang(input), adjustments: ['noHang'] };
  if (isTooSmall) return { exercise: convertToFeetDown(input), adjustments: ['feetDown'] };
  // A jug cannot be crimped.
  if (option.type === 'jug' && exercise.gripPosition === 'halfCrimp') {
    return { exercise: { ...exercise, gripPosition: 'openHand' }, adjustments: [] };
  }
  return { exercise, adjustments: [] };
}
