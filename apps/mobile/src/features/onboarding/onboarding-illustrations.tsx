import { INITIAL_BOARD_ID } from '@hangboard/boards';
import Check from 'lucide-react-native/icons/check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { GripPositionIllustration } from '../../ui/grip-position-illustration';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { FONTS, PHASE_COLORS, RADII, SPACING } from '../../ui/tokens';
import { BoardView } from '../boards/board-view';
import { useBoard } from '../boards/board-queries';

const ILLUSTRATED_DEPTH_MM = 20;
const ILLUSTRATED_POSITIONS = ['openHand', 'halfCrimp', 'threeFingerDrag'] as const;
const ILLUSTRATED_WEEKS = [
  { label: 'W1', height: 56, color: 'success' },
  { label: 'W2', height: 72, color: 'success' },
  { label: 'W3', height: 88, color: 'accent' },
  { label: 'Easy', height: 60, color: 'border' },
  { label: 'W5', height: 100, color: 'border' },
  { label: 'W6', height: 116, color: 'border' },
] as const;

export function BoardIllustration(): ReactNode {
  const { data: board } = useBoard(INITIAL_BOARD_ID);
  const gripIds = board?.grips
    .filter((grip) => grip.depthMm === ILLUSTRATED_DEPTH_MM && grip.type === 'edge')
    .map((grip) => grip.id);
  return (
    <Column gap="xxl">
      {board && <BoardView board={board} selectedGripIds={gripIds} />}
      <Row gap="md" justify="center">
        {ILLUSTRATED_POSITIONS.map((position) => (
          <GripPositionIllustration key={position} position={position} size={80} />
        ))}
      </Row>
    </Column>
  );
}

export function PlanIllustration(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card>
      <Text variant="overline" color="textMuted" allowFontScaling={false}>
        Six weeks to stronger fingers
      </Text>
      <Row gap="sm" align="flex-end">
        {ILLUSTRATED_WEEKS.map(({ label, height, color }) => (
          <Column key={label} gap="xs" isFlexible>
            <View style={[styles.weekBar, { height, backgroundColor: colors[color] }]}>
              {color === 'success' && <Check size={20} color={colors.onSuccess} />}
            </View>
            <Text variant="caption" color="textMuted" align="center" allowFontScaling={false}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export function TimerIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg">
      <Row gap="md">
        {(['hang', 'rest'] as const).map((phaseType) => (
          <View
            key={phaseType}
            style={[styles.phase, { backgroundColor: PHASE_COLORS[phaseType].background }]}
          >
            <Text allowFontScaling={false} style={styles.phaseName}>
              {phaseType}
            </Text>
            <Text allowFontScaling={false} style={styles.countdown}>
              {phaseType === 'hang' ? 7 : 3}
            </Text>
          </View>
        ))}
      </Row>
      <Row gap="sm" style={styles.speechBubble}>
        <Volume2 size={20} color={PHASE_COLORS.hang.background} />
        <Text variant="bodyStrong" allowFontScaling={false}>
          “3, 2, 1, hang”
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekBar: { alignItems: 'center', justifyContent: 'center', borderRadius: SPACING.sm },
  phase: { flex: 1, alignItems: 'center', paddingTop: SPACING.lg, borderRadius: RADII.card },
  phaseName: {
    fontFamily: FONTS.condensed,
    fontSize: 24,
    lineHeight: 28,
    letterSpacing: 2,
    textTransform: 'uppercase',
    color: PHASE_COLORS.hang.text,
  },
  countdown: {
    fontFamily: FONTS.condensed,
    fontSize: 104,
    lineHeight: 124,
    color: PHASE_COLORS.hang.text,
  },
  speechBubble: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
