import { cpSync, globSync, readFileSync, statSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import appJson from '../../app.json' with { type: 'json' };
import { INSTALL_PATH } from '../../contract/src/index.ts';
import { startSandbox } from '../../sandbox/src/index.ts';
import { offlineEnv, root } from '../../scripts/lib/bootstrap.js';
import { HEROKU_HOST, throughHerokuRouter } from '../support/herokuRouter.ts';
import { scratchFolder } from '../support/scratch.ts';
import { sandboxSettings } from '../support/stack.ts';
import { CLEAN_INSTALLS, copySources, expectWholeProduct, INSTALL_MS, LISTENING } from './installed.ts';
import { run, startUntil, userEnv } from './processes.ts';

/** Heroku refuses a slug of over 500 MB. Node, which the buildpack adds, is about 60 MB of one. */
const SLUG_BUDGET_BYTES = 10_000_000;

/** The fields of https://devcenter.heroku.com/articles/app-json-schema, less add-ons and scripts. */
const AppJson = z.strictObject({
  name: z.string().max(30),
  description: z.string(),
  stack: z.string().regex(/^heroku-\d\d$/),
  buildpacks: z.array(z.strictObject({ url: z.string() })),
  formation: z.record(z.string(), z.strictObject({ quantity: z.int(), size: z.string() })),
  env: z.record(z.string(), z.strictObject({ description: z.string(), required: z.boolean() })),
  success_url: z.string(),
});

test('app.json has documented fields only, asks for the allowed accounts, and makes one dyno', () => {
  const { env, formation, success_url } = AppJson.parse(appJson);
  expect(Object.keys(env)).toEqual(['ALLOWED_ACCOUNTS']);
  expect(formation).toEqual({ web: { quantity: 1, size: 'basic' } });
  expect(success_url).toBe(INSTALL_PATH);
});

test(
  "the buildpack's steps give a small slug, which the Procfile runs",
  { timeout: INSTALL_MS },
  async () => {
    const scratch = scratchFolder();
    const sandbox = await startSandbox();
    onTestFinished(() => sandbox.close().then(scratch.remove));
    const cwd = path.join(scratch.path, 'app');
    await copySources(cwd);
    if (!CLEAN_INSTALLS) {
      symlinkSync(path.join(root, 'node_modules'), path.join(cwd, 'node_modules'));
      for (const built of globSync('dist/web{,.hash}', { cwd: root }))
        cpSync(path.join(root, built), path.join(cwd, built), { recursive: true });
    }

    // These are the steps of heroku/nodejs, in its order. Config vars are visible to a build.
    const configVars = { ALLOWED_ACCOUNTS: '@example.com', NODE_ENV: 'production' };
    for (const step of ['ci --production=false', 'run heroku-postbuild', 'prune', 'run heroku-cleanup']) {
      if (!CLEAN_INSTALLS && !step.startsWith('run')) continue;
      const env = { ...userEnv, ...offlineEnv, ...configVars, npm_config_prefer_offline: 'true' };
      await run('npm', step.split(' '), { cwd, env });
    }
    await run('tar', ['-czf', '../slug.tgz', '.'], { cwd });
    expect(statSync(path.join(scratch.path, 'slug.tgz')).size).toBeLessThan(SLUG_BUDGET_BYTES);

    const [, command] = /^web: (.+)\n$/.exec(readFileSync(path.join(cwd, 'Procfile'), 'utf8'));
    const dynoEnv = { HOME: cwd, PATH: path.dirname(process.execPath), DYNO: 'web.1', PORT: '0' };
    // The test's dyno stays on loopback. The settings' own test covers the address that a real one listens on.
    const env = { ...dynoEnv, ...configVars, ...sandboxSettings(sandbox, ''), HOST: '127.0.0.1' };
    const { child, found, output, closed } = await startUntil(LISTENING, ['/bin/bash', '-c', command], {
      cwd,
      env,
    });

    const visitor = await throughHerokuRouter(found);
    expect((await visitor.get(appJson.success_url)).body).toContain(`https://${HEROKU_HOST}`);
    await expectWholeProduct(visitor, sandbox);
    expect(output()).toContain('set REDIS_URL');
    child.kill('SIGTERM');
    expect(await closed).toEqual([0, null]);
  },
);
