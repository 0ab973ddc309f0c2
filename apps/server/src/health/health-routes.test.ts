import { expect, it } from 'vitest';

import { createTestServer } from '../../test/test-server';

it('reports ok while the database is reachable', async () => {
  const { app } = await createTestServer();

  const response = await app.inject('/health');

  expect(response.json()).toEqual({ status: 'ok' });
});
