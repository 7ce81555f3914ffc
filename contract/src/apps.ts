import * as z from 'zod';
import { ErrorDetail } from './errors.ts';
import { Release } from './releases.ts';
import type { Route } from './route.ts';

/** The most that a user may set. Heroku may report more, and that is shown as it is. */
export const MAX_QUANTITY = 100;
export const Quantity = z.int().min(0).max(MAX_QUANTITY);

/** An app's id or name. Nothing that matches can leave its place in a URL's path. */
export const AppReference = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/i, 'That is not an app name or id');

export const App = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string(),
  stack: z.string(),
  webUrl: z.string().nullable(),
  maintenance: z.boolean(),
  releasedAt: z.string().nullable(),
  updatedAt: z.string(),
  inShieldSpace: z.boolean().optional(),
});
export type App = z.infer<typeof App>;

export const FormationEntry = z.object({
  id: z.string(),
  appId: z.string(),
  type: z.string(),
  quantity: z.int(),
  size: z.string(),
  command: z.string(),
  updatedAt: z.string(),
});
export type FormationEntry = z.infer<typeof FormationEntry>;

export const FormationUpdate = z
  .strictObject({
    type: z.string().min(1).max(128),
    quantity: Quantity.optional(),
    size: z.string().min(1).max(64).optional(),
  })
  .refine(({ quantity, size }) => quantity !== undefined || size !== undefined, 'Give a quantity or a size');
export type FormationUpdate = z.infer<typeof FormationUpdate>;

export const DynoSize = z.object({
  name: z.string(),
  memoryGb: z.number().nullable(),
  /** An estimate for one dyno. A contract may have other prices. */
  dollarsAMonth: z.number().optional(),
});
export type DynoSize = z.infer<typeof DynoSize>;

/** In a Shield space, Heroku's API says `Private-M` for what users know as `Shield-M`. */
export const sizeLabel = (size: string, { inShieldSpace }: Pick<App, 'inShieldSpace'>): string =>
  inShieldSpace ? size.replace(/^private-/i, 'Shield-') : size;

export const Dyno = z.object({
  id: z.string(),
  appId: z.string(),
  name: z.string(),
  type: z.string(),
  /** Usually starting, up, idle, crashed or down, but Heroku has more. */
  state: z.string(),
  command: z.string(),
  createdAt: z.string(),
  /** When the state last changed. */
  updatedAt: z.string(),
});
export type Dyno = z.infer<typeof Dyno>;

export const AppDetail = App.extend({
  formation: z.array(FormationEntry),
  dynos: z.array(Dyno),
  currentRelease: Release.nullable(),
  /** Up to 15, newest first. */
  recentReleases: z.array(Release).default([]),
  /** The releases could not be read, so the two fields above say nothing. */
  releasesError: ErrorDetail.optional(),
});
export type AppDetail = z.infer<typeof AppDetail>;

/** The few facts that are needed to tell an app's health. */
export const DynoStates = z.object({
  dynos: z.array(Dyno.pick({ type: true, state: true, updatedAt: true })),
  /** When the web process type last changed. It is given where the app has that type and no web dyno. */
  webScaledAt: z.string().optional(),
  /** It is given where a dyno has crashed. */
  currentRelease: Release.optional(),
});
export type DynoStates = z.infer<typeof DynoStates>;

export const AppCheck = z.union([
  DynoStates.extend({ appId: z.string() }),
  z.object({ appId: z.string(), error: ErrorDetail }),
]);
export type AppCheck = z.infer<typeof AppCheck>;

export const MAX_CHECKED_APPS = 25;

const AppReferences = z.string().refine((list) => {
  const apps = list.split(',');
  return apps.length <= MAX_CHECKED_APPS && apps.every((app) => AppReference.safeParse(app).success);
}, `Give up to ${MAX_CHECKED_APPS} app ids, with commas between them`);

const DynoOrType = z.string().regex(/^\w[\w.-]{0,99}$/, 'That is not the name of a dyno or a process type');

export const appRoutes = {
  listApps: { method: 'GET', path: '/apps', answer: z.array(App) },
  checkApps: {
    method: 'GET',
    path: '/checks',
    query: z.object({ apps: AppReferences }),
    answer: z.array(AppCheck),
  },
  /** The pipeline stage of each app that has one, by the app's id. */
  listStages: { method: 'GET', path: '/stages', answer: z.record(z.string(), z.string()) },
  getPermissions: {
    method: 'GET',
    path: '/apps/:id/permissions',
    answer: z.object({ viewOnly: z.boolean() }),
  },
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
  restartType: {
    method: 'POST',
    path: '/apps/:id/formation/:type/restart',
    params: z.object({ type: DynoOrType }),
  },
  restartDyno: {
    method: 'POST',
    path: '/apps/:id/dynos/:dyno/restart',
    params: z.object({ dyno: DynoOrType }),
  },
  stopDyno: { method: 'POST', path: '/apps/:id/dynos/:dyno/stop', params: z.object({ dyno: DynoOrType }) },
  setMaintenance: {
    method: 'PATCH',
    path: '/apps/:id/maintenance',
    body: z.strictObject({ maintenance: z.boolean() }),
    answer: App,
  },
} as const satisfies Record<string, Route>;
