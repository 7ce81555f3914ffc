// The entry of every npm script. Plain JavaScript with no packages, so that it runs on an older Node
// and in a fresh clone: it gets Node 24 and the packages, then runs scripts/<task>.ts.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { ensurePackages, installFromConda, offlineEnv, putOnPath } from './lib/bootstrap.js';

const [task, ...taskArguments] = process.argv.slice(2);
const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
let node = process.execPath;

Object.assign(process.env, offlineEnv);
if (major < 24 || (major === 24 && minor < 5)) {
  const bin = installFromConda(
    'node',
    'nodejs=24',
    'Install Node 24 (https://nodejs.org), for example: nvm install 24',
  );
  putOnPath(bin);
  node = path.join(bin, 'node');
}
ensurePackages();

const child = spawn(node, [path.join(import.meta.dirname, `${task}.ts`), ...taskArguments], {
  stdio: 'inherit',
});
process.on('SIGINT', () => child.kill('SIGINT')).on('SIGTERM', () => child.kill('SIGTERM'));
child.on('exit', (code) => process.exit(code ?? 1));
