import tls from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import { startSandbox } from '../../sandbox/src/index.ts';
import { readTarget, runSuite } from './suite.ts';

async function setUp(example = 'eco', { stage = 'staging' } = {}) {
  const sandbox = await startSandbox({ timings: { dynoBootMs: 30, releasePhaseMs: 30 } });
  onTestFinished(() => sandbox.close());
  tls.setDefaultCACertificates([sandbox.ca]);
  const appName = sandbox.apps[example];
  sandbox.updateApp(appName, { stage });
  const { apiKey } = sandbox.accounts.twoFactor;

  function state() {
    const { formation, maintenance, config } = sandbox.app(appName);
    const dynos = formation.map(({ type, quantity, size }) => [type, quantity, size]);
    return structuredClone({ dynos, maintenance, config, oneOffs: sandbox.oneOffs.running().length });
  }

  async function run({ answer = appName, onLine = () => {}, signal } = {}) {
    const lines = [];
    const passed = await runSuite(
      { apiUrl: sandbox.apiUrl, apiKey, appName, allowSshKey: true },
      { print: (line) => onLine(line, lines.push(line)), ask: async () => answer },
      { pollMs: 20, limitMs: 10_000, signal },
    );
    return { passed, report: lines.join('\n') };
  }
  return { sandbox, appName, apiKey, state, run };
}

test.for(['eco', 'releasePhase', 'fir'])(
  'every check passes on the %s app, which ends as it began',
  async (example) => {
    const { sandbox, appName, state, run } = await setUp(example);
    const [before, releases] = [state(), sandbox.app(appName).releases.length];
    const { passed, report } = await run();

    expect(passed, report).toBe(true);
    expect(report.match(/^ok /gm)).toHaveLength(13);
    expect(state()).toEqual(before);
    expect(report).toContain('five releases');
    expect(sandbox.app(appName).releases).toHaveLength(releases + 5);
    expect(report).toContain('three one-off dynos');
    expect(sandbox.journal.count({ method: 'POST', path: '/apps/*/dynos' })).toBe(3);
  },
);

test('changes whose answers are lost fail their checks, quote no secret, and are undone after Ctrl-C', async () => {
  const { sandbox, apiKey, state, run } = await setUp();
  const before = state();
  const body = { id: 'invalid_params', message: `No, oncall@example.com with ${apiKey}` };
  for (const path of ['/apps/*/formation', '/apps/*', '/apps/*/config-vars'])
    sandbox.faults.add({ method: 'PATCH', path, kind: 'error', status: 422, body, afterApplying: true });
  sandbox.faults.add({ method: 'DELETE', path: '/apps/*/dynos', kind: 'reset' });

  const interruption = new AbortController();
  let interrupted;
  const onLine = (line) => {
    if (!line.startsWith('FAILED  Config vars')) return;
    interrupted = state();
    interruption.abort();
  };
  const { passed, report } = await run({ onLine, signal: interruption.signal });

  expect(passed).toBe(false);
  for (const part of ['dynos', 'maintenance', 'config']) expect(interrupted[part]).not.toEqual(before[part]);
  expect(state()).toEqual(before);
  expect(report).toContain('FAILED  Scale: PATCH /apps/:id/formation answered 422: No, [email] with [key]');
  expect(report).not.toContain('Rollback');
});

test.for([
  ['the answer is not the name of the app', 'staging', 'yes', 'That is not the name'],
  ['the app is in production', 'production', undefined, 'production stage'],
])('nothing is changed when %s', async ([, stage, answer, reason]) => {
  const { sandbox, run } = await setUp('eco', { stage });
  const { passed, report } = await run({ answer });
  expect(passed).toBe(false);
  expect(report).toContain(reason);
  expect(sandbox.journal.count({})).toBe(sandbox.journal.count({ method: 'GET' }));
});

test('the address, the app and the key must all be given', () => {
  const [api, app] = [
    ['--api', 'http://127.0.0.1:1'],
    ['--app', 'Scratch'],
  ];
  const env = { HEROKU_API_KEY: ' key\n', HEROKU_API_URL: 'http://127.0.0.1:2', HEROKU_APP: 'other' };
  expect(readTarget([...api, ...app], env)).toEqual({
    apiUrl: api[1],
    appName: 'scratch',
    apiKey: 'key',
    allowSshKey: false,
  });
  for (const words of [api, app, ['--api= ', ...app], [...api, ...app, '--help']])
    expect(readTarget(words, env)).toBeUndefined();
  expect(readTarget([...api, ...app], {})).toBeUndefined();
});
