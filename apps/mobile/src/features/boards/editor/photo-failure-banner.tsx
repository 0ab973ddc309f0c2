import type { ReactNode } from 'react';

import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import type { PhotoImportFailure } from './use-photo-import';

const CONTENT_BY_FAILURE: Record<PhotoImportFailure, { title: string; message: string }> = {
  cameraDenied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings, or choose a photo from your gallery.',
  },
  cameraUnavailable: {
    title: "Couldn't open the camera",
    message: 'Try again, or choose a photo from your gallery.',
  },
  unreadable: {
    title: "Couldn't read that image",
    message: 'It may be damaged, or not downloaded yet. Choose another photo or take a new one.',
  },
  notStored: {
    title: "Couldn't save the photo",
    message: 'Check that your phone has free space, then try again.',
  },
};

interface PhotoFailureBannerProps {
  failure: PhotoImportFailure | null;
  /** Offers the gallery, where the screen has no button for it. */
  onChoosePhoto?: () => void;
}

export function PhotoFailureBanner({ failure, onChoosePhoto }: PhotoFailureBannerProps): ReactNode {
  const { links } = useServices();
  if (!failure) return null;
  const isDenied = failure === 'cameraDenied';
  return (
    <Banner tone={isDenied ? 'warning' : 'error'} {...CONTENT_BY_FAILURE[failure]}>
      {(isDenied || onChoosePhoto) && (
        <>
          {isDenied && (
            <Button
              variant="link"
              size="small"
              label="Open Settings"
              onPress={() => void links.openSystemSettings()}
            />
          )}
          {onChoosePhoto && (
            <Button
              variant="link"
              size="small"
              label="Choose from gallery"
              onPress={onChoosePhoto}
            />
          )}
        </>
      )}
    </Banner>
  );
}
