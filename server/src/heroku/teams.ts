// What Heroku's teams and pipelines say about an app: its stage, and what the user may do with it.
import * as z from 'zod';
import { herokuPath, type HerokuClient } from './client.ts';
import { ifRefused } from './errors.ts';

const WireTeam = z.object({ name: z.string(), role: z.string().nullish() });
const WireCoupling = z.object({ app: z.object({ id: z.string() }), stage: z.string() });
const WireTeamApp = z.object({ team: z.object({ name: z.string() }).nullish() });
const WireCollaborator = z.object({
  user: z.object({ email: z.string() }),
  permissions: z.array(z.object({ name: z.string() })).catch([]),
});

/** Heroku does not promise that its general list has every team's apps, so each team is asked too. */
export async function listStages(heroku: HerokuClient): Promise<Record<string, string>> {
  const couplingsAt = (path: string): Promise<z.infer<typeof WireCoupling>[]> =>
    heroku.list(`${path}/pipeline-couplings`, WireCoupling).catch(ifRefused([403, 404], []));
  const lists = await Promise.all([
    couplingsAt(''),
    heroku
      .list('/teams', WireTeam)
      .catch(ifRefused([403], []))
      .then((teams) => Promise.all(teams.map(({ name }) => couplingsAt(herokuPath`/teams/${name}`)))),
  ]);
  return Object.fromEntries(lists.flat(2).map(({ app, stage }) => [app.id, stage]));
}

/** True only on a definite no: the user's one permission on the app is `view`, and they are no admin of its team. */
export async function mayOnlyView(heroku: HerokuClient, app: string, email: string): Promise<boolean> {
  const collaborators = await heroku.list(herokuPath`/apps/${app}/collaborators`, WireCollaborator);
  const own = collaborators.find(({ user }) => user.email.toLowerCase() === email.toLowerCase());
  if (own?.permissions.map(({ name }) => name).join() !== 'view') return false;

  const { team } = await heroku.get(herokuPath`/apps/${app}`, WireTeamApp);
  if (!team) return false;
  const role = (await heroku.list('/teams', WireTeam)).find(({ name }) => name === team.name)?.role;
  return role !== 'admin' && role !== 'owner';
}
