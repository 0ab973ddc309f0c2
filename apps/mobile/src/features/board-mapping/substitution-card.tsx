import type { GripSubstitution } from '@hangboard/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { Board } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';
import {
  formatChoicePrompt,
  formatChosenGrip,
  formatGripSource,
  listSubstitutionWarnings,
} from './substitution-labels';

const BOARD_MAX_HEIGHT = 220;

interface SubstitutionCardProps {
  board: Board;
  substitution: GripSubstitution;
  isExpanded: boolean;
  onExpand: () => void;
  onChoose: (gripId: string) => void;
}

export function SubstitutionCard({
  board,
  substitution,
  isExpanded,
  onExpand,
  onChoose,
}: SubstitutionCardProps): ReactNode {
  const colors = useColors();
  const { source, option } = substitution;
  const sourceLabel = `${source.origin === 'board' ? 'Before' : 'Needed'}: ${formatGripSource(source)}`;
  return (
    <Card isHighlighted={isExpanded && !option}>
      <Touchable aria-expanded={isExpanded} onPress={onExpand} style={styles.summary}>
        <Column gap="xs" isFlexible>
          <Text variant="overline" color="textMuted">
            {sourceLabel}
          </Text>
          <Text variant="headline" color={option ? 'text' : 'accent'}>
            {formatChosenGrip(substitution)}
          </Text>
        </Column>
        {!isExpanded && <ChevronDown size={20} color={colors.textMuted} />}
      </Touchable>
      {isExpanded && (
        <>
          <Text variant="caption" color="textMuted">
            {formatChoicePrompt(substitution)}
          </Text>
          <BoardView
            board={board}
            selectedGripIds={option ? [option.leftGripId, option.rightGripId] : []}
            onGripPress={onChoose}
            maxHeight={BOARD_MAX_HEIGHT}
          />
        </>
      )}
      {listSubstitutionWarnings(substitution).map((warning) => (
        <Row key={warning} gap="sm" align="flex-start">
          <TriangleAlert size={18} color={colors.accent} />
          <Text variant="caption" style={styles.warning}>
            {warning}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  warning: { flex: 1 },
});
