import { BUILT_IN_BOARD_SUMMARIES, findBuiltInBoard } from '../src';

export const BUILT_IN_BOARDS = BUILT_IN_BOARD_SUMMARIES.map(({ id }) => findBuiltInBoard(id));

function isFullWeightHang(exercise) {
  return exercise.movement !== 'lift' && !exercise.isFeetDown;
}

// Each rule returns true for a violation.
const SAFETY_RULES = {
  'full crimp': ({ exercise }) => exercise.gripPosition === 'fullCrimp',
  'fewer than four fingers': ({ grip }) => grip.fingerCount !== null && grip.fingerCount < 4,
  'pocket of unknown width': ({ grip }) => grip.type === 'pocket' && grip.fingerCount === null,
  'unknown depth': ({ grip }) => grip.type !== 'jug' && grip.depthMm === null,
  'grip of the other hand': ({ grip, side }) => grip.side !== 'center' && grip.side !== side,
  'two hands on a grip for one': ({ exercise, grip }) =>
    grip.handCount === 1 &&
    exercise.leftGripId === exercise.rightGripId &&
    exercise.handMode !== 'alternating',
  'one-arm hang below the advanced level': ({ exercise, level }) =>
    level !== 'advanced' && exercise.handMode === 'alternating' && isFullWeightHang(exercise),
  'edge over 2 mm smaller than its target': ({ exercise, grip }) =>
    isFullWeightHang(exercise) &&
    grip.type !== 'jug' &&
    grip.depthMm < (exercise.targetGrip.depthMm ?? 20) - 2,
  'beginner with full weight under 30 mm': ({ exercise, grip, level }) =>
    level === 'beginner' && isFullWeightHang(exercise) && grip.type !== 'jug' && grip.depthMm < 30,
};
const SAFETY_RULE_ENTRIES = Object.entries(SAFETY_RULES);

/** Returns the names of the rules that `exercise` breaks on `board`. */
export function listSafetyViolations(exercise, board, level) {
  const gripIdsBySide = { left: exercise.leftGripId, right: exercise.rightGripId };
  if (gripIdsBySide.left === null && gripIdsBySide.right === null) return [];
  return ['left', 'right'].flatMap((side) => {
    const grip = board.grips.find(({ id }) => id === gripIdsBySide[side]);
    if (!grip) return ['grip that is not on the board'];
    const placement = { exercise, grip, side, level };
    return SAFETY_RULE_ENTRIES.filter(([, isBroken]) => isBroken(placement)).map(([name]) => name);
  });
}
