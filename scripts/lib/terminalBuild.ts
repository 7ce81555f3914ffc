import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { root } from './bootstrap.js';

const source = path.join(root, 'app/terminal');

function bundle(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(source, entry)],
    bundle: true,
    minify: true,
    write: false,
    loader: { '.ttf': 'dataurl' },
    target: ['safari16', 'chrome110'],
  });
  return outputFiles[0]!.text;
}

/** Leaves a file that would not change alone, so that Metro and Jest keep their caches. */
function save(file: string, text: string): void {
  if (existsSync(file) && readFileSync(file, 'utf8') === text) return;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, text);
}

/** Packs xterm.js, its font and the page into one file that may run its own script and load nothing. */
export function buildTerminalPage(): void {
  const script = bundle('page.ts');
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const parts: Record<string, string> = {
    // xterm.js writes style elements as it runs.
    policy: `default-src 'none'; script-src 'sha256-${scriptHash}'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'`,
    style: `<style>${bundle('page.css')}</style>`,
    script: `<script>${script}</script>`,
  };
  const template = readFileSync(path.join(source, 'page.html'), 'utf8');
  const html = template.replace(/{{(\w+)}}/g, (_, name: string) => parts[name]!);

  save(path.join(root, 'app/public/terminal.html'), html);
  save(
    path.join(source, 'html.generated.ts'),
    `export const terminalHtml: string = ${JSON.stringify(html)};\n`,
  );
}
