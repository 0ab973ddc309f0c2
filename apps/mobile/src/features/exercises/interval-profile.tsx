import { buildIntervalProfile, type ProfileExercise } from '@hangboard/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme';

interface IntervalProfileProps {
  exercises: readonly ProfileExercise[];
  height?: number;
}

/** One bar per hang, as high as its load. It is decorative: text beside it gives the figures. */
export const IntervalProfile = memo(function IntervalProfile({
  exercises,
  height = 28,
}: IntervalProfileProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.profile, { height }]}>
      <View style={styles.baseline} />
      {buildIntervalProfile(exercises).map((bar) => (
        <View
          key={bar.x}
          style={[
            styles.bar,
            bar.isWarmUp && styles.warmUpBar,
            { left: `${bar.x * 100}%`, width: `${bar.width * 100}%`, height: bar.height * height },
          ]}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  profile: { alignSelf: 'stretch', justifyContent: 'flex-end' },
  baseline: { height: 3, borderRadius: 2, backgroundColor: colors.border },
  bar: { position: 'absolute', bottom: 0, borderRadius: 3, backgroundColor: colors.accent },
  warmUpBar: { backgroundColor: colors.textMuted },
}));
