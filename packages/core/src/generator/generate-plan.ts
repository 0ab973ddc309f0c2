import type { IdGenerator } from '../common';
import type { Goal, PlanDraft } from '../plans';
import { assignPlanIds } from './drafts';
import { generateSessions, type GeneratorAnswers } from './generate-sessions';
import type { GripProfile } from './grip-options';

const GOAL_NAMES: Record<Goal, string> = {
  maxStrength: 'finger strength',
  powerEndurance: 'power endurance',
  both: 'strength and endurance',
};

interface GeneratePlanInput {
  answers: GeneratorAnswers;
  board: { id: string; grips: readonly GripProfile[] };
  createdAt: string;
  createId: IdGenerator;
}

export function generatePlan({
  answers,
  board,
  createdAt,
  createId,
}: GeneratePlanInput): PlanDraft {
  const { level, goal, weeks, daysPerWeek } = answers;
  return assignPlanIds(
    {
      name: `${weeks}-week ${GOAL_NAMES[goal]}`,
      boardId: board.id,
      weeks,
      sessionsPerWeek: daysPerWeek,
      level,
      goal,
      source: 'generated',
      sessions: generateSessions(answers, board.grips),
      createdAt,
    },
    createId,
  );
}
