import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { LONGEST_CONSOLE_SECONDS } from '@heroku-management/contract';
import envPaths from 'env-paths';
import * as z from 'zod';
import { isLoopback } from './loopback.ts';

export class ConfigError extends Error {}

export interface Config {
  host: string;
  port: number;
  /** The origin that phones use. Without it, the backend answers under its loopback or Heroku name only. */
  publicUrl?: string;
  /** Whether every request comes through Heroku's router. */
  herokuRouter: boolean;
  /** Lower-case emails, `@domain` or `*`. */
  allowedAccounts: string[];
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string[];
  dataDir: string;
  redisUrl?: string;
  redisVerifiesCertificate: boolean;
  herokuApiUrl: string;
  herokuIdUrl: string;
  oauth?: { id: string; secret: string };
  consoleGraceMs: number;
  consoleMaxSeconds: number;
  corsOrigins: string[];
  /** Where the app sends crash reports. A DSN is no secret. */
  sentryDsn?: string;
  logLevel: string;
  /** The folder of the built web app. Without it, only the API is served. */
  webRoot?: string;
}

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error));
}

const commaList = z.string().transform((text) =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);

const webUrl = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with https://' })
  .transform((text) => new URL(text));

const bareUrl = webUrl.refine((url) => url.href === `${url.origin}/`, 'must be an address with no path');

const origin = bareUrl.transform((url) => url.origin);

const herokuOrigin = bareUrl
  .refine(
    (url) => url.protocol === 'https:' || isLoopback(url.hostname),
    'may use plain http for loopback only',
  )
  .transform((url) => url.origin);

const onOrOff = z.stringbool({ error: 'must be on or off' });

function isAddressRange(entry: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]*)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  const version = isIP(address);
  return entry === 'loopback' || (version !== 0 && Number(bits) <= (version === 4 ? 32 : 128));
}

const trustProxy = commaList
  .transform((entries) => {
    const word = entries.join();
    const count = /^\d$/.test(word) ? word : onOrOff.safeParse(word).data;
    return count === undefined ? entries : Number(count);
  })
  .refine(
    (trust) => typeof trust === 'number' || trust.every(isAddressRange),
    'must be on, off, the number of proxies, or their addresses with commas',
  );

const logLevels = ['debug', 'info', 'warn', 'error', 'silent'];

const Settings = z.object({
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an address to listen on, such as 127.0.0.1 or 0.0.0.0')
    .optional(),
  PORT: wholeNumber(0, 65_535).default(8787),
  PUBLIC_URL: origin.optional(),
  ALLOWED_ACCOUNTS: commaList
    .transform((entries) => entries.map((entry) => entry.replace(/^\*@/, '@')))
    .refine(
      (entries) => entries.every((entry) => /^(\*|[^@*]*@[^@*]+)$/.test(entry)),
      'must be emails, @domain or *, with commas. Write a whole domain with its @, as in @example.com',
    )
    .default([]),
  TRUST_PROXY: trustProxy.optional(),
  HEROKU_ROUTER: onOrOff.default(false),
  // An environment file has no shell to expand the ~.
  DATA_DIR: z
    .string()
    .overwrite((folder) => folder.replace(/^~(?=$|[/\\])/, homedir))
    .default(() => envPaths('heroku-management', { suffix: '' }).data),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must start with redis:// or rediss://' }).optional(),
  REDIS_VERIFY_CERTIFICATE: onOrOff.default(true),
  HEROKU_API_URL: herokuOrigin.default('https://api.heroku.com'),
  HEROKU_ID_URL: herokuOrigin.default('https://id.heroku.com'),
  HEROKU_OAUTH_ID: z.string().optional(),
  HEROKU_OAUTH_SECRET: z.string().optional(),
  CONSOLE_GRACE_SECONDS: wholeNumber(0, LONGEST_CONSOLE_SECONDS).default(55 * 60),
  CONSOLE_MAX_SECONDS: wholeNumber(1, LONGEST_CONSOLE_SECONDS).default(LONGEST_CONSOLE_SECONDS),
  CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  SENTRY_DSN: webUrl.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(logLevels, `must be one of ${logLevels.join(', ')}`))
    .default('info'),
});

/** Messages name the setting and never quote its value, which may be a secret. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.keys(Settings.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const result = Settings.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const faults = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new ConfigError([...new Set(faults)].join('\n'));
  }
  const settings = result.data;

  const { HEROKU_OAUTH_ID: id, HEROKU_OAUTH_SECRET: secret } = settings;
  if (!id !== !secret) throw new ConfigError('HEROKU_OAUTH_ID and HEROKU_OAUTH_SECRET must be set together.');

  // Plain HTTP is allowed in front of a sandbox on loopback, so that a phone can reach a development backend.
  if (
    isPublic(settings.PUBLIC_URL) &&
    isPublic(settings.HEROKU_API_URL) &&
    settings.PUBLIC_URL!.startsWith('http:')
  ) {
    throw new ConfigError(
      'PUBLIC_URL must start with https://. Plain http would show passwords to the network, so the app refuses it.',
    );
  }

  const host = settings.HOST ?? (settings.HEROKU_ROUTER ? '0.0.0.0' : '127.0.0.1');
  const othersCanReach = settings.HEROKU_ROUTER || !isLoopback(host) || isPublic(settings.PUBLIC_URL);
  if (othersCanReach && settings.ALLOWED_ACCOUNTS.length === 0) {
    throw new ConfigError(
      'ALLOWED_ACCOUNTS is required, because HOST, PUBLIC_URL or HEROKU_ROUTER lets others reach this backend. ' +
        'Give emails, @domain or *, with commas.',
    );
  }

  return {
    host,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    allowedAccounts: settings.ALLOWED_ACCOUNTS.length > 0 ? settings.ALLOWED_ACCOUNTS : ['*'],
    herokuRouter: settings.HEROKU_ROUTER,
    trustProxy: settings.TRUST_PROXY ?? (settings.HEROKU_ROUTER ? 1 : 0),
    dataDir: settings.DATA_DIR,
    redisUrl: settings.REDIS_URL,
    redisVerifiesCertificate: settings.REDIS_VERIFY_CERTIFICATE,
    herokuApiUrl: settings.HEROKU_API_URL,
    herokuIdUrl: settings.HEROKU_ID_URL,
    oauth: id && secret ? { id, secret } : undefined,
    consoleGraceMs: settings.CONSOLE_GRACE_SECONDS * 1000,
    consoleMaxSeconds: settings.CONSOLE_MAX_SECONDS,
    corsOrigins: settings.CORS_ORIGINS,
    sentryDsn: settings.SENTRY_DSN?.href,
    logLevel: settings.LOG_LEVEL,
  };
}

export function isPublic(url: string | undefined): boolean {
  return url !== undefined && !isLoopback(new URL(url).hostname);
}
