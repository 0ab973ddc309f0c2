import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoDocumentService } from './expo-document-service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const service = createExpoDocumentService();

async function saveBytes(...bytes) {
  await service.saveDocument({
    fileName: 'sets.csv',
    mimeType: 'text/csv',
    bytes: new Uint8Array(bytes),
  });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

describe('saveDocument', () => {
  it('shares a file with the given name and bytes', async () => {
    const file = await saveBytes(1, 2, 3);

    expect([file.name, ...(await file.bytes())]).toEqual(['sets.csv', 1, 2, 3]);
  });

  it('replaces an earlier file of the same name', async () => {
    await saveBytes(1, 2, 3);

    expect([...(await (await saveBytes(4)).bytes())]).toEqual([4]);
  });
});

describe('pickDocument', () => {
  it('reads the picked file', async () => {
    const file = new File(Paths.cache, 'picked.zip');
    file.create();
    file.write(new Uint8Array([7, 8]));
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

    const picked = await service.pickDocument();

    expect([...(await picked.readBytes())]).toEqual([7, 8]);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await service.pickDocument()).toBeNull();
  });
});
