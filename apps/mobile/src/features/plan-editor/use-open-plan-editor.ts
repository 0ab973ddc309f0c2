import { useRouter } from 'expo-router';

import { useServices } from '../../services/services-context';

interface EditorTarget {
  /** Omit it to start a new plan. */
  planId?: string;
  week?: number;
  /** The session to expand, in its week. */
  sessionId?: string;
}

export function useOpenPlanEditor(): (target?: EditorTarget) => void {
  const router = useRouter();
  const { createId } = useServices();
  return ({ planId = createId(), ...params } = {}) =>
    router.navigate({ pathname: `/plan-editor/${planId}`, params });
}
