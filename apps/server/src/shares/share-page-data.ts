import { findBuiltInBoard } from '@hangboard/boards';
import {
  buildIntervalProfile,
  calculateDurationSec,
  type Exercise,
  formatBoardName,
  formatGrip,
  formatShareCode,
  type Grip,
  listWeekNumbers,
  listWeekSessions,
  type Session,
} from '@hangboard/core';

import type { Config } from '../config';
import type { ShareRow } from './share-repository';

const APP_SCHEME = 'hangboard';

interface SessionData {
  title: string;
  duration: string;
  bars: ReturnType<typeof buildIntervalProfile>;
  exerciseLines: string[];
}

interface SharePageData {
  planName: string;
  summary: string;
  board: { name: string; imageUrl: string } | undefined;
  code: string;
  appUrl: string;
  storeLinks: { label: string; url: string | undefined }[];
  weeks: { number: number; summary: string; sessions: SessionData[] }[];
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function formatLoad({ loadPercent, addedKg }: Exercise): string | undefined {
  if (loadPercent !== undefined) return `${loadPercent} % of max`;
  if (addedKg === 0) return undefined;
  return `${addedKg > 0 ? '+' : '−'}${Number(Math.abs(addedKg).toFixed(2))} kg`;
}

function formatExercise(exercise: Exercise, grips: readonly Grip[]): string {
  const grip = grips.find(({ id }) => id === (exercise.leftGripId ?? exercise.rightGripId));
  const time = exercise.isToFailure ? 'to failure' : `of ${exercise.hangSec} s`;
  const volume = `${exercise.sets} × ${formatCount(exercise.reps, 'rep')} ${time}`;
  return [exercise.isWarmUp && 'Warm-up', grip && formatGrip(grip), volume, formatLoad(exercise)]
    .filter(Boolean)
    .join(' · ');
}

function createSessionData({ title, exercises }: Session, grips: readonly Grip[]): SessionData {
  return {
    title,
    duration: `${Math.max(1, Math.round(calculateDurationSec(exercises, 0) / 60))} min`,
    bars: buildIntervalProfile(exercises),
    exerciseLines: exercises.map((exercise) => formatExercise(exercise, grips)),
  };
}

export function createSharePageData({ code, snapshot }: ShareRow, config: Config): SharePageData {
  const { plan, customBoard } = snapshot;
  const builtInBoard = findBuiltInBoard(plan.boardId);
  const board = builtInBoard ?? customBoard ?? undefined;
  const imagePath = builtInBoard
    ? `/assets/boards/${builtInBoard.slug}.webp`
    : `/shares/${code}/photo`;

  return {
    planName: plan.name,
    summary: `${formatCount(plan.weeks, 'week')} · ${formatCount(plan.sessions.length, 'session')}`,
    board: board && { name: formatBoardName(board), imageUrl: config.PUBLIC_URL + imagePath },
    code: formatShareCode(code),
    appUrl: `${APP_SCHEME}://s/${code}`,
    storeLinks: [
      { label: 'Get it for iPhone', url: config.APP_STORE_URL },
      { label: 'Get it for Android', url: config.PLAY_STORE_URL },
    ].filter(({ url }) => url),
    weeks: listWeekNumbers(plan.weeks).map((number) => {
      const sessions = listWeekSessions(plan, number);
      return {
        number,
        summary: sessions.length === 0 ? 'Rest week' : formatCount(sessions.length, 'session'),
        sessions: sessions.map((session) => createSessionData(session, board?.grips ?? [])),
      };
    }),
  };
}
