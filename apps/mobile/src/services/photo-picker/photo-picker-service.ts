/** An upright temporary copy of a picked photo. */
export interface Photo {
  uri: string;
  widthPx: number;
  heightPx: number;
}

/** Fractions of the photo's width and height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type PhotoFailure = 'cameraDenied' | 'cameraUnavailable' | 'unreadable';

export type PhotoResult =
  | { status: 'picked'; photo: Photo }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: PhotoFailure };

export interface EncodedPhoto {
  /** A JPEG file of at most 2,048 px on its long side, without metadata. */
  bytes: Uint8Array;
  aspectRatio: number;
}

export interface PhotoPickerService {
  takePhoto: () => Promise<PhotoResult>;
  choosePhoto: () => Promise<PhotoResult>;
  /** Returns, once, a photo that was picked while Android had destroyed the app's activity. */
  getPendingPhoto: () => Promise<PhotoResult>;
  /** Turns `photo` clockwise by 90 degrees. */
  rotatePhoto: (photo: Photo) => Promise<Photo>;
  encodePhoto: (photo: Photo, area: CropArea) => Promise<EncodedPhoto>;
}
