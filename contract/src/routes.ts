import * as z from 'zod';
import { App, AppDetail, Dyno, DynoSize, FormationEntry, FormationUpdate, Release } from './apps.ts';
import { ConsoleRequest, ConsoleSession } from './console.ts';
import {
  BrowserFinish,
  BrowserStart,
  CodeAnswer,
  Credentials,
  Health,
  LateSignOut,
  LoginPage,
  Session,
  TwoFactorChallenge,
} from './session.ts';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** How long the app waits for an answer. The backend gives up sooner, so that it can say why. */
export const REQUEST_TIMEOUT_MS = 15_000;

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** `:id` stands for an app's id or name. */
  path: string;
  /** Needs no session. */
  open?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent where the answer is 204. */
  answer?: z.ZodType;
}

export type RouteAnswer<R extends Route> = R extends { answer: z.ZodType } ? z.output<R['answer']> : void;

export const routes = {
  health: { method: 'GET', path: '/health', open: true, answer: Health },
  signIn: {
    method: 'POST',
    path: '/session',
    open: true,
    body: Credentials,
    answer: z.union([Session, TwoFactorChallenge]),
  },
  submitCode: { method: 'POST', path: '/session/2fa', open: true, body: CodeAnswer, answer: Session },
  startBrowserSignIn: {
    method: 'POST',
    path: '/session/browser',
    open: true,
    body: BrowserStart,
    answer: LoginPage,
  },
  finishBrowserSignIn: {
    method: 'POST',
    path: '/session/browser/finish',
    open: true,
    body: BrowserFinish,
    answer: Session,
  },
  signOut: { method: 'DELETE', path: '/session' },
  signOutLate: { method: 'POST', path: '/session/end', open: true, body: LateSignOut },

  listApps: { method: 'GET', path: '/apps', answer: z.array(App) },
  getApp: { method: 'GET', path: '/apps/:id', answer: AppDetail },
  getFormation: { method: 'GET', path: '/apps/:id/formation', answer: z.array(FormationEntry) },
  updateFormation: {
    method: 'PATCH',
    path: '/apps/:id/formation',
    body: z.strictObject({ updates: z.array(FormationUpdate).min(1).max(100) }),
    answer: z.array(FormationEntry),
  },
  listSizes: { method: 'GET', path: '/apps/:id/sizes', answer: z.array(DynoSize) },
  listDynos: { method: 'GET', path: '/apps/:id/dynos', answer: z.array(Dyno) },
  restart: { method: 'POST', path: '/apps/:id/restart' },
  setMaintenance: {
    method: 'PATCH',
    path: '/apps/:id/maintenance',
    body: z.strictObject({ maintenance: z.boolean() }),
    answer: App,
  },
  listReleases: {
    method: 'GET',
    path: '/apps/:id/releases',
    query: z.object({ before: z.coerce.number().int().min(1).optional() }),
    answer: z.array(Release),
  },
  rollback: {
    method: 'POST',
    path: '/apps/:id/rollback',
    body: z.strictObject({ releaseId: z.guid() }),
    answer: Release,
  },

  startConsole: { method: 'POST', path: '/apps/:id/console', body: ConsoleRequest, answer: ConsoleSession },
  getConsole: { method: 'GET', path: '/apps/:id/console', answer: ConsoleSession },
  endConsole: { method: 'DELETE', path: '/apps/:id/console' },
  /** The open consoles that signing out would end. */
  listConsoles: { method: 'GET', path: '/consoles', answer: z.array(ConsoleSession) },
} as const satisfies Record<string, Route>;

export const LOGS_SOCKET_PATH = '/apps/:id/logs';

export function pathForApp(path: string, app: string): string {
  return path.replace(':id', encodeURIComponent(app));
}
