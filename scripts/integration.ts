// Runs the integration suite against the Heroku that the user names. `npm test` runs the same suite on the sandbox.
import { createInterface } from 'node:readline/promises';
import { readTarget, runSuite, USAGE } from '../tests/integration/suite.ts';
import { stopWith } from './lib/bootstrap.js';

const target = readTarget(process.argv.slice(2), process.env) ?? stopWith(USAGE);

// Ctrl-C skips the remaining checks, and the app is still put back.
const interruption = new AbortController();
const { signal } = interruption;
for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interruption.abort());

function ask(question: string): Promise<string> {
  const lines = createInterface(process.stdin, process.stdout);
  return lines.question(question, { signal }).finally(() => lines.close());
}

// A dyno in a Private Space can take minutes to start.
const passed = await runSuite(
  target,
  { print: console.log, ask },
  { pollMs: 2000, limitMs: 600_000, signal },
);
process.exit(passed ? 0 : 1);
