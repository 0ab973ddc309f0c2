import type { WeekVolume } from '@hangboard/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { formatClockTime } from '../../ui/formatters';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { joinDetails } from '../exercises/exercise-labels';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
/** Above this count, bars are narrower than a touch target: arrows select weeks too. */
const MAX_WIDE_BAR_COUNT = 6;

interface VolumeChartProps {
  volumes: readonly WeekVolume[];
  selectedWeek: number;
  onSelectWeek: (week: number) => void;
  completedWeeks?: readonly number[];
  /** Shown opposite the title. */
  summary: string;
}

function formatVolume({ volumeSec, sessionCount, isDeload }: WeekVolume): string {
  if (sessionCount === 0) return 'rest week';
  return joinDetails([`${formatClockTime(volumeSec)} under tension`, isDeload && 'deload']);
}

function formatWideLabel({ week, sessionCount, isDeload }: WeekVolume): string {
  if (sessionCount === 0) return 'Rest';
  return isDeload ? 'Deload' : `Week ${week}`;
}

/** The working time under tension of each week. It is also the control that selects a week. */
export function VolumeChart({
  volumes,
  selectedWeek,
  onSelectWeek,
  completedWeeks = [],
  summary,
}: VolumeChartProps): ReactNode {
  const styles = useStyles();
  const maxVolumeSec = Math.max(1, ...volumes.map(({ volumeSec }) => volumeSec));
  const isWide = volumes.length <= MAX_WIDE_BAR_COUNT;
  const selectedVolume = volumes[selectedWeek - 1];

  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="overline" color="textMuted">
          Time under tension
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Row>
      <Row role="tablist" aria-label="Weeks" align="stretch" justify="center" style={styles.bars}>
        {volumes.map((volume) => {
          const isSelected = volume.week === selectedWeek;
          const isCompleted = completedWeeks.includes(volume.week);
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (volume.volumeSec / maxVolumeSec) * MAX_BAR_HEIGHT,
          );
          return (
            <Touchable
              key={volume.week}
              role="tab"
              aria-selected={isSelected}
              aria-label={joinDetails([
                `Week ${volume.week}`,
                formatVolume(volume),
                isCompleted && 'done',
              ])}
              onPress={() => onSelectWeek(volume.week)}
              style={styles.column}
            >
              <View
                style={[
                  styles.bar,
                  isWide && styles.wideBar,
                  isCompleted && styles.completedBar,
                  isSelected && styles.selectedBar,
                  { height },
                ]}
              />
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                allowFontScaling={false}
                style={styles.label}
              >
                {isWide ? formatWideLabel(volume) : volume.week}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {!isWide && selectedVolume && (
        <Row gap="sm">
          <IconButton
            icon={ChevronLeft}
            label="Previous week"
            backgroundColor="surfaceRaised"
            disabled={selectedWeek === 1}
            onPress={() => onSelectWeek(selectedWeek - 1)}
          />
          <Text variant="caption" color="textMuted" align="center" style={styles.caption}>
            Week {selectedWeek} · {formatVolume(selectedVolume)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next week"
            backgroundColor="surfaceRaised"
            disabled={selectedWeek === volumes.length}
            onPress={() => onSelectWeek(selectedWeek + 1)}
          />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  bars: { marginHorizontal: -SPACING.xs },
  column: { flex: 1, maxWidth: 96, minHeight: 44, justifyContent: 'flex-end', gap: SPACING.xs },
  bar: { marginHorizontal: 2, borderRadius: 4, backgroundColor: colors.border },
  wideBar: { marginHorizontal: SPACING.xs, borderRadius: 8 },
  completedBar: { backgroundColor: colors.success },
  selectedBar: { backgroundColor: colors.accent },
  label: { fontSize: 12 },
  caption: { flex: 1 },
}));
