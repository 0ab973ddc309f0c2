import type {
  PhotoPickerService,
  PhotoResult,
} from '../../src/services/photo-picker/photo-picker-service';

const PICKED_PHOTO: PhotoResult = {
  status: 'picked',
  photo: { uri: 'file:///cache/picked.jpg', widthPx: 4_000, heightPx: 2_000 },
};
/** The start and end markers of a JPEG file. */
const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xd9];

type PhotoSource = 'camera' | 'gallery' | 'pending';

interface FakePhotoPickerService extends PhotoPickerService {
  setResult: (source: PhotoSource, result: PhotoResult) => void;
}

export function createFakePhotoPickerService(): FakePhotoPickerService {
  const results: Record<PhotoSource, PhotoResult> = {
    camera: PICKED_PHOTO,
    gallery: PICKED_PHOTO,
    pending: { status: 'cancelled' },
  };
  return {
    setResult: (source, result) => void (results[source] = result),
    takePhoto: async () => results.camera,
    choosePhoto: async () => results.gallery,
    async getPendingPhoto() {
      const result = results.pending;
      results.pending = { status: 'cancelled' };
      return result;
    },
    rotatePhoto: async (photo) => ({ ...photo, widthPx: photo.heightPx, heightPx: photo.widthPx }),
    encodePhoto: async ({ widthPx, heightPx }, { left, top, right, bottom }) => ({
      bytes: Uint8Array.from(JPEG_BYTES),
      aspectRatio: (widthPx * (right - left)) / (heightPx * (bottom - top)),
    }),
  };
}
