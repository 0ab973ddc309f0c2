import { randomUUID } from 'node:crypto';

import type {
  CustomBoard,
  PullPage,
  PullQuery,
  SyncedRecord,
  Upload,
  UploadBatch,
  UploadBatchResult,
} from '@hangboard/core';
import { buildGrip } from '@hangboard/core/testing';
import type { LightMyRequestResponse } from 'fastify';

import type { TestClient } from './test-server';

export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x01]);

export function buildCustomBoard(): CustomBoard {
  return {
    id: randomUUID(),
    updatedAt: '2027-01-04T09:00:00.000Z',
    deleted: false,
    name: 'Garage rail',
    maker: null,
    photoFileName: `${randomUUID()}.jpg`,
    aspectRatio: 3,
    grips: [buildGrip()],
    createdAt: '2027-01-04T09:00:00.000Z',
  };
}

export function putRecord(
  client: TestClient,
  collection: string,
  record: SyncedRecord,
): Promise<LightMyRequestResponse> {
  return client.request({ method: 'PUT', url: `/${collection}/${record.id}`, body: record });
}

export async function uploadBatch(
  client: TestClient,
  uploads: Upload[],
  options: Omit<UploadBatch, 'uploads'> = {},
): Promise<UploadBatchResult> {
  const body = { uploads, ...options };
  return (await client.request({ method: 'POST', url: '/records', body })).json();
}

export async function pullPage(client: TestClient, query: PullQuery = {}): Promise<PullPage> {
  return (await client.request({ url: '/records', query })).json();
}

export function putPhoto(
  client: TestClient,
  fileName: string,
  body: Buffer = JPEG_BYTES,
): Promise<LightMyRequestResponse> {
  const headers = { 'content-type': 'image/jpeg' };
  return client.request({ method: 'PUT', url: `/photos/${fileName}`, headers, body });
}

export function postShare(client: TestClient, snapshot: object): Promise<LightMyRequestResponse> {
  return client.request({ method: 'POST', url: '/shares', body: { snapshot } });
}
