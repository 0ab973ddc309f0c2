import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerErrorResult,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type {
  CropArea,
  EncodedPhoto,
  Photo,
  PhotoPickerService,
  PhotoResult,
} from './photo-picker-service';

const MAX_STORED_SIZE_PX = 2_048;
const STORED_QUALITY = 0.8;
/** Leaves resolution for a crop, and decodes a 48-megapixel photo into 50 MB instead of 190 MB. */
const MAX_DECODED_SIZE_PX = 4_096;
const TEMPORARY_QUALITY = 0.95;

const UNREADABLE: PhotoResult = { status: 'failed', failure: 'unreadable' };

/** Encodes the pixels alone, so the file has no EXIF data and no location. */
async function saveJpeg(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<ImageResult> {
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ ...options, format: SaveFormat.JPEG }).finally(() => image.release());
}

async function saveTemporaryPhoto(context: ImageManipulatorContext): Promise<Photo> {
  const { uri, width, height } = await saveJpeg(context, { compress: TEMPORARY_QUALITY });
  return { uri, widthPx: width, heightPx: height };
}

async function readPickedPhoto(
  result: ImagePickerResult | ImagePickerErrorResult | null,
): Promise<PhotoResult> {
  if (result && 'code' in result) return UNREADABLE;
  const asset = result?.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // expo-image downsamples while it decodes. The manipulator would first decode every pixel.
  const image = await Image.loadAsync(
    { uri: asset.uri },
    { maxWidth: MAX_DECODED_SIZE_PX, maxHeight: MAX_DECODED_SIZE_PX },
  );
  const photo = await saveTemporaryPhoto(ImageManipulator.manipulate(image)).finally(() =>
    image.release(),
  );
  return { status: 'picked', photo };
}

async function takePhoto(): Promise<PhotoResult> {
  let result: ImagePickerResult;
  try {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'failed', failure: 'cameraDenied' };
    result = await launchCameraAsync();
  } catch {
    return { status: 'failed', failure: 'cameraUnavailable' };
  }
  return readPickedPhoto(result).catch(() => UNREADABLE);
}

async function encodePhoto(
  { uri, widthPx, heightPx }: Photo,
  area: CropArea,
): Promise<EncodedPhoto> {
  // Rounding outward keeps at least one pixel, and stays within the photo.
  const originX = Math.floor(area.left * widthPx);
  const originY = Math.floor(area.top * heightPx);
  const width = Math.ceil(area.right * widthPx) - originX;
  const height = Math.ceil(area.bottom * heightPx) - originY;
  const scale = Math.min(1, MAX_STORED_SIZE_PX / Math.max(width, height));
  const scaleLength = (lengthPx: number): number => Math.max(1, Math.round(lengthPx * scale));
  const context = ImageManipulator.manipulate(uri)
    .crop({ originX, originY, width, height })
    .resize({ width: scaleLength(width), height: scaleLength(height) });

  const result = await saveJpeg(context, { compress: STORED_QUALITY, base64: true });
  if (!result.base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
  return {
    bytes: Uint8Array.from(atob(result.base64), (character) => character.charCodeAt(0)),
    aspectRatio: result.width / result.height,
  };
}

export function createExpoPhotoPickerService(): PhotoPickerService {
  return {
    takePhoto,
    choosePhoto: () =>
      launchImageLibraryAsync()
        .then(readPickedPhoto)
        .catch(() => UNREADABLE),
    getPendingPhoto: () =>
      getPendingResultAsync()
        .then(readPickedPhoto)
        .catch(() => UNREADABLE),
    rotatePhoto: ({ uri }) => saveTemporaryPhoto(ImageManipulator.manipulate(uri).rotate(90)),
    encodePhoto,
  };
}
