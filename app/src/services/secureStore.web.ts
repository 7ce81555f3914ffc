import { createStore, del, get, set } from 'idb-keyval';

/** A browser has no keychain, so each secret is encrypted under a key that scripts cannot export. */
interface SealedSecret {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const secrets = createStore('heroku-management', 'secrets');

export async function readSecret(name: string): Promise<string | null> {
  const sealed = await get<SealedSecret>(name, secrets);
  if (!sealed) return null;
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, sealed.key, sealed.ciphertext),
  );
}

export async function writeSecret(name: string, secret: string): Promise<void> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    key,
    new TextEncoder().encode(secret),
  );
  await set(name, { key, iv, ciphertext } satisfies SealedSecret, secrets);
}

export const deleteSecret = (name: string): Promise<void> => del(name, secrets);

/** Whether a failed read will fail for ever. IndexedDB's own failures, such as a lost connection, may pass. */
export const isDamage = (error: unknown): boolean =>
  ['OperationError', 'InvalidAccessError', 'TypeError'].includes((error as Error).name);

export const secureStoreObstacle: string | undefined = isSecureContext
  ? undefined
  : 'This page came over plain http, so the network could read your password and the browser cannot encrypt a session. Open it over https, or on localhost.';
