import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { GripPositionIllustration } from '../../ui/grip-position-illustration';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import {
  AssistanceDrawing,
  ReadinessDrawing,
  ShoulderFormDrawing,
} from './illustrations/climber-drawings';
import { DRAWING_SIZE } from './illustrations/drawing-parts';
import {
  GrowthPlateDrawing,
  PulleyInjuryDrawing,
  SkinCareDrawing,
} from './illustrations/hand-drawings';
import {
  ProgressionDrawing,
  RestDaysDrawing,
  WarmUpDrawing,
} from './illustrations/schedule-drawings';
import type { Tip, TipId } from './tip';

const DRAWINGS: Record<Exclude<TipId, 'grip-positions'>, () => ReactNode> = {
  'warm-up': WarmUpDrawing,
  'when-to-start': ReadinessDrawing,
  'shoulder-form': ShoulderFormDrawing,
  'taking-weight-off': AssistanceDrawing,
  progression: ProgressionDrawing,
  'rest-days': RestDaysDrawing,
  'injury-signs': PulleyInjuryDrawing,
  'skin-care': SkinCareDrawing,
  'under-18s': GrowthPlateDrawing,
};

const COMPARED_POSITIONS = [
  { position: 'openHand', label: 'Open hand' },
  { position: 'halfCrimp', label: 'Half crimp' },
  { position: 'fullCrimp', label: 'Full crimp' },
] as const;

function GripPositionComparison(): ReactNode {
  return (
    <Row justify="space-around" isFlexible>
      {COMPARED_POSITIONS.map(({ position, label }) => (
        <Column key={position} gap="sm" align="center">
          <GripPositionIllustration position={position} size={76} />
          <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function TipIllustration({ tip }: { tip: Tip }): ReactNode {
  const Drawing = tip.id === 'grip-positions' ? undefined : DRAWINGS[tip.id];
  return (
    <View accessible role="img" aria-label={tip.illustrationLabel} style={styles.frame}>
      {Drawing ? (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}
        >
          <Drawing />
        </Svg>
      ) : (
        <GripPositionComparison />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: DRAWING_SIZE.width / DRAWING_SIZE.height },
});
