export { createExpoPhotoPickerService as createBrowserPhotoPickerService } from '../../src/services/photo-picker/expo-photo-picker-service';
