// Log lines pass through as UTF-8 held one byte to a character. Decoding them only to encode them again for the phone
// would double the backend's work.
import { isUtf8 } from 'node:buffer';

/** Such text needs no Buffer. Buffers live outside the heap, and enough of them set off a full collection a second. */
const isAscii = (text: string): boolean => Buffer.byteLength(text) === text.length;

/** Replaces invalid UTF-8 with the bytes of U+FFFD. */
export function wellFormed(text: string): string {
  if (isAscii(text)) return text;
  const bytes = Buffer.from(text, 'latin1');
  return isUtf8(bytes) ? text : Buffer.from(bytes.toString()).toString('latin1');
}

/** Gives the characters that the bytes stand for. */
export function decoded(text: string): string {
  return isAscii(text) ? text : Buffer.from(text, 'latin1').toString();
}

/** Gives what a socket needs in order to send these very bytes. */
export function forSending(text: string): string | Buffer {
  return isAscii(text) ? text : Buffer.from(text, 'latin1');
}
