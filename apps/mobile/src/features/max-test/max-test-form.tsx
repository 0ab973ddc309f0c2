import {
  findGripPair,
  formatGrip,
  type GripPosition,
  MAX_TEST_ATTEMPT_COUNT,
  MAX_TEST_HANG_SEC,
  MAX_TEST_REST_SEC,
  type TestGripProblem,
} from '@hangboard/core';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';

import { useToday } from '../../services/calendar-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { FieldError } from '../../ui/field-error';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { BoardView } from '../boards/board-view';
import { GRIP_POSITION_LABELS } from '../exercises/exercise-labels';
import { AddedWeightStepper } from '../loads/added-weight-stepper';
import { BodyWeightSheet } from '../loads/body-weight-sheet';
import { type MaxTestFormInput, useMaxTestForm } from './use-max-test-form';

const COMMON_GRIP_POSITIONS: GripPosition[] = ['halfCrimp', 'openHand', 'threeFingerDrag'];

const HAND_OPTIONS = [
  { value: false, label: 'Both hands' },
  { value: true, label: 'Each hand' },
];

const MOVEMENT_OPTIONS = [
  { value: 'hang', label: 'Hang' },
  { value: 'lift', label: 'No-hang lift' },
] as const;

const GRIP_PROBLEM_MESSAGES: Record<TestGripProblem, string> = {
  missing: 'Tap the edge that you want to test on. Its depth must be known.',
  unknownDepth: 'This grip has no known depth. Pick another, or enter its depth under My board.',
  tooNarrow: 'This grip fits one hand. Pick another, or test each hand.',
};

export function MaxTestForm(input: MaxTestFormInput): ReactNode {
  const { board, bodyWeightKg, initialConditions } = input;
  const today = useToday();
  const { formatWeight } = useFormatters();
  const [isWeighing, setIsWeighing] = useState(false);
  const form = useMaxTestForm(input);
  const { values, changeValues, grip, gripProblem } = form;
  const pair = grip && findGripPair(board.grips, grip.id);
  const gripPositions = [...new Set([...COMMON_GRIP_POSITIONS, initialConditions.gripPosition])];

  return (
    <Screen
      header={<ScreenHeader title="Max-hang test" />}
      footer={
        bodyWeightKg === null ? (
          <Button label="Enter your body weight" onPress={() => setIsWeighing(true)} />
        ) : (
          <Button
            icon={Play}
            label="Start test"
            disabled={!form.startTest}
            onPress={form.startTest}
          />
        )
      }
    >
      <Card>
        <Column gap="xs">
          <Text variant="title">Find your maximum</Text>
          <Text color="textMuted">
            After a guided warm-up, the load goes up until you come off. The heaviest hang you hold
            sets the loads of plans that use percentages.
          </Text>
        </Column>
        <Row gap="sm" align="flex-start">
          <Stat value={`${MAX_TEST_HANG_SEC}`} unit="s" label="Each hang" />
          <Stat value={`${MAX_TEST_REST_SEC / 60}`} unit="min" label="Rest" />
          <Stat value={`${MAX_TEST_ATTEMPT_COUNT}`} label="Tries at most" />
        </Row>
      </Card>
      <Banner
        tone="warning"
        message="Test only when rested, pain-free and after 20 minutes of easy climbing or pulling. It isn't for beginners or under-18s. Stop at any pain."
      />
      <Card>
        <Text variant="headline">
          {grip ? `Grip ${grip.number} · ${formatGrip(grip)}` : 'Grip'}
        </Text>
        <BoardView
          board={board}
          selectedGripIds={[pair?.leftGripId, pair?.rightGripId]}
          onGripPress={(gripId) => changeValues({ gripId })}
        />
        <FieldError message={gripProblem && GRIP_PROBLEM_MESSAGES[gripProblem]} />
        <ChipGroup
          label="Grip position"
          options={gripPositions.map((value) => ({ value, label: GRIP_POSITION_LABELS[value] }))}
          value={values.gripPosition}
          onChange={(gripPosition) => changeValues({ gripPosition })}
        />
        <SegmentedControl
          label="Hands"
          options={HAND_OPTIONS}
          value={values.isPerHand}
          onChange={(isPerHand) => changeValues({ isPerHand })}
        />
        <SegmentedControl
          label="Movement"
          options={MOVEMENT_OPTIONS}
          value={values.movement}
          onChange={(movement) => changeValues({ movement })}
        />
      </Card>
      <RowGroup footnote="Start with a load that you are sure to hold. A minus takes weight off.">
        <ListRow
          title="Body weight"
          value={bodyWeightKg === null ? 'Not set' : formatWeight(bodyWeightKg)}
          onPress={() => setIsWeighing(true)}
        />
        <AddedWeightStepper
          exercise={values}
          label="First attempt"
          valueKg={form.firstAttemptKg}
          onChangeKg={(enteredFirstAttemptKg) => changeValues({ enteredFirstAttemptKg })}
          isInvalid={!form.isFirstAttemptValid}
        />
      </RowGroup>
      {isWeighing && (
        <BodyWeightSheet
          date={today}
          initialWeightKg={bodyWeightKg}
          onDismiss={() => setIsWeighing(false)}
          onSaved={() => setIsWeighing(false)}
        />
      )}
    </Screen>
  );
}
