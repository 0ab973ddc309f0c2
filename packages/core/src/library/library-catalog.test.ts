import { describe, expect, it } from 'vitest';

import { createTestId } from '../../test/builders';
import { calculateVolumeSec, planDraftSchema } from '../plans';
import { expandExercises, expandLibraryPlan } from './expand-entry';
import { filterLibrary } from './filter-library';
import { findLibraryEntry, LIBRARY_PLANS, LIBRARY_WORKOUTS } from './library-catalog';

const CONTEXT = {
  boardId: createTestId(),
  createdAt: '2027-01-04T09:00:00.000Z',
  createId: createTestId,
};
const PLANS = LIBRARY_PLANS.map((entry) => expandLibraryPlan(entry, CONTEXT));
const ENTRIES = [...LIBRARY_PLANS, ...LIBRARY_WORKOUTS];

function listWeeks(plan) {
  return Array.from({ length: plan.weeks }, (_, weekIndex) => {
    const sessions = plan.sessions.filter(({ week }) => week === weekIndex + 1);
    const exercises = sessions.flatMap((session) => session.exercises);
    return {
      isRecovery: sessions.every((session) => session.isDeload),
      volumeSec: calculateVolumeSec(exercises),
      prescription: describePrescription(exercises),
    };
  });
}

function describePrescription(exercises) {
  return JSON.stringify(exercises.map((exercise) => ({ ...exercise, id: '', note: '' })));
}

function listExercises(level) {
  return [
    ...PLANS.filter((plan) => plan.level === level).flatMap((plan) => plan.sessions),
    ...LIBRARY_WORKOUTS.filter((entry) => entry.level === level).map((entry) => ({
      exercises: expandExercises(entry),
    })),
  ].flatMap((session) => session.exercises);
}

describe('the library', () => {
  it('has at least 16 plans', () => {
    expect(LIBRARY_PLANS.length).toBeGreaterThanOrEqual(16);
  });

  it('has at least 30 workouts', () => {
    expect(LIBRARY_WORKOUTS.length).toBeGreaterThanOrEqual(30);
  });

  it.each(['id', 'name'])('gives every entry its own %s', (field) => {
    expect(new Set(ENTRIES.map((entry) => entry[field])).size).toBe(ENTRIES.length);
  });

  it('has no two entries with the same exercises', () => {
    const prescriptions = [
      ...PLANS.map((plan) => describePrescription(plan.sessions.flatMap((s) => s.exercises))),
      ...LIBRARY_WORKOUTS.map((entry) => describePrescription(expandExercises(entry))),
    ];
    expect(new Set(prescriptions).size).toBe(ENTRIES.length);
  });

  it('has one weekly value for each week of a block', () => {
    for (const { weekCount, sessions } of LIBRARY_PLANS.flatMap((plan) => plan.blocks)) {
      const exercises = sessions.flatMap((session) => session.exercises);
      for (const values of exercises.flatMap(({ byWeek }) => Object.values(byWeek ?? {}))) {
        expect(values).toHaveLength(weekCount);
      }
    }
  });

  it('never prescribes a full crimp', () => {
    const exercises = ['beginner', 'intermediate', 'advanced'].flatMap(listExercises);
    expect(exercises.filter(({ gripPosition }) => gripPosition === 'fullCrimp')).toEqual([]);
  });

  it('never asks a beginner for added weight, a max test or a hang to failure', () => {
    const exercises = listExercises('beginner');
    expect(exercises.filter((e) => e.addedKg > 0 || e.loadPercent || e.isToFailure)).toEqual([]);
  });

  it('tells a beginner how to take weight off in every exercise', () => {
    for (const { note } of listExercises('beginner')) expect(note).toMatch(/take weight off/i);
  });

  it('opens every workout that leaves the floor with a warm-up', () => {
    const coldWorkouts = LIBRARY_WORKOUTS.filter((entry) => !expandExercises(entry)[0].isWarmUp);
    const exercises = coldWorkouts.flatMap((entry) => entry.exercises);
    expect(exercises.filter(({ isFeetDown }) => !isFeetDown)).toEqual([]);
  });
});

describe.each(PLANS)('the plan $name', (plan) => {
  const weeks = listWeeks(plan);

  it('passes the plan schema', () => {
    expect(planDraftSchema.safeParse(plan).error).toBeUndefined();
  });

  it('opens every session with a warm-up', () => {
    expect(plan.sessions.filter((session) => !session.exercises[0].isWarmUp)).toEqual([]);
  });

  it('has at least three different weeks', () => {
    expect(new Set(weeks.map((week) => week.prescription)).size).toBeGreaterThanOrEqual(3);
  });

  it('has a recovery week after at most four training weeks', () => {
    const pattern = weeks.map(({ isRecovery }) => (isRecovery ? 'R' : 'T')).join('');
    expect(pattern).not.toContain('TTTTT');
  });

  it('has at most 80 % of the previous hang time in a recovery week', () => {
    const heavyRecoveryWeeks = weeks.filter(
      (week, index) => week.isRecovery && week.volumeSec > weeks[index - 1].volumeSec * 0.8,
    );
    expect(heavyRecoveryWeeks).toEqual([]);
  });
});

describe('expandLibraryPlan', () => {
  it('applies the weekly values of each block', () => {
    const plan = expandLibraryPlan(findLibraryEntry('strength-foundation'), CONTEXT);
    const setsByWeek = Object.fromEntries(
      plan.sessions.map(({ week, exercises }) => [week, exercises.at(-1).sets]),
    );
    expect(setsByWeek).toEqual({ 1: 2, 2: 3, 3: 4, 4: 4, 7: 3, 8: 4, 9: 4, 10: 5 });
  });
});

describe('filterLibrary', () => {
  it('combines level, goal and duration', () => {
    const filter = { type: 'plan', level: 'beginner', goal: 'powerEndurance', duration: 'short' };
    expect(filterLibrary(filter).map(({ id }) => id)).toEqual(['first-repeaters']);
  });

  it('classifies a workout by its minutes', () => {
    const entries = filterLibrary({ type: 'workout', level: 'advanced', duration: 'short' });
    expect(entries.map(({ id }) => id)).toEqual(['ramp-to-maximum']);
  });
});
