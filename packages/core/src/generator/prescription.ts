import type { ExerciseKind, Level } from '../plans';
import { calculateDeloadVolume } from './deload';
import type { ExerciseDraft } from './drafts';
import { LARGE_EDGE_DEPTH_MM } from './grip-options';

interface Prescription extends Pick<
  ExerciseDraft,
  'hangSec' | 'restSec' | 'reps' | 'sets' | 'setRestSec' | 'addedKg' | 'note'
> {
  title: string;
  depthMm: number;
}

type Protocol = Omit<Prescription, 'addedKg' | 'setRestSec'>;

const SET_REST_SEC = 180;
const DELOAD_INTERVAL_WEEKS = 4;
const ADVANCED_ADDED_KG = 5;

const REPEATER_TIMING = { hangSec: 7, restSec: 3, reps: 6 };

const BEGINNER_NOTE =
  'Take weight off until every hang feels solid: rest a foot on a chair, stand in a band or use a pulley. End the session if you cannot finish a set.';

const STRENGTH_HANGS: Omit<Protocol, 'depthMm'> = {
  title: 'Strength hangs',
  hangSec: 10,
  restSec: 50,
  reps: 5,
  sets: 4,
  note: 'Each hang should end with about 3 seconds in reserve. Take weight off if your fingers start to open.',
};

const STRENGTH_PROTOCOLS: Record<Level, Protocol> = {
  beginner: {
    ...REPEATER_TIMING,
    title: 'Strength base',
    sets: 3,
    depthMm: LARGE_EDGE_DEPTH_MM,
    note: BEGINNER_NOTE,
  },
  intermediate: { ...STRENGTH_HANGS, depthMm: 20 },
  advanced: { ...STRENGTH_HANGS, depthMm: 15 },
};

function selectPowerEnduranceProtocol(level: Level, week: number): Protocol {
  const repeaters = { ...REPEATER_TIMING, title: 'Repeaters 7/3' };
  if (level === 'beginner') {
    return { ...repeaters, sets: 5, depthMm: LARGE_EDGE_DEPTH_MM, note: BEGINNER_NOTE };
  }
  return {
    ...repeaters,
    sets: week <= 2 ? 5 : 6,
    depthMm: 20,
    note: 'The last set should be hard but complete. Take weight off if you drop before its last hang.',
  };
}

export function isDeloadWeek(week: number): boolean {
  return week % DELOAD_INTERVAL_WEEKS === 0;
}

/** Returns the working sets of one session. `week` starts at 1. */
export function prescribeWork(kind: ExerciseKind, level: Level, week: number): Prescription {
  if (isDeloadWeek(week)) {
    const previousWork = prescribeWork(kind, level, week - 1);
    const { sets, reps } = calculateDeloadVolume(previousWork);
    return { ...previousWork, sets, reps };
  }
  const protocol =
    kind === 'strength' ? STRENGTH_PROTOCOLS[level] : selectPowerEnduranceProtocol(level, week);
  const addedKg = level === 'advanced' && week >= 2 ? ADVANCED_ADDED_KG : 0;
  return { ...protocol, setRestSec: SET_REST_SEC, addedKg };
}
