export type MedalTier = 'bronze' | 'silver' | 'gold';

type MedalRow = [
  code: string,
  threshold: number,
  tier: MedalTier,
  title: string,
  condition: string,
];

/** Keyed by metric. No metric has a deadline, so resting never costs a medal. */
const MEDAL_ROWS = {
  workoutCount: [
    ['firstWorkout', 1, 'bronze', 'First workout', 'Save your first workout'],
    ['workouts10', 10, 'bronze', '10 workouts', 'Save 10 workouts'],
    ['workouts25', 25, 'bronze', '25 workouts', 'Save 25 workouts'],
    ['workouts50', 50, 'silver', '50 workouts', 'Save 50 workouts'],
    ['workouts100', 100, 'gold', '100 workouts', 'Save 100 workouts'],
    ['workouts250', 250, 'gold', '250 workouts', 'Save 250 workouts'],
  ],
  hangMinuteCount: [
    ['hangMinutes10', 10, 'bronze', 'Hanging around', 'Hang for 10 minutes in total'],
    ['hangMinutes60', 60, 'silver', 'One hour up', 'Hang for an hour in total'],
    ['hangMinutes600', 600, 'gold', 'Ten hours up', 'Hang for 10 hours in total'],
  ],
  bestStreak: [
    ['streak7', 7, 'bronze', '7-day streak', 'Check in on 7 target days in a row'],
    ['streak30', 30, 'silver', '30-day streak', 'Check in on 30 target days in a row'],
    ['streak100', 100, 'gold', '100-day streak', 'Check in on 100 target days in a row'],
  ],
  trainingWeekCount: [
    ['weeks4', 4, 'bronze', 'Finding a rhythm', 'Train in 4 different weeks'],
    ['weeks12', 12, 'silver', 'A full season', 'Train in 12 different weeks'],
    ['weeks52', 52, 'gold', 'Year of the board', 'Train in 52 different weeks'],
  ],
  finishedPlanCount: [
    ['firstFinishedPlan', 1, 'bronze', 'Topped out', 'Finish a plan'],
    ['finishedPlans3', 3, 'silver', 'Multi-pitch', 'Finish 3 plans'],
    ['finishedPlans10', 10, 'gold', 'Big wall', 'Finish 10 plans'],
  ],
  recordCount: [
    ['firstRecord', 1, 'bronze', 'New best', 'Beat one of your records'],
    ['records10', 10, 'silver', 'On the up', 'Beat your records in 10 workouts'],
    ['records25', 25, 'gold', 'Steel fingers', 'Beat your records in 25 workouts'],
  ],
  testMonthCount: [
    ['firstTest', 1, 'bronze', 'Baseline', 'Take a max-hang test'],
    ['testMonths3', 3, 'silver', 'Keeping score', 'Test in 3 different months'],
    ['testMonths6', 6, 'gold', 'The long view', 'Test in 6 different months'],
  ],
  warmUpCount: [
    ['warmUps5', 5, 'bronze', 'Warm hands', 'Warm up in 5 workouts'],
    ['warmUps25', 25, 'silver', 'Never cold', 'Warm up in 25 workouts'],
    ['warmUps100', 100, 'gold', 'Happy pulleys', 'Warm up in 100 workouts'],
  ],
  deloadWeekCount: [
    ['firstDeloadWeek', 1, 'bronze', 'Easy does it', 'Complete a deload week'],
    ['deloadWeeks3', 3, 'silver', 'Shake it out', 'Complete 3 deload weeks'],
    ['deloadWeeks10', 10, 'gold', 'Rest is training', 'Complete 10 deload weeks'],
  ],
  comebackCount: [
    ['firstComeback', 1, 'bronze', 'Back on the board', 'Train again after 3 weeks away'],
    ['comebacks3', 3, 'silver', 'Always comes back', 'Return from 3 breaks of 3 weeks'],
    ['comebacks5', 5, 'gold', 'Lifer', 'Return from 5 breaks of 3 weeks'],
  ],
  customBoardCount: [['firstCustomBoard', 1, 'silver', 'Home wall', 'Add a board of your own']],
  sharedPlanCount: [['firstSharedPlan', 1, 'silver', 'Good beta', 'Share a plan with a friend']],
} as const satisfies Record<string, MedalRow[]>;

export type MedalMetric = keyof typeof MEDAL_ROWS;
export type MedalCode = (typeof MEDAL_ROWS)[MedalMetric][number][0];

export interface MedalDefinition {
  code: MedalCode;
  /** The medal is earned when `metric` reaches `threshold`. */
  metric: MedalMetric;
  threshold: number;
  tier: MedalTier;
  title: string;
  condition: string;
}

export const MEDAL_DEFINITIONS = (Object.keys(MEDAL_ROWS) as MedalMetric[]).flatMap((metric) =>
  MEDAL_ROWS[metric].map(([code, threshold, tier, title, condition]): MedalDefinition => ({
    code,
    metric,
    threshold,
    tier,
    title,
    condition,
  })),
);
