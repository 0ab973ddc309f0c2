import { formatLocalDate, type Medal } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCalendar } from '../../services/calendar-context';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { MedalBadge } from './medal-badge';

export function MedalTile({ medal }: { medal: Medal }): ReactNode {
  const { timeZone } = useCalendar();
  const { formatDate } = useFormatters();
  const { title, condition, earnedAt, progress, threshold } = medal;
  const unitSuffix = medal.metric === 'hangMinuteCount' ? ' min' : '';
  const statusText =
    earnedAt === null
      ? `${progress} of ${threshold}${unitSuffix}`
      : formatDate(formatLocalDate(Date.parse(earnedAt), timeZone), 'withYear');
  const stateLabel = earnedAt === null ? 'Locked,' : `Earned in ${medal.tier} on`;

  return (
    <Card
      accessible
      role="img"
      tabIndex={0}
      aria-label={`${title}. ${condition}. ${stateLabel} ${statusText}`}
      style={styles.tile}
    >
      <Column gap="sm" align="center" style={styles.description}>
        <MedalBadge medal={medal} size={84} />
        <Column>
          <Text variant="bodyStrong" align="center">
            {title}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {condition}
          </Text>
        </Column>
      </Column>
      {earnedAt === null && <ProgressBar label={title} fraction={progress / threshold} />}
      <Text
        variant="captionStrong"
        color={earnedAt === null ? 'textMuted' : 'success'}
        align="center"
      >
        {statusText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
  description: { flexGrow: 1 },
});
