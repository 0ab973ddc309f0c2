import { getBoardImages } from '@hangboard/boards/images';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { LoadingState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { useColors } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { getMarkerPosition, GripMarker } from '../grip-marker';
import { CornerBracket, CORNERS } from './corner-bracket';
import { PhotoFailureBanner } from './photo-failure-banner';
import type { PhotoImport } from './use-photo-import';

const EXAMPLE_BOARD = { slug: 'beastmaker-1000', aspectRatio: 3.625 };
const EXAMPLE_MARKER_SIZE = 24;
const EXAMPLE_MARKERS = [
  { number: 1, x: 0.12, y: 0.32 },
  { number: 1, x: 0.88, y: 0.32 },
  { number: 2, x: 0.5, y: 0.54 },
  { number: 3, x: 0.32, y: 0.8 },
  { number: 3, x: 0.68, y: 0.8 },
];

function ViewfinderIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.viewfinder}>
      {CORNERS.map((corner) => (
        <CornerBracket
          key={corner.horizontal + corner.vertical}
          corner={corner}
          color={colors.accent}
          inset={0}
        />
      ))}
      <View style={{ aspectRatio: EXAMPLE_BOARD.aspectRatio }}>
        <Image
          source={getBoardImages(EXAMPLE_BOARD.slug).thumbnail}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        {EXAMPLE_MARKERS.map((marker) => (
          <View key={marker.x} style={getMarkerPosition(marker, EXAMPLE_MARKER_SIZE)}>
            <GripMarker number={marker.number} size={EXAMPLE_MARKER_SIZE} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** The editor's first step, while the board has no photo. */
export function PhotoSourceStep({ photoImport }: { photoImport: PhotoImport }): ReactNode {
  const { failure, isBusy, takePhoto, choosePhoto } = photoImport;
  const footer = (
    <>
      <Button icon={Camera} label="Take a photo" disabled={isBusy} onPress={takePhoto} />
      <Button
        variant="secondary"
        icon={Images}
        label="Choose from gallery"
        disabled={isBusy}
        onPress={choosePhoto}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Add my board" />} footer={footer}>
      <PhotoFailureBanner failure={failure} />
      {isBusy ? (
        <LoadingState message="Preparing your photo" />
      ) : (
        <EmptyState
          illustration={!failure && <ViewfinderIllustration />}
          title="Photograph your board"
          message="Face it straight on, in good light, and fill the frame. Then tap each grip to mark it. The photo is saved without its location."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
    marginBottom: SPACING.sm,
  },
});
