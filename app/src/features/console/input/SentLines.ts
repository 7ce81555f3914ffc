import { randomUUID } from 'expo-crypto';
import { Observable } from '../../../services/Observable';

/** A working link confirms a line well within this time. */
const OVERDUE_MS = 2000;

export interface SentLine {
  number: number;
  /** What the user typed, with a line break where they pressed Return. */
  text: string;
  /** An `unconfirmed` line may have run or may yet run. A `lost` one never will. */
  fate: 'on_its_way' | 'unconfirmed' | 'lost';
}

/** Numbers each input, and keeps the user's text until the backend confirms that it passed it to the dyno. */
export class SentLines extends Observable<{ lines: SentLine[] }> {
  /** Tells this view's input from that of another device or tab. */
  private readonly prefix = `${randomUUID().slice(0, 8)}-`;
  private readonly timers: ReturnType<typeof setTimeout>[] = [];
  private count = 0;
  /** The last input that the backend is known to have had, from any device. */
  private lastConfirmed: string | undefined;
  /** Lines up to this number went into an earlier socket, so the present one cannot confirm them. */
  private lastOnEarlierSocket = 0;

  constructor() {
    super({ lines: [] });
  }

  nextId(): string {
    return this.prefix + ++this.count;
  }

  /** Keeps the text of the input that was last given an id. */
  keep(text: string): void {
    const line: SentLine = { number: this.count, text, fate: 'on_its_way' };
    this.update({ lines: [...this.state.lines, line] });
    this.timers.push(setTimeout(() => this.state.lines.includes(line) && this.doubt(), OVERDUE_MS));
  }

  /** Input arrives in order, so this confirms all that the socket was sent before it too. */
  confirm(id: string): void {
    this.lastConfirmed = id;
    const last = id.startsWith(this.prefix) ? Number(id.slice(this.prefix.length)) : 0;
    const isStillOpen = ({ number }: SentLine): boolean =>
      number > last || number <= this.lastOnEarlierSocket;
    if (!this.state.lines.every(isStillOpen)) this.update({ lines: this.state.lines.filter(isStillOpen) });
  }

  doubt(): void {
    for (const timer of this.timers.splice(0)) clearTimeout(timer);
    this.mark('unconfirmed');
  }

  /** A new socket shuts the old one out, and names the last input that arrived. If that is another device's, it settles nothing. */
  reconnected(lastInput: string | undefined): void {
    const isCertain = lastInput === this.lastConfirmed || lastInput?.startsWith(this.prefix);
    if (lastInput) this.confirm(lastInput);
    this.lastConfirmed = lastInput;
    this.mark(isCertain ? 'lost' : 'unconfirmed');
    this.lastOnEarlierSocket = this.count;
  }

  /** Gives up the lines that are in doubt, and returns their text. */
  takeDoubted(): string {
    const { lines } = this.state;
    this.update({ lines: lines.filter((line) => !isDoubted(line)) });
    return textOf(lines.filter(isDoubted));
  }

  private mark(fate: SentLine['fate']): void {
    this.update({
      lines: this.state.lines.map((line) =>
        line.number > this.lastOnEarlierSocket ? { ...line, fate } : line,
      ),
    });
  }
}

export const isDoubted = ({ fate }: SentLine): boolean => fate !== 'on_its_way';

export const textOf = (lines: SentLine[]): string =>
  lines
    .map(({ text }) => text)
    .join('')
    .replace(/\n$/, '');
