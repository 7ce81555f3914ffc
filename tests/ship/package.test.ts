import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { startSandbox } from '../../sandbox/src/index.ts';
import { root } from '../../scripts/lib/bootstrap.js';
import { readConfig } from '../../server/src/index.ts';
import { drawQrCode } from '../../server/src/qrCode.ts';
import { Client } from '../support/client.ts';
import { scratchFolder } from '../support/scratch.ts';
import { sandboxSettings } from '../support/stack.ts';
import { CLEAN_INSTALLS, copySources, expectWholeProduct, INSTALL_MS, LISTENING } from './installed.ts';
import { run, startUntil, userEnv } from './processes.ts';

const scratch = scratchFolder();
const sandbox = await startSandbox();
const settings = { ...userEnv, ...sandboxSettings(sandbox, path.join(scratch.path, 'data')), PORT: '0' };
afterAll(async () => {
  await sandbox.close();
  scratch.remove();
});

async function install(name, source) {
  const cwd = path.join(scratch.path, name);
  mkdirSync(cwd);
  writeFileSync(path.join(cwd, 'package.json'), '{}');
  await run('npm', ['install', '--prefer-offline', '--no-audit', source], { cwd, env: userEnv });
  expect(readdirSync(path.join(cwd, 'node_modules')).filter((entry) => entry[0] !== '.')).toEqual([
    manifest.name,
  ]);
  return path.join(cwd, 'node_modules/.bin/heroku-management');
}

async function expectToRunProduct(command) {
  const {
    child,
    found: url,
    closed,
  } = await startUntil(LISTENING, command, { cwd: scratch.path, env: settings });
  await expectWholeProduct(new Client(url), sandbox);
  child.kill('SIGTERM');
  expect(await closed).toEqual([0, null]);
}

describe('installed from the packed file', () => {
  let command, packed;
  beforeAll(async () => {
    const { stdout } = await run('npm', ['pack', '--json', '--pack-destination', scratch.path], {
      cwd: root,
      env: userEnv,
    });
    [packed] = JSON.parse(stdout);
    command = await install('from-file', path.join(scratch.path, packed.filename));
  }, INSTALL_MS);
  const failureOf = (words, env = {}) =>
    run(command, words, { env: { ...settings, ...env } }).catch((error) => error);

  test('it runs the product', () => expectToRunProduct([command]));

  test('it holds no sources, sandbox or build tools', () => {
    const expected =
      /^(dist\/package\/|docs\/|scripts\/(cli|lib\/(bootstrap|usage))\.js$|package\.json$|[A-Z]+(\.md)?$)/;
    expect(packed.files.map((file) => file.path).filter((file) => !expected.test(file))).toEqual([]);
  });

  test('--help and the hosting page name every setting, and --version the version', async () => {
    const names = [];
    readConfig(new Proxy({}, { get: (_, name) => void names.push(name) }));
    expect(names).toContain('PORT');
    for (const text of [
      (await run(command, ['--help'], { env: settings })).stdout,
      readFileSync(path.join(root, 'docs/hosting.md'), 'utf8'),
    ]) {
      expect(names.filter((name) => !text.includes(name))).toEqual([]);
    }
    expect((await run(command, ['--version'], { env: settings })).stdout).toBe(`${manifest.version}\n`);
  });

  test('a bad setting or argument is named', async () => {
    expect(await failureOf([], { PORT: 'eighty' })).toMatchObject({
      code: 1,
      stderr: 'PORT must be a whole number from 0 to 65535.\n',
    });
    expect(await failureOf(['--port=80'])).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Unknown argument --port\. /),
    });
  });

  test('an older Node is told what to get, or hands over to the one in .tools', async () => {
    const asNode20 = "data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.20.2'})";
    const words = ['--import', asNode20, command];
    await expect(run(process.execPath, words, { env: { ...settings, PATH: '' } })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('needs Node 24.5 or newer, and this is Node 20.20.2'),
    });

    const tools = path.join(command, '../../heroku-management/.tools/node');
    mkdirSync(path.join(tools, 'bin'), { recursive: true });
    symlinkSync(process.execPath, path.join(tools, 'bin/node'));
    writeFileSync(path.join(tools, '.installed'), '');
    await expectToRunProduct([process.execPath, ...words]);
  });

  test("an HTTPS address is shown as a QR code, and passes the Dockerfile's health check", async () => {
    const dockerfile = readFileSync(path.join(root, 'Dockerfile'), 'utf8');
    expect(dockerfile).toMatch(/^USER node$/m);
    const [, ...check] = JSON.parse(/^HEALTHCHECK .*CMD (.+)$/m.exec(dockerfile)[1]);
    const env = { ...settings, PUBLIC_URL: 'https://manage.example.com', ALLOWED_ACCOUNTS: '@example.com' };
    const { child, found, output, closed } = await startUntil(LISTENING, [command], { env });
    await expect.poll(output).toContain(drawQrCode(env.PUBLIC_URL));

    const checkHealth = () => run(process.execPath, check, { env: { PORT: new URL(found).port } });
    await checkHealth();
    child.kill();
    await closed;
    await expect(checkHealth()).rejects.toMatchObject({ code: 1 });
  });
});

async function commitAll(cwd) {
  const identity = [
    '-c',
    'user.name=Test',
    '-c',
    'user.email=test@example.com',
    '-c',
    'commit.gpgsign=false',
  ];
  for (const words of [['init'], ['add', '.'], [...identity, 'commit', '-qnm', 'Test']])
    await run('git', words, { cwd });
}

test.runIf(CLEAN_INSTALLS)(
  'installed from a git URL, it runs the product',
  { timeout: INSTALL_MS },
  async () => {
    const repository = path.join(scratch.path, 'repository');
    await copySources(repository);
    await commitAll(repository);
    await expectToRunProduct([await install('from-git', `git+file://${repository}`)]);
  },
);

test(
  'a plain npm install builds nothing, and a global one from git is whole',
  { timeout: INSTALL_MS },
  async () => {
    // The real scripts, around a build that only leaves a mark.
    const cwd = path.join(scratch.path, 'light');
    const { workspaces, devDependencies, ...light } = manifest;
    cpSync(path.join(root, 'scripts'), path.join(cwd, 'scripts'), { recursive: true });
    writeFileSync(path.join(cwd, 'package.json'), JSON.stringify(light));
    writeFileSync(
      path.join(cwd, 'scripts/launch.js'),
      "import fs from 'node:fs'; fs.cpSync('package.json', 'dist/package/built');",
    );
    await commitAll(cwd);

    await run('npm', ['install', '--no-audit'], { cwd, env: userEnv });
    expect(existsSync(path.join(cwd, 'dist'))).toBe(false);

    const prefix = path.join(scratch.path, 'global');
    await run('npm', ['install', '--global', '--prefix', prefix, `git+file://${cwd}`], {
      cwd: scratch.path,
      env: userEnv,
    });
    expect(existsSync(path.join(prefix, 'lib/node_modules/heroku-management/dist/package/built'))).toBe(true);
    const { stdout } = await run(path.join(prefix, 'bin/heroku-management'), ['--version'], {
      env: settings,
    });
    expect(stdout).toBe(`${manifest.version}\n`);
  },
);
