import type { RestoreAction, RestoreStep } from '@hangboard/core';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { formatCount } from '../../ui/formatters';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { countRecords } from './backup-messages';
import { RecordCounts } from './record-counts';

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
  const listSteps = (action: RestoreAction): RestoreStep[] =>
    steps.filter((step) => step.action === action);
  const describeSteps = (action: RestoreAction): string =>
    countRecords(listSteps(action))
      .map(({ count, noun }) => formatCount(count, noun))
      .join(', ');
  const addSteps = listSteps('add');
  const updated = describeSteps('update');
  const kept = describeSteps('keep');
  const deleted = describeSteps('recover');

  return (
    <>
      {addSteps.length > 0 && (
        <Card>
          <Text variant="headline">New to this phone</Text>
          <RecordCounts steps={addSteps} />
        </Card>
      )}
      {deleted !== '' && (
        <RowGroup>
          <SwitchRow
            icon={Undo2}
            title="Bring back what I deleted"
            subtitle={deleted}
            value={shouldRecover}
            disabled={isDisabled}
            onChange={onRecoverChange}
          />
        </RowGroup>
      )}
      {(updated !== '' || kept !== '') && (
        <RowGroup>
          {updated !== '' && (
            <ListRow icon={RefreshCw} title="Newer in the backup" subtitle={updated} />
          )}
          {kept !== '' && (
            <ListRow icon={Check} title="Already here, left as it is" subtitle={kept} />
          )}
        </RowGroup>
      )}
    </>
  );
}
