import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { NewerDatabaseError } from '../../database/migrate-database';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { ColorSchemeContext, createThemedStyles, useSystemColorScheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens';

interface FailureScreenProps {
  error: Error;
  onRestart: () => void;
}

function FailureMessage({ error, onRestart }: FailureScreenProps): ReactNode {
  const styles = useStyles();
  const needsUpdate = error instanceof NewerDatabaseError;

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title={needsUpdate ? 'Update the app' : 'Something went wrong'}
        message={
          needsUpdate
            ? 'Your training was saved by a newer version. It is safe, and opens once you update.'
            : 'Your plans and workouts are safe. If this keeps happening, check that your phone has free storage.'
        }
      >
        <Button label="Restart" onPress={onRestart} />
        <Text variant="caption" color="textMuted" align="center" numberOfLines={4} selectable>
          {error.message}
        </Text>
      </EmptyState>
    </ScrollView>
  );
}

/** Shown when the app cannot start or a screen throws. It depends on no provider. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  const colorScheme = useSystemColorScheme();

  useEffect(() => hideSplashScreen(), []);

  return (
    <ColorSchemeContext value={colorScheme}>
      <FailureMessage {...props} />
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 64 },
}));
