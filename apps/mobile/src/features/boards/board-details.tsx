import { findBuiltInBoard } from '@hangboard/boards';
import { formatBoardName, formatGrip, type Grip } from '@hangboard/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { RowGroup } from '../../ui/row-group';
import { Text } from '../../ui/text';
import { PHASE_COLORS } from '../../ui/tokens';
import { formatBoardFacts } from './board-labels';
import type { Board } from './board-queries';
import { isSameMeasurement } from './board-repository';
import { formatGripFacts, listDistinctGrips, listPairGripIds } from './grip-labels';
import { GripPicker } from './grip-picker';
import { GripRow } from './grip-row';
import { MeasurementSheet } from './measurement-sheet';

const IMAGE_HEIGHT_RANGE = { min: 170, max: 300 };
const BUILT_IN_FOOTNOTE =
  'Depths come from makers and public sources, and boards vary. Tap a grip to enter what you measure on yours.';

interface BoardDetailsProps {
  board: Board;
  /** Opens the editor of a custom board. */
  onEdit: () => void;
}

export function BoardDetails({ board, onEdit }: BoardDetailsProps): ReactNode {
  const [selectedGripId, setSelectedGripId] = useState<string>();
  const [isMeasuring, setIsMeasuring] = useState(false);
  const selectedGrip = board.grips.find(({ id }) => id === selectedGripId);
  const findCatalogGrip = (gripId: string | undefined): Grip | undefined =>
    findBuiltInBoard(board.id)?.grips.find(({ id }) => id === gripId);
  const selectedCatalogGrip = findCatalogGrip(selectedGripId);

  function editGrip(gripId: string): void {
    setSelectedGripId(gripId);
    if (board.isBuiltIn) setIsMeasuring(true);
    else onEdit();
  }

  function formatSubtitle(grip: Grip): string {
    const isMeasured = !isSameMeasurement(grip, findCatalogGrip(grip.id) ?? grip);
    return formatGripFacts(grip, board.grips) + (isMeasured ? ' · Your measurement' : '');
  }

  const toolbar = selectedGrip ? (
    <>
      <Text variant="bodyStrong" aria-live="polite" style={styles.caption}>
        {selectedGrip.number} · {formatGrip(selectedGrip)}
      </Text>
      <Button variant="link" size="small" label="Edit" onPress={() => editGrip(selectedGrip.id)} />
    </>
  ) : (
    <Text variant="caption" color="textMuted" style={styles.caption}>
      Tap a grip, or pinch to zoom
    </Text>
  );
  const highlight = {
    gripIds: selectedGrip ? listPairGripIds(selectedGrip, board.grips) : [],
    color: PHASE_COLORS.hang.background,
    isDimmed: false,
  };

  return (
    <>
      <Column gap="xs">
        <Text variant="display">{formatBoardName(board)}</Text>
        <Text color="textMuted">{formatBoardFacts(board)}</Text>
      </Column>
      <Card>
        <GripPicker
          board={board}
          highlight={highlight}
          minHeight={IMAGE_HEIGHT_RANGE.min}
          maxHeight={IMAGE_HEIGHT_RANGE.max}
          toolbar={toolbar}
          onGripPress={setSelectedGripId}
        />
      </Card>
      <RowGroup title="Grips" footnote={board.isBuiltIn ? BUILT_IN_FOOTNOTE : undefined}>
        {listDistinctGrips<Grip>(board.grips).map((grip) => (
          <GripRow
            key={grip.id}
            grip={grip}
            title={formatGrip(grip)}
            subtitle={formatSubtitle(grip)}
            hasMarker={!board.isBuiltIn}
            onPress={() => editGrip(grip.id)}
          />
        ))}
      </RowGroup>
      {isMeasuring && selectedGrip && selectedCatalogGrip && (
        <MeasurementSheet
          board={board}
          grip={selectedGrip}
          catalogMeasurement={selectedCatalogGrip}
          onClose={() => setIsMeasuring(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
