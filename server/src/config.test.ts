import { homedir } from 'node:os';
import { expect, test } from 'vitest';
import { readConfig } from './config.ts';

test('with no settings it listens on loopback and talks to Heroku', () => {
  expect(readConfig({ PORT: '', REDIS_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    publicUrl: undefined,
    allowedAccounts: ['*'],
    trustProxy: 0,
    herokuRouter: false,
    redisUrl: undefined,
    redisVerifiesCertificate: true,
    herokuApiUrl: 'https://api.heroku.com',
    herokuIdUrl: 'https://id.heroku.com',
    oauth: undefined,
    consoleGraceMs: 3_300_000,
    consoleMaxSeconds: 86_400,
    corsOrigins: [],
  });
});

test.each([
  [{ PORT: ' 80 ' }, { port: 80 }],
  [{ HOST: '::1' }, { host: '::1' }],
  [{ PUBLIC_URL: 'HTTP://LocalHost:3000/' }, { publicUrl: 'http://localhost:3000' }],
  [
    { ALLOWED_ACCOUNTS: 'OnCall@Example.com , @Example.org,' },
    { allowedAccounts: ['oncall@example.com', '@example.org'] },
  ],
  [{ ALLOWED_ACCOUNTS: '*@example.com' }, { allowedAccounts: ['@example.com'] }],
  [
    {
      PUBLIC_URL: 'http://192.168.1.20:8787',
      HEROKU_API_URL: 'http://127.0.0.1:5000',
      ALLOWED_ACCOUNTS: '*',
    },
    { publicUrl: 'http://192.168.1.20:8787' },
  ],
  [{ DATA_DIR: '~/sessions' }, { dataDir: `${homedir()}/sessions` }],
  [{ DATA_DIR: '~sessions/~' }, { dataDir: '~sessions/~' }],
  [{ TRUST_PROXY: 'True' }, { trustProxy: 1 }],
  [{ TRUST_PROXY: 'off' }, { trustProxy: 0 }],
  [
    { HEROKU_ROUTER: 'on', ALLOWED_ACCOUNTS: '*' },
    { host: '0.0.0.0', trustProxy: 1 },
  ],
  [{ HEROKU_ROUTER: 'on', ALLOWED_ACCOUNTS: '*', TRUST_PROXY: '2' }, { trustProxy: 2 }],
  [{ REDIS_VERIFY_CERTIFICATE: 'Off' }, { redisVerifiesCertificate: false }],
  [{ TRUST_PROXY: '2' }, { trustProxy: 2 }],
  [{ TRUST_PROXY: '10.0.0.0/8, ::1' }, { trustProxy: ['10.0.0.0/8', '::1'] }],
  [{ HEROKU_API_URL: 'http://[::1]:5000/' }, { herokuApiUrl: 'http://[::1]:5000' }],
  [{ HEROKU_OAUTH_ID: 'a', HEROKU_OAUTH_SECRET: 'b' }, { oauth: { id: 'a', secret: 'b' } }],
  [{ SENTRY_DSN: 'https://key@crashes.example.com/7' }, { sentryDsn: 'https://key@crashes.example.com/7' }],
  [{ LOG_LEVEL: 'WARN' }, { logLevel: 'warn' }],
])('%j is read as %j', (env, config) => {
  expect(readConfig(env)).toMatchObject(config);
});

test.each([
  ['HOST', 'http://planted'],
  ['PORT', '70000'],
  ['PORT', 'planted'],
  ['PUBLIC_URL', 'planted.example.com'],
  ['PUBLIC_URL', 'https://example.com/planted'],
  ['ALLOWED_ACCOUNTS', 'planted.example.com'],
  ['ALLOWED_ACCOUNTS', 'on*@planted.example.com'],
  ['TRUST_PROXY', 'planted'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['HEROKU_ROUTER', 'planted'],
  ['REDIS_VERIFY_CERTIFICATE', 'planted'],
  ['REDIS_URL', 'postgres://:planted@example.com'],
  ['HEROKU_API_URL', 'http://planted.example.com'],
  ['HEROKU_API_URL', 'http://127.0.0.1.planted.example.com'],
  ['HEROKU_ID_URL', 'planted'],
  ['HEROKU_OAUTH_SECRET', 'planted'],
  ['CONSOLE_GRACE_SECONDS', '-1'],
  ['CONSOLE_MAX_SECONDS', '86401'],
  ['CORS_ORIGINS', '*'],
  ['LOG_LEVEL', 'planted'],
])('%s=%s is refused by name, without its value', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(name);
  expect(() => readConfig({ [name]: value })).not.toThrow('planted');
});

test('a public address in front of the real Heroku must be HTTPS', () => {
  expect(() => readConfig({ PUBLIC_URL: 'http://ops.example.com', ALLOWED_ACCOUNTS: '*' })).toThrow(
    'PUBLIC_URL must start with https://',
  );
});

test.each([
  { HOST: '0.0.0.0' },
  { HEROKU_ROUTER: 'on', HOST: '127.0.0.1' },
  { PUBLIC_URL: 'https://ops.example.com' },
])('%j needs ALLOWED_ACCOUNTS', (env) => {
  expect(() => readConfig(env)).toThrow('ALLOWED_ACCOUNTS is required');
  expect(() => readConfig({ ...env, ALLOWED_ACCOUNTS: ',' })).toThrow('ALLOWED_ACCOUNTS is required');
  expect(readConfig({ ...env, ALLOWED_ACCOUNTS: '*' }).allowedAccounts).toEqual(['*']);
});
