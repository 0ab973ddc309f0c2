import { eq } from 'drizzle-orm';

import { accounts } from '../../src/accounts/account-tables';
import { createSession } from '../../src/accounts/session-repository';
import type { Database } from '../../src/database/database';
import { photos } from '../../src/photos/photo-tables';
import { commits, plans, records } from '../../src/sync/sync-tables';
import { createTestEmail, createTestServer } from '../test-server';
import { createSimulatedPhone, type Interceptor } from './simulated-phone';

const OWNED_TABLES = [plans, records, commits, photos];

export const loseUploadResponse: Interceptor = async (send, { method }) => {
  const response = await send();
  if (method === 'POST') throw new TypeError('Network request failed');
  return response;
};

/** Runs `action` after the server has handled the first `method` request, before its response. */
export function runInFlight(method: string, action: () => Promise<unknown>): Interceptor {
  let hasRun = false;
  return async (send, request) => {
    const response = await send();
    if (request.method === method && !hasRun) {
      hasRun = true;
      await action();
    }
    return response;
  };
}

/** Copies the rows of one account, and returns the function that restores them. */
async function backUpAccount(database: Database, email: string) {
  const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
  const rowsByTable = await Promise.all(
    OWNED_TABLES.map((table) => database.select().from(table).where(eq(table.ownerId, account.id))),
  );
  return async () => {
    await database.update(accounts).set(account).where(eq(accounts.id, account.id));
    for (const [tableIndex, table] of OWNED_TABLES.entries()) {
      await database.delete(table).where(eq(table.ownerId, account.id));
      const rows = rowsByTable[tableIndex];
      if (rows.length > 0) await database.insert(table).values(rows);
    }
  };
}

/** Starts the real server on a loopback port. */
export async function startSyncServer() {
  const server = await createTestServer({
    environment: { LOG_LEVEL: 'silent', REQUESTS_PER_MINUTE: '1000000' },
  });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const openSession = (email: string) => createSession(server.database, email, new Date());

  async function addPhone(email?: string) {
    const phone = await createSimulatedPhone(url);
    if (email) await phone.signIn(await openSession(email));
    return phone;
  }

  return {
    ...server,
    openSession,
    addPhone,
    backUp: (email: string) => backUpAccount(server.database, email),
    async createAccount(phoneCount: number) {
      const email = createTestEmail();
      const phones = await Promise.all(Array.from({ length: phoneCount }, () => addPhone(email)));
      return { email, phones };
    },
  };
}

export async function syncInOrder(...phones: { sync: () => Promise<void> }[]) {
  for (const phone of phones) await phone.sync();
}
