// npm runs this for `npm pack` and for an install from git, which need the build. It also runs it for a plain
// `npm install` in a checkout, which does not.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import path from 'node:path';
import { root } from './lib/bootstrap.js';

const {
  npm_command: command = '',
  npm_config_local_prefix: project = root,
  npm_config_global: isGlobal,
} = process.env;
const isOwnInstall = !['pack', 'publish'].includes(command) && !isGlobal && realpathSync(project) === root;

if (!isOwnInstall) {
  // Scripts read the package's file name from the stdout of `npm pack`.
  const { status } = spawnSync(process.execPath, [path.join(root, 'scripts/launch.js'), 'package'], {
    stdio: ['ignore', 2, 2],
  });
  process.exit(status ?? 1);
}
