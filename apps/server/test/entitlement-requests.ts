import type { EntitlementResponse, PurchaseProof } from '@hangboard/core';
import type { LightMyRequestResponse } from 'fastify';

import type { TestClient } from './test-server';

export function postProofs(
  client: TestClient,
  ...proofs: PurchaseProof[]
): Promise<LightMyRequestResponse> {
  return client.request({ method: 'POST', url: '/entitlement', body: { proofs } });
}

export async function fetchEntitlement(
  client: TestClient,
  ...proofs: PurchaseProof[]
): Promise<EntitlementResponse> {
  return (await postProofs(client, ...proofs)).json();
}
