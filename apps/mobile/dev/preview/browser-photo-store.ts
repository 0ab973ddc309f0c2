import type { PhotoStore } from '../../src/services/photo-store/photo-store';

/** Keeps photos in the browser's Cache Storage, so that they survive a reload. */
export async function createBrowserPhotoStore(): Promise<PhotoStore> {
  const cache = await caches.open('board-photos');
  return {
    async findPhotoUri(fileName) {
      const response = await cache.match(`/${fileName}`);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async readPhoto(fileName) {
      const response = await cache.match(`/${fileName}`);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    writePhoto: (fileName, bytes) =>
      cache.put(`/${fileName}`, new Response(new Blob([bytes.slice()], { type: 'image/jpeg' }))),
    deletePhoto: async (fileName) => void (await cache.delete(`/${fileName}`)),
    listPhotoFileNames: async () =>
      (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1)),
  };
}
