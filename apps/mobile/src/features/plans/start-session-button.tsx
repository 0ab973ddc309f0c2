import type { Plan, Session } from '@hangboard/core';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, type ButtonVariant } from '../../ui/button';
import { useOpenPlanEditor } from '../plan-editor/use-open-plan-editor';
import { useStartWorkout } from '../runner/use-start-workout';

interface StartSessionButtonProps {
  plan: Plan;
  session: Session;
  variant?: ButtonVariant;
}

/** Starts `session`, or opens it in the editor when it has no exercises. */
export function StartSessionButton({ plan, session, variant }: StartSessionButtonProps): ReactNode {
  const startWorkout = useStartWorkout();
  const openPlanEditor = useOpenPlanEditor();
  const { title, exercises, isDeload = false } = session;
  const ids = { planId: plan.id, sessionId: session.id };

  if (exercises.length === 0) {
    return <Button icon={Plus} label="Add exercises" onPress={() => openPlanEditor(ids)} />;
  }
  return (
    <Button
      variant={variant}
      icon={Play}
      label="Start session"
      onPress={() => startWorkout({ ...ids, title, boardId: plan.boardId, exercises, isDeload })}
    />
  );
}
