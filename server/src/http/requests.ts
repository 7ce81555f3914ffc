import { AppReference } from '@heroku-management/contract';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { parseInput } from '../errors.ts';

export type Parsed<S> = S extends z.ZodType ? z.output<S> : undefined;

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** The app's id or name in the path, in lower case as Heroku keeps both. Empty where the path has none. */
export function appInPath(request: FastifyRequest): string {
  const { id } = request.params as { id?: string };
  return id === undefined ? '' : parseInput(AppReference, id).toLowerCase();
}
