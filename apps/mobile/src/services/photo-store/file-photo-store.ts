import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from './photo-store';

export function createFilePhotoStore(): PhotoStore {
  // The iOS container path changes with each update, so it is resolved at every launch.
  const directory = new Directory(Paths.document, 'board-photos');
  directory.create({ idempotent: true });

  function findFile(fileName: string): File | null {
    const file = new File(directory, fileName);
    return file.exists ? file : null;
  }

  return {
    findPhotoUri: (fileName) => Promise.resolve(findFile(fileName)?.uri ?? null),
    readPhoto: async (fileName) => (await findFile(fileName)?.bytes()) ?? null,
    async writePhoto(fileName, bytes) {
      const temporaryFile = new File(Paths.cache, `${fileName}.partial`);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    deletePhoto: (fileName) => Promise.resolve(findFile(fileName)?.delete()),
    listPhotoFileNames: () => Promise.resolve(directory.list().map((entry) => entry.name)),
  };
}
