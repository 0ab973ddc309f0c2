import { describe, expect, it } from 'vitest';

import { buildGrip } from '../../test/builders';
import { generateSessions } from './generate-sessions';

const JUG = buildGrip({ number: 1, type: 'jug', depthMm: null });
const EDGE_45 = buildGrip({ number: 2, depthMm: 45 });
const EDGE_30 = buildGrip({ number: 3, depthMm: 30 });
const EDGE_20 = buildGrip({ number: 4, depthMm: 20 });
const EDGE_15 = buildGrip({ number: 5, depthMm: 15 });
const GRIPS = [JUG, EDGE_45, EDGE_30, EDGE_20, EDGE_15];

function generate(overrides = {}, grips = GRIPS) {
  const answers = { level: 'intermediate', goal: 'maxStrength', weeks: 4, daysPerWeek: 2 };
  return generateSessions({ ...answers, ...overrides }, grips);
}

function listWorkingExercises(sessions) {
  return sessions.flatMap((session) => session.exercises.filter(({ isWarmUp }) => !isWarmUp));
}

function generateFirstWork(overrides, grips) {
  return listWorkingExercises(generate(overrides, grips))[0];
}

describe('generateSessions', () => {
  it('acceptance 4: intermediate power endurance has 18 sessions and a lighter week 4', () => {
    const sessions = generate({ goal: 'powerEndurance', weeks: 6, daysPerWeek: 3 });
    const hangsPerSession = listWorkingExercises(sessions).map(({ sets, reps }) => sets * reps);
    expect(hangsPerSession).toEqual([30, 30, 36, 25, 36, 36].flatMap((n) => [n, n, n]));
  });

  it('starts each week with strength when the goal is both', () => {
    const exercises = listWorkingExercises(generate({ goal: 'both', daysPerWeek: 3 }));
    expect(exercises.slice(0, 4).map(({ kind }) => kind)).toEqual([
      'strength',
      'powerEndurance',
      'strength',
      'strength',
    ]);
  });

  it('varies the grip position between the sessions of a week', () => {
    const exercises = listWorkingExercises(generate({ daysPerWeek: 3 })).slice(0, 3);
    expect(exercises.map(({ gripPosition }) => gripPosition)).toEqual([
      'halfCrimp',
      'openHand',
      'halfCrimp',
    ]);
  });

  it.each([
    ['beginner', EDGE_30],
    ['intermediate', EDGE_20],
    ['advanced', EDGE_15],
  ])('selects the target edge for %s strength', (level, expectedGrip) => {
    expect(generateFirstWork({ level }).leftGripId).toBe(expectedGrip.id);
  });

  it('puts the fourth session of a week on the deepest edge', () => {
    const exercises = listWorkingExercises(generate({ daysPerWeek: 4 }));
    expect(exercises[3].leftGripId).toBe(EDGE_45.id);
  });

  it('opens a session on the jug', () => {
    expect(generate()[0].exercises[0]).toMatchObject({ isWarmUp: true, leftGripId: JUG.id });
  });

  it('tells a beginner how to take weight off in every exercise', () => {
    const exercises = generate({ level: 'beginner', goal: 'both' }).flatMap((s) => s.exercises);
    for (const { note } of exercises) expect(note).toMatch(/take weight off/i);
  });

  it('keeps the feet of a beginner down on an edge under 30 mm', () => {
    expect(generateFirstWork({ level: 'beginner' }, [JUG, EDGE_20])).toMatchObject({
      leftGripId: EDGE_20.id,
      isFeetDown: true,
    });
  });

  it('gives a beginner the jug when every edge is under 20 mm', () => {
    expect(generateFirstWork({ level: 'beginner' }, [JUG, EDGE_15]).leftGripId).toBe(JUG.id);
  });

  it('prescribes an open hand on a jug', () => {
    const answers = { level: 'beginner', goal: 'powerEndurance' };
    expect(generateFirstWork(answers, [JUG]).gripPosition).toBe('openHand');
  });

  it('prefers a much deeper edge to a much smaller one', () => {
    const grips = [EDGE_45, buildGrip({ depthMm: 10 })];
    expect(generateFirstWork({}, grips).leftGripId).toBe(EDGE_45.id);
  });

  it.each([
    ['no grips', []],
    ['no known depth', [JUG, buildGrip({ depthMm: null })]],
    ['only a one-finger pocket', [buildGrip({ type: 'pocket', fingerCount: 1 })]],
    ['only a pocket of unknown width', [buildGrip({ type: 'pocket', fingerCount: null })]],
  ])('leaves the grip ids null on a board with %s', (_, grips) => {
    expect(generateFirstWork({}, grips)).toMatchObject({ leftGripId: null, rightGripId: null });
  });

  it('prescribes alternating no-hangs on a grip for one hand', () => {
    const grip = buildGrip({ handCount: 1 });
    expect(generateFirstWork({}, [grip])).toMatchObject({
      leftGripId: grip.id,
      movement: 'lift',
      handMode: 'alternating',
    });
  });

  it('puts each hand on its side of a pair', () => {
    const left = buildGrip({ side: 'left', handCount: 1 });
    const right = buildGrip({ side: 'right', handCount: 1 });
    expect(generateFirstWork({}, [right, left])).toMatchObject({
      leftGripId: left.id,
      rightGripId: right.id,
    });
  });

  it('rejects a week count that the generator does not offer', () => {
    expect(() => generate({ weeks: 5 })).toThrow('weeks must be one of 4, 6, 8, received 5');
  });
});
