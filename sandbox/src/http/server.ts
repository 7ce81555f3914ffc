import Fastify, { type FastifyError, type FastifyInstance, type FastifyRequest } from 'fastify';
import type { Timings } from '../timings.ts';
import { HerokuError } from './errors.ts';
import { withUnknownFields, type Fault, type Faults, type ReceivedRequest } from './faults.ts';
import type { Journal } from './journal.ts';

/** The sandbox runs real code, so nothing in it listens anywhere else. */
export const LOOPBACK = '127.0.0.1';

export interface Interception {
  faults: Faults;
  journal: Journal;
  timings: Timings;
  appName: (idOrName: string) => string | undefined;
}

/** One of Heroku's hosts: every request is journalled, delayed and exposed to scripted faults. */
export function createHost({ faults, journal, timings, appName }: Interception): FastifyInstance {
  const host = Fastify({ forceCloseConnections: true });
  const lateFaults = new WeakMap<FastifyRequest, Fault>();

  // Heroku's clients label even an empty body as JSON.
  const parseJson = host.getDefaultJsonParser('error', 'error');
  host.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  host.addHook('preValidation', (request, reply, proceed) => {
    const { method, url, headers, body } = request;
    const path = url.replace(/\?.*/, '').replace(/(?<=^\/apps\/)[^/]+/, (app) => appName(app) ?? app);
    const received: ReceivedRequest = { method, path, url, headers, body };
    journal.record(received);
    reply.raw.once('finish', () => (received.status = reply.raw.statusCode));
    request.body ??= {};

    const fault = faults.take(received);
    const isLate = fault?.afterApplying || fault?.kind === 'unknownFields';
    if (fault && isLate) lateFaults.set(request, fault);
    const arrive = (): void =>
      fault && !isLate ? faults.strike(fault, request.body, reply.raw, proceed) : proceed();
    if (timings.latencyMs > 0) setTimeout(arrive, timings.latencyMs).unref();
    else arrive();
  });

  host.addHook('onSend', (request, reply, payload, proceed) => {
    const fault = lateFaults.get(request);
    if (!fault) return proceed(null, payload);
    const widen = fault.kind === 'unknownFields' && typeof payload === 'string';
    faults.strike(fault, request.body, reply.raw, () =>
      proceed(null, widen ? withUnknownFields(payload) : payload),
    );
  });

  host.setNotFoundHandler(() => {
    throw new HerokuError(404, 'not_found', 'The requested API endpoint was not found.');
  });
  host.setErrorHandler<FastifyError>((error, _request, reply) => {
    if (error instanceof HerokuError) return reply.code(error.status).headers(error.headers).send(error.body);
    const status = error.statusCode ?? 500;
    return reply
      .code(status)
      .send({ id: status < 500 ? 'bad_request' : 'internal_server_error', message: error.message });
  });
  return host;
}
