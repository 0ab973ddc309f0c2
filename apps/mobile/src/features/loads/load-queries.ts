import { type MaxTest, sortTestsByRecency } from '@hangboard/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../database/database-hooks';
import { listRecords } from '../../database/record-store';
import { useToday } from '../../services/calendar-context';
import { type BodyWeightEntry, findBodyWeightKg, listBodyWeights } from './body-weight-repository';

/** Returns the body weight in kg on `date` (default: today), or null until one is entered. */
export function useBodyWeight(date?: string): UseQueryResult<number | null> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['bodyWeight', date ?? today],
    topics: ['bodyWeights'],
    read: (reader) => findBodyWeightKg(reader, date ?? today),
  });
}

export function useBodyWeights(limit: number): UseQueryResult<BodyWeightEntry[]> {
  return useDatabaseQuery({
    queryKey: ['bodyWeights', limit],
    topics: ['bodyWeights'],
    read: (reader) => listBodyWeights(reader, limit),
    placeholderData: keepPreviousData,
  });
}

/** Returns every test, the newest first. */
export function useMaxTests(): UseQueryResult<MaxTest[]> {
  return useDatabaseQuery({
    queryKey: ['maxTests'],
    topics: ['maxTests'],
    read: async (reader) => sortTestsByRecency(await listRecords(reader, 'maxTests')),
  });
}
