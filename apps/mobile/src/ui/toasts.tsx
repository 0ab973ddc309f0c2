import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';

const MESSAGE_DURATION_MS = 3_000;
const ACTION_DURATION_MS = 7_000;
// Clears both the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 88;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.anchor,
            { bottom: insets.bottom + BOTTOM_OFFSET },
            !toast.action && styles.passThrough,
          ]}
        >
          <Animated.View entering={FadeInUp.duration(150)} style={styles.toast}>
            <Text variant="bodyStrong" color="background" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <Text variant="bodyStrong" color="background" style={styles.actionLabel}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  actionLabel: { textDecorationLine: 'underline' },
}));
