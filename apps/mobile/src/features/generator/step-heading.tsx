import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

export function StepHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  // The steps share one route, so no navigation event tells a screen reader about the next one.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Column gap="xs" style={styles.heading}>
      <Text variant="display">{title}</Text>
      <Text color="textMuted">{hint}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
});
