import { currentRelease, idFor, type App, type Dyno, type ProcessType, type Release } from './model.ts';
import type { DynoSize } from './sizes.ts';

const named = (name: string): { id: string; name: string } => ({ id: idFor(name), name });
const reference = ({ id, name }: App): object => ({ id, name });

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

export const releaseView = (app: App, release: Release): object => ({
  addon_plan_names: ['heroku-postgresql:standard-0'],
  app: reference(app),
  artifacts: [],
  created_at: release.createdAt,
  current: release.current,
  description: release.description,
  eligible_for_rollback: release.eligibleForRollback,
  id: release.id,
  output_stream_url: null,
  slug: release.eligibleForRollback && app.generation === 'cedar' ? { id: idFor(release.id) } : null,
  status: release.status,
  updated_at: release.createdAt,
  user: { email: release.userEmail, id: idFor(release.userEmail) },
  version: release.version,
});

export const sizeView = ({ name, memoryGb, dollarsAMonth, tier }: DynoSize): object => ({
  ...named(name),
  architecture: tier === 'fir' ? 'arm64' : 'amd64',
  compute: Math.ceil(memoryGb * 2),
  cost: { cents: dollarsAMonth * 100, unit: 'month' },
  dedicated: tier === 'private' || name.startsWith('Performance'),
  generation: named(tier === 'fir' ? 'fir' : 'cedar'),
  memory: memoryGb,
  precise_dyno_units: dollarsAMonth / 25,
  private_space_only: tier === 'private' || tier === 'fir',
});
