import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { BlockingPlans } from './board-repository';

const CONTENT_BY_SUBJECT = {
  board: { title: 'This board is in use', advice: 'To delete it, first change the board of' },
  grip: { title: 'This grip is in use', advice: 'To delete it, first choose another grip in' },
};

interface BlockingPlansSheetProps {
  subject: keyof typeof CONTENT_BY_SUBJECT;
  /** Nothing shows while this is empty. */
  plans: BlockingPlans;
  onDismiss: () => void;
}

/** Explains why a deletion is refused, and leads to the plans that prevent it. */
export function BlockingPlansSheet({
  subject,
  plans,
  onDismiss,
}: BlockingPlansSheetProps): ReactNode {
  const router = useRouter();
  const { title, advice } = CONTENT_BY_SUBJECT[subject];

  function openPlan(planId: string): void {
    onDismiss();
    router.push(`/plans/${planId}`);
  }

  if (plans.length === 0) return null;
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Text color="textMuted">
        {advice} {plans.length === 1 ? 'this plan' : 'these plans'}.
      </Text>
      <RowGroup>
        {plans.map((plan) => (
          <ListRow key={plan.id} title={plan.name} onPress={() => openPlan(plan.id)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
