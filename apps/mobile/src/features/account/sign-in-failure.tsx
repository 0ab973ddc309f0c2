import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { HttpError, OfflineError } from '../../services/http/http-client';
import { Banner } from '../../ui/banner';

const CAUSES_BY_CODE: Partial<Record<string, string>> = {
  codeIncorrect: 'That code isn’t right. Use the one in the latest email.',
  codeExpired: 'That code no longer works. Ask for a new one.',
  rateLimited: 'You’ve asked for too many codes. Wait a while first.',
  mailUnavailable: 'We couldn’t send the email. Check the address.',
};

function describeCause(error: Error): string {
  if (error instanceof OfflineError) return "You're offline";
  const cause = error instanceof HttpError ? CAUSES_BY_CODE[error.code ?? ''] : undefined;
  return cause ?? 'Something went wrong. Your training is safe on this phone.';
}

export function SignInFailure({ error }: { error: Error | null }): ReactNode {
  // On a small phone the keyboard would cover the banner.
  useEffect(() => {
    if (error) Keyboard.dismiss();
  }, [error]);

  if (!error) return null;
  return (
    <Banner
      tone="error"
      icon={error instanceof OfflineError ? WifiOff : undefined}
      title="Sign-in failed, try again."
      message={describeCause(error)}
    />
  );
}
