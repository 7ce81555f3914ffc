import type { ConsoleClientFrame, ConsoleFrame, ConsoleSession } from '@heroku-management/contract';
import type { TerminalSize } from '../../../terminal/messages';
import { failureOf, type Failure } from '../../services/api/failure';
import { mayHaveHappened } from '../../services/api/failure';
import type { FrameSocket, PlatformApi } from '../../services/api/PlatformApi';
import { isInForeground, onForegroundChange } from '../../services/foreground';
import { isTakenOver, mayHaveDyno, NO_CONSOLE, type ConsoleState } from './consoleState';
import { Observable } from '../../services/Observable';
import { afterEnding, askForOpenConsole, endOpenConsole, findOpenConsole, trackEnding } from './openConsoles';
import { OutputFeed } from './terminal/OutputFeed';
import { TerminalLink } from './terminal/TerminalLink';

/** One app's console, from the app's side: it starts or finds the session, holds its socket and feeds the terminal. */
export class ConsoleController extends Observable<ConsoleState> {
  readonly terminal = new TerminalLink();
  private readonly feed = new OutputFeed(this.terminal, (offset) =>
    this.socket?.send({ type: 'ack', offset }),
  );
  private socket: FrameSocket<ConsoleClientFrame> | undefined;
  /** The start that the user still waits for. */
  private request: Promise<ConsoleSession> | undefined;
  private isShown = false;
  private dynoEnded = false;

  constructor(
    private readonly api: PlatformApi,
    private readonly appName: string,
  ) {
    super(NO_CONSOLE);
  }

  /** Returns what lets go of the console, which leaves its dyno to the backend. */
  show(): () => void {
    this.isShown = true;
    this.terminal.listen({
      onLoaded: () => this.redraw(),
      onDrawn: (offset) => this.feed.drawn(offset),
      onReply: (data) => this.type(data),
    });
    const stopWatching = onForegroundChange((inForeground) => {
      if (!mayHaveDyno(this.state) || isTakenOver(this.state)) return;
      if (inForeground) this.attach();
      else if (this.socket) this.detach();
    });
    // If this fails, starting a console finds the open one instead.
    findOpenConsole(this.api, this.appName).then(
      (open) => open && this.state.phase === 'idle' && this.adopt(open),
      failureOf,
    );

    return () => {
      this.isShown = false;
      stopWatching();
      this.terminal.listen(undefined);
      this.closeSocket();
    };
  }

  /** Gives the failure, where Heroku started no dyno for this command. */
  async start(command: string, size: TerminalSize): Promise<Failure | undefined> {
    // A link, or a browser's Back, can close the screen while the cost notice waits for its answer.
    if (!this.isShown || mayHaveDyno(this.state)) return undefined;
    const startedAt = Date.now();
    this.update({ ...NO_CONSOLE, phase: 'requesting', startedAt });
    this.feed.restart(size);
    const request = afterEnding(this.appName).then(() =>
      this.api.startConsole({ app: this.appName, body: { command, ...size } }),
    );
    this.request = request;
    try {
      const session = await request;
      if (this.request === request) this.adopt(session, startedAt);
      return undefined;
    } catch (error) {
      const failure = failureOf(error);
      const mayBeOpen = failure.kind === 'conflict' || mayHaveHappened(failure);
      const open = mayBeOpen
        ? await askForOpenConsole(this.api, this.appName).catch(() => undefined)
        : undefined;
      if (this.request !== request) return undefined;
      if (open) this.adopt(open);
      else this.update({ ...NO_CONSOLE, failure });
      return open && failure.kind !== 'conflict' ? undefined : failure;
    }
  }

  /** Whether the text went out. It is never kept for later. */
  type(data: string): boolean {
    if (this.state.phase !== 'connected' || !this.socket?.send({ type: 'input', data })) return false;
    // The backend will say the same, but the link may drop first.
    if (data.includes('\r')) this.update({ busy: true });
    return true;
  }

