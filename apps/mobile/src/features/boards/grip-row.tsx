import type { Grip } from '@hangboard/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { GripMarker } from './grip-marker';

const BADGE_SIZE = 32;

interface GripRowProps {
  grip: Grip;
  title: string;
  subtitle: string;
  /** Shows the number in the colour of its marker on the photo. */
  hasMarker: boolean;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function GripRow({
  grip,
  title,
  subtitle,
  hasMarker,
  trailing,
  onPress,
}: GripRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${grip.number}: ${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.row}
    >
      {hasMarker ? (
        <GripMarker number={grip.number} size={BADGE_SIZE} />
      ) : (
        <View style={styles.badge}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}>
            {grip.number}
          </Text>
        </View>
      )}
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
      {trailing === undefined ? <ChevronRight size={20} color={colors.textMuted} /> : trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    minHeight: 56,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
