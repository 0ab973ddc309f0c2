import { expect, it } from 'vitest';

import { JPEG_BYTES, putPhoto } from '../../test/requests';
import { createTestServer } from '../../test/test-server';

const FILE_NAME = '0b0e8f0a-6c1d-4a52-9f43-2f1f6f0c7a11.jpg';
const PHOTO_URL = `/photos/${FILE_NAME}`;

async function signIn() {
  return (await createTestServer()).signIn();
}

it('keeps the first content of a photo', async () => {
  const user = await signIn();
  await putPhoto(user, FILE_NAME);

  await putPhoto(user, FILE_NAME, Buffer.concat([JPEG_BYTES, JPEG_BYTES]));

  expect((await user.request({ url: PHOTO_URL })).rawPayload).toEqual(JPEG_BYTES);
});

it('lists no photo of another account', async () => {
  await putPhoto(await signIn(), FILE_NAME);

  expect((await (await signIn()).request({ url: '/photos' })).json()).toEqual({ fileNames: [] });
});

it('does not serve a photo to another account', async () => {
  await putPhoto(await signIn(), FILE_NAME);

  expect((await (await signIn()).request({ url: PHOTO_URL })).statusCode).toBe(404);
});

it('refuses a file that is not a JPEG', async () => {
  const response = await putPhoto(await signIn(), FILE_NAME, Buffer.from('<html>'));

  expect(response.json().code).toBe('invalidPhoto');
});

it('refuses a photo above the limit, and names the limit', async () => {
  const response = await putPhoto(await signIn(), FILE_NAME, Buffer.alloc(5_242_881));

  expect(response.json().message).toBe('The body exceeds the limit of 5242880 bytes');
});
