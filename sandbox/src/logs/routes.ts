import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { callerOf } from '../auth/gate.ts';
import { fail, invalidParams, notFound } from '../http/errors.ts';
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

/** Sessions are made on `api` and read from `logHost`, once each and with no token: the URL is the secret. */
export function logRoutes(api: FastifyInstance, logHost: FastifyInstance, apps: Apps, logs: Logs): void {
  const unread = new Map<string, LogSession>();

  api.post<{ Body: SessionRequest }>('/apps/:app/log-sessions', (request, reply) => {
    const app = apps.of(request);
    if (!app.hasLogStream) {
      throw invalidParams('Log sessions are not available for apps in a space with Private Space Logging.');
    }
    const { lines = 100, tail = false } = request.body;
    const id = randomUUID();
    unread.set(id, { app: app.id, lines, tail, filter: filterFor(request.body) });
    logs.announce(app.id, callerOf(request).email);
    const logplex_url = `${logHost.listeningOrigin}/stream/${id}?srv=1`;
    return reply.code(201).send({ id, logplex_url, created_at: isoTime(), updated_at: isoTime() });
  });

  logHost.get<{ Params: { id: string } }>('/stream/:id', (request, reply) => {
    const session = unread.get(request.params.id) ?? fail(notFound('log session'));
    unread.delete(request.params.id);
    reply.hijack();
    logs.open(session, request.headers.accept?.includes('text/event-stream') ?? false, reply.raw);
  });
}
