import type { ConsoleRequest, Dyno } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError } from '../../errors.ts';
import { listDynos } from '../apps.ts';
import { herokuPath, type HerokuClient } from '../client.ts';
import { HerokuRefusal } from '../errors.ts';
import type { AppRuntime } from '../shapes.ts';

/** Heroku answers 409, and starts nothing, while a new release has not reached its runtime. */
const CONFLICT_RETRIES = 2;

const MAX_LISTED_DYNOS = 10;

/** Suits a narrow, slow screen: no completion pop-up and no pager. */
const PHONE_ENVIRONMENT = {
  TERM: 'xterm-256color',
  IRB_USE_AUTOCOMPLETE: 'false',
  PAGER: 'cat',
  // irb looks here before it looks at PAGER.
  RI_PAGER: 'cat',
};

export interface OneOffDyno {
  name: string;
  /** A secret: whoever holds it gets the dyno's terminal. */
  attachUrl: string;
}

// A dyno with no address is still returned, since it has to be stopped.
const WireOneOffDyno = z
  .object({ name: z.string(), attach_url: z.string().catch('') })
  .transform(({ name, attach_url }): OneOffDyno => ({ name, attachUrl: attach_url }));

function describeDyno({ name, command, createdAt }: Dyno): string {
  const minutes = Math.max(0, Math.floor((Date.now() - Date.parse(createdAt)) / 60_000));
  const age = minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  return `${name}: ${command} (${age})`;
}

/** Heroku's words, and then the dynos that use up the limit. They may be a colleague's, so none is stopped. */
async function explainLimit(heroku: HerokuClient, app: string, refusal: HerokuRefusal): Promise<ApiError> {
  const dynos = await listDynos(heroku, app).catch(() => []);
  const oneOffs = dynos.filter(({ type, name }) => type === 'run' || /^(run|scheduler)[.-]/.test(name));
  if (oneOffs.length === 0) return refusal;
  const lines = oneOffs.slice(0, MAX_LISTED_DYNOS).map(describeDyno);
  if (oneOffs.length > lines.length) lines.push(`and ${oneOffs.length - lines.length} more`);
  return new ApiError('refused', `${refusal.message}\n\nOne-off dynos running now:\n${lines.join('\n')}`);
}

export async function startOneOffDyno(
  heroku: HerokuClient,
  app: AppRuntime,
  { command, cols, rows }: ConsoleRequest,
  timeToLive: number,
): Promise<OneOffDyno> {
  const needsLauncher = app.stack === 'cnb' && !/^launcher\s/.test(command);
  const body = {
    command: needsLauncher ? `launcher ${command}` : command,
    attach: true,
    time_to_live: timeToLive,
    env: { ...PHONE_ENVIRONMENT, COLUMNS: String(cols), LINES: String(rows) },
  };
  for (let retries = 0; ; retries++) {
    try {
      return await heroku.request(
        { method: 'POST', path: herokuPath`/apps/${app.id}/dynos`, body },
        WireOneOffDyno,
      );
    } catch (error) {
      if (!(error instanceof HerokuRefusal)) throw error;
      if (error.id === 'cannot_run_above_limit') throw await explainLimit(heroku, app.id, error);
      if (error.status !== 409) throw error;
      // To the app, `conflict` would mean that a console is open already.
      if (retries === CONFLICT_RETRIES) throw new ApiError('refused', error.message);
    }
  }
}

/** A dyno that is gone already counts as stopped. */
export async function stopDyno(heroku: HerokuClient, app: string, dyno: string): Promise<void> {
  try {
    await heroku.perform({ method: 'POST', path: herokuPath`/apps/${app}/dynos/${dyno}/actions/stop` });
  } catch (error) {
    if (!(error instanceof HerokuRefusal && error.status === 404)) throw error;
  }
}
