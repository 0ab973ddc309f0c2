import {
  addGrip,
  formatGrip,
  type Grip,
  type GripPoint,
  listMirroredGrips,
  MAX_GRIPS_PER_BOARD,
  moveGrip,
  pairMirroredGrips,
  removeGrip,
} from '@hangboard/core';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FieldError } from '../../../ui/field-error';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { RowGroup } from '../../../ui/row-group';
import { SwitchRow } from '../../../ui/switch-row';
import { Text } from '../../../ui/text';
import { useShowToast } from '../../../ui/toasts';
import { COLORS_BY_SCHEME } from '../../../ui/tokens';
import { BlockingPlansSheet } from '../blocking-plans-sheet';
import { BoardPhoto } from '../board-photo';
import { type BlockingPlans, filterPlansUsingGrips, usePlansUsingBoard } from '../board-repository';
import { formatGripFacts, listDistinctGrips } from '../grip-labels';
import { GripRow } from '../grip-row';
import { ZoomableView } from '../zoomable-view';
import type { DraftPhoto } from './board-draft';
import { DraggableMarker } from './draggable-marker';
import { GripSheet } from './grip-sheet';
import type { DraftEditor } from './use-board-draft';

const MIN_PHOTO_HEIGHT = 180;
const MAX_PHOTO_HEIGHT_PER_WINDOW_HEIGHT = 0.6;
/** Where "Add a grip" puts its marker: off the centre line, so that it can be mirrored. */
const DEFAULT_POINT = { x: 0.25, y: 0.5 };

interface GripEditorProps {
  editor: DraftEditor;
  photo: DraftPhoto;
  error: string | undefined;
  /** Shown between the photo's controls and the list of grips. */
  children: ReactNode;
}

/** The photo with its markers, and the list that offers the same edits without gestures. */
export function GripEditor({ editor, photo, error, children }: GripEditorProps): ReactNode {
  const { draft, canUndo, setGrips, undoGripChange } = editor;
  const { grips } = draft;
  const { createId, haptics } = useServices();
  const showToast = useShowToast();
  const { height: windowHeight } = useWindowDimensions();
  const { data: plans = [] } = usePlansUsingBoard(draft.id);
  const [isMirrored, setIsMirrored] = useState(false);
  const [editedGripId, setEditedGripId] = useState<string>();
  const [blockingPlans, setBlockingPlans] = useState<BlockingPlans>([]);
  const editedGrip = grips.find(({ id }) => id === editedGripId);

  /** Returns the new grip, or `undefined` when the board is full. */
  function placeGrip(point: GripPoint): Grip | undefined {
    const nextGrips = addGrip(grips, point, { isMirrored, createId });
    if (!nextGrips) {
      showToast({ message: `A board can have at most ${MAX_GRIPS_PER_BOARD} grips` });
      return undefined;
    }
    haptics.trigger('selection');
    setGrips(nextGrips);
    return nextGrips[grips.length];
  }

  function handlePhotoTap({ x, y }: GripPoint): void {
    if (x >= 0 && x <= 1 && y >= 0 && y <= 1) placeGrip({ x, y });
  }

  function deleteGrip(grip: Grip): void {
    setEditedGripId(undefined);
    const plansUsingGrip = filterPlansUsingGrips(plans, [grip.id]);
    if (plansUsingGrip.length > 0) return setBlockingPlans(plansUsingGrip);
    haptics.trigger('selection');
    setGrips(removeGrip(grips, grip.id));
    showToast({ message: `Grip ${grip.number} deleted` });
  }

  const toolbar = (
    <>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {grips.length === 0
          ? 'Tap each grip in the photo to mark it.'
          : 'Tap a marker to edit, drag to move, hold to delete.'}
      </Text>
      <IconButton
        icon={Undo2}
        label="Undo"
        backgroundColor="surfaceRaised"
        disabled={!canUndo}
        onPress={undoGripChange}
      />
    </>
  );

  return (
    <>
      <ZoomableView
        aspectRatio={photo.aspectRatio}
        minHeight={MIN_PHOTO_HEIGHT}
        maxHeight={windowHeight * MAX_PHOTO_HEIGHT_PER_WINDOW_HEIGHT}
        onTap={handlePhotoTap}
        toolbar={toolbar}
      >
        {(content) => (
          <>
            <BoardPhoto fileName={photo.photoFileName} />
            {isMirrored && <View style={styles.centerLine} />}
            {grips.map((grip) => (
              <DraggableMarker
                key={grip.id}
                grip={grip}
                content={content}
                onPress={() => setEditedGripId(grip.id)}
                onMove={(point) => setGrips(moveGrip(grips, grip.id, point))}
                onDelete={() => deleteGrip(grip)}
              />
            ))}
          </>
        )}
      </ZoomableView>
      <FieldError message={error} />
      {listMirroredGrips(grips).length > 0 && (
        <Banner
          tone="warning"
          title="The same grip for left and right?"
          message="Some markers mirror each other. Plans put both your hands on them only once they are paired."
        >
          <Button
            variant="surface"
            size="small"
            label="Pair them"
            onPress={() => setGrips(pairMirroredGrips(grips))}
          />
        </Banner>
      )}
      <RowGroup>
        <SwitchRow
          icon={FlipHorizontal2}
          title="Mirror"
          subtitle="Mark the other hand's grip too"
          value={isMirrored}
          onChange={setIsMirrored}
        />
      </RowGroup>
      {children}
      <RowGroup title="Grips">
        {listDistinctGrips(grips).map((grip) => (
          <GripRow
            key={grip.id}
            grip={grip}
            title={formatGrip(grip)}
            subtitle={formatGripFacts(grip, grips)}
            hasMarker
            onPress={() => setEditedGripId(grip.id)}
          />
        ))}
        <ListRow
          icon={Plus}
          title="Add a grip"
          trailing={null}
          onPress={() => setEditedGripId(placeGrip(DEFAULT_POINT)?.id)}
        />
      </RowGroup>
      {editedGrip && (
        <GripSheet
          grip={editedGrip}
          grips={grips}
          onChange={setGrips}
          onDelete={() => deleteGrip(editedGrip)}
          onClose={() => setEditedGripId(undefined)}
        />
      )}
      <BlockingPlansSheet
        subject="grip"
        plans={blockingPlans}
        onDismiss={() => setBlockingPlans([])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  centerLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 1,
    marginLeft: -0.5,
    pointerEvents: 'none',
    backgroundColor: COLORS_BY_SCHEME.dark.accent,
  },
});
