import { createSecureContext, type SecureContext } from 'node:tls';
import { generate } from 'selfsigned';
import { LOOPBACK } from '../http/server.ts';

export interface Certificate {
  pem: string;
  key: string;
  context: SecureContext;
}

const made = new Map<string, Promise<Certificate>>();

async function make(name: string): Promise<Certificate> {
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: `${name} ${crypto.randomUUID()}` }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      notBeforeDate: new Date(Date.now() - 60_000),
      extensions: [
        { name: 'basicConstraints', cA: false },
        {
          name: 'subjectAltName',
          altNames: [
            { type: 7, ip: LOOPBACK },
            { type: 2, value: 'localhost' },
          ],
        },
      ],
    },
  );
  return { pem: cert, key, context: createSecureContext({ cert, key }) };
}

/** A self-signed certificate for loopback, made once in a process. Its key never reaches the disk. */
export function certificate(name: 'sandbox' | 'stranger'): Promise<Certificate> {
  if (!made.has(name)) made.set(name, make(name));
  return made.get(name)!;
}
