import type { ConsoleClientFrame, ConsoleFrame, ConsoleSession } from '@heroku-management/contract';
import type { SocketListener } from '../src/services/api/PlatformApi';
import { refuse, type Handlers } from './inMemoryData';
import { InMemorySocket } from './inMemorySocket';

type InMemoryConsoleSocket = InMemorySocket<ConsoleFrame, ConsoleClientFrame>;

/** The consoles of the in-memory backend. */
export class InMemoryConsoles {
  readonly sockets: InMemoryConsoleSocket[] = [];
  private readonly open = new Map<string, { session: ConsoleSession; text: string }>();
  private started = 0;

  readonly handlers: Handlers = {
    startConsole: ({ body }, { app: { id: appId, name: appName } }) => {
      if (this.open.has(appId)) refuse('conflict', 'A console is already open on this app.');
      const id = `console-${++this.started}`;
      const session: ConsoleSession = {
        id,
        appId,
        appName,
        ...body,
        busy: false,
        expiresAt: new Date(Date.now() + 86_400_000).toISOString(),
        attachUrl: `/consoles/${id}`,
        status: 'connecting',
        startedAt: new Date().toISOString(),
        endedAt: null,
      };
      this.open.set(appId, { session, text: '' });
      return session;
    },
    getConsole: (_, { app }) => this.open.get(app.id)?.session ?? refuse('not_found', 'No console is open.'),
    endConsole: (_, { app }) => {
      if (!this.open.delete(app.id)) refuse('not_found', 'No console is open.');
      this.sockets.at(-1)?.end();
    },
    listConsoles: () => [...this.open.values()].map(({ session }) => session),
  };

  attach(attachUrl: string, from: number, listener: SocketListener<ConsoleFrame>): InMemoryConsoleSocket {
    const socket: InMemoryConsoleSocket = new InMemorySocket(listener);
    const open = [...this.open.values()].find(({ session }) => session.attachUrl === attachUrl);
    this.sockets.push(socket);
    if (open) echoConsole(socket, open, from);
    else socket.end({ kind: 'not_found', message: 'No console is open.' });
    return socket;
  }
}

/** Echoes what is typed, and adds up sums such as `1+1`. `transcript.text` outlives the socket. */
function echoConsole(socket: InMemoryConsoleSocket, transcript: { text: string }, from: number): void {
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
