import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../../services/photo-picker/photo-picker-service';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN } from '../../../ui/tokens';
import { WHOLE_PHOTO } from './crop-area';
import { CropFrame } from './crop-frame';
import { PhotoFailureBanner } from './photo-failure-banner';
import type { PhotoImport } from './use-photo-import';

interface CropStepProps {
  photo: Photo;
  photoImport: PhotoImport;
}

export function CropStep({ photo, photoImport }: CropStepProps): ReactNode {
  const { failure, isBusy, rotatePhoto, cropPhoto, cancelCrop } = photoImport;
  const [area, setArea] = useState(WHOLE_PHOTO);
  const rotateButton = (
    <IconButton
      icon={RotateCw}
      label="Rotate photo"
      disabled={isBusy}
      onPress={() => rotatePhoto(photo)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Crop photo"
          leaveAction="close"
          onLeave={cancelCrop}
          actions={rotateButton}
        />
      }
      footer={
        <Button label="Use photo" isLoading={isBusy} onPress={() => cropPhoto(photo, area)} />
      }
    >
      <CropFrame photo={photo} area={area} onChange={setArea} />
      <Column style={styles.message}>
        {failure ? (
          <PhotoFailureBanner failure={failure} />
        ) : (
          <Text color="textMuted" align="center">
            Drag the corners close to your board.
          </Text>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SCREEN_MARGIN } });
