import {
  calculateDurationSec,
  type Exercise,
  findExerciseGrips,
  isCountedMovement,
} from '@hangboard/core';
import type { ReactNode } from 'react';

import { useDatabaseQuery } from '../../database/database-hooks';
import { formatCount } from '../../ui/formatters';
import { Stat, StatRow } from '../../ui/stat';
import { useFormatters } from '../../ui/use-formatters';
import { type Board, useBoard } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';
import { IntervalProfile } from '../exercises/interval-profile';
import { useSettings } from '../settings/settings';
import { findLastResult } from '../workouts/workout-repository';

const BOARD_MAX_HEIGHT = 140;

/** Returns the heaviest weight with which a rep of the same exercise was last done. */
function useLastAddedKg(exercise: Exercise, board: Board | null | undefined): number | undefined {
  const grips = findExerciseGrips(exercise, board?.grips ?? []);
  const { data: result } = useDatabaseQuery({
    queryKey: ['lastSessionResult', exercise, grips],
    topics: ['workouts'],
    read: (reader) => findLastResult(reader, exercise, grips),
    enabled: board !== undefined,
  });
  const weightsKg = result?.sets.filter(({ repsDone }) => repsDone > 0).map((set) => set.addedKg);
  return weightsKg?.length ? Math.max(...weightsKg) : undefined;
}

interface LoadStatProps {
  exercise: Exercise;
  board: Board | null | undefined;
}

function LoadStat({ exercise, board }: LoadStatProps): ReactNode {
  const { formatAddedWeightValue, formatNumber, weightUnit } = useFormatters();
  const lastAddedKg = useLastAddedKg(exercise, board);
  const { addedKg, loadPercent, movement, isFeetDown } = exercise;
  const lastLabel = lastAddedKg !== undefined && `Last time ${formatAddedWeightValue(lastAddedKg)}`;

  if (isFeetDown && movement !== 'lift') return <Stat value="Light" label="Feet down" />;
  if (loadPercent !== undefined) {
    return <Stat value={formatNumber(loadPercent)} unit="%" label={lastLabel || 'Of your max'} />;
  }
  const loadLabel = addedKg === 0 && movement !== 'lift' ? 'Body weight' : 'Load';
  return (
    <Stat
      value={formatAddedWeightValue(addedKg)}
      unit={weightUnit}
      label={lastLabel || loadLabel}
    />
  );
}

interface SessionOverviewProps {
  exercises: readonly Exercise[];
  boardId: string;
}

/** The board with the working grips, the interval profile, and the duration, reps and load. */
export function SessionOverview({ exercises, boardId }: SessionOverviewProps): ReactNode {
  const { leadInSec } = useSettings();
  const { data: board } = useBoard(boardId);
  const workingExercises = exercises.filter(({ isWarmUp }) => !isWarmUp);
  const mainExercises = workingExercises.length > 0 ? workingExercises : exercises;
  const [firstExercise] = mainExercises;
  if (!firstExercise) return null;

  const durationSec = calculateDurationSec(exercises, leadInSec);
  const repCount = mainExercises.reduce((sum, { sets, reps }) => sum + sets * reps, 0);
  const isHangsOnly = !mainExercises.some(
    (exercise) => exercise.movement === 'lift' || isCountedMovement(exercise),
  );
  const repNoun = isHangsOnly ? 'hang' : 'rep';

  return (
    <>
      {board && (
        <BoardView
          board={board}
          selectedGripIds={mainExercises.flatMap((each) => [each.leftGripId, each.rightGripId])}
          maxHeight={BOARD_MAX_HEIGHT}
        />
      )}
      <IntervalProfile exercises={exercises} height={22} />
      <StatRow>
        <Stat
          value={String(durationSec < 60 ? durationSec : Math.round(durationSec / 60))}
          unit={durationSec < 60 ? 's' : 'min'}
          label="Duration"
        />
        <Stat
          value={String(repCount)}
          unit={repCount === 1 ? repNoun : `${repNoun}s`}
          label={
            mainExercises.length === 1
              ? `${formatCount(firstExercise.sets, 'set')} of ${firstExercise.reps}`
              : formatCount(mainExercises.length, 'exercise')
          }
        />
        <LoadStat exercise={firstExercise} board={board} />
      </StatRow>
    </>
  );
}
