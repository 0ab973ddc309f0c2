import { execFileSync } from 'node:child_process';

export const PROJECT_DIRECTORY = 'apps/mobile';
export const CHECK_HOST = 'hangboard.example';

/** Runs the Expo CLI on the production app, without network access. */
export function runExpo(cliArguments: string[]): void {
  execFileSync('npx', ['expo', ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_GIT_STATUS: '1',
      EXPO_PUBLIC_API_URL: `https://${CHECK_HOST}`,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
