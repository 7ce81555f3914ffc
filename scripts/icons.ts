// Draws every icon of the web app and the native builds from the app's mark. The results are committed.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { root } from './lib/bootstrap.js';

// The app's sources are not Node modules to the type checker, so they are required instead of imported.
const require = createRequire(import.meta.url);
const { mark } = require('../app/src/theme/mark.ts');
const { accent, onAccent } = require('../app/src/theme/palette.ts').palettes.light;

/** `inset` shrinks the stroke into the part that a launcher's mask never cuts. */
function draw(ground: 'rounded' | 'square' | 'none', inset = 0): string {
  const side = mark.side + 2 * inset;
  const radius = ground === 'rounded' ? mark.cornerRadius : 0;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">`,
    ground === 'none' ? '' : `<rect width="${side}" height="${side}" rx="${radius}" fill="${accent}"/>`,
    `<path d="${mark.path}" transform="translate(${inset} ${inset})" fill="none" stroke="${onAccent}"`,
    ` stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/></svg>\n`,
  ].join('');
}

const pictures: [file: string, pixels: number, svg: string][] = [
  ['assets/icon.png', 1024, draw('square')],
  ['assets/adaptive-icon.png', 1024, draw('none', 14)],
  ['assets/splash.png', 512, draw('rounded')],
  ['public/icons/apple-touch-icon.png', 180, draw('square')],
  ['public/icons/icon-192.png', 192, draw('rounded')],
  ['public/icons/icon-512.png', 512, draw('rounded')],
  ['public/icons/maskable-512.png', 512, draw('square', 6)],
];

await initWasm(readFileSync(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
for (const [file, value, svg] of pictures) {
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value } }).render();
  writeFileSync(path.join(root, 'app', file), picture.asPng());
}
writeFileSync(path.join(root, 'app/public/icons/icon.svg'), draw('rounded'));
