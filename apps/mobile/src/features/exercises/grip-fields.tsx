import { findGripPair, formatGrip, type Grip, type HandMode } from '@hangboard/core';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { Board } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';
import type { ExerciseFieldsProps } from './exercise-form-values';
import { HAND_MODE_LABELS } from './exercise-labels';

type Side = 'left' | 'right';

const GRIP_FIELDS = { left: 'leftGripId', right: 'rightGripId' } as const;
const BOTH_SIDES: Side[] = ['left', 'right'];
const BOARD_MAX_HEIGHT = 260;
const HAND_BUTTON_MIN_WIDTH = 112;
const HAND_MODE_OPTIONS: { value: HandMode; label: string }[] = [
  { value: 'both', label: 'Both' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'alternating', label: 'Alternate' },
];

interface HandButtonProps {
  side: Side;
  grip: Grip | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function HandButton({ side, grip, isSelected, onPress }: HandButtonProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const gripLabel = grip ? `${grip.number} · ${formatGrip(grip)}` : 'No grip';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${HAND_MODE_LABELS[side]}: ${gripLabel}`}
      onPress={onPress}
      style={[
        styles.hand,
        isSelected && styles.selectedHand,
        { flexBasis: HAND_BUTTON_MIN_WIDTH * fontScale },
      ]}
    >
      <Text variant="overline" color={isSelected ? 'accent' : 'textMuted'}>
        {HAND_MODE_LABELS[side]}
      </Text>
      <Text variant="bodyStrong" color={grip ? 'text' : 'textMuted'}>
        {gripLabel}
      </Text>
    </Touchable>
  );
}

export function GripFields({ form, board }: ExerciseFieldsProps & { board: Board }): ReactNode {
  const styles = useStyles();
  const [leftGripId, rightGripId, handMode = 'both', targetGrip] = useWatch({
    control: form.control,
    name: ['leftGripId', 'rightGripId', 'handMode', 'targetGrip'],
  });
  // Null sets both hands with one tap.
  const [selectedSide, setSelectedSide] = useState<Side | null>(null);
  const sides = handMode === 'left' || handMode === 'right' ? [handMode] : BOTH_SIDES;
  const grips = {
    left: board.grips.find(({ id }) => id === leftGripId),
    right: board.grips.find(({ id }) => id === rightGripId),
  };
  const selectedGripIds = sides.flatMap((side) => grips[side]?.id ?? []);
  const isGripTooNarrow =
    handMode === 'both' && leftGripId === rightGripId && grips.left?.handCount === 1;

  function setGrip(side: Side, gripId: string | null): void {
    form.setValue(GRIP_FIELDS[side], gripId, { shouldDirty: true });
  }

  function selectGrip(gripId: string): void {
    const singleSide = sides.length === 1 ? sides[0] : selectedSide;
    if (singleSide) return setGrip(singleSide, gripId);
    const pair = findGripPair(board.grips, gripId);
    for (const side of BOTH_SIDES) setGrip(side, pair[GRIP_FIELDS[side]]);
  }

  function clearGrips(): void {
    for (const side of BOTH_SIDES) setGrip(side, null);
    setSelectedSide(null);
  }

  function changeHandMode(nextHandMode: HandMode): void {
    form.setValue('handMode', nextHandMode, { shouldDirty: true });
    setSelectedSide(null);
    const [gripId] = selectedGripIds;
    if (sides.length === 2 || gripId === undefined) return;
    // The hand that was not in use gets the counterpart of the chosen grip.
    const pair = findGripPair(board.grips, gripId);
    for (const side of BOTH_SIDES) setGrip(side, pair[GRIP_FIELDS[side]]);
  }

  function getHint(): string {
    if (selectedSide) return `Tap a grip for your ${selectedSide} hand only.`;
    if (selectedGripIds.length === 0 && targetGrip) {
      const targetLabel = formatGrip({ ...targetGrip, fingerCount: null });
      return `Tap your closest grip to this one: ${targetLabel}.`;
    }
    if (selectedGripIds.length === 0 || sides.length === 1) return 'Tap a grip on the board.';
    return 'To use different grips, tap a hand first.';
  }

  return (
    <Card>
      <BoardView
        board={board}
        selectedGripIds={selectedGripIds}
        onGripPress={selectGrip}
        maxHeight={BOARD_MAX_HEIGHT}
      />
      <Row gap="md" style={styles.hint}>
        <Column isFlexible>
          <Text variant="caption" color="textMuted" aria-live="polite">
            {getHint()}
          </Text>
        </Column>
        {selectedGripIds.length > 0 && (
          <Button
            variant="link"
            size="small"
            label="Clear"
            aria-label="Clear grips"
            onPress={clearGrips}
          />
        )}
      </Row>
      <Row gap="sm" align="stretch" isWrapping>
        {sides.map((side) => (
          <HandButton
            key={side}
            side={side}
            grip={grips[side]}
            isSelected={side === selectedSide}
            onPress={() => setSelectedSide(side === selectedSide ? null : side)}
          />
        ))}
      </Row>
      <SegmentedControl
        label="Hands"
        options={HAND_MODE_OPTIONS}
        value={handMode}
        onChange={changeHandMode}
      />
      {isGripTooNarrow && (
        <Banner
          tone="warning"
          message="This grip fits one hand. Pick another for your other hand, or alternate hands."
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The row keeps its height when the Clear button appears.
  hint: { minHeight: TOUCH_TARGET_SIZE, marginVertical: -SPACING.sm },
  hand: {
    flexGrow: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedHand: { borderColor: colors.accent },
}));
