import { v5 as createNameBasedUuid } from 'uuid';

/** Returns a new random UUID. Callers supply it, because core has no source of randomness. */
export type IdGenerator = () => string;

// Stored ids derive from this value: changing it would duplicate every deterministic record.
const ID_NAMESPACE = '6f1c2a9e-54b7-4d0c-9a43-8e27d5b0c1f6';

/** Returns the same UUID for the same `keyParts` on every device. */
export function createDeterministicId(...keyParts: string[]): string {
  return createNameBasedUuid(keyParts.join('/'), ID_NAMESPACE);
}
