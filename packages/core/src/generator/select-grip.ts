import type { TargetGrip } from '../plans';
import {
  countAvailableFingers,
  countRequiredFingers,
  DEPTH_TOLERANCE_MM,
  type GripOption,
  type GripShape,
  isEdgeOrPocket,
  LARGE_EDGE_DEPTH_MM,
} from './grip-options';

type MeasuredOption = GripOption & { depthMm: number };

const STANDARD_EDGE_DEPTH_MM = 20;

/** The easiest grip of a board: a jug, or else its deepest edge. */
export const JUG_TARGET: TargetGrip = { type: 'jug', depthMm: null };
/** An edge target without a depth stands for the deepest edge of a board. */
export const DEEPEST_EDGE_TARGET: TargetGrip = { type: 'edge', depthMm: null };

export function createEdgeTarget(depthMm: number): TargetGrip {
  return { type: 'edge', depthMm };
}

function preferMatching<Option>(
  options: readonly Option[],
  isPreferred: (option: Option) => boolean,
): readonly Option[] {
  return options.some(isPreferred) ? options.filter(isPreferred) : options;
}

function preferTwoHanded(options: readonly GripOption[]): readonly GripOption[] {
  return preferMatching(options, (option) => !option.isOneHanded);
}

function isMeasured(option: GripOption): option is MeasuredOption {
  return option.depthMm !== null;
}

/** Returns the option nearest to `depthMm`, and the deeper one on a tie. */
function findNearest(options: readonly MeasuredOption[], depthMm: number): GripOption | undefined {
  const calculateDistance = (option: MeasuredOption): number => Math.abs(option.depthMm - depthMm);
  return [...options].sort(
    (first, second) =>
      calculateDistance(first) - calculateDistance(second) || second.depthMm - first.depthMm,
  )[0];
}

function findDeepest(options: readonly MeasuredOption[]): GripOption | undefined {
  return [...options].sort((first, second) => second.depthMm - first.depthMm)[0];
}

/** Lists the edges and pockets of known depth that take `fingerCount` fingers or more. */
function listMeasuredGrips(options: readonly GripOption[], fingerCount: number): MeasuredOption[] {
  const wideOptions = options.filter(
    (option) => isEdgeOrPocket(option) && countAvailableFingers(option) >= fingerCount,
  );
  return preferTwoHanded(wideOptions).filter(isMeasured);
}

function selectEasiestGrip(options: readonly GripOption[]): GripOption | undefined {
  const jugs = options.filter((option) => option.type === 'jug');
  const deepestEdge = findDeepest(listMeasuredGrips(options, 4));
  return preferTwoHanded(deepestEdge ? [...jugs, deepestEdge] : jugs)[0];
}

function selectEdge(
  edges: readonly MeasuredOption[],
  depthMm: number | null,
): GripOption | undefined {
  if (depthMm === null) return findDeepest(edges);
  return findNearest(
    preferMatching(edges, (edge) => edge.type === 'edge'),
    depthMm,
  );
}

/** In order: a large edge, a standard edge (feet down), a jug, the deepest edge (feet down). */
function selectBeginnerEdge(
  options: readonly GripOption[],
  depthMm: number | null,
): GripOption | undefined {
  const edges = listMeasuredGrips(options, 4);
  const largeEdges = edges.filter((edge) => edge.depthMm >= LARGE_EDGE_DEPTH_MM);
  const standardEdges = edges.filter((edge) => edge.depthMm >= STANDARD_EDGE_DEPTH_MM);
  return (
    selectEdge(largeEdges, depthMm) ?? findDeepest(standardEdges) ?? selectEasiestGrip(options)
  );
}

function selectSameType(options: readonly GripOption[], shape: GripShape): GripOption | undefined {
  const candidates = preferTwoHanded(
    options.filter(
      (option) =>
        option.type === shape.type && countAvailableFingers(option) >= countRequiredFingers(shape),
    ),
  );
  if (shape.depthMm === null) return candidates[0];
  return findNearest(candidates.filter(isMeasured), shape.depthMm) ?? candidates[0];
}

/**
 * Selects the grip for a generated or ready-made exercise. Returns `undefined` when no option is
 * known to be safe for `target`; an edge is never more than `DEPTH_TOLERANCE_MM` too small.
 */
export function selectGripForTarget(
  options: readonly GripOption[],
  target: TargetGrip,
  isBeginner: boolean,
): GripOption | undefined {
  if (target.type === 'jug') return selectEasiestGrip(options);
  if (target.type !== 'edge') {
    return selectSubstituteGrip(options, { ...target, fingerCount: null });
  }
  if (isBeginner && (target.depthMm === null || target.depthMm >= LARGE_EDGE_DEPTH_MM)) {
    return selectBeginnerEdge(options, target.depthMm);
  }
  const minimumDepthMm = (target.depthMm ?? STANDARD_EDGE_DEPTH_MM) - DEPTH_TOLERANCE_MM;
  // A one-handed grip is lifted, so its load does not depend on body weight and any depth serves.
  const safeEdges = listMeasuredGrips(options, 4).filter(
    (edge) => edge.isOneHanded || edge.depthMm >= minimumDepthMm,
  );
  return selectEdge(safeEdges, target.depthMm);
}

/**
 * Selects the replacement for a grip of another board: the same type, the nearest depth and no
 * fewer fingers. Returns `undefined` when the depths or types leave no basis for a choice.
 */
export function selectSubstituteGrip(
  options: readonly GripOption[],
  source: GripShape,
): GripOption | undefined {
  if (source.type === 'jug') return selectEasiestGrip(options);
  if (!isEdgeOrPocket(source)) return selectSameType(options, source);
  if (source.depthMm === null) return undefined;
  const candidates = listMeasuredGrips(options, countRequiredFingers(source));
  return findNearest(
    preferMatching(candidates, (option) => option.type === source.type),
    source.depthMm,
  );
}
