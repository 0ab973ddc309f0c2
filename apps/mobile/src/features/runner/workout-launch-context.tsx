import type { Exercise } from '@hangboard/core';
import { createContext, type ReactNode, use, useState } from 'react';

export interface WorkoutRequest {
  title: string;
  boardId: string | null;
  exercises: readonly Exercise[];
  planId?: string | null;
  sessionId?: string | null;
  isDeload?: boolean;
  isMaxTest?: boolean;
}

interface WorkoutLaunch {
  /** The workout that passed the paid gate and has not started yet. */
  request: WorkoutRequest | null;
  setRequest: (request: WorkoutRequest | null) => void;
}

const WorkoutLaunchContext = createContext<WorkoutLaunch | null>(null);

/** Carries a request to the workout route in memory: a link could forge a route parameter. */
export function WorkoutLaunchProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<WorkoutRequest | null>(null);
  return <WorkoutLaunchContext value={{ request, setRequest }}>{children}</WorkoutLaunchContext>;
}

export function useWorkoutLaunch(): WorkoutLaunch {
  const launch = use(WorkoutLaunchContext);
  if (!launch) throw new Error('useWorkoutLaunch requires a WorkoutLaunchProvider');
  return launch;
}
