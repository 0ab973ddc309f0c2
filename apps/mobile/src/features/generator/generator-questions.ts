import {
  GENERATOR_DAY_COUNTS,
  GENERATOR_WEEK_COUNTS,
  type GeneratorAnswers,
} from '@hangboard/core';

interface AnswerOption<Value> {
  value: Value;
  label: string;
  description: string;
  /** The bar heights of its `AnswerSymbol`. */
  symbol: readonly number[];
}

interface Question<Value> {
  title: string;
  hint: string;
  options: readonly AnswerOption<Value>[];
}

const WEEK_DESCRIPTIONS = {
  4: 'One cycle: three weeks of work and a light one.',
  6: 'A light fourth week, then two strong ones to finish.',
  8: 'Two full cycles. The most progress, and you end fresh.',
};

const DAY_DESCRIPTIONS = {
  2: 'Best if you also climb two or three times a week.',
  3: 'If the board replaces some of your climbing. A rest day follows each session.',
  4: 'Only while you are not climbing. The fourth day is on your easiest edge.',
};

const WEEK_VOLUMES = [0.7, 0.8, 0.9, 0.5, 1, 1, 1, 0.6];

const TRAINING_WEEKS = {
  2: [1, 0, 0, 1, 0, 0, 0],
  3: [1, 0, 1, 0, 1, 0, 0],
  4: [1, 0, 1, 0, 1, 0.6, 0],
};

export const QUESTIONS: { [Key in keyof GeneratorAnswers]: Question<GeneratorAnswers[Key]> } = {
  level: {
    title: 'How strong are your fingers?',
    hint: 'Between two levels? Choose the lower one.',
    options: [
      {
        value: 'beginner',
        label: 'Beginner',
        symbol: [0.4, 0, 0],
        description:
          'New to hangboarding, or a 20 mm edge is still a fight. You boulder up to about 6B (V4).',
      },
      {
        value: 'intermediate',
        label: 'Intermediate',
        symbol: [0.4, 0.7, 0],
        description:
          'Two years of climbing, and you can hang a 20 mm edge for 15 seconds. About 6C to 7A+ (V5 to V7).',
      },
      {
        value: 'advanced',
        label: 'Advanced',
        symbol: [0.4, 0.7, 1],
        description:
          'Two years on a hangboard, and you can hang 15 mm with added weight. About 7B (V8) and up.',
      },
    ],
  },
  goal: {
    title: 'What holds you back?',
    hint: 'Think of why you last fell off.',
    options: [
      {
        value: 'maxStrength',
        label: 'Max strength',
        symbol: [1, 0, 1],
        description: 'The holds are too small, even when you are fresh.',
      },
      {
        value: 'powerEndurance',
        label: 'Power endurance',
        symbol: [0.55, 0.55, 0.55, 0.55, 0.55, 0.55],
        description: 'You can do the moves, but you get pumped linking them.',
      },
      {
        value: 'both',
        label: 'Both',
        symbol: [1, 0, 0.55, 0.55, 0.55],
        description: 'Strength and endurance sessions take turns.',
      },
    ],
  },
  weeks: {
    title: 'How many weeks?',
    hint: 'Every fourth week is lighter, so that your fingers can catch up.',
    options: GENERATOR_WEEK_COUNTS.map((value) => ({
      value,
      label: `${value} weeks`,
      description: WEEK_DESCRIPTIONS[value],
      symbol: WEEK_VOLUMES.slice(0, value),
    })),
  },
  daysPerWeek: {
    title: 'How many days a week?',
    hint: 'Hard climbing counts as finger training too.',
    options: GENERATOR_DAY_COUNTS.map((value) => ({
      value,
      label: `${value} days`,
      description: DAY_DESCRIPTIONS[value],
      symbol: TRAINING_WEEKS[value],
    })),
  },
};
