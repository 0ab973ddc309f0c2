import { findBuiltInBoard } from '@hangboard/boards';
import {
  createShareSnapshot,
  parseShareSnapshot,
  type Plan,
  type Share,
  type ShareSnapshotResult,
} from '@hangboard/core';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabaseMutation } from '../../database/database-hooks';
import { findRecord } from '../../database/record-store';
import { useServices } from '../../services/services-context';
import { STORED_ACCOUNT } from '../account/account-state';
import { useAccount, useWithSession } from '../account/use-account';
import { awardMedal } from '../medals/medal-repository';

const SHARE_LIST_KEY = ['shares'];

// A request fails at once while offline, instead of waiting, so that the screen can say so.
const REQUEST_OPTIONS = { networkMode: 'always', retry: false } as const;

/** The account's shares, newest first. The last response stays readable offline. */
export function useShares(): UseQueryResult<Share[]> {
  const { api } = useServices();
  const { isSignedIn, sessionId } = useAccount();
  const withSession = useWithSession();
  return useQuery({
    ...REQUEST_OPTIONS,
    queryKey: [...SHARE_LIST_KEY, sessionId],
    queryFn: () => withSession((token) => api.listShares(token)),
    enabled: isSignedIn,
    gcTime: Infinity,
    // The topic removes the cached codes when the account signs out.
    meta: { isPersisted: true, topics: [STORED_ACCOUNT.key] },
  });
}

export function useCreateShare(): UseMutationResult<Share, Error, Plan> {
  const { api, database, photoStore } = useServices();
  const queryClient = useQueryClient();
  const withSession = useWithSession();
  // A separate write, because its failure must not hide a share that now exists.
  const { mutate: awardShareMedal } = useDatabaseMutation((transaction) =>
    awardMedal(transaction, 'firstSharedPlan'),
  );

  async function createShare(plan: Plan): Promise<Share> {
    const customBoard = await findRecord(database, 'boards', plan.boardId);
    const photo = customBoard && (await photoStore.readPhoto(customBoard.photoFileName));
    return withSession(async (token) => {
      if (photo) await api.uploadPhoto(token, customBoard.photoFileName, photo);
      return api.createShare(token, createShareSnapshot(plan, customBoard));
    });
  }

  return useMutation({
    ...REQUEST_OPTIONS,
    mutationFn: createShare,
    onSuccess() {
      awardShareMedal();
      void queryClient.invalidateQueries({ queryKey: SHARE_LIST_KEY });
    },
  });
}

export function useRevokeShare(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const withSession = useWithSession();
  return useMutation({
    ...REQUEST_OPTIONS,
    mutationFn: (code) => withSession((token) => api.revokeShare(token, code)),
    onSuccess: (_result, revokedCode) =>
      queryClient.setQueriesData<Share[]>({ queryKey: SHARE_LIST_KEY }, (shares) =>
        shares?.filter(({ code }) => code !== revokedCode),
      ),
  });
}

export function useSharedPlan(code: string): UseQueryResult<ShareSnapshotResult> {
  const { api } = useServices();

  async function fetchSharedPlan(): Promise<ShareSnapshotResult> {
    const result = parseShareSnapshot(await api.getShare(code));
    if (result.status !== 'valid') return result;
    // A newer app version can have built-in boards that this one lacks.
    const { customBoard, plan } = result.snapshot;
    return customBoard || findBuiltInBoard(plan.boardId) ? result : { status: 'needsAppUpdate' };
  }

  return useQuery({
    ...REQUEST_OPTIONS,
    queryKey: ['sharedPlan', code],
    queryFn: fetchSharedPlan,
    gcTime: 0,
    refetchOnReconnect: true,
  });
}
