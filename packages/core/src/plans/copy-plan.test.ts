import { describe, expect, it } from 'vitest';

import { buildPlan, buildSession, createTestId } from '../../test/builders';
import { copyPlan, createUniqueName } from './copy-plan';
import type { PlanDraft } from './plan';

function listIds({ id, sessions }: PlanDraft) {
  return [
    id,
    ...sessions.flatMap((session) => [session, ...session.exercises].map(({ id }) => id)),
  ];
}

describe('copyPlan', () => {
  it('shares no id with the original', () => {
    const plan = buildPlan();
    expect(new Set([...listIds(plan), ...listIds(copyPlan(plan, createTestId))]).size).toBe(6);
  });

  it('keeps the content of sessions and exercises', () => {
    expect(copyPlan(buildPlan(), createTestId).sessions).toMatchObject([
      { title: 'Repeaters', week: 1, exercises: [{ hangSec: 7, reps: 6, sets: 3 }] },
    ]);
  });

  it('omits archived sessions', () => {
    const plan = buildPlan({ archivedSessions: [buildSession()] });
    expect(copyPlan(plan, createTestId).archivedSessions).toEqual([]);
  });
});

describe('createUniqueName', () => {
  it('keeps an unused name', () => {
    expect(createUniqueName('Base', ['Peak'])).toBe('Base');
  });

  it('replaces the number of a copy with the next unused one', () => {
    expect(createUniqueName('Base (2)', ['Base', 'Base (2)'])).toBe('Base (3)');
  });

  it('truncates to 60 characters without splitting an emoji', () => {
    const name = `${'a'.repeat(55)}🧗end`;
    expect(createUniqueName(name, [name])).toBe(`${'a'.repeat(55)} (2)`);
  });
});
