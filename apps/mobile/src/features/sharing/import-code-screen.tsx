import { parseShareCode } from '@hangboard/core';
import { useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

// Holds a whole pasted share message.
const MAX_TEXT_LENGTH = 1_000;

export function ImportCodeScreen(): ReactNode {
  const router = useRouter();
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function openSharedPlan(enteredText: string): void {
    const code = parseShareCode(enteredText);
    setError(code ? undefined : 'Enter the 8 letters and digits of the code, or paste the link');
    if (code) router.navigate(`/s/${code}`);
  }

  async function pasteCode(): Promise<void> {
    const code = parseShareCode((await clipboard.readText()).slice(0, MAX_TEXT_LENGTH));
    if (!code) return setError('What you copied has no share code in it');
    setText(code);
    openSharedPlan(code);
  }

  return (
    <Screen
      header={<ScreenHeader title="Import a plan" />}
      footer={<Button label="Find plan" onPress={() => openSharedPlan(text)} />}
    >
      <Column gap="xs">
        <Text variant="display">Got a code?</Text>
        <Text color="textMuted">
          Type it, or paste your friend&apos;s link or message. You see the plan before you add it,
          and you need no account.
        </Text>
      </Column>
      <Card>
        <TextField
          label="Share code"
          placeholder="ABCD-2345"
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            setError(undefined);
          }}
          onSubmitEditing={() => openSharedPlan(text)}
          error={error}
          maxLength={MAX_TEXT_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
        />
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label="Paste"
          onPress={() => void pasteCode()}
        />
      </Card>
    </Screen>
  );
}
