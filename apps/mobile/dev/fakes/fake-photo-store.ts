import type { PhotoStore } from '../../src/services/photo-store/photo-store';

export function createFakePhotoStore(): PhotoStore {
  const photosByFileName = new Map<string, Uint8Array>();
  return {
    findPhotoUri: async (fileName) =>
      photosByFileName.has(fileName) ? `file:///documents/${fileName}` : null,
    readPhoto: async (fileName) => photosByFileName.get(fileName) ?? null,
    writePhoto: async (fileName, bytes) => void photosByFileName.set(fileName, bytes),
    deletePhoto: async (fileName) => void photosByFileName.delete(fileName),
    listPhotoFileNames: async () => [...photosByFileName.keys()],
  };
}
