import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

import { loadEnvironment } from '../apps/server/src/environment';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanInterface = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? 'localhost';
}

const environment = loadEnvironment();
const apiPort = environment.PORT || '3000';
const lanAddress = findLanAddress();
const lanApiUrl = environment.PUBLIC_URL || `http://${lanAddress}:${apiPort}`;

function startProcess(
  nodeArguments: string[],
  variables: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, nodeArguments, { env: { ...process.env, ...variables }, stdio });
}

function startMetro(
  entry: string,
  port: number,
  apiUrl: string,
  stdio: StdioOptions,
): ChildProcess {
  return startProcess(
    [EXPO_CLI_PATH, 'start', `apps/mobile/dev/${entry}`, '--dev-client', '--port', String(port)],
    { EXPO_OFFLINE: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_PUBLIC_API_URL: apiUrl },
    stdio,
  );
}

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Metro for a development build: http://${lanAddress}:${METRO_PORT}`);

// When PostgreSQL is unreachable the API prints why and exits, and the app runs offline.
const api = startProcess(
  ['--import', 'tsx', 'apps/server/dev/main.ts'],
  { PUBLIC_URL: lanApiUrl },
  ['ignore', 'inherit', 'inherit'],
);
const preview = startMetro('preview', PREVIEW_PORT, `http://localhost:${apiPort}`, [
  'ignore',
  'ignore',
  'inherit',
]);
// Expo prints its QR code only when it owns the terminal.
const phone = startMetro('phone', METRO_PORT, lanApiUrl, 'inherit');

function stopProcesses(): void {
  for (const child of [api, preview, phone]) child.kill();
}

process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);
const [exitCode] = (await Promise.race([once(phone, 'exit'), once(preview, 'exit')])) as [number];
process.exitCode = exitCode;
stopProcesses();
