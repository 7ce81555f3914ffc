// Builds dist/package, which is what `npm pack` ships: the backend as one file, and the web app.
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { root } from './lib/bootstrap.js';
import { ensureWebBuild, webRoot } from './lib/webBuild.ts';

const output = path.join(root, 'dist/package');

/** The licences of the libraries that the given source files belong to. */
function collectLicences(sources: string[]): string {
  const folders = sources.flatMap((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []);
  const notices = [...new Set(folders)].sort().map((folder) => {
    const read = (name: string): string => readFileSync(path.join(root, folder, name), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const texts = globSync('{LICEN[CS]E,[Ll]icen[cs]e}{,.md,.txt}', { cwd: path.join(root, folder) }).map(
      read,
    );
    return [`== ${name} ${version} (${license})`, ...texts].join('\n\n');
  });
  return notices.join('\n\n');
}

await ensureWebBuild();
rmSync(output, { recursive: true, force: true });
cpSync(webRoot, path.join(output, 'web'), { recursive: true });

const { metafile } = await build({
  absWorkingDir: root,
  entryPoints: ['server/src/index.ts'],
  outfile: path.join(output, 'backend.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node24',
  metafile: true,
  // ssh2 falls back to JavaScript when its native parts are missing, and reads __dirname as it loads.
  external: ['cpu-features', '*.node'],
  define: { __dirname: 'import.meta.dirname' },
  // The CommonJS libraries in the bundle require Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
});

const { dependencies } = JSON.parse(readFileSync(path.join(root, 'app/package.json'), 'utf8'));
const appLibraries = Object.keys(dependencies).flatMap((name) =>
  globSync(`{app/,}node_modules/${name}/package.json`, { cwd: root }),
);
const libraries = [...Object.keys(metafile.inputs), ...appLibraries].filter(
  (file) => !file.includes('@heroku-management'),
);
writeFileSync(path.join(output, 'LICENSES.txt'), collectLicences(libraries));
