import type { ConfigVar, ConfigVarChange, ConfigVarUpdate } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError } from '../errors.ts';
import { herokuPath, type HerokuClient } from './client.ts';

/** Heroku gives null for a value that it hides. */
const WireConfig = z
  .record(z.string(), z.string().nullable())
  .transform((vars) => new Map(Object.entries(vars)));

const WireAddon = z.object({ name: z.string(), config_vars: z.array(z.string()).catch([]) });
const WireAttachment = z.object({ name: z.string(), addon: z.object({ name: z.string() }) });

const readConfig = (heroku: HerokuClient, app: string): Promise<Map<string, string | null>> =>
  heroku.get(herokuPath`/apps/${app}/config-vars`, WireConfig);

/** Gives the way to look up the add-on behind a config var. This only adds a label, so a failed read fails nothing. */
async function readAddons(heroku: HerokuClient, app: string): Promise<(name: string) => ConfigVar['addon']> {
  const [addons, attachments] = await Promise.all([
    heroku.list(herokuPath`/apps/${app}/addons`, WireAddon).catch(() => undefined),
    // An add-on that another app owns shows only as an attachment.
    heroku.list(herokuPath`/apps/${app}/addon-attachments`, WireAttachment).catch(() => undefined),
  ]);
  return (name) =>
    addons?.find(({ config_vars }) => config_vars.includes(name))?.name ??
    attachments?.find((attachment) => `${attachment.name}_URL` === name)?.addon.name ??
    (addons && attachments ? undefined : null);
}

export async function listConfigVars(heroku: HerokuClient, app: string): Promise<ConfigVar[]> {
  const [config, addonOf] = await Promise.all([readConfig(heroku, app), readAddons(heroku, app)]);
  return [...config.keys()].map((name) => ({ name, addon: addonOf(name) }));
}

export async function getConfigValue(heroku: HerokuClient, app: string, name: string): Promise<string> {
  const value = (await readConfig(heroku, app)).get(name);
  if (value === undefined) throw new ApiError('not_found', 'The app no longer has that config var.');
  if (value === null) throw new ApiError('refused', 'Heroku does not show that value.');
  return value;
}

export function updateConfigVars(
  heroku: HerokuClient,
  app: string,
  updates: ConfigVarUpdate[],
): Promise<void> {
  const body = Object.fromEntries(updates.map(({ name, value }) => [name, value]));
  return heroku.perform({ method: 'PATCH', path: herokuPath`/apps/${app}/config-vars`, body });
}

/** The values are compared here, so that none of them travels to the phone. */
export async function previewRollback(
  heroku: HerokuClient,
  app: string,
  version: number,
): Promise<ConfigVarChange[]> {
  const [now, then, addonOf] = await Promise.all([
    readConfig(heroku, app),
    heroku.get(herokuPath`/apps/${app}/releases/${String(version)}/config-vars`, WireConfig),
    readAddons(heroku, app),
  ]);
  return [...new Set([...now.keys(), ...then.keys()])]
    .filter((name) => now.get(name) !== then.get(name))
    .map((name) => ({
      name,
      addon: addonOf(name),
      change: !then.has(name) ? 'removed' : now.has(name) ? 'changed' : 'added',
    }));
}
