import type { TestConditions } from '@hangboard/core';
import { useRouter } from 'expo-router';

/** Returns a function that opens the guided test with `conditions` selected. */
export function useOpenMaxTest(): (conditions: TestConditions, boardId?: string | null) => void {
  const router = useRouter();
  return ({ depthMm, gripPosition, movement, hand }, boardId) =>
    router.push({
      pathname: '/max-test',
      params: { depthMm, gripPosition, movement, hand, ...(boardId ? { boardId } : {}) },
    });
}
