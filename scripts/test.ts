import path from 'node:path';
import { root } from './lib/bootstrap.js';
import {
  ensureChromium,
  ensureHeadlessShell,
  ensureHerokuCli,
  ensureOldRuby,
  ensureRedis,
  ensureRuby,
  ensureWebKit,
} from './lib/programs.ts';
import { runTool } from './lib/run.ts';
import { buildTerminalPage } from './lib/terminalBuild.ts';
import { ensureWebBuild, exportApp } from './lib/webBuild.ts';

const codeFolders = ['app', 'bench', 'contract', 'e2e', 'loglines', 'sandbox', 'scripts', 'server', 'tests'];

/** `npm test -- <step> [arguments]` runs one of these, and passes the arguments to its runner. */
const steps: Record<string, (extra: string[]) => Promise<unknown>> = {
  lint: () =>
    Promise.all([
      runTool('eslint', ['--max-warnings', '0', '.']),
      runTool('prettier', ['--check', '--log-level', 'warn', '.']),
      runTool('depcruise', codeFolders),
    ]),
  types: () =>
    Promise.all([
      runTool('tsc', []),
      runTool('tsc', ['-p', 'app']),
      runTool('tsc', ['-p', 'app/serviceWorker']),
    ]),
  bundles: () =>
    Promise.all([
      ensureWebBuild(),
      // The builds already run side by side, and each further worker would have to warm up Babel again.
      exportApp('ios', path.join(root, 'dist/ios'), ['--max-workers', '1']),
      exportApp('android', path.join(root, 'dist/android'), ['--max-workers', '1']),
    ]),
  app: (extra) => runTool('jest', extra, { folder: 'app' }),
  async node(extra) {
    ensureRuby();
    ensureOldRuby();
    ensureRedis();
    ensureHerokuCli();
    // Several tests need it, and would otherwise build it over each other.
    await ensureWebBuild();
    await runTool('vitest', ['run', ...extra]);
  },
  async browser(extra) {
    ensureRuby();
    ensureOldRuby();
    ensureWebKit();
    await ensureChromium();
    ensureHeadlessShell();
    await ensureWebBuild();
    await runTool('playwright', ['test', ...extra]);
  },
  /** This step installs every package twice more, so it runs only when it is named. */
  installs() {
    process.env.CLEAN_INSTALLS = '1';
    return steps.node!(['tests/ship/package', 'tests/ship/heroku']);
  },
};

const [only, ...extra] = process.argv.slice(2);
if (only && !steps[only])
  throw new Error(`No test step is called ${only}. Steps: ${Object.keys(steps).join(', ')}`);

// The tests start hundreds of processes, which would each compile the same libraries.
process.env.NODE_COMPILE_CACHE ??= path.join(root, 'dist/compile-cache');

// The app imports this page, so the linter, the type checker and Jest all need it.
buildTerminalPage();

for (const [name, step] of Object.entries(steps)) {
  if (only ? name !== only : name === 'installs') continue;
  const started = performance.now();
  console.log(`\n== ${name}`);
  await step(extra);
  console.log(`== ${name} passed in ${Math.round((performance.now() - started) / 1000)} s`);
}
