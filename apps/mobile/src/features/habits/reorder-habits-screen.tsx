import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useHabits } from './habit-queries';
import { moveHabitDown } from './habit-repository';

export function ReorderHabitsScreen(): ReactNode {
  const query = useHabits();
  const { mutate: moveDown } = useDatabaseMutation(moveHabitDown);
  return (
    <Screen header={<ScreenHeader title="Reorder habits" />}>
      <QueryState query={query}>
        {(habits) => (
          <RowGroup>
            {habits.map(({ id, name }, index) => (
              <ListRow
                key={id}
                title={name}
                subtitle={index === 0 ? 'Shown on the widget' : undefined}
                trailing={
                  <Row gap="sm">
                    <IconButton
                      icon={ArrowUp}
                      label={`Move ${name} up`}
                      backgroundColor="surfaceRaised"
                      disabled={index === 0}
                      onPress={() => moveDown(index - 1)}
                    />
                    <IconButton
                      icon={ArrowDown}
                      label={`Move ${name} down`}
                      backgroundColor="surfaceRaised"
                      disabled={index === habits.length - 1}
                      onPress={() => moveDown(index)}
                    />
                  </Row>
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Screen>
  );
}
