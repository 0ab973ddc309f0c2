import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createExpoPhotoPickerService } from './expo-photo-picker-service';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/original.heic' }] };
const PHOTO = { uri: 'file:///cache/copy.jpg', widthPx: 3_000, heightPx: 4_000 };
const service = createExpoPhotoPickerService();

let context;
let saveAsync;

beforeEach(() => {
  jest.resetAllMocks();
  saveAsync = jest.fn(async () => ({
    uri: PHOTO.uri,
    width: 3_000,
    height: 4_000,
    base64: '/9j/',
  }));
  context = {
    crop: jest.fn(() => context),
    resize: jest.fn(() => context),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  Image.loadAsync.mockResolvedValue({ release: jest.fn() });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('picking', () => {
  it('returns a JPEG copy of the picked file', async () => {
    expect(await service.choosePhoto()).toEqual({ status: 'picked', photo: PHOTO });
  });

  it('decodes a photo at no more than 4,096 px', async () => {
    await service.choosePhoto();

    expect(Image.loadAsync).toHaveBeenCalledWith(
      { uri: 'file:///cache/original.heic' },
      { maxWidth: 4_096, maxHeight: 4_096 },
    );
  });

  it('reports a cancelled picker', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await service.choosePhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports an image that cannot be decoded', async () => {
    Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));

    expect(await service.choosePhoto()).toMatchObject({ failure: 'unreadable' });
  });

  it('reports a denied camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await service.takePhoto()).toMatchObject({ failure: 'cameraDenied' });
  });

  it('reports a device without a camera', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

    expect(await service.takePhoto()).toMatchObject({ failure: 'cameraUnavailable' });
  });

  it.each([
    [null, 'cancelled'],
    [PICKER_RESULT, 'picked'],
    [{ code: 'ERR_FAILED', message: 'Failed' }, 'failed'],
  ])('maps the pending result %j to %s', async (pendingResult, expectedStatus) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect((await service.getPendingPhoto()).status).toBe(expectedStatus);
  });
});

describe('encodePhoto', () => {
  it('crops in whole pixels', async () => {
    await service.encodePhoto(PHOTO, { left: 0.5, top: 0.25, right: 1, bottom: 0.50001 });

    expect(context.crop).toHaveBeenCalledWith({
      originX: 1_500,
      originY: 1_000,
      width: 1_500,
      height: 1_001,
    });
  });

  it.each([
    ['limits the long side to 2,048 px', 1, { width: 1_536, height: 2_048 }],
    ['does not enlarge a small area', 0.25, { width: 750, height: 1_000 }],
  ])('%s', async (_, fraction, expectedSize) => {
    await service.encodePhoto(PHOTO, { left: 0, top: 0, right: fraction, bottom: fraction });

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('returns the bytes of the encoded file', async () => {
    const { bytes } = await service.encodePhoto(PHOTO, { left: 0, top: 0, right: 1, bottom: 1 });

    expect([...bytes]).toEqual([0xff, 0xd8, 0xff]);
  });
});
