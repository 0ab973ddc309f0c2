export { RootErrorBoundary as ErrorBoundary } from '../features/shell/root-error-boundary';
export { RootLayout as default } from '../features/shell/root-layout';

// A screen that a link opens has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };
