import { execFileSync } from 'node:child_process';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { API_URL, PREVIEW_PORT } from './addresses';

const PREVIEW_DIRECTORY = 'apps/mobile/dev/preview';

/** Exports the preview as a production bundle, and serves it. */
export function startPreviewServer(): Server {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const serveFile = sirv(`${PREVIEW_DIRECTORY}/dist`, { single: true });
  return createServer(serveFile).listen(PREVIEW_PORT, 'localhost');
}
