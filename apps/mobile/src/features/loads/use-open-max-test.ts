import type { TestConditions } from '@hangboard/core';
import { useRouter } from 'expo-router';

/** Returns a function that opens the guided test with `conditions` and `grip` selected. */
export function useOpenMaxTest(): (
  conditions: TestConditions,
  grip?: { boardId: string; gripId: string },
) => void {
  const router = useRouter();
  return ({ depthMm, gripPosition, movement, hand }, grip) =>
    router.push({
      pathname: '/max-test',
      params: { depthMm, gripPosition, movement, hand, ...grip },
    });
}
