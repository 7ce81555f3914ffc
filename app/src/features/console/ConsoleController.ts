import {
  leavesLineInUse,
  NEEDS_SSH_KEY,
  type ConsoleClientFrame,
  type ConsoleFrame,
  type ConsoleRequest,
  type ConsoleSession,
} from '@heroku-management/contract';
import { appChanged } from '../../account/api';
import type { AccountDispatch } from '../../account/store';
import { failureOf, type Failure } from '../../services/api/failure';
import type { FrameSocket, PlatformApi } from '../../services/api/PlatformApi';
import { isInForeground, onForegroundChange } from '../../services/foreground';
import { Observable } from '../../services/Observable';
import { discardConsole, stopConsole } from './api';
import { isTakenOver, mayHaveDyno, NO_CONSOLE, type ConsoleState } from './consoleState';
import { encodeKey, encodeText, type Key } from './input/keys';
import { SentLines } from './input/SentLines';
import { sendStart, type StartResult } from './start/api';
import { commandUsed } from './start/recentCommands';
import { sshKeyNeeded, startCancelled } from './start/slices';
import { OutputFeed } from './terminal/OutputFeed';
import { TerminalLink } from './terminal/TerminalLink';

/** At a prompt, each of these ends the program. The last is Ctrl-D. */
const EXIT_INPUTS = ['exit\r', 'exit()\r', '.exit\r', 'quit\r', '\\q\r', '\x04'];

/** The console that the screen shows. This class holds its socket, feeds the terminal, and ends or dismisses it. */
export class ConsoleController extends Observable<ConsoleState> {
  readonly terminal = new TerminalLink();
  readonly sentLines = new SentLines();
  private readonly feed = new OutputFeed(this.terminal, (offset) =>
    this.socket?.send({ type: 'ack', offset }),
  );
  private socket: FrameSocket<ConsoleClientFrame> | undefined;
  /** The start that the user still waits for. */
  private request: Promise<unknown> | undefined;
  private isShown = false;
  private socketSaidEnded = false;
  /** The screen opens on the newest console. One that is listed later may be in use on another device. */
  private opensNewest = true;
  /** The user ended the console with all of its output in view, so there is no result to keep for them. */
  private isFinishedWith = false;

  constructor(
    private readonly client: PlatformApi,
    private readonly dispatch: AccountDispatch,
    private readonly appId: string,
  ) {
    super(NO_CONSOLE);
  }

  /** Returns the function that lets go of the console, which leaves a running dyno to the backend. */
  show(): () => void {
    this.isShown = true;
    this.terminal.listen({
      onLoaded: () => this.redraw(),
      onDrawn: (offset) => this.feed.drawn(offset),
      onReply: (data) => this.state.phase === 'connected' && this.socket?.send({ type: 'input', data }),
    });
    const stopWatching = onForegroundChange((inForeground) => {
      if (isTakenOver(this.state) || this.state.hasAllOutput) return;
      if (inForeground) this.attach();
      else if (this.socket) this.disconnect();
    });

    return () => {
      this.isShown = false;
      stopWatching();
      this.terminal.listen(undefined);
      this.closeSocket();
      if (!mayHaveDyno(this.state)) this.close();
    };
  }

  /** Gives nothing where the user cancelled, or where the answer was lost and the start is still pending. */
  async start(body: ConsoleRequest): Promise<StartResult | undefined> {
    if (!this.isShown || this.state.phase !== 'idle') return undefined;
    const startedAt = Date.now();
    this.opensNewest = false;
    this.update({ phase: 'requesting', startedAt });
    const request = (this.request = this.dispatch(sendStart(this.appId, body)));
    const result = await request;
    const session = result?.outcome === 'attached' ? result.session : undefined;
    if (this.request !== request) {
      if (session) void this.dispatch(discardConsole(session));
      else this.dispatch(startCancelled(this.appId));
      return undefined;
    }
    if (session) this.open(session, startedAt);
    else this.update(NO_CONSOLE);
    return result;
  }

  /** Shows a console, whether it is open or has ended. */
  open(session: ConsoleSession, startedAt = Date.parse(session.startedAt)): void {
    const { appId, command, status, ending, busy } = session;
    const phase = ending ? 'ended' : status === 'connected' ? 'reattaching' : 'booting';
    this.opensNewest = this.isFinishedWith = false;
    this.update({ ...NO_CONSOLE, phase, session, startedAt, busy: phase === 'reattaching' && busy });
    if (!ending) this.dispatch(commandUsed({ appId, command, lastUsedAt: new Date().toISOString() }));
    this.redraw();
  }

  /** Takes what the backend says of the app's consoles, newest first. */
  listed(consoles: ConsoleSession[]): void {
    if (this.opensNewest && consoles[0]) this.open(consoles[0]);
    this.opensNewest = false;
    const shown = consoles.find(({ id }) => id === this.state.session?.id);
    if (shown?.ending) this.noteEnding(shown);
    // The backend no longer lists the console, and its socket will say why.
    else if (!shown && this.state.phase === 'disconnected') this.attach();
  }

  /** Sends the user's text and then a key. It returns whether they went out, and never sends them later. */
  type(text: string, key: Key): boolean {
    const { modes } = this.terminal.state;
    const data = encodeText(text, modes) + encodeKey(key, modes);
    if (data === '' || this.state.phase !== 'connected') return false;
    if (!this.socket?.send({ type: 'input', data, id: this.sentLines.nextId() })) return false;

    if (text !== '') this.sentLines.keep(key === 'return' ? `${text}\n` : text);
    this.isFinishedWith = !this.state.busy && EXIT_INPUTS.includes(data);
    // The backend will say that a command runs too, but the link may drop first.
    this.update({ lineInUse: leavesLineInUse(data), busy: this.state.busy || key === 'return' });
    this.terminal.post({ type: 'follow' });
    return true;
  }

