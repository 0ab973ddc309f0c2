import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Text } from './text';
import { useColors } from './theme';
import { SPACING } from './tokens';

// Most reads finish sooner, and a spinner that flashes makes them feel slower.
const SPINNER_DELAY_MS = 200;

export function LoadingState({ message }: { message?: string }): ReactNode {
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        accessibilityLabel={message ?? 'Loading'}
      />
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
    </Animated.View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = "Couldn't load this",
  message = 'Your training is still saved on this phone.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={CircleAlert} title={title} message={message}>
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxxl,
  },
});
