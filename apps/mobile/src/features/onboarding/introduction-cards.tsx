import { BUILT_IN_BOARD_SUMMARIES } from '@hangboard/boards';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { BoardIllustration, PlanIllustration, TimerIllustration } from './onboarding-illustrations';

const CARDS = [
  {
    title: 'Train on your own board',
    message: `Pick from ${BUILT_IN_BOARD_SUMMARIES.length} boards or photograph yours. Every workout shows the grips to use.`,
    Illustration: BoardIllustration,
  },
  {
    title: 'Follow a plan that fits',
    message:
      'Answer five questions, take a ready-made plan or build your own. Easy weeks included.',
    Illustration: PlanIllustration,
  },
  {
    title: 'Hang to a spoken timer',
    message: 'Put the phone down. It counts you in over your music and logs every set.',
    Illustration: TimerIllustration,
  },
];

interface IntroductionCardsProps {
  onContinue: () => void;
  onRestore: () => void;
  onSkip: () => void;
}

export function IntroductionCards({
  onContinue,
  onRestore,
  onSkip,
}: IntroductionCardsProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;

  function showNextCard(): void {
    setCardIndex(cardIndex + 1);
    pagerRef.current?.scrollTo({ x: (cardIndex + 1) * width });
  }

  function trackSwipe(offsetX: number): void {
    // Only a settled page counts, or the animation of `showNextCard` would undo its index.
    const settledIndex = Math.round(offsetX / width);
    if (Math.abs(offsetX - settledIndex * width) < 1) setCardIndex(settledIndex);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Row gap="lg" justify="space-between" style={styles.header}>
          <Button
            variant="link"
            size="small"
            label="Sign in or restore"
            onPress={onRestore}
            style={styles.restoreButton}
          />
          <Button variant="link" size="small" label="Skip" onPress={onSkip} />
        </Row>
      }
      footer={
        <>
          <Row gap="sm" justify="center" aria-hidden style={styles.dots}>
            {CARDS.map(({ title }, index) => (
              <View key={title} style={[styles.dot, index === cardIndex && styles.currentDot]} />
            ))}
          </Row>
          <Button
            label={isLastCard ? 'Choose my board' : 'Next'}
            onPress={isLastCard ? onContinue : showNextCard}
          />
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        focusable
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => trackSwipe(event.nativeEvent.contentOffset.x)}
      >
        {CARDS.map(({ title, message, Illustration }, index) => (
          <ScrollView key={title} style={{ width }} contentContainerStyle={styles.card}>
            <Column aria-hidden justify="center" style={styles.illustration}>
              <Illustration />
            </Column>
            <Column gap="sm" aria-hidden={index !== cardIndex}>
              <Text variant="display" align="center">
                {title}
              </Text>
              <Text color="textMuted" align="center">
                {message}
              </Text>
            </Column>
          </ScrollView>
        ))}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  restoreButton: { flexShrink: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_MARGIN,
  },
  illustration: { flexGrow: 1, maxHeight: 320 },
  dots: { paddingBottom: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));
