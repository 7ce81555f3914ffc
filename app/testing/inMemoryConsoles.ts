import type {
  ConsoleClientFrame,
  ConsoleFrame,
  ConsoleSession,
  StartOutcome,
} from '@heroku-management/contract';
import type { SocketListener } from '../src/services/api/PlatformApi';
import { refuse, type Handlers } from './inMemoryData';
import { InMemorySocket } from './inMemorySocket';

type InMemoryConsoleSocket = InMemorySocket<ConsoleFrame, ConsoleClientFrame>;

interface HeldConsole {
  session: ConsoleSession;
  text: string;
  lastInput?: string;
  socket?: InMemoryConsoleSocket;
}

/** The consoles of the in-memory backend. */
export class InMemoryConsoles {
  readonly sockets: InMemoryConsoleSocket[] = [];
  /** The newest comes first. */
  private held: HeldConsole[] = [];
  private readonly starts = new Map<string, StartOutcome>();

  readonly handlers: Handlers = {
    startConsole: ({ body }, { app: { id: appId, name: appName } }) => {
      if (this.openOn(appId)) refuse('conflict', `You already have a console open on ${appName}.`);
      const id = body.id ?? `console-${this.starts.size}`;
      const session: ConsoleSession = {
        ...body,
        ...this.recordStart(id),
        id,
        appId,
        appName,
        busy: false,
        expiresAt: new Date(Date.now() + 86_400_000).toISOString(),
        attachUrl: `/consoles/${id}`,
        status: 'connecting',
        startedAt: new Date().toISOString(),
        endedAt: null,
      };
      this.held.unshift({ session, text: '' });
      return session;
    },
    runDetached: ({ body }) => this.recordStart(body.id ?? ''),
    settleStart: ({ params }) => this.starts.get(params.consoleId) ?? { outcome: 'not_started' },
    getConsole: (_, { app }) => found(this.openOn(app.id)).session,
    endConsole: (_, { app }) => void end(found(this.openOn(app.id))),
    stopConsole: ({ params }) => end(found(this.held.find(({ session }) => session.id === params.consoleId))),
    dismissConsole: ({ params }) => {
      this.held = this.held.filter(({ session }) => session.id !== params.consoleId);
    },
    listConsoles: () => this.held.map(({ session }) => session).filter(({ ending }) => !ending),
    listAppConsoles: (_, { app }) =>
      this.held.map(({ session }) => session).filter(({ appId }) => appId === app.id),
  };

  attach(attachUrl: string, from: number, listener: SocketListener<ConsoleFrame>): InMemoryConsoleSocket {
    const socket: InMemoryConsoleSocket = new InMemorySocket(listener);
    const held = this.held.find(({ session }) => session.attachUrl === attachUrl);
    this.sockets.push(socket);
    if (held) echoConsole((held.socket = socket), held, from);
    else socket.end({ kind: 'not_found', message: 'No console is open.' });
    return socket;
  }

  private openOn(appId: string): HeldConsole | undefined {
    return this.held.find(({ session }) => session.appId === appId && !session.ending);
  }

  private recordStart(id: string): { dyno: string } {
    const dyno = `run.${1001 + this.starts.size}`;
    this.starts.set(id, { outcome: 'started', dyno });
    return { dyno };
  }
}

const found = (held: HeldConsole | undefined): HeldConsole =>
  held ?? refuse('not_found', 'No console is open.');

function end({ session, socket }: HeldConsole): ConsoleSession {
  socket?.end();
  session.status = 'closed';
  session.endedAt ??= new Date().toISOString();
  session.ending = { message: 'You ended the session.', dynoState: 'stopped', final: true };
  return session;
}

/** Replays what the console holds, echoes what is typed, and adds up sums such as `1+1`. */
function echoConsole(socket: InMemoryConsoleSocket, held: HeldConsole, from: number): void {
  const { session, lastInput } = held;
  const print = (data: string): void => {
    held.text += data;
    socket.push({ type: 'output', data, offset: held.text.length });
  };
  if (!session.ending) session.status = 'connected';
  socket.push({ type: 'status', status: session.status, replayEnd: held.text.length, lastInput });
  if (held.text === '') print('irb> ');
  else socket.push({ type: 'output', data: held.text.slice(from), offset: held.text.length });
  if (session.ending) return socket.end();

  socket.onSend = (frame) => {
    if (frame.type !== 'input') return;
    if (frame.id) socket.push({ type: 'received', id: (held.lastInput = frame.id) });
    print(frame.data);
    if (!frame.data.endsWith('\r')) return;
    const sum = /(\d+) *\+ *(\d+)\r$/.exec(held.text);
    print(`\n=> ${sum ? Number(sum[1]) + Number(sum[2]) : 'nil'}\r\nirb> `);
    socket.push({ type: 'activity', busy: false });
  };
}
