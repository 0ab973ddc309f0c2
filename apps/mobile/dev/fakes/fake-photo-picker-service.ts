import type { PhotoPickerService } from '../../src/services/photo-picker/photo-picker-service';

export function createFakePhotoPickerService(): PhotoPickerService {
  return {};
}
