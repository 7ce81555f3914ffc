import type * as z from 'zod';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** On each signed-in answer that met Heroku: how many calls the account's rate limit has left. */
export const CALLS_LEFT_HEADER = 'heroku-calls-left';

/** How long the app waits for an answer. The backend gives up sooner, so that it can say why. */
export const REQUEST_TIMEOUT_MS = 15_000;

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** `:id` stands for an app's id or name. Any other `:name` is a field of `params`. */
  path: string;
  /** The route needs no session. */
  open?: true;
  /** The answer or an error's message may hold a secret, so neither is stored. A repeat gets only the outcome. */
  privateAnswer?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent where the answer is 204. */
  answer?: z.ZodType;
}

export type RouteAnswer<R extends Route> = R extends { answer: z.ZodType } ? z.output<R['answer']> : void;

/** Puts each value in the place of its `:name`, where it cannot leave its path segment. */
export function fillPath(path: string, values: Record<string, unknown>): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values[name])));
}
