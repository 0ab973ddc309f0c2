import Papa from 'papaparse';

import { formatGrip } from '../boards';
import { convertFromKg, type WeightUnit } from '../common';
import {
  calculateTotalLoadKg,
  type Workout,
  type WorkoutExercise,
  type WorkoutSet,
} from '../workouts';

export interface CsvOptions {
  weightUnit: WeightUnit;
  /** Spreadsheets in a locale with a decimal comma expect semicolons between fields. */
  hasDecimalComma: boolean;
}

interface SetRow extends Omit<WorkoutExercise, 'sets'> {
  workout: Workout;
  exerciseIndex: number;
  set: WorkoutSet;
}
type Cell = string | number | null | undefined;
type Column = [title: string, getCell: (row: SetRow) => Cell];

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses text with a line break. A negative number is not a formula.
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Returns one row for each set, oldest first. */
export function formatSetsCsv(workouts: Workout[], options: CsvOptions): string {
  const { weightUnit, hasDecimalComma } = options;
  const columns = listColumns(weightUnit);
  const localizeCell = (cell: Cell): Cell =>
    hasDecimalComma && typeof cell === 'number' && !Number.isInteger(cell)
      ? String(cell).replace('.', ',')
      : cell;
  const titles = columns.map(([title]) => title);
  const rows = listSetRows(workouts).map((row) =>
    columns.map(([, getCell]) => localizeCell(getCell(row))),
  );

  const csv = Papa.unparse([titles, ...rows], {
    delimiter: hasDecimalComma ? ';' : ',',
    // LibreOffice splits unquoted text at both delimiters, which could start a formula.
    quotes: (cell) => typeof cell === 'string' && /[,;\t]/.test(cell),
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function listSetRows(workouts: Workout[]): SetRow[] {
  return [...workouts]
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt))
    .flatMap((workout) =>
      workout.exercises.flatMap(({ exercise, leftGrip, rightGrip, sets }, exerciseIndex) =>
        sets.map((set) => ({ workout, exerciseIndex, exercise, leftGrip, rightGrip, set })),
      ),
    );
}

function listColumns(unit: WeightUnit): Column[] {
  const convertWeight = (weightKg: number | null): Cell =>
    weightKg === null ? null : convertFromKg(weightKg, unit);
  const getTotalLoad = ({ workout: { bodyWeightKg }, exercise, set }: SetRow): Cell =>
    convertWeight(calculateTotalLoadKg({ exercise, addedKg: set.addedKg, bodyWeightKg }));

  return [
    ['Date', ({ workout }) => workout.date],
    ['Workout', ({ workout }) => workout.title],
    ['Board', ({ workout }) => workout.boardName],
    ['Exercise', ({ exerciseIndex }) => exerciseIndex + 1],
    ['Type', ({ exercise }) => formatCode(exercise.kind)],
    ['Movement', ({ exercise }) => formatMovement(exercise)],
    ['Warm-up', ({ exercise }) => (exercise.isWarmUp ? 'yes' : 'no')],
    ['Feet down', ({ exercise }) => (exercise.isFeetDown ? 'yes' : 'no')],
    ['Grip position', ({ exercise }) => exercise.gripPosition && formatCode(exercise.gripPosition)],
    ['Left grip', ({ leftGrip }) => leftGrip && formatGrip(leftGrip)],
    ['Left depth (mm)', ({ leftGrip }) => leftGrip?.depthMm],
    ['Right grip', ({ rightGrip }) => rightGrip && formatGrip(rightGrip)],
    ['Right depth (mm)', ({ rightGrip }) => rightGrip?.depthMm],
    ['Set', ({ set }) => set.setIndex + 1],
    ['Hand', ({ set }) => set.hand],
    ['Hang (s)', ({ exercise }) => (exercise.isToFailure ? null : exercise.hangSec)],
    ['Rest (s)', ({ exercise }) => exercise.restSec],
    ['Reps planned', ({ set }) => set.repsPlanned],
    ['Reps done', ({ set }) => set.repsDone],
    ['Total hang time (s)', ({ set }) => Math.round(set.hangTimeSec * 10) / 10],
    [`Planned weight (${unit})`, ({ exercise }) => convertWeight(exercise.addedKg)],
    [`Added weight (${unit})`, ({ set }) => convertWeight(set.addedKg)],
    [`Body weight (${unit})`, ({ workout }) => convertWeight(workout.bodyWeightKg)],
    [`Total load (${unit})`, getTotalLoad],
    ['Effort', ({ workout }) => workout.effort],
    ['Exercise note', ({ exercise }) => exercise.note],
    ['Workout note', ({ workout }) => workout.note],
    ['Started (UTC)', ({ workout }) => workout.startedAt],
  ];
}

function formatMovement({ movement = 'hang', movementName }: SetRow['exercise']): string {
  return movement === 'other' && movementName ? movementName : formatCode(movement);
}

/** Turns `halfCrimp` into "half crimp". */
function formatCode(code: string): string {
  return code.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}
