import type { App, Dyno, FormationEntry, Release } from '@heroku-management/contract';
import * as z from 'zod';

// What an action rests on (ids, names, quantities, states) must be there. What is only shown may be missing.
const shownText = z.string().catch('');
const optionalText = z.string().nullable().catch(null);
const reference = z.object({ id: shownText }).catch({ id: '' });

/** Heroku gives some fields as a name in one version of its API and as `{id, name}` in another. */
const name = z.union([z.object({ name: z.string() }).transform((named) => named.name), z.string()]).catch('');

const space = z
  .object({ shield: z.boolean().catch(false) })
  .nullable()
  .catch(null);

const appFields = z.object({
  id: z.string(),
  name: z.string(),
  region: name,
  stack: name,
  web_url: optionalText,
  maintenance: z.boolean(),
  released_at: optionalText,
  updated_at: shownText,
  space,
});

export const WireApp = appFields.transform((app): App => ({
  id: app.id,
  name: app.name,
  region: app.region,
  stack: app.stack,
  webUrl: app.web_url,
  maintenance: app.maintenance,
  releasedAt: app.released_at,
  updatedAt: app.updated_at,
  ...(app.space?.shield && { inShieldSpace: true }),
}));

/** What decides how an app's logs, one-off dynos and sizes work. */
export interface AppRuntime {
  id: string;
  name: string;
  stack: string;
  generation: 'cedar' | 'fir';
  inPrivateSpace: boolean;
  inShieldSpace: boolean;
}

export const WireAppRuntime = appFields
  .pick({ id: true, name: true, stack: true, space: true })
  .extend({ generation: name })
  .transform(({ generation, space, ...app }): AppRuntime => ({
    ...app,
    generation: generation === 'fir' ? 'fir' : 'cedar',
    inPrivateSpace: space !== null,
    inShieldSpace: space?.shield === true,
  }));

export const WireFormationEntry = z
  .object({
    id: z.string(),
    app: reference,
    type: z.string(),
    quantity: z.int(),
    dyno_size: name,
    size: shownText,
    command: shownText,
    updated_at: shownText,
  })
  .transform((entry): FormationEntry => ({
    id: entry.id,
    appId: entry.app.id,
    type: entry.type,
    quantity: entry.quantity,
    size: entry.dyno_size || entry.size,
    command: entry.command,
    updatedAt: entry.updated_at,
  }));

export const WireDynoSize = z.object({
  name: z.string(),
  memory: z.number().nullable().catch(null),
  generation: name,
  private_space_only: z.boolean().catch(false),
  cost: z
    .object({ cents: z.number().positive(), unit: z.literal('month') })
    .nullable()
    .catch(null),
});

export const WireDyno = z
  .object({
    id: z.string(),
    app: reference,
    name: z.string(),
    type: shownText,
    state: z.string(),
    command: shownText,
    created_at: shownText,
    updated_at: shownText,
  })
  .transform(({ app, created_at, updated_at, ...dyno }): Dyno => ({
    ...dyno,
    appId: app.id,
    createdAt: created_at,
    updatedAt: updated_at,
  }));

export const WireRelease = z
  .object({
    id: z.string(),
    app: reference,
    version: z.int(),
    description: shownText,
    user: z.object({ email: shownText }).catch({ email: '' }),
    status: z.string().catch('unknown'),
    current: z.boolean().catch(false),
    // Where Heroku does not say, it decides when it is asked.
    eligible_for_rollback: z.boolean().catch(true),
    created_at: shownText,
    slug: reference,
    artifacts: z.array(z.object({ type: z.string(), id: z.string() })).catch([]),
    output_stream_url: optionalText,
  })
  .transform((release): Release => {
    const image = release.artifacts.find(({ type }) => type === 'oci-image');
    return {
      id: release.id,
      appId: release.app.id,
      version: release.version,
      description: release.description,
      userEmail: release.user.email,
      status: release.status,
      current: release.current,
      eligibleForRollback: release.eligible_for_rollback,
      createdAt: release.created_at,
      artifact: release.slug.id ? `slug:${release.slug.id}` : image && `image:${image.id}`,
      hasOutput: release.output_stream_url !== null,
    };
  });
