import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAccount } from '../account/use-account';
import type { PurchaseNotice } from './use-purchase-actions';

export function PurchaseNoticeBanner({ notice }: { notice: PurchaseNotice }): ReactNode {
  const router = useRouter();
  const { isSignedIn } = useAccount();
  const { tone, title, message, offersSignIn } = notice;
  return (
    <Banner tone={tone} title={title} message={message}>
      {offersSignIn && !isSignedIn && (
        <Button
          variant="link"
          size="small"
          label="Sign in"
          onPress={() => router.navigate('/sign-in')}
        />
      )}
    </Banner>
  );
}
