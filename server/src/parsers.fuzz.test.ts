import { errorStatus, routes, type Route } from '@heroku-management/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { ConfigError, readConfig } from './config.ts';
import { ApiError, parseInput } from './errors.ts';
import { errorFromAnswer } from './heroku/errors.ts';
import { herokuPath } from './heroku/transport.ts';
import { checkHerokuUrl } from './heroku/urls.ts';
import { SealedRecord } from './store/sealed.ts';

fc.configureGlobal({ seed: 7, numRuns: 500 });

const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.webUrl(), fc.ipV4Extended(), fc.ipV6());

function failsOnlyWith(type, work) {
  try {
    return work();
  } catch (error) {
    expect(error).toBeInstanceOf(type);
  }
}

test('any setting is read, or refused with a message', async () => {
  const name = fc.constantFrom(
    'HOST',
    'PORT',
    'PUBLIC_URL',
    'ALLOWED_ACCOUNTS',
    'TRUST_PROXY',
    'REDIS_URL',
    'HEROKU_API_URL',
    'CORS_ORIGINS',
    'SENTRY_DSN',
  );
  await fc.assert(
    fc.property(
      name,
      text,
      (setting, value) => void failsOnlyWith(ConfigError, () => readConfig({ [setting]: value })),
    ),
  );
});

test('any body or query is read, or refused as invalid', async () => {
  const schemas = Object.values<Route>(routes).flatMap((route) => route.body ?? route.query ?? []);
  await fc.assert(
    fc.property(
      fc.constantFrom(...schemas),
      fc.jsonValue(),
      (schema, input) => void failsOnlyWith(ApiError, () => parseInput(schema, input)),
    ),
  );
});

test('no value leaves its segment of a Heroku path', async () => {
  const value = fc.oneof(text, fc.string({ unit: fc.constantFrom('.', '/', '%2e', '\\', '?', '#', '~') }));
  await fc.assert(
    fc.property(value, (app) => {
      const path = failsOnlyWith(ApiError, () => herokuPath`/apps/${app}/dynos`);
      if (path)
        expect(new URL(path, 'https://example.com').pathname.split('/').map(decodeURIComponent)).toEqual([
          '',
          'apps',
          app,
          'dynos',
        ]);
    }),
  );
});

test('any failed answer of Heroku’s has a kind, and none by itself ends a session', async () => {
  const body = fc.oneof(
    fc.jsonValue(),
    fc.record({ id: fc.oneof(text, fc.constantFrom('constructor', 'unauthorized')), message: text }),
  );
  await fc.assert(
    fc.property(fc.integer({ min: 300, max: 599 }), body, fc.boolean(), (status, answer, isWrite) => {
      const { kind, message } = errorFromAnswer(status, answer, isWrite).detail;
      expect(errorStatus[kind]).toBeGreaterThan(401);
      expect(message).not.toBe('');
    }),
  );
});

test('the real Heroku can never name a numeric address', async () => {
  const host = fc.oneof(
    fc.ipV4Extended(),
    fc.ipV6().map((address) => `[${address}]`),
  );
  await fc.assert(
    fc.property(fc.constantFrom('https:', 'rendezvous:'), host, (protocol, name) => {
      expect(() => checkHerokuUrl(`${protocol}//${name}/x`, protocol, 'https://api.heroku.com')).toThrow(
        ApiError,
      );
    }),
  );
});

test('a damaged record counts as absent, and never opens as something else', async () => {
  let stored;
  const store = { add: async (_key, value) => (stored = value), get: async () => stored };
  const record = new SealedRecord(store, { name: 'note', schema: z.string() }, 'secret');
  await fc.assert(
    fc.asyncProperty(text, fc.nat(80), fc.nat(80), fc.string(), async (note, at, length, junk) => {
      await record.add(note, 1);
      expect(await record.get()).toBe(note);
      stored = stored.slice(0, at) + junk + stored.slice(at + length);
      expect([undefined, note]).toContain(await record.get());
    }),
  );
});
