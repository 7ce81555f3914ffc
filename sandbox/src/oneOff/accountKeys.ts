import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import ssh2, { type ParsedKey } from 'ssh2';
import { callerOf } from '../auth/gate.ts';
import { fail, invalidParams, notFound } from '../http/errors.ts';
import { isoTime } from '../platform/model.ts';

interface AccountKey {
  id: string;
  email: string;
  publicKey: string;
  parsed: ParsedKey;
  createdAt: number;
}

function keyView({ id, email, publicKey, parsed, createdAt }: AccountKey): object {
  const digest = createHash('md5').update(parsed.getPublicSSH()).digest('hex');
  return {
    id,
    email,
    comment: parsed.comment,
    fingerprint: digest.replace(/..(?!$)/g, '$&:'),
    public_key: publicKey,
    created_at: isoTime(createdAt),
    updated_at: isoTime(createdAt),
  };
}

/** The public SSH keys of every account. */
export class AccountKeys {
  #keys: AccountKey[] = [];

  add(email: string, publicKey: unknown, ageSeconds = 0): AccountKey {
    const parsed = ssh2.utils.parseKey(String(publicKey));
    if (parsed instanceof Error || parsed.isPrivateKey()) throw invalidParams('Invalid public key.');
    const createdAt = Date.now() - ageSeconds * 1000;
    const key = { id: randomUUID(), email, publicKey: String(publicKey).trim(), parsed, createdAt };
    this.#keys.push(key);
    return key;
  }

  of(email: string): AccountKey[] {
    return this.#keys.filter((key) => key.email === email);
  }

  registerRoutes(api: FastifyInstance): void {
    api.get('/account/keys', (request) => this.of(callerOf(request).email).map(keyView));
    api.post<{ Body: { public_key?: unknown } }>('/account/keys', (request, reply) =>
      reply.code(201).send(keyView(this.add(callerOf(request).email, request.body.public_key))),
    );
    api.delete<{ Params: { key: string } }>('/account/keys/:key', (request) => {
      const own = this.of(callerOf(request).email);
      const key = own.find(({ id }) => id === request.params.key) ?? fail(notFound('key'));
      this.#keys = this.#keys.filter((each) => each !== key);
      return keyView(key);
    });
  }
}
