import {
  findRepResult,
  getRepHand,
  getRunnerExercise,
  type Phase,
  toggleRep,
} from '@hangboard/core';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useServices } from '../../../services/services-context';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, useColors } from '../../../ui/theme';
import { RADII, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useRunnerController, useRunnerValue } from '../runner-context';

/** Up to this many reps share one line; more keep a fixed width and wrap. */
const MAX_STRETCHED_REP_COUNT = 5;

export function SetResultCard({ rest }: { rest: Phase }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const { program, dispatch } = useRunnerController();
  const repResults = useRunnerValue((state) => state.repResults);
  const { exercise } = getRunnerExercise(program.session, rest);

  function renderRep(repIndex: number): ReactNode {
    const indices = { ...rest, repIndex };
    const result = findRepResult({ repResults }, indices);
    const isDone = result?.outcome === 'done';
    const contentColor = isDone ? 'onSuccess' : 'textMuted';
    const Icon = isDone ? Check : X;
    const hand = getRepHand(exercise, rest.setIndex, repIndex);
    const isAlternating = exercise.handMode === 'alternating';
    const caption = [
      isAlternating && (hand === 'left' ? 'L' : 'R'),
      exercise.isToFailure && result && `${Math.floor(result.hangTimeMs / 1000)} s`,
    ]
      .filter(Boolean)
      .join(' ');
    return (
      <Touchable
        key={repIndex}
        role="checkbox"
        aria-checked={isDone}
        aria-label={`Rep ${repIndex + 1}${isAlternating ? `, ${hand} hand` : ''}`}
        onPress={() => {
          haptics.trigger('selection');
          dispatch((_, state) => toggleRep(program, state, indices));
        }}
        style={[
          styles.rep,
          exercise.reps <= MAX_STRETCHED_REP_COUNT && styles.stretchedRep,
          isDone && styles.doneRep,
        ]}
      >
        <Icon size={caption === '' ? 22 : 16} color={colors[contentColor]} />
        {caption !== '' && (
          <Text variant="captionStrong" color={contentColor}>
            {caption}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Card>
      <Text variant="overline" color="textMuted">
        Set {rest.setIndex + 1} · Tap a rep you missed
      </Text>
      <Row gap="sm" isWrapping>
        {Array.from({ length: exercise.reps }, (_, repIndex) => renderRep(repIndex))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rep: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE + 2,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
  stretchedRep: { flexGrow: 1, maxWidth: 88 },
  doneRep: { backgroundColor: colors.success },
}));
