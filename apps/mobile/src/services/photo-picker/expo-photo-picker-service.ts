import type { PhotoPickerService } from './photo-picker-service';

export function createExpoPhotoPickerService(): PhotoPickerService {
  return {};
}
