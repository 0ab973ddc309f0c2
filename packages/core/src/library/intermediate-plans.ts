import { CAUTIONS } from './cautions';
import {
  AEROBIC_CAPACITY,
  AEROBIC_POWER,
  ANAEROBIC_CAPACITY,
  INTERMITTENT_HANGS,
  REPEATERS,
} from './endurance-exercises';
import type { LibraryPlan, TrainingBlock } from './library-entry';
import {
  createLadder,
  EDGE_LIFTS,
  PULL_UPS,
  repeatExercises,
  SEVEN_FIFTY_THREE,
  SMALL_EDGE_HANGS,
  WEIGHTED_MAX_HANGS,
} from './strength-exercises';
import {
  createRampedSession,
  createRepeatedBlock,
  createTwoPositionBlock,
} from './training-blocks';

const INTERMEDIATE_PLAN = { type: 'plan', level: 'intermediate' } as const;

function createLadderWeek(stepsSec: number[], ladderCount: number): TrainingBlock {
  const halfCrimpLadders = repeatExercises(createLadder(stepsSec), ladderCount);
  const openHandLadder = createLadder(stepsSec, { gripPosition: 'openHand' });
  const title = `Ladders ${stepsSec.join('-')}`;
  return {
    weekCount: 1,
    sessions: [
      createRampedSession(`${title}, half crimp`, ...halfCrimpLadders),
      createRampedSession(`${title}, open hand`, ...repeatExercises(openHandLadder, ladderCount)),
    ],
  };
}

