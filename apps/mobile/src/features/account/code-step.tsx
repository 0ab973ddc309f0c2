import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN, signInCodeSchema } from '@hangboard/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { hasHttpStatus } from '../../services/http/http-client';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toasts';
import { useGoBack } from '../../ui/use-go-back';
import { startSession } from './account-actions';
import { CodeField } from './code-field';
import { SignInFailure } from './sign-in-failure';
import { type SentCode, useCodeRequest } from './use-code-request';

const RESEND_DELAY_SEC = 30;

/** Reads the clock, because timers stop while the user is in their mail app. */
function useResendCountdownSec(): number {
  const { clock } = useServices();
  const [remainingSec, setRemainingSec] = useState(RESEND_DELAY_SEC);
  useEffect(() => {
    const startMs = clock.getNowMs();
    const interval = setInterval(() => {
      const elapsedSec = Math.round(Math.abs(clock.getNowMs() - startMs) / 1_000);
      setRemainingSec(Math.max(0, RESEND_DELAY_SEC - elapsedSec));
    }, 1_000);
    return () => clearInterval(interval);
  }, [clock]);
  return remainingSec;
}

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ sentCode, onResent, onChangeEmail }: CodeStepProps): ReactNode {
  const { email, challenge } = sentCode;
  const services = useServices();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const countdownSec = useResendCountdownSec();
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const resend = useCodeRequest((newSentCode) => {
    showToast({ message: 'New code sent' });
    onResent(newSentCode);
  });
  const signIn = useMutation({
    networkMode: 'always',
    mutationFn: async (validCode: string) =>
      startSession(services, await services.api.signIn({ challenge, code: validCode })),
  });

  function submitCode(digits: string): void {
    const { data: validCode, error } = signInCodeSchema.safeParse(digits);
    setFieldError(error?.issues[0]?.message);
    if (validCode === undefined || signIn.isPending) return;
    resend.reset();
    signIn.mutate(validCode, {
      onSuccess() {
        showToast({ message: 'Signed in. Syncing your training' });
        goBack();
      },
      // After a network failure the digits stay, so that one tap retries.
      onError: (signInError) => hasHttpStatus(signInError, 400) && setCode(''),
    });
  }

  function changeCode(digits: string): void {
    if (digits === code) return;
    setCode(digits);
    setFieldError(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  return (
    <Screen
      header={<ScreenHeader onLeave={onChangeEmail} />}
      footer={
        <Button label="Sign in" isLoading={signIn.isPending} onPress={() => submitCode(code)} />
      }
    >
      <Column gap="xl">
        <Column gap="sm">
          <Text variant="display">Check your email</Text>
          <Text color="textMuted">
            Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
            {SIGN_IN_CODE_LIFETIME_MIN} minutes.
          </Text>
        </Column>
        <CodeField value={code} error={fieldError} onChange={changeCode} />
        <SignInFailure error={resend.error ?? signIn.error} />
        {countdownSec > 0 ? (
          <Text variant="caption" color="textMuted" align="center">
            No email? Look in your spam, or get a new code in {countdownSec}&nbsp;s.
          </Text>
        ) : (
          <Button
            variant="link"
            size="small"
            label="Send a new code"
            isLoading={resend.isPending}
            onPress={() => resend.mutate(email)}
          />
        )}
      </Column>
    </Screen>
  );
}
