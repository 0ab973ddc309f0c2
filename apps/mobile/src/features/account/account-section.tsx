import { useRouter } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { useColors } from '../../ui/theme';
import { SyncProblems } from '../sync/sync-problems';
import { SyncStatusRow } from '../sync/sync-status-row';
import { useAccount } from './use-account';
import { useConfirmDeletion, useConfirmSignOut } from './use-account-actions';

export function AccountSection(): ReactNode {
  const colors = useColors();
  const router = useRouter();
  const { status, email } = useAccount();
  const confirmSignOut = useConfirmSignOut();
  const { confirmDeletion, isDeleting } = useConfirmDeletion();
  if (status === 'loading') return null;

  const openSignIn = (): void => router.navigate('/sign-in');
  const signOutRow = (
    <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={confirmSignOut} />
  );

  if (status === 'signedOut') {
    return (
      <RowGroup title="Account">
        <ListRow
          icon={CloudUpload}
          title="Sign in"
          subtitle="Save your training online and share plans"
          onPress={openSignIn}
        />
      </RowGroup>
    );
  }
  if (status === 'sessionExpired') {
    return (
      <RowGroup title="Account">
        <ListRow
          icon={CloudAlert}
          title="Sign in again"
          subtitle={`Syncing is paused for ${email}. Your training is safe on this phone.`}
          onPress={openSignIn}
        />
        {signOutRow}
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup title="Account">
        <ListRow icon={CircleUserRound} title="Signed in" subtitle={email ?? undefined} />
        <SyncStatusRow />
        <ListRow icon={Link} title="Shared plans" onPress={() => router.navigate('/shares')} />
        {signOutRow}
        <ListRow
          icon={UserRoundX}
          title="Delete account"
          isDestructive
          trailing={isDeleting ? <ActivityIndicator aria-hidden color={colors.error} /> : null}
          disabled={isDeleting}
          onPress={() => void confirmDeletion()}
        />
      </RowGroup>
      <SyncProblems />
    </>
  );
}
