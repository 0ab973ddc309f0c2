import { formatBoardName } from '@hangboard/core';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { AccountSection } from '../account/account-section';
import { BackupSection } from '../backup/backup-section';
import { useDefaultBoard } from '../boards/board-queries';
import { LoadSection } from '../loads/load-section';
import { PurchaseSection } from '../purchases/purchase-section';
import { ReminderSection } from '../reminders/reminder-section';
import { CueSettings } from '../runner/cue-settings';
import { DisplaySection } from './display-section';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const { data: board } = useDefaultBoard();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <RowGroup>
        <ListRow
          icon={RectangleEllipsis}
          title="My board"
          subtitle={board && formatBoardName(board)}
          onPress={() => router.navigate('/boards')}
        />
        <ListRow
          icon={BookOpen}
          title="Training tips"
          subtitle="Warm up, rest and look after your fingers"
          onPress={() => router.navigate('/tips')}
        />
      </RowGroup>
      <CueSettings />
      <ReminderSection />
      <LoadSection />
      <DisplaySection />
      <AccountSection />
      <PurchaseSection />
      <BackupSection />
    </Screen>
  );
}
