import { type Backup, formatLocalDate, type RestoreStep, selectWrites } from '@hangboard/core';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';

import { useCalendar } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { useGoBack } from '../../ui/use-go-back';
import { RecordCounts } from './record-counts';
import { restoreBackup } from './restore-backup';
import { RestoreSummary } from './restore-summary';

interface RestoreReviewProps {
  backup: Backup;
  steps: RestoreStep[];
}

function RestoreResult({ writes }: { writes: RestoreStep[] }): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon={CircleCheck}
        title="Backup restored"
        message={writes.length === 0 ? 'Your training was already up to date.' : undefined}
      >
        {writes.length > 0 && (
          <Card>
            <RecordCounts steps={writes} />
          </Card>
        )}
      </EmptyState>
    </Screen>
  );
}

export function RestoreReview({ backup, steps }: RestoreReviewProps): ReactNode {
  const services = useServices();
  const { showMessage } = useDialogs();
  const { timeZone } = useCalendar();
  const { formatDate, formatTime } = useFormatters();
  const [shouldRecover, setShouldRecover] = useState(false);
  const [progress, setProgress] = useState(0);
  const restoration = useMutation({
    mutationFn: () => restoreBackup(services, backup, { shouldRecover, onProgress: setProgress }),
    networkMode: 'always',
    gcTime: 0,
    onError: () =>
      void showMessage({
        title: "Couldn't restore",
        message: 'Nothing has changed. Check that your phone has free storage, then try again.',
      }),
  });

  if (restoration.data) return <RestoreResult writes={restoration.data} />;

  const createdAtMs = Date.parse(backup.createdAt);
  const createdDate = formatDate(formatLocalDate(createdAtMs, timeZone), 'withYear');
  const hasWrites = selectWrites(backup.records, steps, shouldRecover).length > 0;
  const footer = (
    <>
      {restoration.isPending && <ProgressBar label="Restoring" fraction={progress} />}
      <Button
        label="Restore"
        isLoading={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Restore a backup" />} footer={footer}>
      <Column>
        <Text variant="overline" color="textMuted">
          Backup from
        </Text>
        <Text variant="display">{`${createdDate}, ${formatTime(createdAtMs)}`}</Text>
      </Column>
      <RestoreSummary
        steps={steps}
        shouldRecover={shouldRecover}
        isDisabled={restoration.isPending}
        onRecoverChange={setShouldRecover}
      />
      {!hasWrites && (
        <Banner message="There is no training to add. Restoring only fills in missing photos and settings." />
      )}
    </Screen>
  );
}
