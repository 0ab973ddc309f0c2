import type { GeneratorAnswers } from '@hangboard/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { AnswerSymbol } from './answer-symbol';
import { QUESTIONS } from './generator-questions';
import { StepHeading } from './step-heading';

interface QuestionStepProps<Key extends keyof GeneratorAnswers> {
  answerKey: Key;
  /** The earlier answer, when the user came back to this step. */
  value: GeneratorAnswers[Key] | undefined;
  onAnswer: (value: GeneratorAnswers[Key]) => void;
}

export function QuestionStep<Key extends keyof GeneratorAnswers>({
  answerKey,
  value,
  onAnswer,
}: QuestionStepProps<Key>): ReactNode {
  const colors = useColors();
  const { title, hint, options } = QUESTIONS[answerKey];
  return (
    <>
      <StepHeading title={title} hint={hint} />
      {options.map((option) => (
        <Card
          key={option.label}
          isHighlighted={option.value === value}
          onPress={() => onAnswer(option.value)}
        >
          <Row gap="md">
            <AnswerSymbol barHeights={option.symbol} />
            <Column gap="xs" isFlexible>
              <Text variant="headline">{option.label}</Text>
              <Text variant="caption" color="textMuted">
                {option.description}
              </Text>
            </Column>
            <ChevronRight size={20} color={colors.textMuted} />
          </Row>
        </Card>
      ))}
    </>
  );
}
