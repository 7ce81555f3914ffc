import { CURSOR_QUERY, type ConsoleFrame } from '@heroku-management/contract';
import type { TerminalSize } from '../../../terminal/messages';
import { AckPacer } from './AckPacer';
import type { TerminalLink } from './TerminalLink';

const GAP_NOTE = '\x1b[0m\r\n\x1b[7m Some output is missing here \x1b[0m\r\n';

type StatusFrame = Extract<ConsoleFrame, { type: 'status' }>;

/** Draws a console's output once, over however many sockets, and keeps a replay from typing anything. */
export class OutputFeed {
  /** How much output the terminal has been given, and so where the next socket starts. */
  offset = 0;
  private pacer = new AckPacer();
  private replayEnd = 0;
  private owesCursor = false;

  constructor(
    private readonly terminal: TerminalLink,
    private readonly acknowledge: (offset: number) => void,
  ) {}

  restart({ cols, rows }: TerminalSize): void {
    this.offset = 0;
    this.pacer = new AckPacer();
    this.terminal.post({ type: 'open', size: { cols, rows } });
  }

  status({ replayEnd, awaitsCursor }: StatusFrame): void {
    this.replayEnd = replayEnd;
    this.owesCursor = awaitsCursor ?? false;
    this.answerCursorQuery();
  }

  output(data: string, offset: number): void {
    this.offset = offset;
    this.terminal.post({ type: 'write', data, offset, replay: offset <= this.replayEnd });
    this.answerCursorQuery();
    this.askForMore();
  }

  drawn(offset: number): void {
    this.pacer.drawn(offset);
    this.askForMore();
  }

  gap(): void {
    this.terminal.post({ type: 'write', data: GAP_NOTE, replay: true });
  }

  private askForMore(): void {
    const offset = this.pacer.next(this.offset);
    if (offset !== undefined) this.acknowledge(offset);
  }

  /** irb 1.4 waits for ever on a query that was missed, or whose answer was lost with the link. */
  private answerCursorQuery(): void {
    if (!this.owesCursor || this.offset < this.replayEnd) return;
    this.owesCursor = false;
    this.terminal.post({ type: 'write', data: CURSOR_QUERY, replay: false });
  }
}
