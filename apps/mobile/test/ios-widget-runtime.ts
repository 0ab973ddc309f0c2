import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

function buildRuntimeBundle(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const libraryDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const scriptPath = path.join(libraryDirectory, 'scripts/build-bundle.mjs');
  try {
    execFileSync(
      process.execPath,
      [scriptPath, path.join(__dirname, '..'), '--bundle-output', bundlePath, '--max-workers', '1'],
      { env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production' }, stdio: 'pipe' },
    );
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Builds the JavaScript that expo-widgets runs in the extension, and loads `layout` into it. */
export function loadIosWidgetRuntime(layout: string) {
  const context = vm.createContext({});
  vm.runInContext(buildRuntimeBundle(), context);
  vm.runInContext(`__expoWidgetLayout = (${layout})`, context);
  return {
    render: (props: object, environment: object) => context.__expoWidgetRender(props, environment),
    /** Returns the props that the extension merges into the displayed timeline entry. */
    press(props: object, environment: object) {
      // The extension reads the same clock as the test, fake or real.
      context.Date = Date;
      return context.__expoWidgetHandlePress(props, environment);
    },
  };
}
