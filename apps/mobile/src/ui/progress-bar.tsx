import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useColors } from './theme';
import { type ColorName, RADII } from './tokens';

interface ProgressBarProps {
  label: string;
  /** 0-1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
