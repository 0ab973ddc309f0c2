import { describe, expect, it } from 'vitest';

import { buildHabit, buildTrainHabit } from '../../test/habit-builders';
import { convertToEpochDay } from '../common';
import { habitFormSchema } from './habit';
import { listHabitDayStatuses } from './habit-days';
import { DEFAULT_TRAIN_HABIT, listVisibleHabits, swapWithNextHabit } from './habit-list';
import { appendSchedule, getLatestTargetDays, isHabitPaused } from './habit-schedule';

const MON_WED_FRI = { startDate: '2027-01-04', targetDays: [1, 3, 5] };

describe('listVisibleHabits', () => {
  it('has the train habit before anything is stored', () => {
    expect(listVisibleHabits([])).toMatchObject([
      { role: 'train', schedules: [{ targetDays: [1, 3, 5] }] },
    ]);
  });

  it('prefers a stored train habit, however old', () => {
    const habit = buildTrainHabit({ name: 'Fingers', updatedAt: '2017-01-01T00:00:00.000Z' });
    expect(listVisibleHabits([habit])).toEqual([habit]);
  });

  it('does not bring back a deleted train habit', () => {
    expect(listVisibleHabits([buildTrainHabit({ deleted: true })])).toEqual([]);
  });
});

describe('swapWithNextHabit', () => {
  const stretch = buildHabit({ id: 'a', name: 'Stretch', sortIndex: 1 });
  const sleep = buildHabit({ id: 'b', name: 'Sleep', sortIndex: 1 });

  it('moves a habit above the train habit without saving the train habit', () => {
    expect(swapWithNextHabit([DEFAULT_TRAIN_HABIT, stretch], 0)).toEqual([
      { ...stretch, sortIndex: -1 },
    ]);
  });

  it('separates two habits with the same sortIndex', () => {
    expect(swapWithNextHabit([DEFAULT_TRAIN_HABIT, stretch, sleep], 1)).toEqual([
      { ...stretch, sortIndex: 2 },
    ]);
  });
});

describe('appendSchedule', () => {
  it('keeps the earlier schedule', () => {
    const schedule = { startDate: '2027-01-11', targetDays: [2] };
    expect(appendSchedule([MON_WED_FRI], schedule)).toEqual([MON_WED_FRI, schedule]);
  });

  it('replaces a schedule that starts on the same date', () => {
    const schedule = { startDate: '2027-01-04', targetDays: [2] };
    expect(appendSchedule([MON_WED_FRI], schedule)).toEqual([schedule]);
  });

  it('leaves no trace of a pause that ends on the day it started', () => {
    const paused = appendSchedule([MON_WED_FRI], { startDate: '2027-01-11', targetDays: [] });
    const resumed = appendSchedule(paused, { startDate: '2027-01-11', targetDays: [1, 3, 5] });
    expect(resumed).toEqual([MON_WED_FRI]);
  });

  it('keeps the target days of a habit paused before its first day', () => {
    const paused = appendSchedule([MON_WED_FRI], { startDate: '2027-01-03', targetDays: [] });
    expect([isHabitPaused(paused), getLatestTargetDays(paused)]).toEqual([true, [1, 3, 5]]);
  });
});

describe('listHabitDayStatuses', () => {
  function listStatuses(checkInDates, currentDate, schedules = [MON_WED_FRI]) {
    return listHabitDayStatuses({
      schedules,
      checkInDays: checkInDates.map(convertToEpochDay),
      startDate: '2027-01-04',
      dayCount: 6,
      currentDate,
    });
  }

  it('distinguishes done, extra, missed, off, open and future days', () => {
    expect(listStatuses(['2027-01-04', '2027-01-05'], '2027-01-08').join()).toBe(
      'done,extra,missed,off,open,future',
    );
  });

  it('marks no day as missed before the first check-in', () => {
    expect(listStatuses(['2027-01-08'], '2027-01-09').join()).toBe('open,off,open,off,done,off');
  });

  it('marks the days of a pause', () => {
    const schedules = [MON_WED_FRI, { startDate: '2027-01-06', targetDays: [] }];
    expect(listStatuses(['2027-01-04'], '2027-01-07', schedules).join()).toBe(
      'done,off,paused,paused,future,future',
    );
  });
});

describe('habitFormSchema', () => {
  it('trims the name', () => {
    expect(habitFormSchema.parse({ name: ' Stretch \n', targetDays: [1] }).name).toBe('Stretch');
  });

  it('needs a target day', () => {
    const result = habitFormSchema.safeParse({ name: 'Stretch', targetDays: [] });
    expect(result.error?.issues[0]?.message).toBe('Choose at least one day');
  });
});
