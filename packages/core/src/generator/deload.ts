import type { Exercise } from '../plans';

export type Volume = Pick<Exercise, 'sets' | 'reps'>;

const DELOAD_RATIO = 0.7;

/**
 * Returns the sets and reps, neither above those of `volume`, whose product is nearest to 70 % of
 * the original. On a tie it keeps more reps, so that a set feels as it did.
 */
export function calculateDeloadVolume(volume: Volume): Volume {
  const targetRepCount = volume.sets * volume.reps * DELOAD_RATIO;
  const calculateError = ({ sets, reps }: Volume): number => Math.abs(sets * reps - targetRepCount);

  let nearestVolume = volume;
  for (let reps = volume.reps; reps >= 1; reps--) {
    for (let sets = volume.sets; sets >= 1; sets--) {
      if (calculateError({ sets, reps }) < calculateError(nearestVolume)) {
        nearestVolume = { sets, reps };
      }
    }
  }
  return nearestVolume;
}
