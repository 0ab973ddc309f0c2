import { useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useGoBack } from '../../ui/use-go-back';
import { SendShareButton, ShareCodeCard } from './share-code-card';
import { describeShareFailure } from './share-failure';
import { useRevokeShare, useShares } from './share-queries';

export function ShareDetailsScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const goBack = useGoBack();
  const { askConfirmation, showMessage } = useDialogs();
  const { mutate: revokeShare, isPending } = useRevokeShare();
  const share = useShares().data?.find((candidate) => candidate.code === code);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Stop sharing this plan?',
      message: 'The code and link stop working. Friends keep the copies that they already made.',
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeShare(code, {
      onSuccess: goBack,
      onError: (error) => void showMessage(describeShareFailure(error)),
    });
  }

  const header = <ScreenHeader title="Shared plan" />;
  if (!share) {
    return (
      <Screen header={header}>
        <EmptyState icon={Link2Off} title="No longer shared" />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<SendShareButton share={share} />}>
      <ShareCodeCard share={share} />
      <Button
        variant="destructive"
        icon={Link2Off}
        label="Stop sharing"
        isLoading={isPending}
        onPress={() => void confirmRevocation()}
      />
    </Screen>
  );
}
