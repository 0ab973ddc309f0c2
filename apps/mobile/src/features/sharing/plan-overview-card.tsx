import type { ShareSnapshot } from '@hangboard/core';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { formatCount } from '../../ui/formatters';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

interface PlanOverviewCardProps {
  plan: Pick<ShareSnapshot['plan'], 'name' | 'weeks' | 'sessions'>;
  boardName: string | undefined;
  /** The board's picture. */
  children: ReactNode;
}

export function PlanOverviewCard({ plan, boardName, children }: PlanOverviewCardProps): ReactNode {
  const details = [
    formatCount(plan.weeks, 'week'),
    formatCount(plan.sessions.length, 'session'),
    boardName,
  ];
  return (
    <Card>
      <Column>
        <Text variant="title">{plan.name}</Text>
        <Text variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
