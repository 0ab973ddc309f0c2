import Slider from '@react-native-community/slider';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { RowGroup } from '../../ui/row-group';
import { Stepper } from '../../ui/stepper';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { LEAD_IN_SEC_RANGE, useSettings, useUpdateSettings } from '../settings/settings';
import { createCuePlayer } from './controller/cue-player';
import { RestAlertRow } from './rest-alert-row';

function VolumeRow(): ReactNode {
  const colors = useColors();
  const services = useServices();
  const { isVoiceEnabled, voiceVolume } = useSettings();
  const updateSettings = useUpdateSettings();
  const volumePercent = Math.round(voiceVolume * 100);

  function playTestCue(): void {
    createCuePlayer(services).play(
      { type: 'phase', speech: 'Hang', beep: 'hang' },
      { isBeepEnabled: true, isVoiceEnabled, volume: voiceVolume },
    );
  }

  return (
    <Column style={styles.volumeRow}>
      <Text variant="bodyStrong">Volume · {volumePercent} %</Text>
      <Row gap="md">
        <Slider
          // Slider passes its props on unchanged, and the native view reads only `accessibility*`.
          accessibilityLabel="Volume"
          accessibilityValue={{ min: 0, max: 100, now: volumePercent }}
          aria-valuenow={volumePercent}
          value={voiceVolume}
          step={0.05}
          tapToSeek
          onSlidingComplete={(volume) =>
            // The native sliders return single-precision values, which can exceed 1.
            updateSettings({ voiceVolume: Math.round(volume * 100) / 100 })
          }
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <Button
          variant="secondary"
          size="small"
          icon={Play}
          label="Test"
          aria-label="Test sound"
          onPress={playTestCue}
        />
      </Row>
    </Column>
  );
}

function LeadInRow(): ReactNode {
  const { leadInSec } = useSettings();
  const updateSettings = useUpdateSettings();
  const [enteredSec, setEnteredSec] = useState(leadInSec);
  const { min, max } = LEAD_IN_SEC_RANGE;
  const isValid = (value: number): boolean =>
    Number.isInteger(value) && value >= min && value <= max;

  return (
    <Stepper
      label="Lead-in"
      hint="Time to reach the board"
      unit="s"
      range={LEAD_IN_SEC_RANGE}
      value={enteredSec}
      onChange={(value) => {
        setEnteredSec(value);
        if (isValid(value)) updateSettings({ leadInSec: value });
      }}
      error={isValid(enteredSec) ? undefined : `Enter ${min} to ${max} whole seconds`}
    />
  );
}

export function CueSettings(): ReactNode {
  const { isVoiceEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup title="Timer" footnote="Cues play over your music, even with the phone on silent.">
      <SwitchRow
        title="Voice"
        subtitle="Beeps and vibration stay on without it"
        value={isVoiceEnabled}
        onChange={(value) => updateSettings({ isVoiceEnabled: value })}
      />
      <VolumeRow />
      <LeadInRow />
      <RestAlertRow />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  volumeRow: { paddingVertical: SPACING.md },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
