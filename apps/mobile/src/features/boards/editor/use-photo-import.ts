import { useEffect, useEffectEvent, useState } from 'react';

import type {
  CropArea,
  Photo,
  PhotoFailure,
  PhotoResult,
} from '../../../services/photo-picker/photo-picker-service';
import { useServices } from '../../../services/services-context';
import type { DraftPhoto } from './board-draft';

export type PhotoImportFailure = PhotoFailure | 'notStored';

export interface PhotoImport {
  /** The picked photo, until it is cropped or cancelled. */
  photoToCrop: Photo | null;
  failure: PhotoImportFailure | null;
  isBusy: boolean;
  takePhoto: () => void;
  choosePhoto: () => void;
  rotatePhoto: (photo: Photo) => void;
  cropPhoto: (photo: Photo, area: CropArea) => void;
  cancelCrop: () => void;
}

/** Takes a photo from the camera or gallery through the crop into the photo store. */
export function usePhotoImport(onImported: (photo: DraftPhoto) => void): PhotoImport {
  const { createId, photoPicker, photoStore } = useServices();
  const [photoToCrop, setPhotoToCrop] = useState<Photo | null>(null);
  const [failure, setFailure] = useState<PhotoImportFailure | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function applyResult(result: PhotoResult): void {
    if (result.status === 'picked') setPhotoToCrop(result.photo);
    if (result.status === 'failed') setFailure(result.failure);
  }

  const applyPendingResult = useEffectEvent(applyResult);
  useEffect(() => {
    void photoPicker.getPendingPhoto().then((result) => applyPendingResult(result));
  }, [photoPicker]);

  /** The picker reports its failures as results, so a rejection comes from writing a file. */
  function runTask(task: () => Promise<void>): void {
    if (isBusy) return;
    setIsBusy(true);
    setFailure(null);
    task()
      .catch(() => setFailure('notStored'))
      .finally(() => setIsBusy(false));
  }

  async function storePhoto(photo: Photo, area: CropArea): Promise<void> {
    const { bytes, aspectRatio } = await photoPicker.encodePhoto(photo, area);
    const photoFileName = `${createId()}.jpg`;
    await photoStore.writePhoto(photoFileName, bytes);
    onImported({ photoFileName, aspectRatio });
    setPhotoToCrop(null);
  }

  return {
    photoToCrop,
    failure,
    isBusy,
    takePhoto: () => runTask(() => photoPicker.takePhoto().then(applyResult)),
    choosePhoto: () => runTask(() => photoPicker.choosePhoto().then(applyResult)),
    rotatePhoto: (photo) => runTask(() => photoPicker.rotatePhoto(photo).then(setPhotoToCrop)),
    cropPhoto: (photo, area) => runTask(() => storePhoto(photo, area)),
    cancelCrop() {
      setPhotoToCrop(null);
      setFailure(null);
    },
  };
}
