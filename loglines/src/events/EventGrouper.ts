import { DynoEvents } from './DynoEvents.ts';
import type { LogEvent, LogLine } from '../entries.ts';

/** One-off dynos and database sessions each have a new name, so the oldest are forgotten. */
const MOST_DYNOS = 500;

/** Groups lines into events. Other dynos' lines may lie between an event's own, so each dyno is followed apart. */
export class EventGrouper {
  private readonly dynos = new Map<string, DynoEvents>();
  private readonly onEvent: (event: LogEvent) => void;

  /** `onEvent` is called when an event begins. Its title, key and lines change as more lines come. */
  constructor(onEvent: (event: LogEvent) => void = () => {}) {
    this.onEvent = onEvent;
  }

  /** Sets the line's `event`. It may also raise the level of the dyno's recent lines, and set their `event`. */
  add(line: LogLine): void {
    if (line.source === 'app') this.dyno(line.process).addOutput(line);
    else if (line.source === 'platform') this.dyno(line.process).addPlatformLine(line);
    else if (line.level !== 'info') this.dyno(line.request?.dyno ?? '').addRouterLine(line);
  }

  /** Call this where lines are missing, so that no event is continued across the gap. */
  interrupt(): void {
    this.dynos.clear();
  }

  private dyno(name: string): DynoEvents {
    let dyno = this.dynos.get(name);
    if (!dyno) {
      if (this.dynos.size >= MOST_DYNOS) this.dynos.delete(this.dynos.keys().next().value!);
      this.dynos.set(name, (dyno = new DynoEvents(name, this.onEvent)));
    }
    return dyno;
  }
}
