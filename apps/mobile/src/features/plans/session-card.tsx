import type { Session } from '@hangboard/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import { useToday } from '../../services/calendar-context';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useFormatters } from '../../ui/use-formatters';
import { joinDetails } from '../exercises/exercise-labels';
import { IntervalProfile } from '../exercises/interval-profile';
import { formatSessionState } from '../schedule/schedule-labels';
import type { SessionState } from '../schedule/session-state';
import { useSettings } from '../settings/settings';
import { formatSessionSummary } from './plan-labels';

const STATUS_ICONS = {
  done: { Icon: CircleCheck, color: 'success' },
  skipped: { Icon: SkipForward, color: 'textMuted' },
  next: { Icon: ChevronRight, color: 'accent' },
  open: { Icon: ChevronRight, color: 'textMuted' },
} as const;

interface SessionCardProps {
  session: Session;
  state: SessionState;
  onPress: () => void;
}

export function SessionCard({ session, state, onPress }: SessionCardProps): ReactNode {
  const colors = useColors();
  const today = useToday();
  const formatters = useFormatters();
  const { leadInSec } = useSettings();
  const { Icon, color } = STATUS_ICONS[state.status];

  return (
    <Card isHighlighted={state.status === 'next'} onPress={onPress}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="headline">{session.title}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([
              formatSessionState(state, today, formatters),
              formatSessionSummary(session, leadInSec),
            ])}
          </Text>
        </Column>
        <Icon size={24} color={colors[color]} />
      </Row>
      {session.exercises.length > 0 && (
        <IntervalProfile exercises={session.exercises} height={20} />
      )}
    </Card>
  );
}
