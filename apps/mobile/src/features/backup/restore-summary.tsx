import type { RestoreAction, RestoreStep } from '@hangboard/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';
import { listRecordCounts } from './backup-messages';

const ACTION_ROWS: { action: RestoreAction; icon: LucideIcon; title: string }[] = [
  { action: 'add', icon: Plus, title: 'New to this phone' },
  { action: 'update', icon: RefreshCw, title: 'Newer in the backup' },
  { action: 'keep', icon: Check, title: 'Already here, left as it is' },
];

interface RestoreSummaryProps {
  steps: RestoreStep[];
  shouldRecover: boolean;
  isDisabled: boolean;
  onRecoverChange: (shouldRecover: boolean) => void;
}

export function RestoreSummary({
  steps,
  shouldRecover,
  isDisabled,
  onRecoverChange,
}: RestoreSummaryProps): ReactNode {
  const describeAction = (action: RestoreAction): string =>
    listRecordCounts(steps.filter((step) => step.action === action)).join(', ');
  const rows = ACTION_ROWS.map((row) => ({ ...row, subtitle: describeAction(row.action) })).filter(
    ({ subtitle }) => subtitle !== '',
  );
  const deletedRecords = describeAction('recover');

  return (
    <>
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ action, ...row }) => (
            <ListRow key={action} {...row} />
          ))}
        </RowGroup>
      )}
      {deletedRecords !== '' && (
        <RowGroup title="Deleted since this backup">
          <SwitchRow
            icon={Undo2}
            title="Bring back"
            subtitle={deletedRecords}
            value={shouldRecover}
            disabled={isDisabled}
            onChange={onRecoverChange}
          />
        </RowGroup>
      )}
    </>
  );
}
