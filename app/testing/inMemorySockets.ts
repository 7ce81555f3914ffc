import type { ConsoleClientFrame, ConsoleFrame, LogFrame } from '@heroku-management/contract';
import type { Failure } from '../src/services/api/ApiError';
import type { FrameSocket, SocketListener } from '../src/services/api/PlatformApi';

const LOG_INTERVAL_MS = 100;

/** Both ends of a socket: the app holds it as a FrameSocket, and a test pushes frames through it. */
export class InMemorySocket<Frame, Sent = never> implements FrameSocket<Sent> {
  open = true;
  readonly sent: Sent[] = [];
  onSend?: (frame: Sent) => void;
  onClose?: () => void;
  private readonly listener: SocketListener<Frame>;

  constructor(listener: SocketListener<Frame>) {
    this.listener = listener;
  }

  push(frame: Frame): void {
    queueMicrotask(() => this.open && this.listener.onFrame(frame));
  }

  end(failure?: Failure): void {
    queueMicrotask(() => {
      if (!this.open) return;
      this.close();
      this.listener.onEnd(failure);
    });
  }

  send(frame: Sent): boolean {
    if (!this.open) return false;
    this.sent.push(frame);
    this.onSend?.(frame);
    return true;
  }

  close(): void {
    this.open = false;
    this.onClose?.();
  }
}

export type InMemoryLogSocket = InMemorySocket<LogFrame>;
export type InMemoryConsoleSocket = InMemorySocket<ConsoleFrame, ConsoleClientFrame>;

export function emitTimedLines(socket: InMemoryLogSocket, after: string | undefined): void {
  let serial = Number(after ?? 0);
  const timer = setInterval(() => {
    const lines = [`${new Date().toISOString()} app[web.1]: Request ${++serial}`];
    socket.push({ type: 'lines', lines, cursor: String(serial) });
  }, LOG_INTERVAL_MS);
  socket.onClose = () => clearInterval(timer);
}

/** Echoes what is typed, and adds up sums such as `1+1`. `transcript.text` outlives the socket. */
export function echoConsole(socket: InMemoryConsoleSocket, transcript: { text: string }, from: number): void {
  const print = (data: string): void => {
    transcript.text += data;
    socket.push({ type: 'output', data, offset: transcript.text.length });
  };
  socket.push({ type: 'status', status: 'connected', replayEnd: transcript.text.length });
  if (transcript.text === '') print('irb> ');
  else socket.push({ type: 'output', data: transcript.text.slice(from), offset: transcript.text.length });

  socket.onSend = (frame) => {
    if (frame.type !== 'input') return;
    print(frame.data);
    if (!frame.data.endsWith('\r')) return;
    const sum = /(\d+) *\+ *(\d+)\r$/.exec(transcript.text);
    print(`\n=> ${sum ? Number(sum[1]) + Number(sum[2]) : 'nil'}\r\nirb> `);
  };
}
