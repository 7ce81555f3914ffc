// npm runs this for `npm pack` and for an install from git, which need the build. It also runs it for a plain
// `npm install` in a checkout, which does not.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { root } from './lib/bootstrap.js';

const { env } = process;

function needsBuild() {
  // This is set while npm fetches the packages of its git clone. It runs this script again afterwards.
  if (env._PACOTE_NO_PREPARE_) return false;
  if (env.npm_command === 'pack' || env.npm_command === 'publish' || env.npm_config_global) return true;
  return realpathSync(env.npm_config_local_prefix ?? root) !== root;
}

/** `npm install --global git+…` links the package's place to its temporary clone, then installs through the link. */
function unlinkTemporaryClone() {
  const place = path.join(env.npm_config_global_prefix ?? '', 'lib/node_modules/heroku-management');
  const isClone = path.basename(root).startsWith('git-clone');
  if (!isClone || !existsSync(place) || realpathSync(place) !== root) return;
  unlinkSync(place);
  mkdirSync(place);
}

if (needsBuild()) {
  unlinkTemporaryClone();
  // Scripts read the package's file name from the stdout of `npm pack`.
  const { status } = spawnSync(process.execPath, [path.join(root, 'scripts/launch.js'), 'package'], {
    stdio: ['ignore', 2, 2],
  });
  process.exit(status ?? 1);
}
