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
const MIN_SET_GAP_WIDTH = 10;
/** A narrower session gets wider gaps between its sets instead of wider bars. */
const MIN_TOTAL_WIDTH = 200;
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

type BarGroup = Omit<ProfileBar, 'x'> & { barCount: number };

function listBarGroups(exercises: readonly ProfileExercise[]): BarGroup[] {
  const repCount = exercises.reduce((sum, { sets, reps }) => sum + sets * reps, 0);
  const setCount = exercises.reduce((sum, { sets }) => sum + sets, 0);
  const hasRepBars = repCount <= MAX_BAR_COUNT;
  const maxLoadKg = Math.max(1, ...exercises.map(estimateLoadKg));

  return exercises.flatMap((exercise) => {
    const isWarmUp = exercise.isWarmUp ?? false;
    const loadFraction = estimateLoadKg(exercise) / maxLoadKg;
    const group = {
      isWarmUp,
      height: Math.max(MIN_HEIGHT, loadFraction * (isWarmUp ? WARM_UP_HEIGHT_FACTOR : 1)),
      width: hasRepBars ? BAR_WIDTH : exercise.reps * (BAR_WIDTH + REP_GAP_WIDTH),
      barCount: hasRepBars ? exercise.reps : 1,
    };
    return Array.from({ length: setCount <= MAX_BAR_COUNT ? exercise.sets : 1 }, () => group);
  });
}

function getGroupWidth({ width, barCount }: BarGroup): number {
  return barCount * (width + REP_GAP_WIDTH) - REP_GAP_WIDTH;
}

/** Returns one bar per rep; a long session gets one per set, and a very long one per exercise. */
export function buildIntervalProfile(exercises: readonly ProfileExercise[]): ProfileBar[] {
  const groups = listBarGroups(exercises);
  const groupsWidth = groups.reduce((sum, group) => sum + getGroupWidth(group), 0);
  const gapCount = groups.length - 1;
  const totalWidth = Math.max(MIN_TOTAL_WIDTH, groupsWidth + gapCount * MIN_SET_GAP_WIDTH);
  const gapWidth = (totalWidth - groupsWidth) / Math.max(1, gapCount);

  const bars: ProfileBar[] = [];
  let groupX = 0;
  for (const group of groups) {
    const { width, height, isWarmUp } = group;
    for (let barIndex = 0; barIndex < group.barCount; barIndex++) {
      const x = groupX + barIndex * (width + REP_GAP_WIDTH);
      bars.push({ x: x / totalWidth, width: width / totalWidth, height, isWarmUp });
    }
    groupX += getGroupWidth(group) + gapWidth;
  }
  return bars;
}
