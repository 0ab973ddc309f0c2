import {
  assignExerciseIds,
  expandExercises,
  type GripChoices,
  type LibraryWorkout,
  mapExercisesToBoard,
} from '@hangboard/core';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useDatabaseMutation } from '../../database/database-hooks';
import { writeLocalValue } from '../../database/local-values';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SubstitutionList } from '../board-mapping/substitution-list';
import { useConfirmMissingGrips } from '../board-mapping/use-confirm-missing-grips';
import type { Board } from '../boards/board-queries';
import { useStartWorkout } from '../runner/use-start-workout';
import { BoardHeading, EntryCaution, EntryCredit, EntryHeading } from './entry-sections';
import { LAST_LIBRARY_WORKOUT } from './last-library-workout';
import { LoadPercentNote } from './load-percent-note';
import { SessionPreview } from './session-preview';

interface LibraryWorkoutDetailsProps {
  entry: LibraryWorkout;
  board: Board;
  initialChoices: GripChoices;
}

export function LibraryWorkoutDetails({
  entry,
  board,
  initialChoices,
}: LibraryWorkoutDetailsProps): ReactNode {
  const { createId } = useServices();
  const startWorkout = useStartWorkout();
  const [choices, setChoices] = useState(initialChoices);
  const [unmappedExercises] = useState(() => assignExerciseIds(expandExercises(entry), createId));
  const { exercises, substitutions } = useMemo(
    () =>
      mapExercisesToBoard(unmappedExercises, {
        fromGrips: [],
        toGrips: board.grips,
        level: entry.level,
        choices,
      }),
    [unmappedExercises, board, entry, choices],
  );
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const confirmMissingGrips = useConfirmMissingGrips(substitutions, () =>
    scrollRef.current?.scrollToEnd(),
  );
  const { mutate: rememberWorkout } = useDatabaseMutation((transaction) =>
    writeLocalValue(transaction, LAST_LIBRARY_WORKOUT, { entryId: entry.id, choices }),
  );

  function startEntry(): void {
    rememberWorkout();
    startWorkout({ title: entry.name, boardId: board.id, exercises });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader />}
      footer={
        <Button icon={Play} label="Start workout" onPress={() => confirmMissingGrips(startEntry)} />
      }
    >
      <EntryHeading entry={entry} />
      <SessionPreview title="The workout" exercises={exercises} board={board} />
      <EntryCaution entry={entry} />
      <LoadPercentNote exercises={exercises} />
      <EntryCredit entry={entry} />
      <BoardHeading board={board} />
      <SubstitutionList
        board={board}
        substitutions={substitutions}
        choices={choices}
        onChange={setChoices}
      />
    </Screen>
  );
}
