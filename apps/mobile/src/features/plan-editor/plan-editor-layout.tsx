import {
  createEmptyPlan,
  type EditHistory,
  idSchema,
  type PlanDraft,
  recordEdit,
  undoEdit,
} from '@hangboard/core';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useId, useMemo, useRef, useState } from 'react';

import type { DatabaseReader } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { findRecord } from '../../database/record-store';
import { useServices } from '../../services/services-context';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useDefaultBoard } from '../boards/board-queries';
import { NotFoundScreen } from '../shell/not-found-screen';
import { readDraft, type StoredDraft } from './draft-store';
import {
  type PlanEditorActions,
  PlanEditorActionsContext,
  PlanEditorStateContext,
} from './editor-context';
import { useDraftWriter } from './use-draft-writer';

const INITIAL_PLAN_NAME = 'My plan';

interface InitialDraft extends StoredDraft {
  hasChanges: boolean;
}

/** An unsaved draft takes precedence over the stored plan. */
async function readInitialDraft(
  reader: DatabaseReader,
  planId: string,
): Promise<InitialDraft | null> {
  const draft = await readDraft(reader, planId);
  if (draft) return { ...draft, hasChanges: true };
  const plan = await findRecord(reader, 'plans', planId);
  return plan && { plan, baseUpdatedAt: plan.updatedAt, hasChanges: false };
}

interface PlanEditorProviderProps {
  planId: string;
  /** Null starts a new plan on the board `defaultBoardId`. */
  storedDraft: InitialDraft | null;
  defaultBoardId: string;
  children: ReactNode;
}

function PlanEditorProvider({
  planId,
  storedDraft,
  defaultBoardId,
  children,
}: PlanEditorProviderProps): ReactNode {
  const { clock, createId } = useServices();
  const [initialDraft] = useState((): InitialDraft => {
    if (storedDraft) return storedDraft;
    const createdAt = new Date(clock.getNowMs()).toISOString();
    const fields = { id: planId, name: INITIAL_PLAN_NAME, boardId: defaultBoardId, createdAt };
    return { plan: createEmptyPlan(fields, createId), baseUpdatedAt: null, hasChanges: false };
  });
  const [history, setHistory] = useState<EditHistory<PlanDraft>>({
    past: [],
    present: initialDraft.plan,
  });
  const { baseUpdatedAt } = initialDraft;
  const plan = history.present;
  const hasChanges = initialDraft.hasChanges || plan !== initialDraft.plan;
  const canUndo = history.past.length > 0;
  const draftWriter = useDraftWriter(planId, baseUpdatedAt);

  const previousPlan = useRef(plan);
  useEffect(() => {
    if (previousPlan.current === plan) return;
    previousPlan.current = plan;
    // Undoing every edit leaves nothing to recover.
    if (hasChanges) draftWriter.scheduleWrite(plan);
    else draftWriter.discardDraft();
  }, [draftWriter, hasChanges, plan]);

  const actions = useMemo(
    (): PlanEditorActions => ({
      planId,
      draftWriter,
      editPlan: (edit, mergeKey) =>
        setHistory((current) => recordEdit(current, edit(current.present), mergeKey)),
      undo: () => setHistory(undoEdit),
    }),
    [draftWriter, planId],
  );
  const state = useMemo(
    () => ({ plan, baseUpdatedAt, hasChanges, canUndo }),
    [plan, baseUpdatedAt, hasChanges, canUndo],
  );

  return (
    <PlanEditorActionsContext value={actions}>
      <PlanEditorStateContext value={state}>{children}</PlanEditorStateContext>
    </PlanEditorActionsContext>
  );
}

/** Holds the draft for the editor's screens. A `planId` that is not stored starts a new plan. */
export function PlanEditorLayout(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const defaultBoardQuery = useDefaultBoard();
  // Read once for each visit: a later write must not replace what is being edited.
  const visitId = useId();
  const draftQuery = useDatabaseQuery({
    queryKey: ['initialDraft', planId, visitId],
    topics: [],
    read: (reader) => readInitialDraft(reader, planId),
  });

  if (!idSchema.safeParse(planId).success) return <NotFoundScreen />;
  if (draftQuery.data === undefined || !defaultBoardQuery.data) {
    return (
      <Screen header={<ScreenHeader leaveAction="close" />}>
        <QueryState<unknown> query={draftQuery.data === undefined ? draftQuery : defaultBoardQuery}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  return (
    <PlanEditorProvider
      key={planId}
      planId={planId}
      storedDraft={draftQuery.data}
      defaultBoardId={defaultBoardQuery.data.id}
    >
      <Stack screenOptions={{ headerShown: false }} />
    </PlanEditorProvider>
  );
}
