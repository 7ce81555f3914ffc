import { errorStatus, type ErrorBody } from '@heroku-management/contract';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { ApiError, errorDetail } from '../errors.ts';
import type { Log } from '../log.ts';

export const Answer = z.object({ status: z.int(), body: z.unknown().optional() });
export type Answer = z.infer<typeof Answer>;

export function logIfUnexpected(log: Log, error: unknown): void {
  if (!(error instanceof ApiError)) log.error({ error }, 'unexpected fault');
}

export function failure(log: Log, error: unknown): Answer {
  logIfUnexpected(log, error);
  const body: ErrorBody = { error: errorDetail(error) };
  return { status: errorStatus[body.error.kind], body };
}

export function sendAnswer(reply: FastifyReply, { status, body }: Answer): FastifyReply {
  return reply.code(status).header('cache-control', 'no-store').send(body);
}
