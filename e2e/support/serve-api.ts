import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createTemporaryDatabase } from '../../apps/server/dev/database-admin';
import { parseDevConfig } from '../../apps/server/dev/dev-config';
import { loadEnvironment } from '../../apps/server/src/environment';
import { API_PORT, API_URL } from './addresses';

const database = await createTemporaryDatabase(parseDevConfig(loadEnvironment()).DATABASE_URL);
const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/dev/main.ts'], {
  env: { ...process.env, DATABASE_URL: database.url, PORT: String(API_PORT), PUBLIC_URL: API_URL },
  stdio: 'inherit',
});

// Playwright signals the whole process group. This process outlives the server to drop its data.
process.on('SIGTERM', () => undefined);
process.on('SIGINT', () => undefined);
await once(server, 'exit');
await database.drop();
