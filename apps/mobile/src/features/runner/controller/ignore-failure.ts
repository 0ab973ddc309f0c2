/** Logs a failure of a device service instead of throwing it: the timer outlives every service. */
export function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch((error: unknown) => console.warn('A workout device service failed', error));
}
