import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../services/services-context';
import { createThemedStyles } from '../../../ui/theme';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens';
import { ignoreFailure } from '../controller/ignore-failure';
import { useRunnerValue } from '../runner-context';
import { HangDetails } from './hang-details';
import { PhasePanel } from './phase-panel';
import { SetRestDetails } from './set-rest-details';
import { TimerControls } from './timer-controls';

/** Below this window height the timer gives up spacing and pictures to keep its numerals large. */
const COMPACT_HEIGHT = 700;
const SET_REST_PANEL_FRACTION = 0.33;
const MIN_SET_REST_PANEL_HEIGHT = 250;

/** Keeps the screen awake and lets it rotate while the timer shows. */
function useTimerScreenMode(): void {
  const { screen } = useServices();
  useEffect(() => {
    function setEnabled(isEnabled: boolean): void {
      ignoreFailure(screen.setKeepAwake(isEnabled));
      ignoreFailure(screen.setRotationAllowed(isEnabled));
    }
    setEnabled(true);
    return () => setEnabled(false);
  }, [screen]);
}

export function TimerView(): ReactNode {
  useTimerScreenMode();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSetRest = useRunnerValue((state) => state.phase.type === 'setRest');
  const isLandscape = width > height;
  const isCompact = height < COMPACT_HEIGHT;

  const portraitPanelStyle = isSetRest
    ? { height: insets.top + Math.max(height * SET_REST_PANEL_FRACTION, MIN_SET_REST_PANEL_HEIGHT) }
    : styles.flexible;
  const landscapePanelStyle = { width: isSetRest ? '45%' : '54%' } as const;
  const detailsInsets = {
    paddingTop: isLandscape ? insets.top : 0,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };

  return (
    <View style={[styles.screen, isLandscape && styles.row]}>
      <PhasePanel
        isLandscape={isLandscape}
        isCompact={isCompact}
        style={isLandscape ? landscapePanelStyle : portraitPanelStyle}
      />
      <View style={[(isLandscape || isSetRest) && styles.flexible, detailsInsets]}>
        {isSetRest ? (
          <KeyboardAwareScrollView
            bottomOffset={SPACING.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.setRestContent}
          >
            <SetRestDetails isCompact={isCompact} />
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.hangContent, isLandscape && styles.flexible]}>
            <HangDetails isCompact={isCompact} />
          </View>
        )}
        <TimerControls isCompact={isCompact} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  setRestContent: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  hangContent: {
    justifyContent: 'center',
    paddingTop: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
