import {
  createDeterministicId,
  type Exercise,
  type Grip,
  type Plan,
  type Session,
  type Workout,
  type WorkoutExercise,
} from '../src';

export * from './habit-builders';
export * from './widget-builders';

const TIMESTAMP = '2027-01-04T09:00:00.000Z';

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return createDeterministicId('test', String(idCount));
}

/** 7 s on, 3 s off, 6 reps, 3 sets with 180 s between them: sets start at 0, 237 and 474 s. */
export function buildExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    id: createTestId(),
    kind: 'strength',
    leftGripId: null,
    rightGripId: null,
    hangSec: 7,
    restSec: 3,
    reps: 6,
    sets: 3,
    setRestSec: 180,
    addedKg: 0,
    note: '',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: createTestId(),
    week: 1,
    title: 'Repeaters',
    exercises: [buildExercise()],
    ...overrides,
  };
}

/** The default `boardId` is the built-in Beastmaker 1000. */
export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: createTestId(),
    updatedAt: TIMESTAMP,
    deleted: false,
    name: 'Winter strength',
    boardId: createDeterministicId('board', 'beastmaker-1000'),
    weeks: 1,
    sessionsPerWeek: 1,
    level: null,
    goal: null,
    source: 'own',
    sessions: [buildSession()],
    archivedSessions: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildGrip(overrides: Partial<Grip> = {}): Grip {
  return {
    id: createTestId(),
    number: 1,
    side: 'center',
    type: 'edge',
    depthMm: 20,
    fingerCount: 4,
    handCount: 2,
    x: 0.5,
    y: 0.5,
    ...overrides,
  };
}

/** Logs `exercise` on a 20 mm edge with both hands, every rep done as planned. */
export function buildWorkoutExercise(exercise: Exercise = buildExercise()): WorkoutExercise {
  const grip = { number: 10, type: 'edge', depthMm: 20, fingerCount: 4 } as const;
  return {
    exercise,
    leftGrip: grip,
    rightGrip: grip,
    sets: Array.from({ length: exercise.sets }, (_, setIndex) => ({
      setIndex,
      hand: 'both',
      repsPlanned: exercise.reps,
      repsDone: exercise.reps,
      addedKg: exercise.addedKg,
      hangTimeSec: exercise.reps * exercise.hangSec,
    })),
  };
}

export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  const exercises = overrides.exercises ?? [buildWorkoutExercise()];
  const sets = exercises.flatMap((exercise) => exercise.sets);
  const date = overrides.date ?? '2027-01-04';
  return {
    id: createTestId(),
    updatedAt: TIMESTAMP,
    deleted: false,
    planId: null,
    sessionId: null,
    title: 'Repeaters',
    boardId: null,
    boardName: null,
    startedAt: `${date}T09:00:00.000Z`,
    date,
    durationSec: 531,
    repsDone: sets.reduce((sum, set) => sum + set.repsDone, 0),
    repsPlanned: sets.reduce((sum, set) => sum + set.repsPlanned, 0),
    effort: 3,
    note: '',
    bodyWeightKg: 70,
    isDeload: false,
    exercises,
    ...overrides,
  };
}
