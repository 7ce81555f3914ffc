import { CURSOR_QUERY, type ConsoleFrame } from '@heroku-management/contract';
import type { TerminalSize } from '../../../terminal/messages';
import type { TerminalLink } from './TerminalLink';

const GAP_NOTE = '\x1b[0m\r\n\x1b[7m Some output is missing here \x1b[0m\r\n';

/**
 * Acks run this far ahead of what is drawn, so that the terminal never idles for a round trip. Any further, and
 * Ctrl-C would wait on it.
 */
const ACK_LEAD = 256 * 1024;
const ACK_STEP = 32 * 1024;

type StatusFrame = Extract<ConsoleFrame, { type: 'status' }>;

/** Draws a console's output once, over however many sockets, and keeps a replay from typing anything. */
export class OutputFeed {
  /** How much output the terminal has been given, and so where the next socket starts. */
  offset = 0;
  private drawnOffset = 0;
  private ackedOffset = 0;
  private replayEnd = 0;
  private owesCursor = false;

  constructor(
    private readonly terminal: TerminalLink,
    private readonly acknowledge: (offset: number) => void,
  ) {}

  restart({ cols, rows }: TerminalSize): void {
    this.offset = this.drawnOffset = this.ackedOffset = 0;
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
    this.drawnOffset = offset;
    this.askForMore();
  }

  gap(): void {
    this.terminal.post({ type: 'write', data: GAP_NOTE, replay: true });
  }

  private askForMore(): void {
    const offset = Math.min(this.offset, this.drawnOffset + ACK_LEAD);
    if (offset - this.ackedOffset < ACK_STEP) return;
    this.ackedOffset = offset;
    this.acknowledge(offset);
  }

  /** irb 1.4 waits for ever on a query that was missed, or whose answer was lost with the link. */
  private answerCursorQuery(): void {
    if (!this.owesCursor || this.offset < this.replayEnd) return;
    this.owesCursor = false;
    this.terminal.post({ type: 'write', data: CURSOR_QUERY, replay: false });
  }
}
