import { formatBoardName, type LibraryEntry } from '@hangboard/core';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import type { Board } from '../boards/board-queries';
import { formatEntryFocus, LEVEL_LABELS } from './library-labels';

export function EntryHeading({ entry }: { entry: LibraryEntry }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="overline" color="accent">
        {LEVEL_LABELS[entry.level]} · {formatEntryFocus(entry)}
      </Text>
      <Text variant="display">{entry.name}</Text>
      <Text color="textMuted">{entry.purpose}</Text>
    </Column>
  );
}

export function EntryCaution({ entry }: { entry: LibraryEntry }): ReactNode {
  return <Banner tone="warning" title="Who should not do it" message={entry.caution} />;
}

export function BoardHeading({ board }: { board: Board }): ReactNode {
  const router = useRouter();
  const changeButton = (
    <Button
      variant="link"
      size="small"
      label="Change board"
      onPress={() => router.navigate('/boards')}
    />
  );
  return (
    <Column>
      <SectionHeader title="On your board" action={changeButton} />
      <Text variant="caption" color="textMuted">
        {formatBoardName(board)}
      </Text>
    </Column>
  );
}

export function EntryCredit({ entry }: { entry: LibraryEntry }): ReactNode {
  return (
    <Column gap="xs">
      <SectionHeader title="Based on" />
      <Text>{entry.basedOn}</Text>
      <Text variant="caption" color="textMuted">
        The coaches and companies that we credit have not reviewed or endorsed this app.
      </Text>
    </Column>
  );
}
