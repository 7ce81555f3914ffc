#!/usr/bin/env node
// The `heroku-management` command of the installed package. Like launch.js, it has to start on an older Node.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureNode, handOver, root } from './lib/bootstrap.js';
import { answerArguments } from './lib/usage.js';

async function serve() {
  const node = ensureNode();
  if (node !== process.execPath) return handOver(node, [path.join(root, 'scripts/cli.js')]);

  const built = path.join(root, 'dist/package');
  const { runBackend } = await import(pathToFileURL(path.join(built, 'backend.js')).href);
  await runBackend({ webRoot: () => path.join(built, 'web') });
}

answerArguments(
  process.argv.slice(2),
  'heroku-management',
  'Runs the Heroku Management backend and serves its web app',
);
await serve();
