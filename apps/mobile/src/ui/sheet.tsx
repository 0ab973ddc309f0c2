import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { SCREEN_MARGIN, SPACING } from './tokens';

const ENTER_DURATION_MS = 200;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** False when a button in the sheet already dismisses it. */
  hasCloseButton?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that shows while it is mounted. Unmount it before navigating. */
export function Sheet({
  title,
  onDismiss,
  hasCloseButton = true,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          entering={FadeInDown.duration(ENTER_DURATION_MS)}
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <Row gap="md" style={styles.header}>
            <Text variant="title" style={styles.title}>
              {title}
            </Text>
            {hasCloseButton && <IconButton icon={X} label="Close" onPress={onDismiss} />}
          </Row>
          <ScrollView
            style={styles.scrollView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
}));
