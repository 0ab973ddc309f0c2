import { calculateDurationSec, type SessionPreview } from '@hangboard/core';

import type { ScheduledPlan } from '../schedule/schedule-queries';

/** Describes the next session for a reminder or the widget. Returns null when none is due. */
export function buildSessionPreview(
  activePlan: ScheduledPlan | null,
  leadInSec: number,
): SessionPreview | null {
  if (!activePlan?.nextSession) return null;
  const { plan } = activePlan;
  const { session } = activePlan.nextSession;
  return {
    title: session.title,
    planName: plan.name,
    durationMin: Math.max(1, Math.round(calculateDurationSec(session.exercises, leadInSec) / 60)),
    path: `/plans/${plan.id}/sessions/${session.id}`,
  };
}
