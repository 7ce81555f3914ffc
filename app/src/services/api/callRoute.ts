import {
  ErrorBody,
  fillPath,
  IDEMPOTENCY_HEADER,
  REQUEST_TIMEOUT_MS,
  type Route,
  type RouteAnswer,
} from '@heroku-management/contract';
import { create, type AxiosResponse } from 'axios';
import type * as z from 'zod';
import { ApiError, failureOfKind, type Failure } from './ApiError';
import type { Connection } from './PlatformApi';

export interface RouteInput<R extends Route> {
  app?: string;
  query?: R extends { query: z.ZodType } ? z.output<R['query']> : never;
  body?: R extends { body: z.ZodType } ? z.input<R['body']> : never;
}

const http = create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null, maxRedirects: 0 });

/** Android reports a time-out as any other network error, so one is told by the wait. Timers can be a little early. */
const TIMED_OUT_AFTER_MS = REQUEST_TIMEOUT_MS - 100;

/** Makes one call, never repeats it, and checks the answer against the contract. */
export async function callRoute<R extends Route>(
  connection: Connection,
  route: R,
  input: RouteInput<R>,
  newWriteKey: () => string,
): Promise<RouteAnswer<R>> {
  const sentAt = Date.now();
  const response = await http
    .request({
      baseURL: connection.backendUrl,
      method: route.method,
      url: fillPath(route.path, { id: input.app }),
      params: input.query,
      data: input.body,
      headers: {
        Authorization: !route.open && connection.token ? `Bearer ${connection.token}` : undefined,
        [IDEMPOTENCY_HEADER]: route.method === 'GET' ? undefined : newWriteKey(),
        // Axios would label a write with no body as a form.
        'Content-Type': input.body === undefined ? false : 'application/json',
      },
    })
    .catch(() => {
      // Axios's error holds the request, with its token and password, so it goes no further.
      throw new ApiError(
        failureOfKind(Date.now() - sentAt >= TIMED_OUT_AFTER_MS ? 'timeout' : 'unreachable'),
      );
    });

  if (!route.answer && response.status === 204) return undefined as RouteAnswer<R>;
  const answer = response.status < 300 ? route.answer?.safeParse(response.data) : undefined;
  if (answer?.success) return answer.data as RouteAnswer<R>;
  throw new ApiError(failureIn(response));
}

function failureIn({ status, data }: AxiosResponse): Failure {
  const body = ErrorBody.safeParse(data);
  if (body.success) return body.data.error;
  // A proxy in front of a stopped backend answers 502 to 504 with a page of its own.
  return failureOfKind(status >= 500 ? 'unreachable' : 'not_this_backend');
}
