import { calculateVolumeSec, generateSessions } from '@hangboard/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { BUILT_IN_BOARDS, listSafetyViolations } from './grip-safety';

const ALL_ANSWERS = ['beginner', 'intermediate', 'advanced'].flatMap((level) =>
  ['maxStrength', 'powerEndurance', 'both'].flatMap((goal) =>
    [4, 6, 8].flatMap((weeks) =>
      [2, 3, 4].map((daysPerWeek) => ({ level, goal, weeks, daysPerWeek })),
    ),
  ),
);

// hangSec/restSec x reps x sets, for weeks 1 to 8.
const MAX_HANGS = ['10/50x5x4', '10/50x5x4', '10/50x5x4', '10/50x5x3'];
const BASE_HANGS = ['7/3x6x3', '7/3x6x3', '7/3x6x3', '7/3x6x2'];
const BEGINNER_REPEATERS = ['7/3x6x5', '7/3x6x5', '7/3x6x5', '7/3x5x4'];
const REPEATERS = [
  ...['7/3x6x5', '7/3x6x5', '7/3x6x6', '7/3x5x5'],
  ...['7/3x6x6', '7/3x6x6', '7/3x6x6', '7/3x5x5'],
];
const EXPECTED_TIMINGS = {
  beginner: {
    strength: [...BASE_HANGS, ...BASE_HANGS],
    powerEndurance: [...BEGINNER_REPEATERS, ...BEGINNER_REPEATERS],
  },
  intermediate: { strength: [...MAX_HANGS, ...MAX_HANGS], powerEndurance: REPEATERS },
  advanced: { strength: [...MAX_HANGS, ...MAX_HANGS], powerEndurance: REPEATERS },
};

function formatTiming({ hangSec, restSec, reps, sets }) {
  return `${hangSec}/${restSec}x${reps}x${sets}`;
}

function calculateWeekVolumeSec(sessions, week) {
  const weekSessions = sessions.filter((session) => session.week === week);
  return calculateVolumeSec(weekSessions.flatMap((session) => session.exercises));
}

function hasOnlyWork(sessions, isExpected) {
  return sessions.every(({ week, exercises }) =>
    exercises.every((exercise) => exercise.isWarmUp || isExpected(exercise, week)),
  );
}

describe.each(BUILT_IN_BOARDS)('every generated plan on $slug', (board) => {
  let plans = [];

  beforeAll(() => {
    plans = ALL_ANSWERS.map((answers) => ({
      answers,
      sessions: generateSessions(answers, board.grips),
    }));
  });

  afterAll(() => {
    plans = [];
  });

  function listFailingAnswers(isValid) {
    return plans.filter((plan) => !isValid(plan)).map((plan) => plan.answers);
  }

  it('has one session for each day of each week', () => {
    const failingAnswers = listFailingAnswers(
      ({ answers, sessions }) => sessions.length === answers.weeks * answers.daysPerWeek,
    );
    expect(failingAnswers).toEqual([]);
  });

  it('opens each session with a warm-up and ends it with working sets', () => {
    const failingAnswers = listFailingAnswers(({ sessions }) =>
      sessions.every(({ exercises }) => exercises[0].isWarmUp && !exercises.at(-1).isWarmUp),
    );
    expect(failingAnswers).toEqual([]);
  });

  it('has the timing of its level and week', () => {
    const failingAnswers = listFailingAnswers(({ answers, sessions }) =>
      hasOnlyWork(
        sessions,
        (exercise, week) =>
          exercise.setRestSec === 180 &&
          formatTiming(exercise) === EXPECTED_TIMINGS[answers.level][exercise.kind][week - 1],
      ),
    );
    expect(failingAnswers).toEqual([]);
  });

  it('adds 5 kg only for advanced climbers from week 2', () => {
    const failingAnswers = listFailingAnswers(({ answers, sessions }) =>
      hasOnlyWork(
        sessions,
        ({ addedKg }, week) => addedKg === (answers.level === 'advanced' && week >= 2 ? 5 : 0),
      ),
    );
    expect(failingAnswers).toEqual([]);
  });

  it('has 65-75 % of the previous hang time in weeks 4 and 8', () => {
    const failingAnswers = listFailingAnswers(({ answers, sessions }) =>
      [4, 8]
        .filter((week) => week <= answers.weeks)
        .map((w) => calculateWeekVolumeSec(sessions, w) / calculateWeekVolumeSec(sessions, w - 1))
        .every((ratio) => ratio >= 0.65 && ratio <= 0.75),
    );
    expect(failingAnswers).toEqual([]);
  });

  it('uses only safe grips of the board', () => {
    const violations = plans.flatMap(({ answers, sessions }) =>
      sessions
        .flatMap((session) => session.exercises)
        .flatMap((exercise) => listSafetyViolations(exercise, board, answers.level)),
    );
    expect([...new Set(violations)]).toEqual([]);
  });
});
