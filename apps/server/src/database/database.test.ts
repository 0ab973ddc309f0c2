import { buildPlan } from '@hangboard/core/testing';
import { sql } from 'drizzle-orm';
import { expect, inject, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase } from '../../dev/database-admin';
import { putRecord } from '../../test/requests';
import { createTestServer } from '../../test/test-server';
import { connectDatabase, migrateDatabase, runTransaction } from './database';

async function createEmptyDatabaseUrl() {
  const { url, drop } = await createTemporaryDatabase(inject('databaseUrl'));
  onTestFinished(drop);
  return url;
}

it('applies each migration once when several processes start together', async () => {
  const url = await createEmptyDatabaseUrl();
  const databases = [connectDatabase(url), connectDatabase(url), connectDatabase(url)];
  onTestFinished(() => Promise.all(databases.map(({ $client }) => $client.end())));

  await Promise.all(databases.map(migrateDatabase));

  const { rows } = await databases[0].execute(
    sql`select max(count) from (select count(*) from drizzle.__drizzle_migrations group by hash) as counts`,
  );
  expect(rows).toEqual([{ max: '1' }]);
});

it('serves requests again after PostgreSQL ends every connection, as in a restart', async () => {
  const server = await createTestServer({
    environment: { DATABASE_URL: await createEmptyDatabaseUrl() },
  });
  await migrateDatabase(server.database);
  const user = await server.signIn();
  await Promise.all([putRecord(user, 'plans', buildPlan()), putRecord(user, 'plans', buildPlan())]);

  const termination = runTransaction(server.database, (transaction) =>
    transaction.execute(
      sql`select pg_terminate_backend(pid) from (
            select pid from pg_stat_activity where datname = current_database()
            order by pid = pg_backend_pid()
          ) as backends`,
    ),
  );
  await expect(termination).rejects.toThrow();

  await vi.waitFor(
    async () => expect((await user.request({ url: '/plans' })).json().records).toHaveLength(2),
    { timeout: 10_000 },
  );
});

it('logs no parameter of a failed query', async () => {
  const server = await createTestServer({
    environment: { DATABASE_URL: await createEmptyDatabaseUrl() },
  });

  await server.database.execute(sql`select ${'secret-value'} from missing`).catch((error) => {
    server.app.log.error({ err: error }, 'query failed');
  });

  expect(server.logLines.join()).toContain('does not exist');
  expect(server.logLines.join()).not.toContain('secret-value');
});
