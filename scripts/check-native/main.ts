import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { checkBundle } from './bundle-checks';
import { checkAndroidManifest, checkIosProperties } from './permission-checks';
import { PROJECT_DIRECTORY, runExpo } from './run-expo';
import { checkWidgets } from './widget-checks';

const PLATFORMS = ['ios', 'android'];

function checkNativeProjects(): void {
  // Prebuild adds scripts to package.json.
  const packagePath = path.join(PROJECT_DIRECTORY, 'package.json');
  const packageJson = readFileSync(packagePath);
  try {
    runExpo(['prebuild', '--no-install', '--clean']);
    checkAndroidManifest(PROJECT_DIRECTORY);
    checkIosProperties(PROJECT_DIRECTORY);
    checkWidgets(PROJECT_DIRECTORY);
    console.log('Native projects: permissions, links and widgets are as expected');
  } finally {
    writeFileSync(packagePath, packageJson);
    // The projects name a placeholder server, so a later local build must generate its own.
    for (const platform of PLATFORMS) {
      rmSync(path.join(PROJECT_DIRECTORY, platform), { recursive: true, force: true });
    }
  }
}

function checkBundles(): void {
  runExpo([
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ]);
  for (const platform of PLATFORMS) checkBundle(path.join(PROJECT_DIRECTORY, 'dist'), platform);
}

checkNativeProjects();
checkBundles();
