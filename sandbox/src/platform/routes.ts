import type { FastifyInstance, FastifyReply } from 'fastify';
import { callerOf, wantsSdkVariant } from '../auth/gate.ts';
import { fail, invalidParams, notFound } from '../http/errors.ts';
import { pageOf } from '../http/paging.ts';
import type { Apps } from './apps.ts';
import { isoTime, type App, type Dyno } from './model.ts';
import type { Runtime, ScaleUpdate } from './runtime.ts';
import { allSizes, sizesFor } from './sizes.ts';
import { appView, dynoView, formationView, sizeView } from './views.ts';

const byId = { id: ({ id }: { id: string }): string => id };

export const findDyno = (app: App, idOrName: string): Dyno =>
  app.dynos.find(({ id, name }) => id === idOrName || name === idOrName) ?? fail(notFound('dyno'));

function appRoutes(api: FastifyInstance, apps: Apps): void {
  const list = (reply: FastifyReply, rows: App[]): object[] =>
    pageOf(reply, rows, { ...byId, name: (app) => app.name, updated_at: (app) => app.updatedAt }).map((app) =>
      appView(app, { sdk: wantsSdkVariant(reply.request) }),
    );

  api.get('/apps', (request, reply) => list(reply, apps.visibleTo(request)));
  api.get('/users/~/apps', (request, reply) =>
    list(
      reply,
      apps.visibleTo(request).filter(({ team }) => !team),
    ),
  );
  api.get('/apps/:app', (request) => appView(apps.of(request), { sdk: wantsSdkVariant(request) }));

  api.patch<{ Body: { maintenance?: unknown } }>('/apps/:app', (request) => {
    const app = apps.of(request);
    const { maintenance = app.maintenance } = request.body;
    if (typeof maintenance !== 'boolean') throw invalidParams('Maintenance must be true or false.');
    Object.assign(app, { maintenance, updatedAt: isoTime() });
    return appView(app, { sdk: wantsSdkVariant(request) });
  });
}

function formationRoutes(api: FastifyInstance, apps: Apps, runtime: Runtime): void {
  api.get('/dyno-sizes', () => allSizes.map(sizeView));
  api.get('/apps/:app/available-dyno-sizes', (request) => sizesFor(apps.of(request)).map(sizeView));

  api.get('/apps/:app/formation', (request, reply) => {
    const app = apps.of(request);
    return pageOf(reply, app.formation, { ...byId, type: (row) => row.type }).map((row) =>
      formationView(app, row),
    );
  });

  // Heroku may leave untouched types out of this answer, so the sandbox does.
  api.patch<{ Body: { updates?: ScaleUpdate[] } }>('/apps/:app/formation', (request) => {
    const app = apps.of(request);
    const { updates } = request.body;
    if (!Array.isArray(updates)) throw invalidParams('Missing required parameter: updates.');
    return runtime.scale(app, updates, callerOf(request).email).map((row) => formationView(app, row));
  });

  api.patch<{ Params: { type: string }; Body: ScaleUpdate }>('/apps/:app/formation/:type', (request) => {
    const app = apps.of(request);
    const [row] = runtime.scale(
      app,
      [{ ...request.body, type: request.params.type }],
      callerOf(request).email,
    );
    return formationView(app, row!);
  });
}

function dynoRoutes(api: FastifyInstance, apps: Apps, runtime: Runtime): void {
  api.get('/apps/:app/dynos', (request, reply) => {
    const app = apps.of(request);
    return pageOf(reply, app.dynos, { ...byId, name: (dyno) => dyno.name }).map((dyno) =>
      dynoView(app, dyno),
    );
  });
  api.get<{ Params: { dyno: string } }>('/apps/:app/dynos/:dyno', (request) => {
    const app = apps.of(request);
    return dynoView(app, findDyno(app, request.params.dyno));
  });

  for (const path of ['dynos', 'dynos/:dyno', 'formations/:type']) {
    api.delete<{ Params: { dyno?: string; type?: string } }>(`/apps/:app/${path}`, (request, reply) => {
      const app = apps.of(request);
      const { dyno, type } = request.params;
      runtime.restart(
        app,
        dyno ? [findDyno(app, dyno)] : app.dynos.filter((each) => !type || each.type === type),
      );
      return reply.code(202).send({});
    });
  }
}

export function platformRoutes(api: FastifyInstance, apps: Apps, runtime: Runtime): void {
  for (const register of [appRoutes, formationRoutes, dynoRoutes]) register(api, apps, runtime);
}
