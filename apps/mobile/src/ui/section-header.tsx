import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { TOUCH_TARGET_SIZE } from './tokens';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="sm" justify="space-between" isWrapping style={styles.header}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE },
  title: { flexShrink: 1 },
});
