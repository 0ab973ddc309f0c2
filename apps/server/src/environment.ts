import { existsSync } from 'node:fs';

const ENV_FILE_URL = new URL('../../../.env', import.meta.url);

export type Environment = Record<string, string | undefined>;

/** Adds the repository's optional `.env` file to `process.env`. Variables already set win. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return process.env;
}
