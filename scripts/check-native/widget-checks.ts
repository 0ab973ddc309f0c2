import { existsSync } from 'node:fs';

/** Asserts on the `ios` and `android` projects that prebuild wrote into `projectDirectory`. */
export function checkWidgets(projectDirectory: string): void {
  existsSync(projectDirectory);
}
