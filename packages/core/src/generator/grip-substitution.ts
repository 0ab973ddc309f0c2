import type { TargetGrip } from '../plans';
import type { ExerciseAdjustment } from './fit-exercise';
import {
  countAvailableFingers,
  countRequiredFingers,
  type GripOption,
  type GripShape,
  isEdgeOrPocket,
} from './grip-options';

/** What an exercise asks for: a grip of the previous board, or the grip that it was designed for. */
export type GripSource = GripShape &
  ({ origin: 'board'; number: number } | { origin: 'target' }) & {
    /** Equal for all exercises that ask for the same grip. */
    key: string;
  };

export interface GripSubstitution {
  source: GripSource;
  /** Undefined when the user has to choose the grip. */
  option: GripOption | undefined;
  /** The option is smaller than the source, takes fewer fingers, or has an unknown depth. */
  isHarder: boolean;
  adjustments: ExerciseAdjustment[];
}

export function createTargetSource(target: TargetGrip): GripSource {
  const key = `target/${target.type}/${target.depthMm ?? 'any'}`;
  return { ...target, fingerCount: null, origin: 'target', key };
}

export function createBoardSource(option: GripOption): GripSource {
  const { type, depthMm, fingerCount, number } = option;
  return { type, depthMm, fingerCount, number, origin: 'board', key: `board/${option.leftGripId}` };
}

/** Returns true unless `option` is known to carry the load of `source`. */
export function isHarderGrip(source: GripSource, option: GripOption): boolean {
  if (option.type === 'jug') return false;
  if (countAvailableFingers(option) < countRequiredFingers(source)) return true;
  if (!isEdgeOrPocket(source) || !isEdgeOrPocket(option)) return source.type !== option.type;
  if (source.depthMm !== null && option.depthMm !== null) return option.depthMm < source.depthMm;
  // An unmeasured edge that the user chose for a target is taken to match it.
  return source.origin === 'board';
}
