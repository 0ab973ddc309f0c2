import {
  countSessionsRemovedByResize,
  PLAN_LIMITS,
  planFieldsSchema,
  resizePlan,
} from '@hangboard/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { formatCount } from '../../ui/formatters';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { usePlanEditor } from './editor-context';

const lengthSchema = planFieldsSchema.pick({ weeks: true, sessionsPerWeek: true });

export function PlanLengthSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { createId } = useServices();
  const { askConfirmation } = useDialogs();
  const { plan, editPlan } = usePlanEditor();
  const [weeks, setWeeks] = useState(plan.weeks);
  const [sessionsPerWeek, setSessionsPerWeek] = useState(plan.sessionsPerWeek);
  const { data: length, error } = lengthSchema.safeParse({ weeks, sessionsPerWeek });
  const fieldErrors = error && z.flattenError(error).fieldErrors;

  async function applyLength(): Promise<void> {
    if (!length) return;
    const removedCount = countSessionsRemovedByResize(plan, length);
    const isConfirmed =
      removedCount === 0 ||
      (await askConfirmation({
        title: `Remove ${formatCount(removedCount, 'session')}?`,
        message: 'The shorter plan has no room for them. Workouts you have logged stay.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    editPlan((draft) => resizePlan(draft, length, createId));
    onDismiss();
  }

  return (
    <Sheet
      title="Plan length"
      onDismiss={onDismiss}
      footer={<Button label="Apply" onPress={() => void applyLength()} />}
    >
      <RowGroup footnote="New weeks repeat your last working week. Leave 48 hours between hard finger sessions: for most climbers that means two or three a week.">
        <Stepper
          label="Weeks"
          value={weeks}
          onChange={setWeeks}
          range={PLAN_LIMITS.weeks}
          error={fieldErrors?.weeks?.[0]}
        />
        <Stepper
          label="Sessions a week"
          value={sessionsPerWeek}
          onChange={setSessionsPerWeek}
          range={PLAN_LIMITS.sessionsPerWeek}
          error={fieldErrors?.sessionsPerWeek?.[0]}
        />
      </RowGroup>
    </Sheet>
  );
}
