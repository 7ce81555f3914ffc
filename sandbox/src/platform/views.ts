import {
  currentRelease,
  idFor,
  type App,
  type Build,
  type Dyno,
  type ProcessType,
  type Release,
} from './model.ts';
import type { DynoSize } from './sizes.ts';

const named = (name: string): { id: string; name: string } => ({ id: idFor(name), name });
const reference = ({ id, name }: App): object => ({ id, name });
const timestamps = ({ createdAt }: App): object => ({ created_at: createdAt, updated_at: createdAt });

export function appView(app: App, { sdk = false } = {}): object {
  const ownerEmail = app.team ? `${app.team}@herokumanager.com` : Object.keys(app.access)[0]!;
  const team = app.team ? named(app.team) : null;
  return {
    acm: false,
    archived_at: null,
    build_stack: named(app.stack),
    buildpack_provided_description: 'Ruby',
    created_at: app.createdAt,
    generation: sdk ? app.generation : named(app.generation),
    git_url: `https://git.heroku.com/${app.name}.git`,
    id: app.id,
    internal_routing: null,
    maintenance: app.maintenance,
    name: app.name,
    organization: team,
    owner: { email: ownerEmail, id: idFor(ownerEmail) },
    region: named(app.region),
    released_at: currentRelease(app)?.createdAt ?? null,
    repo_size: null,
    slug_size: null,
    space: app.space && { ...named(app.space.name), shield: app.space.shield },
    stack: named(app.stack),
    team,
    updated_at: app.updatedAt,
    web_url: app.webUrl,
  };
}

export const formationView = (app: App, row: ProcessType): object => ({
  app: reference(app),
  command: row.command,
  created_at: app.createdAt,
  dyno_size: named(row.size),
  id: row.id,
  quantity: row.quantity,
  size: row.size,
  type: row.type,
  updated_at: row.updatedAt,
});

export const dynoView = (app: App, dyno: Dyno): object => ({
  app: reference(app),
  attach_url: dyno.attachUrl,
  command: dyno.command,
  created_at: dyno.createdAt,
  id: dyno.id,
  name: dyno.name,
  release: dyno.release,
  size: dyno.size,
  state: dyno.state,
  type: dyno.type,
  updated_at: dyno.updatedAt,
});

export const releaseView = (app: App, release: Release, streamOrigin: string): object => ({
  addon_plan_names: ['heroku-postgresql:standard-0'],
  app: reference(app),
  artifacts: release.build
    ? [{ type: app.generation === 'fir' ? 'oci-image' : 'slug', id: release.build.id }]
    : [],
  created_at: release.createdAt,
  current: release.current,
  description: release.description,
  eligible_for_rollback: release.eligibleForRollback,
  id: release.id,
  output_stream_url: release.output === null ? null : `${streamOrigin}/streams/${app.id}/${release.id}`,
  slug: release.build && app.generation === 'cedar' ? { id: release.build.id } : null,
  status: release.status,
  updated_at: release.createdAt,
  user: { email: release.userEmail, id: idFor(release.userEmail) },
  version: release.version,
});

export const sizeView = ({ name, memoryGb, dollarsAMonth, tier }: DynoSize): object => ({
  ...named(name),
  architecture: tier === 'fir' ? 'arm64' : 'amd64',
  compute: Math.ceil(memoryGb * 2),
  // Heroku may leave any cost out, so the sandbox does for some.
  cost: name.startsWith('Performance') ? null : { cents: dollarsAMonth * 100, unit: 'month' },
  dedicated: tier === 'private' || name.startsWith('Performance'),
  generation: named(tier === 'fir' ? 'fir' : 'cedar'),
  memory: memoryGb,
  precise_dyno_units: dollarsAMonth / 25,
  private_space_only: tier === 'private' || tier === 'fir',
});

const buildView = (app: App, { id, commit, description }: Build): object => ({
  ...timestamps(app),
  commit,
  commit_description: description,
  deleted_at: null,
  id,
  process_types: {},
  stack: named(app.stack),
});

export const slugView = (app: App, build: Build): object => ({
  ...buildView(app, build),
  blob: { method: 'get', url: `https://slugs.example.com/${build.id}?signature=${idFor(build.id)}` },
  buildpack_provided_description: 'Ruby',
  checksum: null,
  size: null,
});

export const imageView = (app: App, build: Build): object => ({
  ...buildView(app, build),
  architecture: 'arm64',
  base_image_name: 'heroku/heroku:24',
  base_top_layer: `sha256:${build.commit}`,
  buildpacks: [],
  digest: `sha256:${build.commit}`,
  image_repo: `${app.id}/builds`,
});

/** Every app owns a database, and has another app's Redis attached. */
const ADDON_NAMES = { DATABASE: 'postgresql-curved-48213', REDIS: 'redis-shallow-70452' };

export const addonView = (app: App): object => ({
  ...named(ADDON_NAMES.DATABASE),
  ...timestamps(app),
  actions: [],
  addon_service: named('heroku-postgresql'),
  app: reference(app),
  billed_price: { cents: 5000, contract: false, unit: 'month' },
  billing_entity: { ...reference(app), type: 'app' },
  config_vars: ['DATABASE_URL'],
  plan: named('heroku-postgresql:standard-0'),
  provider_id: idFor(app.id),
  provision_message: '',
  state: 'provisioned',
  web_url: null,
});

export const attachmentView = (app: App, name: keyof typeof ADDON_NAMES): object => ({
  ...named(name),
  ...timestamps(app),
  addon: { ...named(ADDON_NAMES[name]), app: name === 'DATABASE' ? reference(app) : named('shared-cache') },
  app: reference(app),
  log_input_url: null,
  namespace: null,
  web_url: null,
});

export const couplingView = (app: App): object => ({
  ...timestamps(app),
  app: { id: app.id },
  id: idFor(app.id),
  pipeline: { id: idFor(app.name.split('-')[0]!) },
  stage: app.stage,
});

export function collaboratorView(app: App, email: string): object {
  const permissions = app.access[email] === 'write' ? ['deploy', 'manage', 'operate', 'view'] : ['view'];
  return {
    ...timestamps(app),
    app: reference(app),
    id: idFor(app.id + email),
    ...(app.team && {
      permissions: permissions.map((name) => ({ name, description: `Can ${name} the app.` })),
    }),
    role: app.team ? 'member' : null,
    user: { email, federated: false, id: idFor(email) },
  };
}

export const teamView = (name: string, role: string): object => ({
  ...named(name),
  created_at: '2024-01-08T09:00:00Z',
  credit_card_collections: false,
  default: false,
  enterprise_account: null,
  identity_provider: null,
  membership_limit: null,
  provisioned_licenses: true,
  role,
  type: 'enterprise',
  updated_at: '2024-01-08T09:00:00Z',
});
