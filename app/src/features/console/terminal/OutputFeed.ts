import { CURSOR_QUERY, type ConsoleFrame } from '@heroku-management/contract';
import type { TerminalSize, ToPage } from '../../../../terminal/messages';
import { AckPacer } from './AckPacer';
import type { TerminalLink } from './TerminalLink';

const GAP_NOTE = '\x1b[0m\r\n\x1b[7m Some output is missing here \x1b[0m\r\n';

/** Each message to the page costs about as much as drawing several kilobytes, so a flood crosses in larger ones. */
const MOST_GATHERED = 128 * 1024;

type Write = Extract<ToPage, { type: 'write' }>;
type StatusFrame = Extract<ConsoleFrame, { type: 'status' }>;

/** Draws a console's output once, over any number of sockets, and stops the terminal from answering replayed queries. */
export class OutputFeed {
  /** How much output has arrived, and so where the next socket starts. */
  offset = 0;
  private pacer = new AckPacer();
  private replayEnd = 0;
  private owesCursor = false;
  private postedOffset = 0;
  private drawnOffset = 0;
  /** Output that arrived while the terminal was still drawing. */
  private gathered: Write | undefined;

  constructor(
    private readonly terminal: TerminalLink,
    private readonly acknowledge: (offset: number) => void,
  ) {}

  get isReplaying(): boolean {
    return this.offset < this.replayEnd;
  }

  restart({ cols, rows, fontSize }: TerminalSize): void {
    this.offset = this.postedOffset = this.drawnOffset = 0;
    this.gathered = undefined;
    this.pacer = new AckPacer();
    this.terminal.post({ type: 'open', size: { cols, rows, fontSize } });
  }

  status({ replayEnd, awaitsCursor }: StatusFrame): void {
    this.replayEnd = replayEnd;
    this.owesCursor = awaitsCursor ?? false;
    this.answerCursorQuery();
  }

  output(data: string, offset: number): void {
    const replay = offset <= this.replayEnd;
    if (this.gathered?.replay !== replay) this.postGathered();
    this.offset = offset;
    this.gathered = { type: 'write', data: (this.gathered?.data ?? '') + data, offset, replay };
    this.keepTerminalFed();
    this.answerCursorQuery();
    this.askForMore();
  }

  drawn(offset: number): void {
    this.drawnOffset = offset;
    this.keepTerminalFed();
    this.pacer.drawn(offset);
    this.askForMore();
  }

  gap(): void {
    this.postGathered();
    this.terminal.post({ type: 'write', data: GAP_NOTE, replay: true });
  }

  /** Output waits only while the terminal has more than that still to draw, so it is never left idle. */
  private keepTerminalFed(): void {
    const undrawn = this.postedOffset - this.drawnOffset;
    if (this.gathered && this.gathered.data.length >= Math.min(undrawn, MOST_GATHERED)) this.postGathered();
  }

  postGathered(): void {
    if (!this.gathered) return;
    this.terminal.post(this.gathered);
    this.postedOffset = this.offset;
    this.gathered = undefined;
  }

  private askForMore(): void {
    const offset = this.pacer.next(this.offset);
    if (offset !== undefined) this.acknowledge(offset);
  }

  /** irb 1.4 waits for ever on a query that was missed, or whose answer was lost with the link. */
  private answerCursorQuery(): void {
    if (!this.owesCursor || this.offset < this.replayEnd) return;
    this.owesCursor = false;
    this.postGathered();
    this.terminal.post({ type: 'write', data: CURSOR_QUERY, replay: false });
  }
}
