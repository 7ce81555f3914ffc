import { createParser } from 'eventsource-parser';
import { wellFormed } from '../../byteText.ts';

/** Heroku cuts lines at 10,000 bytes, so a stream that holds this much with no line end is not a log. */
const LONGEST_UNFINISHED = 1024 * 1024;

/** Takes the next bytes of a log stream and returns the lines that they complete, both one byte to a character. */
export type LineDecoder = (chunk: string) => string[];

export function createLineDecoder(contentType: string): LineDecoder {
  const split = /^\s*text\/event-stream/i.test(contentType) ? eventSplitter() : splitLines;
  let unfinished = '';

  return (chunk) => {
    // A NUL is the plain format's heartbeat.
    const text = chunk.replaceAll('\0', '');
    const end = text.lastIndexOf('\n') + 1;
    if (end === 0) {
      unfinished += text;
      if (unfinished.length > LONGEST_UNFINISHED) throw new RangeError('The log stream has no line ends');
      return [];
    }
    const finished = unfinished + text.slice(0, end);
    unfinished = text.slice(end);
    return split(wellFormed(finished));
  };
}

/** Heroku's notice that it skipped lines for this one reader. It is not part of the app's history. */
export function isTailOverflow(line: string): boolean {
  return line.includes('(Tail buffer overflow)') && /^\S+ heroku\[logplex\]: (Error )?L11 /.test(line);
}

function splitLines(text: string): string[] {
  return text.split('\n').filter(Boolean);
}

function eventSplitter(): (text: string) => string[] {
  const lines: string[] = [];
  const parser = createParser({
    maxBufferSize: LONGEST_UNFINISHED,
    onError(error) {
      if (error.type === 'max-buffer-size-exceeded') throw error;
    },
    onEvent({ event = 'message', data }) {
      if (event !== 'message') return;
      const text = data.includes('\0') ? data.replaceAll('\0', '\r') : data;
      if (text.includes('\n')) for (const line of splitLines(text)) lines.push(line);
      else if (text) lines.push(text);
    },
  });

  return (text) => {
    // SSE ends a field at a bare CR, which would lose the rest of a progress bar's line. NUL stands in for it.
    parser.feed(text.includes('\r') ? text.replace(/\r(?!\n)/g, '\0') : text);
    return lines.splice(0);
  };
}
