import {
  ConsoleFrame,
  LogFrame,
  LOGS_SOCKET_PATH,
  fillPath,
  routes,
  type Route,
  type RouteAnswer,
} from '@heroku-management/contract';
import type * as z from 'zod';
import { ApiError, failureOf, failureOfKind, type Failure } from './ApiError';
import { callRoute, type RouteInput } from './callRoute';
import { openFrameSocket } from './frameSocket';
import type { Connection, FrameSocket, OutcomeListener, PlatformApi, SocketListener } from './PlatformApi';

/** `newWriteKey` makes idempotency keys. It is passed in so that this client needs nothing of React Native. */
export function createHttpPlatformApi(newWriteKey: () => string): PlatformApi {
  let connection: Connection = { backendUrl: '' };
  const outcomeListeners = new Set<OutcomeListener>();
  const report = (failure?: Failure): void => outcomeListeners.forEach((listener) => listener(failure));

  async function call<R extends Route>(route: R, input: RouteInput<R> = {}): Promise<RouteAnswer<R>> {
    const used = connection;
    const outcome = await callRoute(used, route, input, newWriteKey).then(
      (answer) => ({ answer, failure: undefined }),
      (error: unknown) => ({ answer: undefined, failure: failureOf(error) }),
    );
    // A late answer must neither fill the next account's cache nor end its session.
    if (used !== connection) throw new ApiError(failureOfKind('superseded'));
    report(outcome.failure);
    if (outcome.failure) throw new ApiError(outcome.failure);
    return outcome.answer;
  }

  function open<Frame, Sent>(
    path: string,
    schema: z.ZodType<Frame>,
    listener: SocketListener<Frame>,
  ): FrameSocket<Sent> {
    const used = connection;
    return openFrameSocket(used.backendUrl.replace(/^http/, 'ws') + path, used.token ?? 'none', schema, {
      onFrame: (frame) => listener.onFrame(frame),
      onEnd(failure) {
        listener.onEnd(failure);
        if (failure && used === connection) report(failure);
      },
    });
  }

  return {
    connect(next) {
      connection = next;
    },
    onOutcome(listener) {
      outcomeListeners.add(listener);
      return () => outcomeListeners.delete(listener);
    },

    health: () => call(routes.health),
    signIn: (body) => call(routes.signIn, { body }),
    submitCode: (body) => call(routes.submitCode, { body }),
    startBrowserSignIn: (body) => call(routes.startBrowserSignIn, { body }),
    finishBrowserSignIn: (body) => call(routes.finishBrowserSignIn, { body }),

    healthAt: (backendUrl) => callRoute({ backendUrl }, routes.health, {}, newWriteKey),
    signOut: () => callRoute(connection, routes.signOut, {}, newWriteKey),
    signOutLate: (backendUrl, tokenHash) =>
      callRoute({ backendUrl }, routes.signOutLate, { body: { tokenHash } }, newWriteKey),

    listApps: () => call(routes.listApps),
    getApp: (app) => call(routes.getApp, { app }),
    getFormation: (app) => call(routes.getFormation, { app }),
    updateFormation: (app, updates) => call(routes.updateFormation, { app, body: { updates } }),
    listSizes: (app) => call(routes.listSizes, { app }),
    listDynos: (app) => call(routes.listDynos, { app }),
    restart: (app) => call(routes.restart, { app }),
    setMaintenance: (app, maintenance) => call(routes.setMaintenance, { app, body: { maintenance } }),
    listReleases: (app, before) => call(routes.listReleases, { app, query: { before } }),
    rollback: (app, releaseId) => call(routes.rollback, { app, body: { releaseId } }),

    openLogs: (app, after, listener) =>
      open(
        fillPath(LOGS_SOCKET_PATH, { id: app }) + (after ? `?after=${encodeURIComponent(after)}` : ''),
        LogFrame,
        listener,
      ),

    startConsole: (app, body) => call(routes.startConsole, { app, body }),
    getConsole: (app) => call(routes.getConsole, { app }),
    endConsole: (app) => call(routes.endConsole, { app }),
    listConsoles: () => call(routes.listConsoles),
    attachConsole: (attachUrl, from, listener) => open(`${attachUrl}?from=${from}`, ConsoleFrame, listener),
  };
}
