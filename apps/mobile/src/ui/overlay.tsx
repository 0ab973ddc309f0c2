import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Names the overlay for screen readers. */
  label?: string;
  /** Called for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window while it is mounted. iOS presents one modal view controller at a time
 * and drops a second without an error, so there it uses a window overlay, which always stacks.
 */
export function Overlay({ label = 'Dialog', onDismiss, children }: OverlayProps): ReactNode {
  // An open keyboard would cover the overlay's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>{children}</GestureHandlerRootView>
  );
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}
