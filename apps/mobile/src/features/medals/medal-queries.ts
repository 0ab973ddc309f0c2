import { evaluateMedals, type Medal } from '@hangboard/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../database/database-hooks';
import { readLocalValue } from '../../database/local-values';
import { listRecords } from '../../database/record-store';
import { useToday } from '../../services/calendar-context';
import { measureMedals, METRIC_TOPICS } from './measure-medals';
import { UNREVEALED_MEDAL_CODES } from './medal-repository';

/** Every medal, with the progress of the locked ones. */
export function useMeasuredMedals(): UseQueryResult<Medal[]> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['measuredMedals', today],
    topics: ['medals', ...METRIC_TOPICS],
    read: (reader) => measureMedals(reader, today),
    placeholderData: keepPreviousData,
  });
}

/** Every medal, without measuring any progress. */
export function useMedals(): UseQueryResult<Medal[]> {
  return useDatabaseQuery({
    queryKey: ['medals'],
    topics: ['medals'],
    read: async (reader) => evaluateMedals(await listRecords(reader, 'medals')),
  });
}

export function useUnrevealedMedals(): UseQueryResult<Medal[]> {
  return useDatabaseQuery({
    queryKey: ['unrevealedMedals'],
    topics: ['medals', UNREVEALED_MEDAL_CODES.key],
    async read(reader) {
      const codes = (await readLocalValue(reader, UNREVEALED_MEDAL_CODES)) ?? [];
      const medals = evaluateMedals(await listRecords(reader, 'medals'));
      return medals.filter(({ code, earnedAt }) => earnedAt !== null && codes.includes(code));
    },
  });
}
