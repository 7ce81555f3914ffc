/** `runTogether` is what Fir sends a client that did not ask for server-sent events. */
export type WireFormat = 'sse' | 'plain' | 'runTogether';

export const contentType = (format: WireFormat): string =>
  format === 'sse' ? 'text/event-stream' : 'text/plain; charset=utf-8';

export const heartbeat = (format: WireFormat): Buffer => Buffer.from(format === 'sse' ? ':\n\n' : '\0');

export function encode(format: WireFormat, lines: string[], firstId: number, linesPerEvent = 1): Buffer {
  if (format === 'runTogether') return Buffer.from(lines.join(''));
  if (format === 'plain') return Buffer.from(lines.map((line) => `${line}\n`).join(''));
  let events = '';
  for (let index = 0; index < lines.length; index += linesPerEvent) {
    events += `id: ${firstId + index}\ndata: ${lines.slice(index, index + linesPerEvent).join('\ndata: ')}\n\n`;
  }
  return Buffer.from(events);
}
