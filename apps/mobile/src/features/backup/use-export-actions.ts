import { BackupError, encodeBackup, formatSetsCsv, MAX_BACKUP_MEGABYTES } from '@hangboard/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listRecords } from '../../database/record-store';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs';
import { useShowToast } from '../../ui/toasts';
import { useFormatters } from '../../ui/use-formatters';
import { createBackup } from './create-backup';

type ExportMutation = UseMutationResult<void, Error, void>;

function useExport(saveFile: () => Promise<void>): ExportMutation {
  const { showMessage } = useDialogs();
  return useMutation({
    mutationFn: saveFile,
    networkMode: 'always',
    onError(error) {
      const message =
        error instanceof BackupError
          ? `A backup can be at most ${MAX_BACKUP_MEGABYTES} MB. Delete boards that you no longer use, then try again.`
          : 'Check that your phone has free storage, then try again.';
      void showMessage({ title: "Couldn't create the file", message });
    },
  });
}

export function useSaveBackup(): ExportMutation {
  const services = useServices();
  const today = useToday();
  return useExport(async () =>
    services.documents.saveDocument({
      fileName: `hangboard-backup-${today}.zip`,
      mimeType: 'application/zip',
      bytes: encodeBackup(await createBackup(services)),
    }),
  );
}

export function useExportSets(): ExportMutation {
  const { database, documents } = useServices();
  const { formatInputNumber, weightUnit } = useFormatters();
  const showToast = useShowToast();
  const today = useToday();
  return useExport(async () => {
    const workouts = await listRecords(database, 'workouts');
    if (workouts.length === 0) return showToast({ message: 'No workouts to export yet' });

    const hasDecimalComma = formatInputNumber(0.5).includes(',');
    await documents.saveDocument({
      fileName: `hangboard-sets-${today}.csv`,
      mimeType: 'text/csv',
      bytes: new TextEncoder().encode(formatSetsCsv(workouts, { weightUnit, hasDecimalComma })),
    });
  });
}
