import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { TLSSocket } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import { callerOf } from '../auth/gate.ts';
import { fail, HerokuError, invalidParams, notFound } from '../http/errors.ts';
import { LOOPBACK } from '../http/server.ts';
import { certificate } from '../oneOff/certificate.ts';
import type { Apps } from '../platform/apps.ts';
import { isoTime } from '../platform/model.ts';
import type { Logs, LogSession } from './logs.ts';

interface SessionRequest {
  lines?: number;
  tail?: boolean;
  source?: string;
  dyno?: string;
  dyno_name?: string;
  type?: string;
}

function filterFor({ source, dyno, dyno_name, type }: SessionRequest): LogSession['filter'] {
  const process = dyno ?? dyno_name ?? type;
  if (!source && !process) return undefined;
  const sourcePattern = source ? RegExp.escape(source) : '[^[]+';
  const processPattern = process ? `${RegExp.escape(process)}[\\].-]` : '';
  const pattern = new RegExp(`^\\S+ ${sourcePattern}\\[${processPattern}`);
  return (line) => pattern.test(line);
}

/** Serves a host over TLS too, on a port of its own. Returns the way to ask for that origin. */
function addTls(host: FastifyInstance): () => string {
  const server = createServer({ noDelay: true });
  host.addHook('onReady', async () => {
    const options = { isServer: true, secureContext: (await certificate('sandbox')).context };
    server.on('connection', (socket) => host.server.emit('connection', new TLSSocket(socket, options)));
    await once(server.listen(0, LOOPBACK), 'listening');
  });
  host.addHook('onClose', async () => void server.close());
  return () => `https://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

/** Sessions are made on `api` and read from `logHost`, once each and with no token: the URL is the secret. */
export function logRoutes(api: FastifyInstance, logHost: FastifyInstance, apps: Apps, logs: Logs): void {
  const unread = new Map<string, LogSession>();
  const tlsOrigin = addTls(logHost);

  api.post<{ Body: SessionRequest }>('/apps/:app/log-sessions', (request, reply) => {
    const app = apps.of(request);
    if (!app.hasLogStream) {
      throw invalidParams('Log sessions are not available for apps in a space with Private Space Logging.');
    }
    const { lines = 100, tail = false } = request.body;
    const id = randomUUID();
    unread.set(id, { app: app.id, lines, tail, filter: filterFor(request.body) });
    logs.announce(app.id, callerOf(request).email);
    const { tls, proxyPort } = logs.settings;
    const url = new URL(`/stream/${id}?srv=1`, tls ? tlsOrigin() : logHost.listeningOrigin);
    if (proxyPort) url.port = String(proxyPort);
    return reply.code(201).send({ id, logplex_url: url.href, created_at: isoTime(), updated_at: isoTime() });
  });

  logHost.get<{ Params: { id: string } }>('/stream/:id', (request, reply) => {
    if (!logs.settings.trustsReader) throw new HerokuError(403, 'forbidden', 'Forbidden');
    const session = unread.get(request.params.id) ?? fail(notFound('log session'));
    unread.delete(request.params.id);
    reply.hijack();
    logs.open(session, request.headers.accept?.includes('text/event-stream') ?? false, reply.raw);
  });
}
