import { formatBoardName, hasMissingGrips, listWeekVolumes, nameSchema } from '@hangboard/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/formatters';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { TextField } from '../../ui/text-field';
import { useBoard } from '../boards/board-queries';
import { formatPlanLength } from '../plans/plan-labels';
import { VolumeChart } from '../plans/volume-chart';
import { usePlanEditor } from './editor-context';
import { MissingBoardBanner } from './missing-board-banner';
import { PlanLengthSheet } from './plan-length-sheet';
import { useSaveDraft } from './use-save-draft';
import { WeekEditor } from './week-editor';

export function PlanEditorScreen(): ReactNode {
  const router = useRouter();
  const params = useLocalSearchParams<{ week?: string; sessionId?: string }>();
  const { plan, baseUpdatedAt, canUndo, editPlan, undo } = usePlanEditor();
  const { data: board } = useBoard(plan.boardId);
  const { save, isSaving } = useSaveDraft();
  const nameInput = useRef<TextInput>(null);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolledToSession = useRef(false);
  const [isLengthSheetOpen, setIsLengthSheetOpen] = useState(false);
  const [selectedWeek, setSelectedWeek] = useState(
    () =>
      plan.sessions.find(({ id }) => id === params.sessionId)?.week ??
      Math.max(1, Number.parseInt(params.week ?? '', 10) || 1),
  );
  const week = Math.min(selectedWeek, plan.weeks);
  const nameError = nameSchema.safeParse(plan.name.trim()).error?.issues[0]?.message;

  function chooseBoard(): void {
    router.navigate(`/plan-editor/${plan.id}/board`);
  }

  const scrollToInitialSession = useCallback((y: number) => {
    if (!hasScrolledToSession.current) scrollView.current?.scrollTo({ y });
    hasScrolledToSession.current = true;
  }, []);

  function saveIfValid(): void {
    if (nameError) nameInput.current?.focus();
    else if (board === null) chooseBoard();
    else save();
  }

  return (
    <Screen
      scrollRef={scrollView}
      header={
        <ScreenHeader
          title={baseUpdatedAt === null ? 'New plan' : 'Edit plan'}
          leaveAction="close"
          actions={<IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={undo} />}
        />
      }
      footer={<Button label="Save plan" isLoading={isSaving} onPress={saveIfValid} />}
    >
      <TextField
        ref={nameInput}
        label="Plan name"
        value={plan.name}
        onChangeText={(name) => editPlan((draft) => ({ ...draft, name }), 'name')}
        error={nameError}
        selectTextOnFocus={baseUpdatedAt === null}
        returnKeyType="done"
      />
      {board === null && <MissingBoardBanner />}
      {board && hasMissingGrips(plan) && (
        <Banner tone="warning" message="Some exercises have no grip yet.">
          <Button
            variant="link"
            size="small"
            label="Choose grips"
            onPress={() => router.navigate(`/plan-editor/${plan.id}/grips`)}
          />
        </Banner>
      )}
      <RowGroup>
        <ListRow
          title="Board"
          subtitle={board ? formatBoardName(board) : undefined}
          onPress={chooseBoard}
        />
        <ListRow
          title="Length"
          subtitle={formatPlanLength(plan)}
          onPress={() => setIsLengthSheetOpen(true)}
        />
      </RowGroup>
      <VolumeChart
        volumes={listWeekVolumes(plan)}
        selectedWeek={week}
        onSelectWeek={setSelectedWeek}
        summary={formatCount(plan.sessions.length, 'session')}
      />
      {board !== undefined && (
        <WeekEditor
          key={week}
          week={week}
          grips={board?.grips ?? []}
          initialSessionId={params.sessionId}
          onInitialSessionLayout={scrollToInitialSession}
        />
      )}
      {isLengthSheetOpen && <PlanLengthSheet onDismiss={() => setIsLengthSheetOpen(false)} />}
    </Screen>
  );
}
