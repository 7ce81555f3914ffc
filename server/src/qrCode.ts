import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';

/** The blocks are the code's light squares, so a terminal is given both colours, whatever its theme. */
export function drawQrCode(text: string): string {
  return renderUnicodeCompact(text, { border: 2 })
    .split('\n')
    .map((row) => styleText(['whiteBright', 'bgBlack'], row))
    .join('\n');
}
