import type { GripChoices, GripSubstitution } from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { Column } from '../../ui/layout';
import type { Board } from '../boards/board-queries';
import { SubstitutionCard } from './substitution-card';

interface SubstitutionListProps {
  board: Board;
  substitutions: readonly GripSubstitution[];
  choices: GripChoices;
  onChange: (choices: GripChoices) => void;
}

/** Shows one card for each substitution. The expanded card picks its grip on the board. */
export function SubstitutionList({
  board,
  substitutions,
  choices,
  onChange,
}: SubstitutionListProps): ReactNode {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const unresolvedKeys = substitutions.filter(({ option }) => !option).map((s) => s.source.key);
  // Warm-ups come first in a session, so the last substitution is a working grip.
  const expandedKey = selectedKey ?? unresolvedKeys[0] ?? substitutions.at(-1)?.source.key;

  function chooseGrip(key: string, gripId: string): void {
    onChange({ ...choices, [key]: gripId });
    setSelectedKey(unresolvedKeys.find((unresolvedKey) => unresolvedKey !== key) ?? key);
  }

  return (
    <Column gap="md">
      {substitutions.map((substitution) => {
        const { key } = substitution.source;
        return (
          <SubstitutionCard
            key={key}
            board={board}
            substitution={substitution}
            isExpanded={key === expandedKey}
            onExpand={() => setSelectedKey(key)}
            onChoose={(gripId) => chooseGrip(key, gripId)}
          />
        );
      })}
    </Column>
  );
}
