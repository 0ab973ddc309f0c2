import { describe, expect, it } from 'vitest';

import { buildPlan, buildSession, createTestId } from '../../test/builders';
import type { PlanDraft } from '../plans';
import {
  addSession,
  archiveRemovedSessions,
  duplicateSession,
  moveSession,
  removeSession,
} from './session-edits';

const first = buildSession({ title: 'A' });
const second = buildSession({ title: 'B' });
const third = buildSession({ title: 'C', week: 2 });
const plan = buildPlan({ weeks: 2, sessionsPerWeek: 2, sessions: [first, second, third] });

function listTitles({ sessions }: PlanDraft) {
  return sessions.map(({ title }) => title);
}

describe('session edits', () => {
  it('adds a session at the end of its week', () => {
    expect(listTitles(addSession(plan, 1, createTestId()))).toEqual(['A', 'B', 'Session 3', 'C']);
  });

  it('sets sessionsPerWeek to the count of the fullest week', () => {
    expect(removeSession(plan, first.id).sessionsPerWeek).toBe(1);
  });

  it('inserts a duplicate after its original', () => {
    expect(listTitles(duplicateSession(plan, first.id, createTestId))).toEqual([
      'A',
      'A',
      'B',
      'C',
    ]);
  });

  it('moves a session within its week', () => {
    expect(listTitles(moveSession(plan, second.id, -1))).toEqual(['B', 'A', 'C']);
  });

  it('does not move a session into another week', () => {
    expect(moveSession(plan, second.id, 1)).toBe(plan);
  });
});

describe('archiveRemovedSessions', () => {
  it('archives a stored session that the draft lacks', () => {
    const draft = removeSession(plan, first.id);
    expect(archiveRemovedSessions(draft, plan).archivedSessions).toEqual([first]);
  });

  it('keeps each earlier archived session once', () => {
    const archivedSessions = [buildSession()];
    const storedPlan = { ...plan, archivedSessions };
    expect(archiveRemovedSessions(storedPlan, storedPlan)).toMatchObject({ archivedSessions });
  });

  it('takes a restored session out of the archive', () => {
    const storedPlan = { ...plan, sessions: [second, third], archivedSessions: [first] };
    expect(archiveRemovedSessions(plan, storedPlan).archivedSessions).toEqual([]);
  });
});
