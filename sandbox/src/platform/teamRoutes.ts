import type { FastifyInstance, FastifyReply } from 'fastify';
import { callerOf } from '../auth/gate.ts';
import { pageOf } from '../http/paging.ts';
import type { Apps } from './apps.ts';
import { collaboratorView, couplingView, teamView } from './views.ts';

/** Teams, collaborators and pipeline stages. The sandbox works them out from its apps. */
export function teamRoutes(api: FastifyInstance, apps: Apps): void {
  api.get('/teams', (request) => {
    const { email } = callerOf(request);
    return [...Map.groupBy(apps.visibleTo(request), ({ team }) => team)].flatMap(([team, teamApps]) =>
      team
        ? teamView(team, teamApps.some(({ access }) => access[email] === 'admin') ? 'admin' : 'member')
        : [],
    );
  });

  api.get('/apps/:app/collaborators', (request) => {
    const app = apps.of(request);
    return Object.keys(app.access).map((email) => collaboratorView(app, email));
  });

  function couplings(reply: FastifyReply, ofTeam: string | null): object[] {
    const coupled = apps.visibleTo(reply.request).filter(({ stage, team }) => stage && team === ofTeam);
    return pageOf(reply, coupled, { id: ({ id }) => id }).map(couplingView);
  }
  // Heroku may leave a team's apps out of the general list, so the sandbox does.
  api.get('/pipeline-couplings', (_request, reply) => couplings(reply, null));
  api.get<{ Params: { team: string } }>('/teams/:team/pipeline-couplings', ({ params }, reply) =>
    couplings(reply, params.team),
  );
}
