import { errorStatus, type ErrorBody, type ErrorDetail } from '@heroku-management/contract';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { ApiError, errorDetail } from '../errors.ts';
import type { Log } from '../log.ts';

export const Answer = z.object({ status: z.int(), body: z.unknown().optional() });
export type Answer = z.infer<typeof Answer>;

export function logIfUnexpected(log: Log, error: unknown): void {
  if (!(error instanceof ApiError)) log.error({ error }, 'unexpected fault');
}

export function errorAnswer(error: ErrorDetail): Answer {
  return { status: errorStatus[error.kind], body: { error } satisfies ErrorBody };
}

export function failure(log: Log, error: unknown): Answer {
  logIfUnexpected(log, error);
  return errorAnswer(errorDetail(error));
}

export function sendAnswer(reply: FastifyReply, { status, body }: Answer): FastifyReply {
  return reply.code(status).header('cache-control', 'no-store').send(body);
}
