import { createHash } from 'node:crypto';
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { buildSync } from 'esbuild';
import { root } from './bootstrap.js';

/** The crash reporter loads only if it is allowed to, and the terminal's sandboxed frame bypasses service workers. */
export function listOfflineFiles(webRoot: string): string[] {
  return globSync(
    ['index.html', 'manifest.webmanifest', 'icons/icon.svg', '_expo/**/*.{js,css}', 'assets/**/*.ttf'],
    {
      cwd: webRoot,
      exclude: ['**/sentry*'],
    },
  ).sort();
}

export function writeServiceWorker(webRoot: string): void {
  const files = listOfflineFiles(webRoot).map((file) => {
    const hash = createHash('sha256')
      .update(readFileSync(path.join(webRoot, file)))
      .digest('base64');
    const isNamedByContent = /^(_expo|assets)\//.test(file);
    // In mid-deploy another instance may answer with its own build's page, which must not be kept as this one's.
    return { url: `/${file}`, revision: isNamedByContent ? null : hash, integrity: `sha256-${hash}` };
  });
  buildSync({
    entryPoints: [path.join(root, 'app/serviceWorker/worker.ts')],
    outfile: path.join(webRoot, 'sw.js'),
    bundle: true,
    minify: true,
    target: ['safari16', 'chrome110'],
    define: { BUILD_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}

/** Writes name.br and name.gz beside each file that gains from it. Brotli's 11 takes three times as long for 2% more. */
export async function precompress(webRoot: string): Promise<void> {
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 };
  const files = globSync('**/*.{html,js,css,ttf,svg,webmanifest}', { cwd: webRoot });
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(webRoot, name);
      const content = readFileSync(file);
      writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
      writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(content, { params }));
    }),
  );
}
