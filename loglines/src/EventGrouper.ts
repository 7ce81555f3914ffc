import { timeOf, type EventKind, type LogEvent, type LogLine } from './entries.ts';
import { explainCode } from './errorCodes.ts';

/** Groups lines into events. */
export class EventGrouper {
  private readonly open = new Map<string, LogEvent>();
  private readonly onEvent: (event: LogEvent) => void;

  constructor(onEvent: (event: LogEvent) => void = () => {}) {
    this.onEvent = onEvent;
  }

  add(line: LogLine): void {
    const open = this.open.get(line.process);
    const isExit = line.source === 'platform' && line.level === 'error' && !line.code;
    if (open && (line.level === 'trace' || isExit)) {
      line.event = open;
      open.crashed ||= isExit;
      if (open.lines.length < 100) open.lines.push(line);
    } else if (line.level === 'error' || line.code) {
      const kind: EventKind = line.code ? 'code' : line.request ? 'request' : isExit ? 'crash' : 'error';
      const title = line.code ? `${line.code} ${explainCode(line.code).title}` : line.text.slice(0, 200);
      const dyno = line.source === 'router' ? line.request?.dyno : line.process;
      line.event = {
        ...{ kind, title, dyno, key: keyOf(title), cause: line, lines: [line] },
        ...{ at: timeOf(line), requestId: undefined, crashed: isExit },
      };
      this.open.set(line.process, line.event);
      this.onEvent(line.event);
    } else if (line.text.trim()) this.open.delete(line.process);
  }

  interrupt(): void {
    this.open.clear();
  }
}

function keyOf(title: string): string {
  const general = title.replace(/\b\d+/g, '#');
  let hash = 0x811c9dc5;
  for (let index = 0; index < general.length; index++) {
    hash = Math.imul(hash ^ general.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}
