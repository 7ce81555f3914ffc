import { createParser } from 'eventsource-parser';

/** Heroku cuts lines at 10,000 bytes, so a stream that holds this much with no line end is not a log. */
const LONGEST_UNFINISHED = 1024 * 1024;

/**
 * Takes the next bytes of a log stream, and returns the lines that they complete. It returns an empty array for
 * a heartbeat, and nothing if the bytes complete neither. Text is held one byte to a character and may be invalid
 * UTF-8, since decoding it only to encode it again for the phone would double the backend's work.
 */
export type LineDecoder = (chunk: string) => string[] | undefined;

export function createLineDecoder(contentType: string): LineDecoder {
  let split: ((text: string) => string[]) | undefined;
  let unfinished = '';
  let heartbeats = 0;
  let chunks = 0;

  /** No source promises a true content type. A plain log begins with a timestamp, and never with an SSE field. */
  const splitterFor = (start: string): ((text: string) => string[]) =>
    /^\s*text\/event-stream/i.test(contentType) || /^(?:id|data|event|retry)?:/.test(start)
      ? eventSplitter(() => heartbeats++)
      : splitLines;

  function linesIn(text: string): string[] {
    const end = text.lastIndexOf('\n') + 1;
    if (end === 0) {
      unfinished += text;
      if (unfinished.length > LONGEST_UNFINISHED) throw new RangeError('The log stream has no line ends');
      return [];
    }
    const finished = unfinished + text.slice(0, end);
    unfinished = text.slice(end);
    return (split ??= splitterFor(finished))(finished);
  }

  return (chunk) => {
    // A NUL is the plain format's heartbeat.
    const text = chunk.replaceAll('\0', '');
    heartbeats = chunk.length - text.length;
    const lines = linesIn(text);
    // A server may open with one comment and never send another, so the first chunk is not a heartbeat.
    const isFirst = chunks++ === 0;
    return lines.length > 0 || (heartbeats > 0 && !isFirst) ? lines : undefined;
  };
}

/** Recognises Heroku's notice that it skipped lines for this one reader. The notice is not in the app's history. */
export function isTailOverflow(line: string): boolean {
  return line.startsWith('heroku[logplex]', line.indexOf(' ') + 1) && /^\S+ \S+ (Error )?L11 /.test(line);
}

function splitLines(text: string): string[] {
  return text.split('\n').filter(Boolean);
}

function eventSplitter(onHeartbeat: () => void): (text: string) => string[] {
  const lines: string[] = [];
  const parser = createParser({
    maxBufferSize: LONGEST_UNFINISHED,
    onComment: onHeartbeat,
    onError(error) {
      if (error.type === 'max-buffer-size-exceeded') throw error;
    },
    onEvent({ event = 'message', data }) {
      if (event !== 'message' || !data) return onHeartbeat();
      const text = data.includes('\0') ? data.replaceAll('\0', '\r') : data;
      if (text.includes('\n')) for (const line of splitLines(text)) lines.push(line);
      else lines.push(text);
    },
  });

  return (text) => {
    // SSE ends a field at a bare CR, which would lose the rest of a progress bar's line. NUL stands in for it.
    parser.feed(text.includes('\r') ? text.replace(/\r(?!\n)/g, '\0') : text);
    return lines.splice(0);
  };
}
