import type { FastifyInstance } from 'fastify';
import { callerOf } from '../auth/gate.ts';
import { fail, invalidParams, notFound } from '../http/errors.ts';
import { pageOf } from '../http/paging.ts';
import type { Apps } from './apps.ts';
import type { App, Build, Release } from './model.ts';
import type { Runtime } from './runtime.ts';
import { addonView, attachmentView, imageView, releaseView, slugView } from './views.ts';

const MAX_CONFIG_BYTES = 64 * 1024;

type OfRelease = { Params: { app: string; release: string } };

const findRelease = (app: App, wanted: string): Release =>
  app.releases.find(({ id, version }) => id === wanted || String(version) === wanted) ??
  fail(notFound('release'));

const findBuild = (app: App, generation: App['generation'], id: string): Build =>
  (app.generation === generation && app.releases.find(({ build }) => build?.id === id)?.build) ||
  fail(notFound('slug'));

/** Releases, and what they are made of: built code and config vars. `streamHost` serves their output. */
export function releaseRoutes(
  api: FastifyInstance,
  streamHost: FastifyInstance,
  apps: Apps,
  runtime: Runtime,
): void {
  const view = (app: App, release: Release): object => releaseView(app, release, streamHost.listeningOrigin);

  api.get('/apps/:app/releases', (request, reply) => {
    const app = apps.of(request);
    const page = pageOf(reply, app.releases, { id: ({ id }) => id, version: ({ version }) => version });
    return page.map((release) => view(app, release));
  });
  api.get<OfRelease>('/apps/:app/releases/:release', (request) => {
    const app = apps.of(request);
    return view(app, findRelease(app, request.params.release));
  });
  api.post<{ Body: { release?: unknown } }>('/apps/:app/releases', (request, reply) => {
    const app = apps.of(request);
    const release = runtime.rollBack(app, request.body.release, callerOf(request).email);
    return reply.code(201).send(view(app, release));
  });
  streamHost.get<OfRelease>('/streams/:app/:release', ({ params }) => {
    const app = apps.find(params.app) ?? fail(notFound('stream'));
    return findRelease(app, params.release).output || fail(notFound('stream'));
  });

  api.get<{ Params: { build: string } }>('/apps/:app/slugs/:build', (request) => {
    const app = apps.of(request);
    return slugView(app, findBuild(app, 'cedar', request.params.build));
  });
  api.get<{ Params: { build: string } }>('/apps/:app/oci-images/:build', (request) => {
    const app = apps.of(request);
    return [imageView(app, findBuild(app, 'fir', request.params.build))];
  });

  api.get('/apps/:app/addons', (request) => [addonView(apps.of(request))]);
  api.get('/apps/:app/addon-attachments', (request) => {
    const app = apps.of(request);
    return [attachmentView(app, 'DATABASE'), attachmentView(app, 'REDIS')];
  });
  api.get('/apps/:app/config-vars', (request) => apps.of(request).config);
  api.get<OfRelease>(
    '/apps/:app/releases/:release/config-vars',
    (request) => findRelease(apps.of(request), request.params.release).config,
  );
  api.patch<{ Body: Record<string, string | null> }>('/apps/:app/config-vars', (request) => {
    const app = apps.of(request);
    for (const [name, value] of Object.entries(request.body)) {
      if (!/^[\w.-]+$/.test(name)) throw invalidParams(`Config var key ${name} is invalid.`);
      if (name === 'DATABASE_URL') throw invalidParams('Cannot overwrite attachment values DATABASE_URL.');
      if (value !== null && typeof value !== 'string')
        throw invalidParams('Config var values must be strings.');
    }
    if (Buffer.byteLength(JSON.stringify({ ...app.config, ...request.body })) > MAX_CONFIG_BYTES)
      throw invalidParams('Config vars cannot exceed 64 kB.');
    runtime.configure(app, request.body, callerOf(request).email);
    return app.config;
  });
}
