import * as z from 'zod';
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

export const DynoSize = z.object({ name: z.string(), memoryGb: z.number().nullable() });
export type DynoSize = z.infer<typeof DynoSize>;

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

export const Release = z.object({
  id: z.string(),
  appId: z.string(),
  version: z.int(),
  description: z.string(),
  userEmail: z.string(),
  /** Usually pending, succeeded or failed, but Heroku has more. */
  status: z.string(),
  current: z.boolean(),
  eligibleForRollback: z.boolean(),
  createdAt: z.string(),
});
export type Release = z.infer<typeof Release>;

export const AppDetail = App.extend({
  formation: z.array(FormationEntry),
  dynos: z.array(Dyno),
  currentRelease: Release.nullable(),
  /** Up to 15, newest first. */
  recentReleases: z.array(Release).default([]),
  /** Heroku does not show this credential the app's releases, so the two fields above say nothing. */
  releasesRefused: z.boolean().optional(),
});
export type AppDetail = z.infer<typeof AppDetail>;

export const appRoutes = {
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
} as const satisfies Record<string, Route>;
