import { parseShareCode } from '@hangboard/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { hasErrorCode } from '../../services/http/http-client';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState, LoadingState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ImportPlanFlow } from './import-plan-flow';
import { CODE_NOT_FOUND, describeShareFailure } from './share-failure';
import { useSharedPlan } from './share-queries';

const UNUSABLE_SHARE_STATES = {
  needsAppUpdate: {
    icon: CircleArrowUp,
    title: 'Update the app',
    message: 'This plan was shared from a newer version. Update, then open the code again.',
  },
  invalid: {
    icon: FileX,
    title: "This plan can't be opened",
    message: 'It is damaged. Ask your friend to share it again.',
  },
};

function CodeNotFound(): ReactNode {
  const router = useRouter();
  return (
    <EmptyState icon={SearchX} {...CODE_NOT_FOUND}>
      <Button label="Enter another code" onPress={() => router.dismissTo('/import')} />
    </EmptyState>
  );
}

function StatusScreen({ children }: { children: ReactNode }): ReactNode {
  return <Screen header={<ScreenHeader title="Shared with you" />}>{children}</Screen>;
}

function SharedPlanLoader({ code }: { code: string }): ReactNode {
  const { data: result, error, refetch } = useSharedPlan(code);

  function renderStatus(): ReactNode {
    if (result && result.status !== 'valid') {
      return <EmptyState {...UNUSABLE_SHARE_STATES[result.status]} />;
    }
    if (hasErrorCode(error, 'shareNotFound')) return <CodeNotFound />;
    if (error)
      return <ErrorState {...describeShareFailure(error)} onRetry={() => void refetch()} />;
    return <LoadingState message="Finding the plan" />;
  }

  if (result?.status === 'valid') return <ImportPlanFlow code={code} snapshot={result.snapshot} />;
  return <StatusScreen>{renderStatus()}</StatusScreen>;
}

/** Opens from a typed code or from a share link. */
export function SharedPlanScreen(): ReactNode {
  const code = parseShareCode(useLocalSearchParams<{ code: string }>().code);
  if (code) return <SharedPlanLoader key={code} code={code} />;
  return (
    <StatusScreen>
      <CodeNotFound />
    </StatusScreen>
  );
}
