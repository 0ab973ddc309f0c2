import {
  addSession,
  copyWeek,
  type Grip,
  listUnfilledWeeks,
  listWeekSessions,
  PLAN_LIMITS,
} from '@hangboard/core';
import Copy from 'lucide-react-native/icons/copy';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/section-header';
import { formatWeekList } from '../plans/plan-labels';
import { CopyWeekSheet } from './copy-week-sheet';
import { usePlanEditor } from './editor-context';
import { SessionEditorCard } from './session-editor-card';

interface WeekEditorProps {
  week: number;
  grips: readonly Grip[];
  /** The session that starts expanded, if it is in `week`; otherwise the first one does. */
  initialSessionId?: string;
  /** Receives the offset of that session's card in the screen's content. */
  onInitialSessionLayout: (y: number) => void;
}

export function WeekEditor({
  week,
  grips,
  initialSessionId,
  onInitialSessionLayout,
}: WeekEditorProps): ReactNode {
  const { createId } = useServices();
  const { plan, editPlan } = usePlanEditor();
  const sessions = listWeekSessions(plan, week);
  // Null collapses every session.
  const [selectedSessionId, setSelectedSessionId] = useState<string | null | undefined>(
    (sessions.find(({ id }) => id === initialSessionId) ?? sessions[0])?.id,
  );
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);

  const expandedSession =
    selectedSessionId === null
      ? undefined
      : (sessions.find(({ id }) => id === selectedSessionId) ?? sessions[0]);
  const hasExercises = sessions.some(({ exercises }) => exercises.length > 0);
  const unfilledWeeks = listUnfilledWeeks(plan, week);
  const previousFilledWeek = plan.sessions
    .filter((session) => session.week < week && session.exercises.length > 0)
    .at(-1)?.week;

  function appendSession(): void {
    const sessionId = createId();
    editPlan((draft) => addSession(draft, week, sessionId));
    setSelectedSessionId(sessionId);
  }

  function copyTo(sourceWeek: number, targetWeeks: number[]): void {
    editPlan((draft) => copyWeek(draft, { sourceWeek, targetWeeks, weightStepKg: 0 }, createId));
  }

  function renderCopyButton(): ReactNode {
    const buttonProps = { variant: 'surface', size: 'small', icon: Copy } as const;
    if (hasExercises && plan.weeks > 1) {
      return <Button {...buttonProps} label="Copy week" onPress={() => setIsCopySheetOpen(true)} />;
    }
    if (previousFilledWeek === undefined) return null;
    return (
      <Button
        {...buttonProps}
        label={`Fill from week ${previousFilledWeek}`}
        onPress={() => copyTo(previousFilledWeek, [week])}
      />
    );
  }

  return (
    <>
      <SectionHeader title={`Week ${week}`} action={renderCopyButton()} />
      {sessions.length === 0 && (
        <Banner icon={Moon} message="A week without sessions is a rest week." />
      )}
      {sessions.map((session) => (
        <SessionEditorCard
          key={session.id}
          session={session}
          grips={grips}
          isExpanded={session === expandedSession}
          onLayout={session.id === initialSessionId ? onInitialSessionLayout : undefined}
          onExpand={setSelectedSessionId}
        />
      ))}
      {sessions.length < PLAN_LIMITS.sessionsPerWeek.max && (
        <Button variant="secondary" icon={Plus} label="Add session" onPress={appendSession} />
      )}
      {hasExercises && unfilledWeeks.length > 0 && (
        <Banner
          icon={Copy}
          message={`There are no exercises in ${formatWeekList(unfilledWeeks)} yet.`}
        >
          <Button
            variant="surface"
            size="small"
            label={`Repeat week ${week} there`}
            onPress={() => copyTo(week, unfilledWeeks)}
          />
        </Banner>
      )}
      {isCopySheetOpen && (
        <CopyWeekSheet sourceWeek={week} onDismiss={() => setIsCopySheetOpen(false)} />
      )}
    </>
  );
}
