import { describe, expect, it } from 'vitest';

import { buildExercise, buildPlan, buildSession } from '../../test/builders';
import { type Plan, planSchema } from './plan';

function listMessages(overrides: Partial<Plan>) {
  return planSchema.safeParse(buildPlan(overrides)).error?.issues.map(({ message }) => message);
}

function buildSessions(count: number) {
  return Array.from({ length: count }, () => buildSession());
}

describe('planSchema', () => {
  it('accepts 14 sessions in a week', () => {
    expect(listMessages({ sessions: buildSessions(14) })).toBeUndefined();
  });

  it('rejects 15 sessions in a week', () => {
    expect(listMessages({ sessions: buildSessions(15) })).toEqual([
      'A week can have at most 14 sessions',
    ]);
  });

  it('rejects a session after the last week', () => {
    expect(listMessages({ weeks: 2, sessions: [buildSession({ week: 3 })] })).toEqual([
      'A session is in week 3, but the plan ends with week 2',
    ]);
  });

  it('rejects sessions that are not ordered by week', () => {
    const sessions = [buildSession({ week: 2 }), buildSession({ week: 1 })];
    expect(listMessages({ weeks: 2, sessions })).toEqual([
      'Sessions must be in the order of their weeks',
    ]);
  });

  it('rejects an exercise id that two sessions share', () => {
    const exercises = [buildExercise()];
    const sessions = [buildSession({ exercises }), buildSession({ exercises })];
    expect(listMessages({ sessions })).toEqual(['Sessions and exercises must have unique ids']);
  });

  it('accepts an archived session after the last week', () => {
    expect(listMessages({ archivedSessions: [buildSession({ week: 9 })] })).toBeUndefined();
  });
});
