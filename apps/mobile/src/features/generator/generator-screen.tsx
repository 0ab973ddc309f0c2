import {
  generatePlan,
  type GeneratorAnswers,
  hasMissingGrips,
  type PlanDraft,
} from '@hangboard/core';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { BoardMappingReview } from '../board-mapping/board-mapping-review';
import { BoardList } from '../boards/board-list';
import { useBoard, useDefaultBoard } from '../boards/board-queries';
import { useOpenPlanDraft } from '../plan-editor/use-open-plan-draft';
import { BoardStep } from './board-step';
import { CautionLinks } from './caution-links';
import { QuestionStep } from './question-step';

const ANSWER_KEYS = ['level', 'goal', 'weeks', 'daysPerWeek'] as const;
// The last step confirms the board.
const STEP_COUNT = ANSWER_KEYS.length + 1;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function isComplete(answers: Partial<GeneratorAnswers>): answers is GeneratorAnswers {
  return ANSWER_KEYS.every((key) => answers[key] !== undefined);
}

export function GeneratorScreen(): ReactNode {
  const { clock, createId, haptics } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openPlanDraft = useOpenPlanDraft();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Partial<GeneratorAnswers>>({});
  const [planWithoutGrips, setPlanWithoutGrips] = useState<PlanDraft | null>(null);
  const [chosenBoardId, setChosenBoardId] = useState<string | null>(null);
  const [isChoosingBoard, setIsChoosingBoard] = useState(false);
  const defaultBoardQuery = useDefaultBoard();
  const board = useBoard(chosenBoardId).data ?? defaultBoardQuery.data;
  const answerKey = ANSWER_KEYS[stepIndex];

  function returnToPreviousStep(): void {
    if (planWithoutGrips) setPlanWithoutGrips(null);
    else if (isChoosingBoard) setIsChoosingBoard(false);
    else setStepIndex(stepIndex - 1);
  }

  // A swipe and Android's back act like the back button. Other navigation passes through.
  usePreventRemove(isFocused && stepIndex > 0, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) returnToPreviousStep();
    else navigation.dispatch(data.action);
  });

  function submitAnswers(): void {
    if (!board || !isComplete(answers)) return;
    const createdAt = new Date(clock.getNowMs()).toISOString();
    const plan = generatePlan({ answers, board, createdAt, createId });
    if (hasMissingGrips(plan)) setPlanWithoutGrips(plan);
    else openPlanDraft(plan);
  }

  if (planWithoutGrips && board) {
    return (
      <BoardMappingReview
        plan={planWithoutGrips}
        toBoard={board}
        onConfirm={openPlanDraft}
        onCancel={returnToPreviousStep}
      />
    );
  }

  if (isChoosingBoard) {
    return (
      <Screen
        isScrollable={false}
        header={<ScreenHeader title="Board for this plan" onLeave={returnToPreviousStep} />}
      >
        <BoardList
          selectedBoardId={board?.id}
          onSelect={(boardId) => {
            setChosenBoardId(boardId);
            setIsChoosingBoard(false);
          }}
        />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title={`Step ${stepIndex + 1} of ${STEP_COUNT}`}
      leaveAction={stepIndex === 0 ? 'close' : 'back'}
      onLeave={stepIndex === 0 ? undefined : returnToPreviousStep}
    />
  );
  const footer = !answerKey && (
    <Button icon={Sparkles} label="Build my plan" disabled={!board} onPress={submitAnswers} />
  );

  return (
    // The key resets the scroll position for each step.
    <Screen key={stepIndex} header={header} footer={footer}>
      <ProgressBar label="Questions answered" fraction={(stepIndex + 1) / STEP_COUNT} />
      {answerKey ? (
        <QuestionStep
          answerKey={answerKey}
          value={answers[answerKey]}
          onAnswer={(value) => {
            haptics.trigger('selection');
            setAnswers({ ...answers, [answerKey]: value });
            setStepIndex(stepIndex + 1);
          }}
        />
      ) : (
        <QueryState query={defaultBoardQuery}>
          {(defaultBoard) => (
            <BoardStep
              board={board ?? defaultBoard}
              onChooseAnother={() => setIsChoosingBoard(true)}
            />
          )}
        </QueryState>
      )}
      {(answerKey === 'level' || (!answerKey && answers.level === 'beginner')) && <CautionLinks />}
    </Screen>
  );
}
