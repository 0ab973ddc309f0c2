import type { Exercise } from './exercise';

export type ProfileExercise = Pick<
  Exercise,
  'sets' | 'reps' | 'addedKg' | 'loadPercent' | 'movement' | 'isFeetDown' | 'isWarmUp'
>;

interface ProfileBar {
  /** The left edge, the width and the height are fractions of the profile's size. */
  x: number;
  width: number;
  height: number;
  isWarmUp: boolean;
}

const MAX_BAR_COUNT = 60;
const BAR_WIDTH = 3;
const REP_GAP_WIDTH = 2;
const SET_GAP_WIDTH = 10;
/** A short session is not stretched beyond this, so that its bars stay bars. */
const MIN_TOTAL_WIDTH = 100;
const MIN_HEIGHT = 0.25;
const WARM_UP_HEIGHT_FACTOR = 0.6;
// Bars are only compared with each other, so typical values serve better than asking for real ones.
const NOMINAL_BODY_WEIGHT_KG = 70;
const NOMINAL_MAX_LOAD_KG = 90;

function estimateLoadKg(exercise: ProfileExercise): number {
  if (exercise.loadPercent !== undefined) return (NOMINAL_MAX_LOAD_KG * exercise.loadPercent) / 100;
  if (exercise.movement === 'lift') return exercise.addedKg;
  return exercise.isFeetDown
    ? NOMINAL_BODY_WEIGHT_KG / 2
    : NOMINAL_BODY_WEIGHT_KG + exercise.addedKg;
}

/** Returns one bar per rep; a long session gets one per set, and a very long one per exercise. */
export function buildIntervalProfile(exercises: readonly ProfileExercise[]): ProfileBar[] {
  const hasRepBars =
    exercises.reduce((sum, { sets, reps }) => sum + sets * reps, 0) <= MAX_BAR_COUNT;
  const hasSetBars = exercises.reduce((sum, { sets }) => sum + sets, 0) <= MAX_BAR_COUNT;
  const maxLoadKg = Math.max(1, ...exercises.map(estimateLoadKg));

  const bars: ProfileBar[] = [];
  let x = 0;
  for (const exercise of exercises) {
    const isWarmUp = exercise.isWarmUp ?? false;
    const loadFraction = estimateLoadKg(exercise) / maxLoadKg;
    const height = Math.max(MIN_HEIGHT, loadFraction * (isWarmUp ? WARM_UP_HEIGHT_FACTOR : 1));
    const width = hasRepBars ? BAR_WIDTH : exercise.reps * (BAR_WIDTH + REP_GAP_WIDTH);
    for (let setIndex = 0; setIndex < (hasSetBars ? exercise.sets : 1); setIndex++) {
      for (let repIndex = 0; repIndex < (hasRepBars ? exercise.reps : 1); repIndex++) {
        if (bars.length > 0) x += repIndex === 0 ? SET_GAP_WIDTH : REP_GAP_WIDTH;
        bars.push({ x, width, height, isWarmUp });
        x += width;
      }
    }
  }
  const totalWidth = Math.max(x, MIN_TOTAL_WIDTH);
  return bars.map((bar) => ({ ...bar, x: bar.x / totalWidth, width: bar.width / totalWidth }));
}
