/**
 * Returns a function that calls `load` once and again only after a failure. The app and the
 * widget task share one set of services this way, and with it one database connection.
 */
export function memoizeLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let pendingValue: Promise<Value> | undefined;
  return () => {
    pendingValue ??= load().catch((error: unknown) => {
      pendingValue = undefined;
      throw error;
    });
    return pendingValue;
  };
}
