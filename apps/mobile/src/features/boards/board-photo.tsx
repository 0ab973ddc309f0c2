import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services-context';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

const MISSING_PHOTO_POLL_INTERVAL_MS = 3_000;

/** Fills its parent, which has the photo's aspect ratio. An icon replaces a missing photo. */
export function BoardPhoto({ fileName }: { fileName: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { photoStore } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['boardPhotoUri', fileName],
    queryFn: () => photoStore.findPhotoUri(fileName),
    networkMode: 'always',
    staleTime: Infinity,
    // Sync can deliver a board before its photo.
    refetchInterval: ({ state }) => state.data === null && MISSING_PHOTO_POLL_INTERVAL_MS,
  });
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          testID="board-photo"
          source={{ uri }}
          accessibilityLabel=""
          contentFit="fill"
          allowDownscaling={false}
          recyclingKey={fileName}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && <ImageOff size={28} color={colors.textMuted} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
