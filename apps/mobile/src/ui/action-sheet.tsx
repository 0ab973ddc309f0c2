import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './list-row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

interface SheetAction extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDestructive'> {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  /** False omits an action that does not apply. */
  actions: readonly (SheetAction | false)[];
  onDismiss: () => void;
}

/** A menu that dismisses itself before it runs the chosen action. */
export function ActionSheet({ title, actions, onDismiss }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <RowGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.title}
                {...action}
                trailing={null}
                onPress={() => {
                  onDismiss();
                  action.onPress();
                }}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}
