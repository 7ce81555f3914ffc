import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './bootstrap.js';
import { runTool } from './run.ts';
import { buildTerminalPage } from './terminalBuild.ts';
import { precompress, writeServiceWorker } from './webFiles.ts';

export const webRoot = path.join(root, 'dist/web');
export const sourceMapRoot = path.join(root, 'dist/web-maps');
const stamp = path.join(root, 'dist/web.hash');

const inputs = [
  'package*.json',
  'app/*.{ts,js,json}',
  '{app/{src,terminal,serviceWorker,assets,public},contract/src,loglines/src,scripts/lib}/**/*.*',
];

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const file of globSync(inputs, {
    cwd: root,
    exclude: ['**/*.test.*', '**/*.generated.*', 'app/public/terminal.html'],
  }).sort()) {
    hash.update(file).update(readFileSync(path.join(root, file)));
  }
  return hash.digest('hex');
}

export async function exportApp(
  platform: 'web' | 'ios' | 'android',
  output: string,
  flags: string[] = [],
): Promise<void> {
  buildTerminalPage();
  await runTool('expo', ['export', '--platform', platform, '--output-dir', output, ...flags], {
    folder: 'app',
    env: { CI: '1' },
    quiet: true,
  });
}

/** The maps make crash reports readable. They are several times the size of the app, so they are not served or packed. */
function moveSourceMaps(): void {
  rmSync(sourceMapRoot, { recursive: true, force: true });
  mkdirSync(sourceMapRoot);
  for (const file of globSync('**/*.map', { cwd: webRoot }))
    renameSync(path.join(webRoot, file), path.join(sourceMapRoot, path.basename(file)));
}

/** Builds the web app into dist/web, unless it was built from the same sources. */
export async function ensureWebBuild(): Promise<void> {
  const sourceHash = hashInputs();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sourceHash) return;
  rmSync(stamp, { force: true });
  console.error('Building the web app, which takes up to a minute');
  await exportApp('web', webRoot, ['--source-maps']);
  moveSourceMaps();
  rmSync(path.join(webRoot, 'metadata.json'));
  writeServiceWorker(webRoot);
  await precompress(webRoot);
  writeFileSync(stamp, sourceHash);
}
