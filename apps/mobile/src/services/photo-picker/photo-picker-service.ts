export type PhotoPickerService = object;
