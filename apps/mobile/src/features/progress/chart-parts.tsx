import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

export function ChartTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" color="textMuted" role="heading">
      {children}
    </Text>
  );
}

interface ChartReadoutProps {
  value: string;
  unit: string;
  caption: string;
  trailing?: ReactNode;
}

/** The value of a chart's selected point. */
export function ChartReadout({ value, unit, caption, trailing }: ChartReadoutProps): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Column accessible isFlexible>
        <Row gap="xs" align="baseline" isWrapping>
          <Text variant="numeralLarge">{value}</Text>
          <Text variant="captionStrong" color="textMuted">
            {unit}
          </Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

/** Takes the place of a chart that has no data. */
export function ChartPlaceholder({
  icon: Icon,
  message,
}: {
  icon: LucideIcon;
  message: string;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column gap="sm" align="center" style={styles.placeholder}>
      <Icon size={26} color={colors.textMuted} />
      <Text variant="caption" color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    padding: SPACING.xl,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
