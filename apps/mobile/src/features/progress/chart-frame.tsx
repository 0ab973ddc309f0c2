import type { AxisScale } from '@hangboard/core';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LineChartPropsType } from 'react-native-gifted-charts';

import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MAX_FONT_SCALES, SCREEN_MARGIN, SPACING } from '../../ui/tokens';

const PLOT_HEIGHT = 130;
/** Room above the highest rule for a point that lies on it. */
const PLOT_TOP = 10;
const LABEL_LINE_HEIGHT = 16;
const VALUE_LABEL_WIDTH = 30;
const CARD_INSET = SCREEN_MARGIN + SPACING.lg;

/** The props that the line and the bar chart share. */
type AxisProps = Pick<
  LineChartPropsType,
  | 'width'
  | 'height'
  | 'maxValue'
  | 'stepValue'
  | 'noOfSections'
  | 'hideYAxisText'
  | 'yAxisLabelWidth'
  | 'yAxisExtraHeight'
  | 'yAxisThickness'
  | 'xAxisColor'
  | 'xAxisLabelsHeight'
  | 'rulesColor'
  | 'rulesType'
  | 'disableScroll'
> & { width: number };

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  scale: AxisScale;
  /** Spread evenly below the chart. */
  dateLabels: readonly string[];
  /** Receives the touch position from 0 to 1 across the plot, or null when a scroll takes over. */
  onTouch: (fraction: number | null) => void;
  children: (axisProps: AxisProps) => ReactNode;
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALES.condensed} style={styles.label}>
      {text}
    </Text>
  );
}

/** Gives a chart in a full-width card its size, axes, touch handling and text alternative. */
export function ChartFrame({
  summary,
  scale: { min, step, sectionCount },
  dateLabels,
  onTouch,
  children,
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const plotWidth = useWindowDimensions().width - 2 * CARD_INSET - VALUE_LABEL_WIDTH;

  function reportTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch(Math.min(1, Math.max(0, nativeEvent.locationX / plotWidth)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // The library's own pointer never releases the touch, which would block the page's scrolling.
      onStartShouldSetResponder={() => true}
      onResponderGrant={reportTouch}
      onResponderMove={reportTouch}
      onResponderTerminate={() => onTouch(null)}
    >
      <View aria-hidden style={styles.plot}>
        {children({
          width: plotWidth,
          height: PLOT_HEIGHT,
          maxValue: step * sectionCount,
          stepValue: step,
          noOfSections: sectionCount,
          // The library's labels grow without limit with the system text size.
          hideYAxisText: true,
          yAxisLabelWidth: 0,
          yAxisExtraHeight: PLOT_TOP,
          yAxisThickness: 0,
          xAxisColor: colors.border,
          xAxisLabelsHeight: 0,
          rulesColor: colors.border,
          rulesType: 'solid',
          disableScroll: true,
        })}
      </View>
      <View aria-hidden style={styles.valueLabels}>
        {Array.from({ length: sectionCount + 1 }, (_, index) => (
          <AxisLabel key={index} text={String(min + (sectionCount - index) * step)} />
        ))}
      </View>
      <Row justify={dateLabels.length > 1 ? 'space-between' : 'center'} style={styles.dateLabels}>
        {dateLabels.map((label, index) => (
          <AxisLabel key={index} text={label} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none', overflow: 'hidden', marginRight: VALUE_LABEL_WIDTH },
  valueLabels: {
    pointerEvents: 'none',
    position: 'absolute',
    top: PLOT_TOP - LABEL_LINE_HEIGHT / 2,
    right: 0,
    height: PLOT_HEIGHT + LABEL_LINE_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  dateLabels: { pointerEvents: 'none', marginRight: VALUE_LABEL_WIDTH },
  label: { fontSize: 12, lineHeight: LABEL_LINE_HEIGHT },
});
