#!/usr/bin/env node
// The `heroku-management` command of the installed package. Like launch.js, it has to start on an older Node.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureNode, handOver, root, stopWith } from './lib/bootstrap.js';

const HELP = `Usage: heroku-management [--help | --version]

Runs the Heroku Management backend and serves its web app, until Ctrl-C or SIGTERM.

Settings are environment variables:
  HOST, PORT             Where to listen (127.0.0.1, 8787)
  PUBLIC_URL             The HTTPS address that phones use
  ALLOWED_ACCOUNTS       Who may sign in: emails, @domain or *, with commas.
                         Required unless HOST and PUBLIC_URL are both loopback
  TRUST_PROXY            on, the number of proxies in front, or their addresses (off)
  DATA_DIR               Where sessions are kept (your user's data folder)
  REDIS_URL              Keep sessions in Redis or Valkey instead
  HEROKU_OAUTH_ID, HEROKU_OAUTH_SECRET
                         Turn on sign-in through the browser
  CONSOLE_GRACE_SECONDS  How long a console waits at a prompt with no phone (300)
  CONSOLE_MAX_SECONDS    How long a console may run (14400)
  HEROKU_API_URL, HEROKU_ID_URL
                         Heroku's addresses
  CORS_ORIGINS           Other web origins that may call the API
  SENTRY_DSN             Where crash reports go (nowhere)
  LOG_LEVEL              debug, info, warn, error or silent (info)

More: ${path.join(root, 'docs/hosting.md')}`;

async function serve() {
  const node = ensureNode();
  if (node !== process.execPath) return handOver(node, [path.join(root, 'scripts/cli.js')]);

  const built = path.join(root, 'dist/package');
  const { runBackend } = await import(pathToFileURL(path.join(built, 'backend.js')).href);
  await runBackend({ webRoot: () => path.join(built, 'web') });
}

const given = process.argv.slice(2);
if (given.includes('--help') || given.includes('-h')) {
  console.log(HELP);
} else if (given.includes('--version') || given.includes('-v')) {
  console.log(JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8')).version);
} else if (given.length > 0) {
  const [name] = String(given[0]).split('=');
  stopWith(`Unknown argument ${name}. Settings are environment variables: see heroku-management --help`);
} else {
  await serve();
}
