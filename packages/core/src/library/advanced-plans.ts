import { CAUTIONS } from './cautions';
import { ANAEROBIC_CAPACITY, HEAVY_INTERVALS, SUBMAXIMAL_HANGS } from './endurance-exercises';
import type { LibraryPlan } from './library-entry';
import {
  LOCK_OFFS,
  MINIMUM_EDGE_HANGS,
  ONE_ARM_HANGS,
  RECRUITMENT_PULLS,
  SEVEN_FIFTY_THREE,
  SHORT_MAX_HANGS,
  SMALL_EDGE_DENSITY_HANGS,
  WEIGHTED_MAX_HANGS,
} from './strength-exercises';
import {
  createRampedSession,
  createRepeatedBlock,
  createTwoPositionBlock,
} from './training-blocks';

const ADVANCED_PLAN = { type: 'plan', level: 'advanced', caution: CAUTIONS.advanced } as const;

export const ADVANCED_PLANS: readonly LibraryPlan[] = [
  {
    ...ADVANCED_PLAN,
    id: 'boulder-peak',
    name: 'Boulder peak',
    goal: 'maxStrength',
    purpose:
      'Hangs get shorter and heavier through the first month. The second turns that strength into small-edge power, and ends with a taper.',
    basedOn: 'Eva López’s MaxHangs at the short end of her range, with lighter fourth weeks.',
    deloadWeeks: [4, 8],
    blocks: [
      createTwoPositionBlock(4, 'Heavy hangs', {
        ...WEIGHTED_MAX_HANGS,
        byWeek: { hangSec: [10, 8, 7, 7], sets: [4, 5, 5, 3], loadPercent: [85, 88, 91, 85] },
      }),
      {
        weekCount: 4,
        sessions: [
          createRampedSession('Minimum edge', {
            ...MINIMUM_EDGE_HANGS,
            byWeek: { sets: [3, 4, 5, 3] },
          }),
          createRampedSession('Five-second hangs', {
            ...SHORT_MAX_HANGS,
            byWeek: { sets: [4, 5, 5, 3], loadPercent: [93, 95, 97, 93] },
          }),
        ],
      },
    ],
  },
  {
    ...ADVANCED_PLAN,
    id: 'one-arm-cycle',
    name: 'Towards one arm',
    goal: 'maxStrength',
    purpose:
      'For climbers whose two-handed hangs need an awkward pile of weight. Assisted one-arm hangs on one day, two hands and lock-offs on the other.',
    caution: CAUTIONS.oneArm,
    basedOn: 'Eric Hörst’s one-arm protocol, once a week instead of twice.',
    deloadWeeks: [4],
    blocks: [
      {
        weekCount: 6,
        sessions: [
          createRampedSession('One-arm hangs', {
            ...ONE_ARM_HANGS,
            byWeek: { sets: [3, 4, 5, 3, 5, 5], loadPercent: [85, 87, 90, 85, 92, 94] },
          }),
          createRampedSession(
            'Max hangs and lock-offs',
            { ...WEIGHTED_MAX_HANGS, byWeek: { sets: [3, 4, 4, 3, 4, 5] } },
            { ...LOCK_OFFS, byWeek: { sets: [2, 2, 3, 2, 3, 3] } },
          ),
        ],
      },
    ],
  },
  {
    ...ADVANCED_PLAN,
    id: 'recruitment-and-density',
    name: 'Recruitment and density',
    goal: 'maxStrength',
    purpose:
      'Two opposite efforts with no weights to carry: short all-out pulls with your feet on the floor, and long hangs to the limit of your form.',
    basedOn: 'Tyler Nelson’s recruitment pulls and density hangs, without the full crimp.',
    deloadWeeks: [5],
    blocks: [
      {
        weekCount: 5,
        sessions: [
          createRampedSession(
            'Recruitment pulls',
            { ...RECRUITMENT_PULLS, byWeek: { reps: [6, 8, 8, 10, 6] } },
            { ...RECRUITMENT_PULLS, gripPosition: 'openHand', byWeek: { reps: [6, 6, 8, 8, 6] } },
          ),
          createRampedSession(
            'Density hangs',
            { ...SMALL_EDGE_DENSITY_HANGS, byWeek: { sets: [2, 2, 3, 3, 2] } },
            {
              ...SMALL_EDGE_DENSITY_HANGS,
              gripPosition: 'openHand',
              byWeek: { sets: [1, 2, 2, 3, 1] },
            },
          ),
        ],
      },
    ],
  },
  {
    ...ADVANCED_PLAN,
    id: 'resistance-block',
    name: 'Resistance block',
    goal: 'powerEndurance',
    purpose:
      'A hard month for routes that never let up. Long sets of 10-second hangs, with enough rest between them to try properly each time.',
    basedOn:
      'The high-intensity protocol studied by Devise and colleagues (2022), at a lower load on a 20 mm edge.',
    deloadWeeks: [4],
    blocks: [
      createRepeatedBlock(
        4,
        2,
        createRampedSession('Heavy intervals', {
          ...HEAVY_INTERVALS,
          byWeek: { reps: [7, 8, 10, 7] },
        }),
      ),
    ],
  },
  {
    ...ADVANCED_PLAN,
    id: 'weighted-long-hangs',
    name: 'Weighted long hangs',
    goal: 'powerEndurance',
    purpose:
      'Half-minute hangs under load, for stronger forearms and for clips and rests on poor holds.',
    basedOn: 'Eva López’s SubHangs for advanced climbers, with lighter fourth weeks.',
    deloadWeeks: [4, 8],
    blocks: [
      createTwoPositionBlock(8, 'Long hangs', {
        ...SUBMAXIMAL_HANGS,
        byWeek: { sets: [3, 4, 5, 3, 4, 5, 5, 3], loadPercent: [62, 62, 62, 62, 66, 66, 68, 66] },
      }),
    ],
  },
  {
    ...ADVANCED_PLAN,
    id: 'project-preparation',
    name: 'Project preparation',
    goal: 'both',
    purpose:
      'Strength for the crux and stamina for the moves after it. Three days a week, so cut back your hard climbing while you do it.',
    basedOn:
      'Eric Hörst’s 7-53, Lattice Training’s anaerobic capacity workout and small-edge hangs.',
    deloadWeeks: [4, 8],
    blocks: [
      {
        weekCount: 8,
        sessions: [
          createRampedSession('7-53', {
            ...SEVEN_FIFTY_THREE,
            byWeek: {
              sets: [3, 3, 4, 2, 3, 4, 4, 2],
              loadPercent: [90, 92, 92, 90, 94, 94, 95, 92],
            },
          }),
          createRampedSession('Anaerobic capacity', {
            ...ANAEROBIC_CAPACITY,
            gripPosition: 'openHand',
            byWeek: { sets: [4, 5, 5, 3, 5, 6, 6, 4] },
          }),
          createRampedSession('Minimum edge', {
            ...MINIMUM_EDGE_HANGS,
            byWeek: { sets: [2, 3, 3, 2, 3, 3, 4, 2] },
          }),
        ],
      },
    ],
  },
];
