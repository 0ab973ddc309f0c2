import { codeRequestSchema } from '@hangboard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SignInFailure } from './sign-in-failure';
import { useAccount } from './use-account';
import { type SentCode, useCodeRequest } from './use-code-request';

interface EmailStepProps {
  initialEmail: string;
  onSent: (sentCode: SentCode) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactNode {
  const { links, serverUrl } = useServices();
  const { askConfirmation } = useDialogs();
  const ownerEmail = useAccount().email;
  const codeRequest = useCodeRequest(onSent);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  function confirmAccountSwitch(): Promise<boolean> {
    return askConfirmation({
      title: 'Switch account?',
      message: `The training on this phone belongs to ${ownerEmail}. It won’t join the other account: it’s put away, and comes back when you sign in with that address again.`,
      confirmLabel: 'Switch account',
    });
  }

  const submit = handleSubmit(async ({ email }) => {
    if (codeRequest.isPending) return;
    const isSwitch = ownerEmail !== null && ownerEmail !== email;
    if (!isSwitch || (await confirmAccountSwitch())) codeRequest.mutate(email);
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label="Email me a code"
          isLoading={codeRequest.isPending || formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <Column gap="xl">
        <Column gap="sm">
          <Text variant="display">Sign in</Text>
          <Text color="textMuted">
            No password: we email you a code. New here? The same code creates your free account.
          </Text>
        </Column>
        <Controller
          control={control}
          name="email"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Email address"
              icon={Mail}
              placeholder="name@example.com"
              value={field.value}
              error={fieldState.error?.message}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              enterKeyHint="send"
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              onSubmitEditing={() => void submit()}
            />
          )}
        />
        <SignInFailure error={codeRequest.error} />
        <Column gap="xs">
          <RowGroup>
            <ListRow
              icon={CloudCheck}
              title="Never lose a workout"
              subtitle="Plans, boards and history are saved online"
            />
            <ListRow
              icon={Smartphone}
              title="Carry on with any phone"
              subtitle="Your streaks and medals come with you"
            />
            <ListRow icon={Share2} title="Share plans" subtitle="Send friends a link or a code" />
          </RowGroup>
          <Button
            variant="link"
            size="small"
            role="link"
            label="Privacy notice"
            onPress={() => void links.openUrl(`${serverUrl}/privacy`)}
          />
        </Column>
      </Column>
    </Screen>
  );
}
