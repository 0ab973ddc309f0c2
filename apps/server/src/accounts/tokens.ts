import { createHash, randomBytes } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so its hash needs neither a salt nor a work factor. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