  attach(): void {
    const { session, phase } = this.state;
    if (!session || !this.isShown || !this.terminal.isLoaded || !isInForeground()) return;
    this.closeSocket();
    const wasAttached = phase === 'disconnected' || phase === 'connected';
    this.update({ phase: wasAttached ? 'reattaching' : phase, failure: undefined, hasAllOutput: false });
    this.socket = this.client.attachConsole(session.attachUrl, this.feed.offset, {
      onFrame: (frame) => this.receive(frame),
      onEnd: (failure) => this.socketEnded(failure),
    });
  }

  /** Ends the console. Its output is kept for later only if a job was cut short, or some of it may be unseen. */
  async end({ isLeaving = false } = {}): Promise<void> {
    if (!mayHaveDyno(this.state)) return;
    const { session, phase, busy, hasOutput } = this.state;
    this.isFinishedWith = phase === 'booting' || (phase === 'connected' && !(busy && hasOutput));
    if (!session || (this.isFinishedWith && (isLeaving || !hasOutput))) return this.close();

    this.update({ phase: 'stopping' });
    try {
      const stopped = await this.dispatch(stopConsole(session));
      if (this.state.session?.id === session.id) this.noteEnding(stopped);
    } catch (error) {
      if (this.state.phase !== 'stopping') return;
      this.closeSocket();
      this.isFinishedWith = false;
      this.update({ phase: 'disconnected', failure: failureOf(error) });
    }
  }

  /** Goes back to the start form. An ended console stays listed there, unless it is dismissed. */
  close({ dismiss = false } = {}): void {
    const { session } = this.state;
    const needsNoRecord = this.isFinishedWith && session?.ending?.dynoState !== 'may_be_running';
    if (session && (dismiss || needsNoRecord)) void this.dispatch(discardConsole(session));
    this.request = undefined;
    this.opensNewest = false;
    this.closeSocket();
    this.sentLines.takeDoubted();
    this.update(NO_CONSOLE);
  }

  /** Gives the terminal's text, with a mark at its end if the console may have printed more. */
  async readTranscript(): Promise<string> {
    const { phase, isReplaying, hasAllOutput, failure } = this.state;
    const isWhole = hasAllOutput ? failure?.kind !== 'not_found' : phase === 'connected' && !isReplaying;
    this.feed.postGathered();
    return (await this.terminal.readTranscript()) + (isWhole ? '' : '[Later output may be missing here]\n');
  }

  /** Fills a blank terminal from the start of what the backend holds. */
  private redraw(): void {
    if (!this.state.session) return;
    this.closeSocket();
    this.feed.restart(this.state.session);
    this.update({ hasAllOutput: false });
    if (!isTakenOver(this.state)) this.attach();
  }

  private receive(frame: ConsoleFrame): void {
    switch (frame.type) {
      case 'output':
        this.feed.output(frame.data, frame.offset);
        return this.update({ hasOutput: true, isReplaying: this.feed.isReplaying });
      case 'gap':
        return this.feed.gap();
      case 'activity':
        return this.update({ busy: frame.busy });
      case 'received':
        return this.sentLines.confirm(frame.id);
      case 'status':
        if (frame.status === 'closed' || frame.status === 'error') {
          this.socketSaidEnded = true;
          // A backend that has restarted no longer knows its last input, so no line is called lost here.
          if (frame.lastInput) this.sentLines.confirm(frame.lastInput);
          this.noteEnding();
        } else if (mayHaveDyno(this.state)) {
          this.sentLines.reconnected(frame.lastInput);
          const phase = frame.status === 'connected' ? 'connected' : 'booting';
          this.update({ phase, lineInUse: frame.lineInUse ?? false });
        }
        this.feed.status(frame);
        return this.update({ isReplaying: this.feed.isReplaying });
    }
  }

  private socketEnded(failure: Failure | undefined): void {
    // An ended console's socket closes with the cause of the ending, once all of its output has been sent.
    const isCause = this.socketSaidEnded && !this.feed.isReplaying && failure?.kind !== 'unreachable';
    const isOver = !failure || isCause || failure.kind === 'not_found';
    if (!isOver) return this.disconnect(failure);
    this.closeSocket();
    this.update({ failure, hasAllOutput: true });
    this.noteEnding();
    if (failure?.needs === NEEDS_SSH_KEY) this.dispatch(sshKeyNeeded(this.appId));
  }

  /** The socket only says that the console has ended. How it ended comes with a later `session`. */
  private noteEnding(session = this.state.session): void {
    const before = this.state;
    this.update({ phase: 'ended', session, busy: false });
    if (before.phase !== 'ended' && !this.socket && !before.hasAllOutput) this.attach();
    if (before.phase !== 'ended' || before.session?.ending?.dynoState !== session?.ending?.dynoState)
      this.dispatch(appChanged({ appId: this.appId, at: Date.now() }));
  }

  private disconnect(failure?: Failure): void {
    this.closeSocket();
    if (!mayHaveDyno(this.state)) return this.update({ failure });
    // Whatever the console prints from now on is unseen.
    this.isFinishedWith = false;
    this.update({ phase: 'disconnected', failure });
  }

  private closeSocket(): void {
    this.socket?.close();
    this.socket = undefined;
    this.socketSaidEnded = false;
    this.sentLines.doubt();
  }
}
