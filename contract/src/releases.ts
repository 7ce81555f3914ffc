import * as z from 'zod';
import { ConfigVar } from './configVars.ts';
import type { Route } from './route.ts';

/** Names the built code that a release runs. Many releases can share it. */
const Artifact = z.string().regex(/^(slug|image):[\da-f-]{36}$/i, 'That is not the artifact of a release');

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
  artifact: z.string().optional(),
  /** The release ran a release command, whose output can be read. */
  hasOutput: z.boolean().optional(),
});
export type Release = z.infer<typeof Release>;

export const ConfigVarChange = ConfigVar.extend({ change: z.enum(['added', 'changed', 'removed']) });
export type ConfigVarChange = z.infer<typeof ConfigVarChange>;

export const ReleaseOutput = z.object({
  /** It is null when Heroku has none. */
  text: z.string().nullable(),
  /** The output is long, so `text` is only its end. */
  isCut: z.boolean(),
});
export type ReleaseOutput = z.infer<typeof ReleaseOutput>;

const Version = z.coerce.number().int().min(1);

export const releaseRoutes = {
  listReleases: {
    method: 'GET',
    path: '/apps/:id/releases',
    query: z.object({ before: Version.optional() }),
    answer: z.array(Release),
  },
  getCommit: {
    method: 'GET',
    path: '/apps/:id/commits/:artifact',
    params: z.object({ artifact: Artifact }),
    answer: z.object({ subject: z.string().nullable() }),
  },
  getReleaseOutput: {
    method: 'GET',
    path: '/apps/:id/releases/:version/output',
    params: z.object({ version: Version }),
    answer: ReleaseOutput,
  },
  /** What a rollback to this release would do to the config vars. */
  previewRollback: {
    method: 'GET',
    path: '/apps/:id/releases/:version/config-changes',
    params: z.object({ version: Version }),
    answer: z.array(ConfigVarChange),
  },
  rollback: {
    method: 'POST',
    path: '/apps/:id/rollback',
    body: z.strictObject({ releaseId: z.guid() }),
    answer: Release,
  },
} as const satisfies Record<string, Route>;
