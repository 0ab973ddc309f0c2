import type { GripType } from '../boards';
import type { Exercise, ExerciseKind, GripPosition, Hand, Movement } from '../plans';
import type { ExerciseGrips, GripSnapshot } from '../workouts';

const FULL_HAND_FINGER_COUNT = 4;

/** A grip, reduced to what makes two grips on any boards comparable. */
interface SeriesGrip extends Omit<GripSnapshot, 'number'> {
  /** Set only when `depthMm` is unknown, because nothing else tells two such grips apart. */
  number: number | null;
}

/** The conditions under which two loads can be compared. */
export interface StrengthSeries {
  /** Empty without a board; two entries when the hands hold different grips. */
  grips: SeriesGrip[];
  gripPosition: GripPosition | null;
  movement: Movement;
  movementName: string | null;
  kind: ExerciseKind;
  /** Null for an exercise that is held to failure. */
  hangSec: number | null;
  isFeetDown: boolean;
  hand: Hand;
}

type SeriesKeyFields = [
  grips: [
    type: GripType,
    depthMm: number | null,
    fingerCount: number | null,
    number: number | null,
  ][],
  gripPosition: GripPosition | null,
  movement: Movement,
  movementName: string | null,
  kind: ExerciseKind,
  hangSec: number | null,
  isFeetDown: boolean,
  hand: Hand,
];

/** Returns the grips that carry a rep with `hand`. */
export function listLoadedGrips(
  { leftGrip, rightGrip }: ExerciseGrips,
  hand: Hand,
): GripSnapshot[] {
  const gripsByHand = { both: [leftGrip, rightGrip], left: [leftGrip], right: [rightGrip] };
  return gripsByHand[hand].filter((grip) => grip !== null);
}

/** Returns the hands that carry the reps of `exercise`. */
export function listExerciseHands({ handMode = 'both' }: Pick<Exercise, 'handMode'>): Hand[] {
  return handMode === 'alternating' ? ['left', 'right'] : [handMode];
}

function createSeriesGrip({ type, depthMm, fingerCount, number }: GripSnapshot): SeriesGrip {
  return {
    type,
    depthMm,
    fingerCount: fingerCount === FULL_HAND_FINGER_COUNT ? null : fingerCount,
    number: depthMm === null ? number : null,
  };
}

export function createStrengthSeries(
  exercise: Exercise,
  grips: ExerciseGrips,
  hand: Hand,
): StrengthSeries {
  const seriesGrips = listLoadedGrips(grips, hand).map(createSeriesGrip);
  const isMatchingPair = JSON.stringify(seriesGrips[0]) === JSON.stringify(seriesGrips[1]);
  return {
    grips: isMatchingPair ? seriesGrips.slice(0, 1) : seriesGrips,
    gripPosition: exercise.gripPosition ?? null,
    movement: exercise.movement ?? 'hang',
    movementName: exercise.movement === 'other' ? (exercise.movementName ?? null) : null,
    kind: exercise.kind,
    hangSec: exercise.isToFailure ? null : exercise.hangSec,
    isFeetDown: exercise.isFeetDown ?? false,
    hand,
  };
}

/** Returns the string under which the results of `series` are indexed. */
export function formatSeriesKey(series: StrengthSeries): string {
  const fields: SeriesKeyFields = [
    series.grips.map((grip) => [grip.type, grip.depthMm, grip.fingerCount, grip.number]),
    series.gripPosition,
    series.movement,
    series.movementName,
    series.kind,
    series.hangSec,
    series.isFeetDown,
    series.hand,
  ];
  return JSON.stringify(fields);
}

/** Reverses `formatSeriesKey`. */
export function parseSeriesKey(seriesKey: string): StrengthSeries {
  const [gripFields, gripPosition, movement, movementName, kind, hangSec, isFeetDown, hand] =
    JSON.parse(seriesKey) as SeriesKeyFields;
  const grips = gripFields.map(([type, depthMm, fingerCount, number]) => ({
    type,
    depthMm,
    fingerCount,
    number,
  }));
  return { grips, gripPosition, movement, movementName, kind, hangSec, isFeetDown, hand };
}
