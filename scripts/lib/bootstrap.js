import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = path.resolve(fileURLToPath(import.meta.url), '../../..');

/** Keeps the build tools from sending usage reports or waiting for a network. */
export const offlineEnv = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  SENTRYCLI_SKIP_DOWNLOAD: '1',
  SE_OFFLINE: 'true',
  SE_AVOID_STATS: 'true',
};

/**
 * @param {string} advice
 * @returns {never}
 */
export function stopWith(advice) {
  console.error(advice);
  process.exit(1);
}

/**
 * Installers write to stderr, because some tasks promise what their stdout holds.
 * @param {string} command
 * @param {string[]} commandArguments
 */
export function runInstaller(command, commandArguments) {
  return spawnSync(command, commandArguments, { cwd: root, stdio: ['ignore', 2, 2] }).status === 0;
}

/** @param {string} program */
export function findOnPath(program) {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, program))
    .find(existsSync);
}

/** @param {string} folder */
export function putOnPath(folder) {
  process.env.PATH = folder + path.delimiter + process.env.PATH;
}

/**
 * Installs a conda-forge package under .tools/ once, and returns its bin folder.
 * @param {string} name
 * @param {string} packageSpec
 * @param {string} advice What to tell a user who has no micromamba.
 */
export function installFromConda(name, packageSpec, advice) {
  const prefix = path.join(root, '.tools', name);
  const stamp = path.join(prefix, '.installed');
  if (!existsSync(stamp)) {
    if (!findOnPath('micromamba')) stopWith(advice);
    console.error(`Installing ${packageSpec} into .tools/${name}`);
    if (!runInstaller('micromamba', ['create', '-qy', '-p', prefix, '-c', 'conda-forge', packageSpec]))
      stopWith(advice);
    writeFileSync(stamp, packageSpec);
  }
  return path.join(prefix, 'bin');
}

/** Returns a Node that is new enough: this one, or else one under .tools/, which then comes first on PATH. */
export function ensureNode() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major > 24 || (major === 24 && minor >= 5)) return process.execPath;

  const advice =
    `Heroku Management needs Node 24.5 or newer, and this is Node ${process.versions.node}. ` +
    'Install it from https://nodejs.org, or with: nvm install 24';
  const bin = installFromConda('node', 'nodejs=24', advice);
  putOnPath(bin);
  return path.join(bin, 'node');
}

/**
 * Runs a program, passes this process's signals on to it, and exits with its exit code.
 * @param {string} program
 * @param {string[]} programArguments
 */
export function handOver(program, programArguments) {
  const child = spawn(program, programArguments, { stdio: 'inherit' });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code) => process.exit(code ?? 1));
}

/** @param {string} folder A folder with a lockfile. */
export function ensurePackages(folder = root) {
  const stamp = path.join(folder, 'node_modules/.installed');
  const lockHash = createHash('sha256')
    .update(readFileSync(path.join(folder, 'package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === lockHash) return;

  console.error('Installing packages');
  const verb = existsSync(path.dirname(stamp)) ? ['install', '--no-save'] : ['ci'];
  if (
    !runInstaller('npm', [
      ...verb,
      '--prefix',
      folder,
      '--include=dev',
      '--ignore-scripts',
      '--loglevel=error',
      // An outer `npm install --global` or `npm pack --dry-run` hands its flags down.
      '--no-global',
      '--no-dry-run',
    ])
  ) {
    stopWith(`The packages did not install. Run: npm ci --prefix ${folder}`);
  }
  writeFileSync(stamp, lockHash);
}
