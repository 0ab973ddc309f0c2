import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { useColors } from '../../ui/theme';
import { useExportSets, useSaveBackup } from './use-export-actions';

export function BackupSection(): ReactNode {
  const colors = useColors();
  const router = useRouter();
  const csvExport = useExportSets();
  const backupExport = useSaveBackup();
  const isBusy = csvExport.isPending || backupExport.isPending;
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;

  return (
    <RowGroup title="Your data">
      <ListRow
        icon={Table}
        title="Export to a spreadsheet"
        subtitle="Every set you logged, as CSV"
        trailing={csvExport.isPending ? spinner : undefined}
        disabled={isBusy}
        onPress={() => csvExport.mutate()}
      />
      <ListRow
        icon={Archive}
        title="Save a backup"
        subtitle="Everything in one file, photos included"
        trailing={backupExport.isPending ? spinner : undefined}
        disabled={isBusy}
        onPress={() => backupExport.mutate()}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Restore a backup"
        disabled={isBusy}
        onPress={() => router.navigate('/restore')}
      />
    </RowGroup>
  );
}
