import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { expect, inject, it, onTestFinished } from 'vitest';

function startProductionServer() {
  const mainPath = fileURLToPath(new URL('main.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', mainPath], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
      DATABASE_URL: inject('databaseUrl'),
      SMTP_URL: 'smtp://127.0.0.1',
      PUBLIC_URL: 'https://hangboard.example',
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const lines = on(createInterface(child.stdout), 'line');
  async function waitForLog(pattern) {
    for (;;) {
      const match = (await lines.next()).value[0].match(pattern);
      if (match) return match[0];
    }
  }
  return { child, waitForLog };
}

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const { child, waitForLog } = startProductionServer();
  const url = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
  const headers = { 'content-type': 'application/json' };
  const slowRequest = request(`${url}/sessions`, { method: 'POST', headers });
  slowRequest.write('{"challenge":"unknown",');
  await waitForLog(/incoming request/);

  child.kill('SIGTERM');
  await waitForLog(/shutting down/);
  slowRequest.end('"code":"123456"}');

  const [[response], [exitCode]] = await Promise.all([
    once(slowRequest, 'response'),
    once(child, 'exit'),
  ]);
  expect({ statusCode: response.statusCode, exitCode }).toEqual({ statusCode: 400, exitCode: 0 });
});
