import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './theme';
import { SCREEN_MARGIN, SPACING } from './tokens';

interface ScreenProps {
  header?: ReactNode;
  /** The primary action. It stays near the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** False gives the children the bare area below the header, for a list that scrolls itself. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

/** The frame of every screen: background, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentPaddingBottom = SPACING.xl + (footer ? 0 : bottomInset);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={SPACING.xxl + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.content, { paddingBottom: contentPaddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.background,
  },
}));
