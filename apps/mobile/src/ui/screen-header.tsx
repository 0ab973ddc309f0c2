import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { MAX_FONT_SCALES, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { useGoBack } from './use-go-back';

interface ScreenHeaderProps {
  title?: string;
  leaveAction?: 'back' | 'close';
  /** Defaults to going back. */
  onLeave?: () => void;
  actions?: ReactNode;
}

/** The header of a stacked screen. */
export function ScreenHeader({
  title,
  leaveAction = 'back',
  onLeave,
  actions,
}: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack();
  // Equal widths on both sides keep the title centred.
  const [actionsWidth, setActionsWidth] = useState(TOUCH_TARGET_SIZE);
  return (
    <Row gap="sm" justify="space-between" style={styles.header}>
      <Row style={[styles.side, styles.leaveSide, { width: actionsWidth }]}>
        <IconButton
          icon={leaveAction === 'back' ? ChevronLeft : X}
          label={leaveAction === 'back' ? 'Back' : 'Close'}
          onPress={() => (onLeave ?? goBack)()}
        />
      </Row>
      {title !== undefined && (
        <Text
          variant="headline"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row
        gap="sm"
        justify="flex-end"
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        style={styles.side}
      >
        {actions}
      </Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <Column isFlexible>
        {overline !== undefined && (
          <Text
            variant="overline"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
          >
            {overline}
          </Text>
        )}
        <Text variant="display" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  side: { minWidth: TOUCH_TARGET_SIZE },
  // A long title may take this side's spare width.
  leaveSide: { flexShrink: 100 },
  title: { flexShrink: 1 },
});
