import { type Backup, BackupError, decodeBackup, MAX_BACKUP_BYTES } from '@hangboard/core';
import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import type { DocumentService } from '../../services/document/document-service';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { describeReadError } from './backup-messages';
import { previewRestore } from './restore-backup';
import { RestoreReview } from './restore-review';

async function pickBackup(documents: DocumentService): Promise<Backup | null> {
  const picked = await documents.pickDocument();
  if (!picked) return null;
  if (picked.byteCount > MAX_BACKUP_BYTES) throw new BackupError({ type: 'tooLarge' });
  return decodeBackup(await picked.readBytes());
}

export function RestoreScreen(): ReactNode {
  const { database, documents } = useServices();
  const { data, error, isPending, mutate } = useMutation({
    async mutationFn() {
      const backup = await pickBackup(documents);
      return backup && { backup, steps: await previewRestore(database, backup) };
    },
    networkMode: 'always',
    // The result holds every photo of the backup.
    gcTime: 0,
  });

  if (data) return <RestoreReview {...data} />;

  const problem = error && describeReadError(error);
  return (
    <Screen
      header={<ScreenHeader title="Restore a backup" />}
      footer={
        <Button
          label={problem ? 'Choose another file' : 'Choose a backup file'}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      }
    >
      {problem ? (
        <EmptyState
          icon={FileX}
          title={problem.title}
          message={`${problem.message} Nothing on this phone has changed.`}
        />
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Bring your training back"
          message="A backup adds to what's on this phone. Nothing is deleted, newer edits stay, and you see what will change first."
        />
      )}
    </Screen>
  );
}
