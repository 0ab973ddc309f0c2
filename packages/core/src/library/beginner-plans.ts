import { CAUTIONS } from './cautions';
import {
  BEGINNER_REPEATERS,
  BEGINNER_SUBMAXIMAL_HANGS,
  SUPPORTED_MINUTES,
} from './endurance-exercises';
import type { LibraryPlan, ProgressiveExercise, TrainingBlock } from './library-entry';
import {
  BEGINNER_DENSITY_HANGS,
  BEGINNER_MAX_HANGS,
  INTRODUCTORY_HANGS,
  LIGHT_NO_HANGS,
  PULL_UPS,
  SUPPORTED_HANGS,
} from './strength-exercises';
import { createRepeatedBlock } from './training-blocks';

const BEGINNER_PLAN = { type: 'plan', level: 'beginner', caution: CAUTIONS.beginner } as const;

function createTwiceWeeklyBlock(
  weekCount: number,
  title: string,
  exercises: ProgressiveExercise[],
): TrainingBlock {
  return createRepeatedBlock(weekCount, 2, { title, warmUp: 'basic', exercises });
}

export const BEGINNER_PLANS: readonly LibraryPlan[] = [
  {
    ...BEGINNER_PLAN,
    id: 'first-steps',
    name: 'First steps',
    goal: 'maxStrength',
    purpose:
      'Learn to hang well. Two weeks with your toes on the floor teach the position, then you move to short open-hand hangs on a large edge.',
    basedOn: 'REI’s introduction to hangboarding, with fewer sets and a supported start.',
    deloadWeeks: [],
    blocks: [
      createTwiceWeeklyBlock(2, 'Supported hangs', [
        { ...SUPPORTED_HANGS, byWeek: { sets: [2, 3] } },
      ]),
      createTwiceWeeklyBlock(2, 'First hangs', [
        { ...INTRODUCTORY_HANGS, byWeek: { sets: [2, 3], hangSec: [8, 10] } },
      ]),
    ],
  },
  {
    ...BEGINNER_PLAN,
    id: 'feet-on-the-floor',
    name: 'Feet on the floor',
    goal: 'maxStrength',
    caution: CAUTIONS.light,
    purpose:
      'Short, gentle sessions that get your fingers used to regular loading and leave you fresh for climbing. After the warm-up you never leave the ground.',
    basedOn:
      'Emil Abrahamsson’s no-hang routine, three times a week instead of twice a day, and without the two-finger grips.',
    deloadWeeks: [],
    blocks: [
      createRepeatedBlock(4, 3, {
        title: 'Light no-hangs',
        warmUp: 'basic',
        exercises: [
          { ...LIGHT_NO_HANGS, gripPosition: 'openHand', byWeek: { reps: [3, 4, 4, 4] } },
          { ...LIGHT_NO_HANGS, byWeek: { reps: [2, 2, 3, 4] } },
          { ...LIGHT_NO_HANGS, gripPosition: 'threeFingerDrag', byWeek: { reps: [1, 2, 2, 3] } },
        ],
      }),
    ],
  },
  {
    ...BEGINNER_PLAN,
    id: 'strength-foundation',
    name: 'Strength foundation',
    goal: 'maxStrength',
    purpose:
      'A few good hangs twice a week, always well short of failure. Two weeks off in the middle give your tendons time to catch up with your muscles.',
    basedOn: 'Eva López’s sample plan for beginners, on a large edge throughout.',
    deloadWeeks: [],
    blocks: [
      createTwiceWeeklyBlock(4, 'Open-hand hangs', [
        { ...BEGINNER_MAX_HANGS, byWeek: { sets: [2, 3, 4, 4] } },
      ]),
      { weekCount: 2, sessions: [] },
      createTwiceWeeklyBlock(4, 'Half-crimp hangs', [
        { ...BEGINNER_MAX_HANGS, gripPosition: 'halfCrimp', byWeek: { sets: [3, 4, 4, 5] } },
      ]),
    ],
  },
  {
    ...BEGINNER_PLAN,
    id: 'long-and-steady',
    name: 'Long and steady',
    goal: 'maxStrength',
    purpose:
      'Long hangs at a modest load, in two grip positions. The time grows from 20 to 30 seconds while the weight stays low.',
    basedOn: 'Tyler Nelson’s density hangs, on a larger edge and stopping short of failure.',
    deloadWeeks: [4],
    blocks: [
      createTwiceWeeklyBlock(6, 'Density hangs', [
        {
          ...BEGINNER_DENSITY_HANGS,
          byWeek: { hangSec: [20, 22, 25, 20, 27, 30] },
        },
        {
          ...BEGINNER_DENSITY_HANGS,
          gripPosition: 'halfCrimp',
          byWeek: { hangSec: [20, 22, 25, 20, 27, 30], sets: [1, 2, 2, 1, 2, 2] },
        },
      ]),
    ],
  },
  {
    ...BEGINNER_PLAN,
    id: 'first-repeaters',
    name: 'First repeaters',
    goal: 'powerEndurance',
    purpose:
      'Hang, shake out, hang again: the rhythm of a route. Plenty of assistance keeps it about stamina instead of strain.',
    basedOn: 'Mark and Mike Anderson’s beginner routine, on two grip positions instead of many.',
    deloadWeeks: [4],
    blocks: [
      createTwiceWeeklyBlock(4, 'Repeaters 10/5', [
        { ...BEGINNER_REPEATERS, byWeek: { sets: [2, 3, 3, 2] } },
        { ...BEGINNER_REPEATERS, gripPosition: 'halfCrimp', byWeek: { sets: [1, 1, 2, 1] } },
      ]),
    ],
  },
  {
    ...BEGINNER_PLAN,
    id: 'beat-the-pump',
    name: 'Beat the pump',
    goal: 'powerEndurance',
    purpose:
      'For climbers who can do the moves but run out before the top. One day of long assisted hangs, and one of easy minutes with your feet up.',
    basedOn: 'Eva López’s SubHangs for beginners, and a shortened Zlagboard 60/60 workout.',
    deloadWeeks: [4, 8],
    blocks: [
      {
        weekCount: 8,
        sessions: [
          {
            title: 'Long hangs',
            warmUp: 'basic',
            exercises: [
              {
                ...BEGINNER_SUBMAXIMAL_HANGS,
                byWeek: {
                  sets: [2, 3, 4, 3, 3, 4, 4, 3],
                  hangSec: [20, 20, 20, 20, 25, 25, 30, 25],
                },
              },
            ],
          },
          {
            title: 'Easy minutes',
            warmUp: 'basic',
            exercises: [{ ...SUPPORTED_MINUTES, byWeek: { sets: [4, 5, 6, 4, 6, 7, 8, 5] } }],
          },
        ],
      },
    ],
  },
  {
    ...BEGINNER_PLAN,
    id: 'all-round-base',
    name: 'All-round base',
    goal: 'both',
    purpose:
      'A little of everything: one day of finger and pulling strength and one of repeaters, with a lighter week every month.',
    basedOn: 'Eva López’s beginner hangs and the Andersons’ beginner repeaters, combined.',
    deloadWeeks: [4, 8],
    blocks: [
      {
        weekCount: 8,
        sessions: [
          {
            title: 'Hangs and pull-ups',
            warmUp: 'basic',
            exercises: [
              { ...BEGINNER_MAX_HANGS, byWeek: { sets: [2, 3, 4, 3, 4, 4, 5, 3] } },
              { ...PULL_UPS, byWeek: { reps: [3, 3, 4, 3, 4, 5, 5, 4] } },
            ],
          },
          {
            title: 'Repeaters 10/5',
            warmUp: 'basic',
            exercises: [{ ...BEGINNER_REPEATERS, byWeek: { sets: [3, 3, 4, 2, 4, 5, 5, 3] } }],
          },
        ],
      },
    ],
  },
];
