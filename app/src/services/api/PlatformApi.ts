import {
  routes,
  type ConsoleClientFrame,
  type ConsoleFrame,
  type LogFrame,
  type LogsQuery,
  type RouteAnswer,
} from '@heroku-management/contract';
import type * as z from 'zod';
import type { Failure } from './failure';

type Routes = typeof routes;
export type RouteName = keyof Routes;

/** What a route takes: only the parts that it declares. `app` is an app's id, or its name where that is all we have. */
export type Input<Name extends RouteName, R = Routes[Name]> = (R extends { path: `${string}:id${string}` }
  ? { app: string }
  : unknown) &
  (R extends { params: z.ZodType } ? { params: z.output<R['params']> } : unknown) &
  (R extends { query: z.ZodType } ? { query?: z.output<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown);

export type Answer<Name extends RouteName> = RouteAnswer<Routes[Name]>;

export interface AnyInput {
  app?: string;
  params?: object;
  query?: object;
  body?: unknown;
}

/** One method for each route of the contract. A call is made once, and rejects with an ApiError. */
export type Calls = {
  [Name in RouteName]: (...input: unknown extends Input<Name> ? [] : [Input<Name>]) => Promise<Answer<Name>>;
};

export function callsFor(call: (name: RouteName, input: AnyInput) => Promise<unknown>): Calls {
  const names = Object.keys(routes) as RouteName[];
  return Object.fromEntries(
    names.map((name) => [name, (input = {}) => call(name, input)]),
  ) as unknown as Calls;
}

export interface SocketListener<Frame> {
  onFrame(frame: Frame): void;
  /** Called once, unless the app closed the socket itself. A dropped or dead link is `unreachable`. */
  onEnd(failure?: Failure): void;
}

export interface FrameSocket<Sent = never> {
  /** Returns false when the socket is not open. Nothing is queued. */
  send(frame: Sent): boolean;
  close(): void;
}

/** A client of one backend, with one session or none. It never changes either, so a token cannot go astray. */
export interface PlatformApi extends Calls {
  openLogs(app: string, query: LogsQuery, listener: SocketListener<LogFrame>): FrameSocket;
  attachConsole(
    attachUrl: string,
    from: number,
    listener: SocketListener<ConsoleFrame>,
  ): FrameSocket<ConsoleClientFrame>;
}

export interface Connection {
  backendUrl: string;
  token?: string;
}

/** How a call ended, or why a socket failed. */
export interface Outcome {
  connection: Connection;
  failure?: Failure | undefined;
  /** What is left of the account's rate limit at Heroku, where the answer said. */
  callsLeft?: number | undefined;
}

/** Makes clients, and lets the rest of the app hear how all of their calls went. */
export interface Backends {
  connect(connection: Connection): PlatformApi;
  /** Returns the way to stop listening. */
  onOutcome(listener: (outcome: Outcome) => void): () => void;
  /** Whether any client is waiting for the answer to a write. */
  isWriting(): boolean;
}
