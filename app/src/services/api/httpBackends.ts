import {
  CALLS_LEFT_HEADER,
  ConsoleFrame,
  ErrorBody,
  fillPath,
  IDEMPOTENCY_HEADER,
  LogFrame,
  LOGS_SOCKET_PATH,
  REQUEST_TIMEOUT_MS,
  routes,
  type Route,
} from '@heroku-management/contract';
import { create, type AxiosError } from 'axios';
import type * as z from 'zod';
import { ApiError, failureOfKind, type Failure, type FailureKind } from './failure';
import { openFrameSocket } from './frameSocket';
import {
  callsFor,
  type AnyInput,
  type Backends,
  type Connection,
  type FrameSocket,
  type Outcome,
  type PlatformApi,
  type SocketListener,
} from './PlatformApi';

const http = create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null, maxRedirects: 0 });

/** Android reports a time-out as any other network error, so one is told by the wait. Timers can be a little early. */
const TIMED_OUT_AFTER_MS = REQUEST_TIMEOUT_MS - 100;

const UNTRUSTED_CERTIFICATE =
  'This device does not trust its certificate. Use one from a public authority, because Android apps ignore those that you install.';

/** React Native puts the system's own words in the failed request's `response`. A browser gives no reason. */
const isCertificateFault = ({ request }: AxiosError): boolean =>
  /CertPath|certificate|Chain validation/i.test(String(request?.response));

/** Makes one call, and checks its answer against the contract. Only a write has a `writeKey`. */
async function callRoute(
  { backendUrl, token }: Connection,
  route: Route,
  { app, params, query, body }: AnyInput,
  writeKey: string | undefined,
): Promise<{ answer?: unknown; failure?: Failure; callsLeft?: number }> {
  // Without the backend's own word, no one knows how far a write got.
  const unanswered = (kind: FailureKind): Failure => ({
    ...failureOfKind(kind),
    ...(writeKey && { outcome: 'unknown' }),
  });

  const sentAt = Date.now();
  const response = await http
    .request({
      baseURL: backendUrl,
      method: route.method,
      url: fillPath(route.path, { ...params, id: app }),
      params: query,
      data: body,
      headers: {
        Authorization: !route.open && token ? `Bearer ${token}` : undefined,
        [IDEMPOTENCY_HEADER]: writeKey,
        // Axios would label a write with no body as a form.
        'Content-Type': body === undefined ? false : 'application/json',
      },
    })
    // Axios's error holds the request, with its token and password, so it goes no further.
    .catch((error: AxiosError) => (isCertificateFault(error) ? ('untrusted' as const) : undefined));
  // The handshake failed, so nothing was sent.
  if (response === 'untrusted')
    return { failure: { ...failureOfKind('unreachable'), hint: UNTRUSTED_CERTIFICATE } };
  if (!response) {
    return { failure: unanswered(Date.now() - sentAt >= TIMED_OUT_AFTER_MS ? 'timeout' : 'unreachable') };
  }

  const { status, data, headers } = response;
  const callsLeft = CALLS_LEFT_HEADER in headers ? Number(headers[CALLS_LEFT_HEADER]) : undefined;
  if (!route.answer && status === 204) return { callsLeft };
  const answer = status < 300 ? route.answer?.safeParse(data) : undefined;
  if (answer?.success) return { answer: answer.data, callsLeft };
  // A proxy in front of a stopped backend answers 502 to 504 with a page of its own.
  const failure =
    ErrorBody.safeParse(data).data?.error ?? unanswered(status >= 500 ? 'unreachable' : 'not_this_backend');
  return { failure, callsLeft };
}

/** `newWriteKey` makes idempotency keys. It is passed in so that this client needs nothing of React Native. */
export function createHttpBackends(newWriteKey: () => string): Backends {
  const listeners = new Set<(outcome: Outcome) => void>();
  const report = (outcome: Outcome): void => listeners.forEach((listener) => listener(outcome));
  let writesUnderWay = 0;

  function connect(connection: Connection): PlatformApi {
    async function call(route: Route, input: AnyInput): Promise<unknown> {
      const isWrite = route.method !== 'GET';
      if (isWrite) writesUnderWay++;
      const { answer, ...outcome } = await callRoute(
        connection,
        route,
        input,
        isWrite ? newWriteKey() : undefined,
      );
      if (isWrite) writesUnderWay--;
      report({ connection, ...outcome });
      if (outcome.failure) throw new ApiError(outcome.failure);
      return answer;
    }

    function open<Frame, Sent>(
      path: string,
      query: object,
      schema: z.ZodType<Frame>,
      listener: SocketListener<Frame>,
    ): FrameSocket<Sent> {
      const url = http.getUri({ url: connection.backendUrl.replace(/^http/, 'ws') + path, params: query });
      return openFrameSocket(url, connection.token ?? 'none', schema, {
        onFrame: (frame) => listener.onFrame(frame),
        onEnd(failure) {
          listener.onEnd(failure);
          if (failure) report({ connection, failure });
        },
      });
    }

    return {
      ...callsFor((name, input) => call(routes[name], input)),
      openLogs: (id, query, listener) => open(fillPath(LOGS_SOCKET_PATH, { id }), query, LogFrame, listener),
      attachConsole: (attachUrl, from, listener) => open(attachUrl, { from }, ConsoleFrame, listener),
    };
  }

  return {
    connect,
    onOutcome(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isWriting: () => writesUnderWay > 0,
  };
}
