import { finished } from 'node:stream/promises';
import {
  CALLS_LEFT_HEADER,
  IDEMPOTENCY_HEADER,
  type Route,
  type RouteAnswer,
} from '@heroku-management/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { errorDetail, parseInput } from '../errors.ts';
import type { HerokuClient } from '../heroku/client.ts';
import type { Services } from '../services.ts';
import { deviceName } from '../session/deviceName.ts';
import type { ActiveSession, Sessions } from '../session/sessions.ts';
import { errorAnswer, logIfUnexpected, sendAnswer, type Answer } from './answers.ts';
import { writeOnce } from './idempotency.ts';
import type { RateLimits } from './rateLimits.ts';
import { appInPath, bearerToken, type Parsed } from './requests.ts';
import { SIGNED_IN_BODY_BYTES } from './server.ts';

/** A sign-in's answer is sealed under its key and its password, so a key that can be guessed is not used. */
const MIN_SIGN_IN_KEY_LENGTH = 16;

interface SignedIn {
  session: ActiveSession;
  /** Shares one deadline between all of its calls. What outlives the request uses `session.heroku`. */
  heroku: HerokuClient;
}

export type Call<R extends Route> = {
  /** The app's id or name, as the path has it. */
  app: string;
  params: Parsed<R['params']>;
  body: Parsed<R['body']>;
  query: Parsed<R['query']>;
  request: FastifyRequest;
} & (R extends { open: true } ? unknown : SignedIn);

export type AddRoute = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => RouteAnswer<R> | Promise<RouteAnswer<R>>,
) => void;

export interface Routes {
  /** Serves a route of the contract: rate limit, session, input checks, and a write at most once. */
  add: AddRoute;
  running: ReadonlySet<Promise<unknown>>;
}

export function createRoutes(
  http: FastifyInstance,
  services: Services,
  sessions: Sessions,
  limits: RateLimits,
): Routes {
  const running = new Set<Promise<unknown>>();

  const add: AddRoute = (route, handle) => {
    const sessionOf = new WeakMap<FastifyRequest, ActiveSession>();

    /** Runs before the body is read, so that a caller with no session cannot make the backend hold one. */
    async function admit(request: FastifyRequest, reply: FastifyReply): Promise<void> {
      await (route.open ? limits.signIn : limits.calls)(request, reply);
      if (!route.open)
        sessionOf.set(request, await sessions.authenticate(bearerToken(request), deviceName(request)));
    }

    function failed(error: unknown, hasSentWrite = false): Answer {
      logIfUnexpected(services.log, error);
      const detail = errorDetail(error);
      // Heroku's failures carry their own outcome. The backend's own faults do not know how far the write got.
      const isOwnFault = detail.kind === 'internal' || detail.kind === 'store_unavailable';
      return errorAnswer(isOwnFault && hasSentWrite ? { outcome: 'unknown', ...detail } : detail);
    }

    async function serve(request: FastifyRequest): Promise<Answer> {
      const session = sessionOf.get(request);
      const call = {
        app: appInPath(request),
        params: route.params && parseInput(route.params, request.params),
        body: route.body && parseInput(route.body, request.body),
        query: route.query && parseInput(route.query, request.query),
        request,
        session,
        heroku: session?.heroku.withDeadline(),
      };
      const answer = (): Promise<Answer> =>
        Promise.try(handle, call as Call<typeof route>).then(
          (body) => (route.answer ? { status: 200, body } : { status: 204 }),
          (error: unknown) => failed(error, session?.heroku.hasSentWrite),
        );

      const key = request.headers[IDEMPOTENCY_HEADER];
      if (route.method === 'GET' || !key || (route.open && key.length < MIN_SIGN_IN_KEY_LENGTH))
        return answer();
      const secret = route.open ? call.body : bearerToken(request);
      const identity = [secret, route.method, route.path, call.app, key].concat(call.params ?? []);
      return writeOnce(services, identity, answer, route);
    }

    async function handler(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
      const served = serve(request);
      // A write goes on when its caller hangs up, so shutdown waits for both the work and the reply.
      const done: Promise<unknown> = Promise.allSettled([served, finished(reply.raw)]).then(() =>
        running.delete(done),
      );
      running.add(done);
      const answer = await served;
      const callsLeft = sessionOf.get(request)?.heroku.callsLeft;
      if (callsLeft !== undefined) reply.header(CALLS_LEFT_HEADER, callsLeft);
      return sendAnswer(reply, answer);
    }

    http.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.open ? undefined : SIGNED_IN_BODY_BYTES,
      onRequest: admit,
      handler,
    });
  };

  return { add, running };
}