  attach(): void {
    const { session, phase } = this.state;
    if (!session || !this.isShown || !this.terminal.isLoaded || !isInForeground()) return;
    this.closeSocket();
    if (phase === 'detached' || phase === 'connected')
      this.update({ phase: 'reattaching', failure: undefined });
    this.dynoEnded = false;
    this.socket = this.api.attachConsole(session.attachUrl, this.feed.offset, {
      onFrame: (frame) => this.receive(frame),
      onEnd: (failure) => this.socketEnded(failure),
    });
  }

  /** Rejects where the backend could not be told, and the console is then detached. */
  async end(): Promise<void> {
    if (!mayHaveDyno(this.state)) return;
    const { session, phase } = this.state;
    const ending = session ? this.endSession(session, phase === 'connected') : this.cancelRequest();
    trackEnding(this.appName, ending);
    this.request = undefined;
    this.closeSocket();
    this.update(
      this.state.hasOutput ? { phase: 'ended', failure: undefined, endedAt: Date.now() } : NO_CONSOLE,
    );
    try {
      await ending;
    } catch (error) {
      if (session && !mayHaveDyno(this.state)) {
        this.update({
          session,
          phase: 'detached',
          failure: failureOf(error),
          endedAt: undefined,
          startedAt: Date.parse(session.startedAt),
        });
      }
      throw error;
    }
  }

  /** Goes back from an ended console to the start form. */
  dismiss(): void {
    if (this.state.phase !== 'ended') return;
    this.closeSocket();
    this.update(NO_CONSOLE);
  }

  private async endSession(session: ConsoleSession, isCurrent: boolean): Promise<void> {
    // While this device was away its console may have ended, and another device's may be running a job.
    if (isCurrent || (await askForOpenConsole(this.api, this.appName))?.id === session.id) {
      await endOpenConsole(this.api, this.appName);
    }
  }

  private async cancelRequest(): Promise<void> {
    const started = await this.request?.catch((error: unknown) => mayHaveHappened(failureOf(error)));
    if (started) await endOpenConsole(this.api, this.appName);
  }

  private adopt(session: ConsoleSession, startedAt = Date.parse(session.startedAt)): void {
    const phase = session.status === 'connected' ? 'reattaching' : 'booting';
    this.update({ ...NO_CONSOLE, phase, session, startedAt, busy: phase === 'reattaching' && session.busy });
    this.redraw();
  }

  /** Fills a blank terminal from the start of what the backend holds. */
  private redraw(): void {
    if (!this.state.session) return;
    this.closeSocket();
    this.feed.restart(this.state.session);
    if (!isTakenOver(this.state)) this.attach();
  }

  private receive(frame: ConsoleFrame): void {
    switch (frame.type) {
      case 'output':
        this.feed.output(frame.data, frame.offset);
        return this.update({ hasOutput: true });
      case 'gap':
        return this.feed.gap();
      case 'activity':
        return this.update({ busy: frame.busy });
      case 'status':
        this.dynoEnded = frame.status === 'closed' || frame.status === 'error';
        if (!this.dynoEnded && this.state.phase !== 'ended') {
          this.update({ phase: frame.status === 'connected' ? 'connected' : 'booting' });
        }
        return this.feed.status(frame);
    }
  }

  private socketEnded(failure: Failure | undefined): void {
    this.socket = undefined;
    if (this.state.phase === 'ended') return;
    // A link that drops while an ended console is replayed leaves output, and the cause, still to fetch.
    const isOver = this.dynoEnded
      ? failure?.kind !== 'unreachable'
      : !failure || failure.kind === 'not_found';
    if (isOver) this.update({ phase: 'ended', failure, busy: false, endedAt: Date.now() });
    else this.detach(failure);
  }

  private detach(failure?: Failure): void {
    this.closeSocket();
    this.update({ phase: 'detached', failure });
  }

  private closeSocket(): void {
    this.socket?.close();
    this.socket = undefined;
  }
}
