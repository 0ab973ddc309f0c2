import { convertToEpochDay } from '../common';

/** The check-ins of one habit in one month. Ten years of a daily habit are 120 of these. */
export interface CheckInMonth {
  /** `YYYY-MM`. */
  month: string;
  /** Bit 0 is the first day of the month. */
  dayMask: number;
}

/** Returns the month of `date`, with only the bit of `date` set. */
export function encodeCheckInDate(date: string): CheckInMonth {
  return { month: date.slice(0, 7), dayMask: 1 << (Number(date.slice(8)) - 1) };
}

/** Returns the epoch days of `sortedMonths`, ascending. */
export function decodeCheckInDays(sortedMonths: readonly CheckInMonth[]): number[] {
  const checkInDays: number[] = [];
  for (const { month, dayMask } of sortedMonths) {
    let day = convertToEpochDay(`${month}-01`);
    for (let remainingMask = dayMask; remainingMask > 0; remainingMask >>= 1, day += 1) {
      if (remainingMask & 1) checkInDays.push(day);
    }
  }
  return checkInDays;
}
