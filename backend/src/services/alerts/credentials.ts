// A device id is no secret, so an installation is the id and a token together.
import { createHash, randomBytes } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** 32 hex digits, from which neither the id nor the token can be recovered. */
export function installationKey(deviceId: string, token: string): string {
  return createHash('sha256')
    .update(JSON.stringify([deviceId, token]))
    .digest('hex')
    .slice(0, 32);
}