export const INTERMEDIATE_PLANS: readonly LibraryPlan[] = [
  {
    ...INTERMEDIATE_PLAN,
    id: 'max-hangs',
    name: 'Max hangs',
    goal: 'maxStrength',
    purpose:
      'The classic route to stronger fingers. Four weeks of weighted hangs on a comfortable edge, then four at body weight on a small one.',
    caution: CAUTIONS.heavy,
    basedOn:
      'Eva López’s MaxHangs, with lighter fourth weeks and a starting load taken from your max test.',
    deloadWeeks: [4, 8],
    blocks: [
      createRepeatedBlock(
        4,
        2,
        createRampedSession('Weighted max hangs', {
          ...WEIGHTED_MAX_HANGS,
          byWeek: { sets: [3, 4, 5, 3] },
        }),
      ),
      createRepeatedBlock(
        4,
        2,
        createRampedSession('Small-edge hangs', {
          ...SMALL_EDGE_HANGS,
          byWeek: { sets: [3, 4, 5, 3] },
        }),
      ),
    ],
  },
  {
    ...INTERMEDIATE_PLAN,
    id: 'seven-fifty-three-cycle',
    name: '7-53 cycle',
    goal: 'maxStrength',
    purpose:
      'Heavy hangs on the minute, in sets of three. It builds strength that you can repeat, one grip position on each day.',
    caution: CAUTIONS.heavy,
    basedOn: 'Eric Hörst’s 7-53 protocol, starting just below its published load.',
    deloadWeeks: [4],
    blocks: [
      createTwoPositionBlock(6, '7-53', {
        ...SEVEN_FIFTY_THREE,
        byWeek: { sets: [2, 3, 3, 2, 4, 4], loadPercent: [88, 90, 92, 88, 92, 94] },
      }),
    ],
  },
  {
    ...INTERMEDIATE_PLAN,
    id: 'ladder-cycle',
    name: '3-6-9 ladders',
    goal: 'maxStrength',
    purpose:
      'Get stronger without chasing weight. The load stays the same for the whole month while the number of ladders grows.',
    caution: CAUTIONS.intermediate,
    basedOn: 'Steve Bechtel’s 3-6-9 ladders, one grip position a day and without the full crimp.',
    deloadWeeks: [],
    blocks: [
      createLadderWeek([3, 6, 9], 3),
      createLadderWeek([3, 6, 9], 4),
      createLadderWeek([3, 6, 9], 5),
      createLadderWeek([3, 6, 9, 12], 3),
    ],
  },
  {
    ...INTERMEDIATE_PLAN,
    id: 'edge-lift-cycle',
    name: 'Edge lifts',
    goal: 'maxStrength',
    purpose:
      'Finger strength with nothing overhead: lift a weight from the floor by an edge, one hand at a time. You need a portable edge and some weights.',
    caution: CAUTIONS.intermediate,
    basedOn: 'The sets and rests of Eva López’s MaxHangs, applied to one-handed lifts.',
    deloadWeeks: [4],
    blocks: [
      createRepeatedBlock(6, 2, {
        title: 'Edge lifts',
        warmUp: 'lift',
        exercises: [
          {
            ...EDGE_LIFTS,
            byWeek: { sets: [3, 4, 5, 3, 5, 5], loadPercent: [80, 82, 84, 80, 86, 88] },
          },
        ],
      }),
    ],
  },
  {
    ...INTERMEDIATE_PLAN,
    id: 'repeater-cycle',
    name: 'Repeater cycle',
    goal: 'powerEndurance',
    purpose:
      'Seven seconds on, three off, for a minute at a time. Sets rise first and then the load, for long boulders and sustained cruxes.',
    caution: CAUTIONS.intermediate,
    basedOn: 'The 7/3 repeaters that Beastmaker made popular, at 60 to 70 % of your maximum.',
    deloadWeeks: [4],
    blocks: [
      createTwoPositionBlock(6, 'Repeaters', {
        ...REPEATERS,
        byWeek: { sets: [4, 5, 6, 4, 6, 6], loadPercent: [60, 62, 64, 60, 67, 70] },
      }),
    ],
  },
  {
    ...INTERMEDIATE_PLAN,
    id: 'intermittent-hang-cycle',
    name: 'Intermittent hangs',
    goal: 'powerEndurance',
    purpose:
      'Short sessions with short rests that teach your forearms to recover between holds. Best after a strength plan.',
    caution: CAUTIONS.intermediate,
    basedOn: 'Eva López’s IntHangs, on a 20 mm edge and with lighter fourth weeks.',
    deloadWeeks: [4, 8],
    blocks: [
      createRepeatedBlock(
        8,
        2,
        createRampedSession('Intermittent hangs', {
          ...INTERMITTENT_HANGS,
          byWeek: { sets: [3, 4, 5, 3, 3, 4, 5, 3], reps: [4, 4, 4, 4, 5, 5, 5, 5] },
        }),
      ),
    ],
  },
  {
    ...INTERMEDIATE_PLAN,
    id: 'route-season',
    name: 'Route season',
    goal: 'powerEndurance',
    purpose:
      'Two months to a sport trip. The first builds a base with one hard and one easy day, and the second teaches you to hold on through a deep pump.',
    caution: CAUTIONS.intermediate,
    basedOn: 'Lattice Training’s three energy-system workouts, arranged into a plan.',
    deloadWeeks: [4, 8],
    blocks: [
      {
        weekCount: 4,
        sessions: [
          createRampedSession('Anaerobic capacity', {
            ...ANAEROBIC_CAPACITY,
            byWeek: { sets: [4, 5, 6, 4] },
          }),
          {
            title: 'Aerobic capacity',
            warmUp: 'basic',
            exercises: [{ ...AEROBIC_CAPACITY, byWeek: { sets: [3, 4, 5, 3] } }],
          },
        ],
      },
      createRepeatedBlock(
        4,
        2,
        createRampedSession('Aerobic power', { ...AEROBIC_POWER, byWeek: { sets: [4, 5, 6, 3] } }),
      ),
    ],
  },
  {
    ...INTERMEDIATE_PLAN,
    id: 'winter-training',
    name: 'Winter training',
    goal: 'both',
    purpose:
      'A full off-season in three months: strength first, then strength and endurance side by side, then endurance on top of a little strength.',
    caution: CAUTIONS.heavy,
    basedOn: 'Eva López’s order of MaxHangs before IntHangs, with 7/3 repeaters to finish.',
    deloadWeeks: [4, 8, 12],
    blocks: [
      createRepeatedBlock(
        4,
        2,
        createRampedSession(
          'Max hangs and pull-ups',
          { ...WEIGHTED_MAX_HANGS, byWeek: { sets: [3, 4, 5, 3], loadPercent: [80, 82, 85, 80] } },
          { ...PULL_UPS, byWeek: { sets: [3, 3, 4, 2] } },
        ),
      ),
      {
        weekCount: 4,
        sessions: [
          createRampedSession('Max hangs', {
            ...WEIGHTED_MAX_HANGS,
            byWeek: { sets: [4, 5, 5, 3], loadPercent: [85, 86, 88, 85] },
          }),
          createRampedSession('Intermittent hangs', {
            ...INTERMITTENT_HANGS,
            byWeek: { sets: [3, 4, 5, 3] },
          }),
        ],
      },
      createRepeatedBlock(
        4,
        2,
        createRampedSession(
          'Max hangs and repeaters',
          { ...WEIGHTED_MAX_HANGS, sets: 2 },
          { ...REPEATERS, byWeek: { sets: [3, 4, 5, 3] } },
        ),
      ),
    ],
  },
];
