import { convertToEpochDay, getEpochDayWeekday } from '../common';
import type { PlanDraft, Session } from '../plans';
import type { PlanSchedule } from './plan-schedule';
import { listSessionIntervals } from './training-days';

const MS_PER_DAY = 86_400_000;

interface LoggedSession {
  sessionId: string;
  /** The local date of the workout. */
  date: string;
}

export interface UpcomingSession {
  session: Session;
  date: string;
}

/** `empty`: the plan has no sessions. `behind`: the day of the next session was missed. */
export type ScheduleStatus =
  'empty' | 'trainingDay' | 'restDay' | 'doneToday' | 'behind' | 'finished';

export interface ScheduleInput {
  plan: Pick<PlanDraft, 'weeks' | 'sessions'>;
  schedule: Pick<PlanSchedule, 'startDate' | 'trainingWeekdays' | 'skippedSessionIds'>;
  loggedSessions: readonly LoggedSession[];
  today: string;
}

export interface CalculatedSchedule {
  status: ScheduleStatus;
  /** Every session that is neither logged nor skipped, in order, dated today or later. */
  upcomingSessions: UpcomingSession[];
  /** The first of `upcomingSessions`. */
  nextSession: UpcomingSession | null;
  /** The date on which the next session was due, if that is before today. */
  missedDate: string | null;
}

// The schedule is calculated in epoch days, because dayjs is slow in per-day loops on Hermes.
function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function isTrainingDay(epochDay: number, weekdays: readonly number[]): boolean {
  return weekdays.includes(getEpochDayWeekday(epochDay));
}

function addTrainingDays(epochDay: number, dayCount: number, weekdays: readonly number[]): number {
  let resultDay = epochDay;
  for (let remainingCount = dayCount; remainingCount > 0;) {
    resultDay += 1;
    if (isTrainingDay(resultDay, weekdays)) remainingCount -= 1;
  }
  return resultDay;
}

interface PendingSession {
  session: Session;
  /** Training days since the previous pending session, or since the last workout. */
  trainingDayCount: number;
}

/** A skipped session keeps its training day free; one logged out of order gives it up. */
function listPendingSessions({ plan, schedule, loggedSessions }: ScheduleInput): PendingSession[] {
  const loggedIds = new Set(loggedSessions.map(({ sessionId }) => sessionId));
  const skippedIds = new Set(schedule.skippedSessionIds);
  const pendingSessions: PendingSession[] = [];
  let trainingDayCount = 0;
  for (const interval of listSessionIntervals(plan, new Set(schedule.trainingWeekdays).size)) {
    const { session } = interval;
    if (loggedIds.has(session.id)) {
      if (pendingSessions.length === 0) trainingDayCount = 0;
      continue;
    }
    trainingDayCount += interval.trainingDayCount;
    if (skippedIds.has(session.id)) continue;
    pendingSessions.push({ session, trainingDayCount });
    trainingDayCount = 0;
  }
  return pendingSessions;
}

/** Returns the epoch day on which the next session is due, which can be in the past. */
function findDueDay({ schedule, loggedSessions }: ScheduleInput, trainingDayCount: number): number {
  const weekdays = schedule.trainingWeekdays;
  const dayBeforeStart = convertToEpochDay(schedule.startDate) - 1;
  if (loggedSessions.length === 0) {
    return addTrainingDays(dayBeforeStart, trainingDayCount, weekdays);
  }
  const workoutDay = Math.max(...loggedSessions.map(({ date }) => convertToEpochDay(date)));
  // A workout on a rest day replaces a training day that directly follows it, which keeps 48 h.
  const baseDay = isTrainingDay(workoutDay, weekdays) ? workoutDay : workoutDay + 1;
  return Math.max(
    addTrainingDays(baseDay, trainingDayCount, weekdays),
    addTrainingDays(dayBeforeStart, 1, weekdays),
  );
}

function getPendingStatus(input: ScheduleInput, dueDay: number): ScheduleStatus {
  const todayDay = convertToEpochDay(input.today);
  if (dueDay < todayDay) return 'behind';
  if (dueDay === todayDay) return 'trainingDay';
  return input.loggedSessions.some(({ date }) => date === input.today) ? 'doneToday' : 'restDay';
}

/**
 * Dates the remaining sessions of a plan. They follow the last workout, so a missed day moves
 * all of them later and drops none.
 */
export function calculateSchedule(input: ScheduleInput): CalculatedSchedule {
  const weekdays = input.schedule.trainingWeekdays;
  if (weekdays.length === 0) throw new RangeError('schedule.trainingWeekdays must not be empty');

  const pendingSessions = listPendingSessions(input);
  const [firstPendingSession] = pendingSessions;
  if (!firstPendingSession) {
    const status = input.plan.sessions.length === 0 ? 'empty' : 'finished';
    return { status, upcomingSessions: [], nextSession: null, missedDate: null };
  }

  const dueDay = findDueDay(input, firstPendingSession.trainingDayCount);
  const status = getPendingStatus(input, dueDay);
  let sessionDay =
    status === 'behind' ? addTrainingDays(convertToEpochDay(input.today) - 1, 1, weekdays) : dueDay;
  const upcomingSessions = pendingSessions.map(({ session, trainingDayCount }, index) => {
    if (index > 0) sessionDay = addTrainingDays(sessionDay, trainingDayCount, weekdays);
    return { session, date: formatEpochDay(sessionDay) };
  });

  return {
    status,
    upcomingSessions,
    nextSession: upcomingSessions[0] ?? null,
    missedDate: status === 'behind' ? formatEpochDay(dueDay) : null,
  };
}
