import { readFileSync } from 'node:fs';
import path from 'node:path';
import { root, stopWith } from './bootstrap.js';

const SETTINGS = `Settings are environment variables:
  HOST, PORT             Where to listen (127.0.0.1, 8787)
  PUBLIC_URL             The HTTPS address that phones use
  ALLOWED_ACCOUNTS       Who may sign in: emails, @domain or *, with commas.
                         Required unless HOST and PUBLIC_URL are both loopback
  TRUST_PROXY            on, the number of proxies in front, or their addresses (off)
  HEROKU_ROUTER          on where the backend runs on Heroku; the Procfile sets it (off)
  DATA_DIR               Where sessions are kept (your user's data folder)
  REDIS_URL              Keep sessions in Redis or Valkey instead
  REDIS_VERIFY_CERTIFICATE
                         off accepts a Redis with a self-signed certificate (on)
  HEROKU_OAUTH_ID, HEROKU_OAUTH_SECRET
                         Turn on sign-in through the browser
  CONSOLE_GRACE_SECONDS  How long a console waits at a prompt with no phone (3300)
  CONSOLE_MAX_SECONDS    How long a console may run (86400)
  HEROKU_API_URL, HEROKU_ID_URL
                         Heroku's addresses
  CORS_ORIGINS           Other web origins that may call the API
  SENTRY_DSN             Where crash reports go (nowhere)
  LOG_LEVEL              debug, info, warn, error or silent (info)

More: ${path.join(root, 'docs/hosting.md')}`;

/**
 * The commands that run a backend take settings, not arguments. This answers any that were given, and exits.
 * @param {string[]} given
 * @param {string} command As it is typed before an argument.
 * @param {string} purpose
 */
export function answerArguments(given, command, purpose) {
  if (given.length === 0) return;
  if (given.includes('--help') || given.includes('-h')) {
    console.log(
      `Usage: ${command} [--help | --version]\n\n${purpose}, until Ctrl-C or SIGTERM.\n\n${SETTINGS}`,
    );
  } else if (given.includes('--version') || given.includes('-v')) {
    console.log(JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8')).version);
  } else {
    const [name] = String(given[0]).split('=');
    stopWith(`Unknown argument ${name}. Settings are environment variables: see ${command} --help`);
  }
  process.exit(0);
}
