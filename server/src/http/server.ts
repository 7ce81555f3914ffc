import compress from '@fastify/compress';
import fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { ApiError } from '../errors.ts';
import { parseJson } from '../json.ts';
import type { Services } from '../services.ts';
import { failure, sendAnswer } from './answers.ts';

/** Anyone can send a body to an open route or an unknown address, so the backend holds little of it, and not for long. */
const OPEN_BODY_BYTES = 16 * 1024;
export const SIGNED_IN_BODY_BYTES = 1024 * 1024;

/** Puts Fastify's own refusals in the contract's terms. Their messages are dropped, since they quote the request. */
function inContractTerms(error: unknown): unknown {
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413)
    return new ApiError('too_large', 'A request’s body is at most 1 MiB, or 16 KiB before sign-in.');
  return statusCode < 500 ? new ApiError('invalid', 'The request is malformed.') : error;
}

export async function createHttpServer({ config, log, tuning }: Services): Promise<FastifyInstance> {
  const fail = (error: unknown, _request: unknown, reply: FastifyReply): FastifyReply =>
    sendAnswer(reply, failure(log, inContractTerms(error)));

  const { trustProxy } = config;
  // Fastify's own log stays off, because it and its plugins write whole URLs.
  const http = fastify({
    bodyLimit: OPEN_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy:
      typeof trustProxy === 'number' ? trustProxy > 0 && ((_address, hop) => hop < trustProxy) : trustProxy,
    forceCloseConnections: true,
    frameworkErrors: fail,
  });
  http.setErrorHandler(fail);
  http.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'This backend has no such address.');
  });

  // Clients label an empty body in all sorts of ways. Any other must say JSON, which a foreign page's form cannot.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', { parseAs: 'string' }, (request, text, done) => {
    const isJson = /^application\/json\b/i.test(request.headers['content-type'] ?? '');
    const body = isJson ? parseJson(text as string) : undefined;
    if (body !== undefined || text === '') done(null, body);
    else done(new ApiError('invalid', 'The body must be JSON, sent as application/json.'));
  });

  http.addHook('preParsing', async (request, reply) => {
    if (request.method === 'GET' || request.routeOptions.bodyLimit > OPEN_BODY_BYTES) return;
    const timer = setTimeout(() => {
      if (request.raw.complete || reply.sent) return;
      const tooSlow = new ApiError('timeout', 'The request took too long to arrive. Try again.');
      fail(tooSlow, request, reply.header('connection', 'close'));
    }, tuning.openBodyMs);
    reply.raw.once('close', () => clearTimeout(timer));
  });

  http.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    const level = statusCode >= 500 ? 'warn' : method === 'GET' || method === 'HEAD' ? 'debug' : 'info';
    log[level](
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'answered',
    );
  });

  await http.register(compress, { encodings: ['br', 'gzip'], threshold: 1024, globalDecompression: false });
  return http;
}
