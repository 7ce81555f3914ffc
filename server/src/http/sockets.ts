import { once } from 'node:events';
import websocket, { type WebSocket } from '@fastify/websocket';
import { BEARER_SUBPROTOCOL } from '@heroku-management/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { ApiError, parseInput, sessionExpired } from '../errors.ts';
import type { Services } from '../services.ts';
import { deviceName } from '../session/deviceName.ts';
import type { ActiveSession, Sessions } from '../session/sessions.ts';
import { settleWithin } from '../waiting.ts';
import { FrameSocket, MAX_FRAME_BYTES } from './frameSocket.ts';
import type { RateLimits } from './rateLimits.ts';
import { appInPath, bearerToken } from './requests.ts';

const GOODBYE_MS = 1_000;

export interface SocketCall<Query> {
  session: ActiveSession;
  /** The app's id or name, as the path has it. */
  app: string;
  query: Query;
  request: FastifyRequest;
}

/**
 * `handle` runs for a signed-in caller only, and must call `onFrame` before its first `await`.
 * If it throws or rejects, the socket ends with that error. If it returns, the socket stays open.
 */
export type AddSocket = <Frame extends { type: string }, Query>(
  path: string,
  query: z.ZodType<Query>,
  handle: (socket: FrameSocket<Frame>, call: SocketCall<Query>) => void | Promise<void>,
  options?: { compress: boolean },
) => void;

export interface Sockets {
  add: AddSocket;
  endAll(): Promise<void>;
}

function offeredToken(request: FastifyRequest): string | undefined {
  const [scheme, token] = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  return scheme === BEARER_SUBPROTOCOL ? token : undefined;
}

export async function createSockets(
  http: FastifyInstance,
  services: Services,
  sessions: Sessions,
  limits: RateLimits,
): Promise<Sockets> {
  await http.register(websocket, {
    options: {
      // Above the limit, so that a frame somewhat too large is told why. Beyond this, the close code tells.
      maxPayload: 4 * MAX_FRAME_BYTES,
      handleProtocols: (offered) => offered.has(BEARER_SUBPROTOCOL) && BEARER_SUBPROTOCOL,
      perMessageDeflate: {
        // On log lines, the default level takes over twice the time to save a sixth of the bytes. Each chunk of
        // output waits for a turn of the event loop, so one chunk holds a whole frame.
        zlibDeflateOptions: { level: 2, chunkSize: 128 * 1024 },
        // Each socket compresses one frame at a time. A limit across sockets would starve them in a busy process.
        concurrencyLimit: 10_000,
      },
    },
  });

  const open = new Set<{ end(): void }>();
  const countBySession = new Map<string, number>();

  function tieToSession(socket: FrameSocket<never>, session: ActiveSession): void {
    const count = countBySession.get(session.id) ?? 0;
    if (count >= services.tuning.socketsPerSession) {
      throw new ApiError(
        'rate_limited',
        `This session has ${count} streams and consoles open. Close one first.`,
      );
    }
    countBySession.set(session.id, count + 1);
    socket.onClose(session.onEnd(() => socket.end(sessionExpired())));
    const inUse = setInterval(session.noteUse, services.tuning.sessionCheckMs);
    socket.onClose(() => {
      clearInterval(inUse);
      const left = countBySession.get(session.id)! - 1;
      if (left > 0) countBySession.set(session.id, left);
      else countBySession.delete(session.id);
    });
  }

  const add: AddSocket = (path, query, handle, { compress } = { compress: false }) => {
    async function wsHandler(link: WebSocket, request: FastifyRequest): Promise<void> {
      const socket: Parameters<typeof handle>[0] = new FrameSocket(link, services);
      open.add(socket);
      socket.onClose(() => open.delete(socket));
      try {
        // Frames wait in the network until there is someone to hear them.
        link.pause();
        const session = await limits
          .calls(request)
          .then(() =>
            sessions.authenticate(bearerToken(request) ?? offeredToken(request), deviceName(request)),
          )
          .finally(() => link.resume());
        tieToSession(socket, session);
        const call = { session, app: appInPath(request), query: parseInput(query, request.query), request };
        if (socket.isOpen) await handle(socket, call);
      } catch (error) {
        socket.end(error);
      }
    }

    function handler(): never {
      throw new ApiError('invalid', 'This address takes a WebSocket.');
    }

    // Compression would delay a console's echo, and let the size of its frames hint at the secrets in them.
    async function onRequest(request: FastifyRequest): Promise<void> {
      if (!compress) delete request.raw.headers['sec-websocket-extensions'];
    }

    http.route({ method: 'GET', url: path, onRequest, handler, wsHandler });
  };

  async function endAll(): Promise<void> {
    const links = http.websocketServer.clients;
    open.forEach((socket) => socket.end());
    await settleWithin(
      GOODBYE_MS,
      [...links].map((link) => once(link, 'close')),
    );
    links.forEach((link) => link.terminate());
  }

  return { add, endAll };
}
