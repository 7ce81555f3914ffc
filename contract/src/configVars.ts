import * as z from 'zod';
import type { Route } from './route.ts';

/** Heroku allows this much for all of an app's config vars together. */
export const MAX_CONFIG_VALUE_LENGTH = 64 * 1024;

export const ConfigVarName = z
  .string()
  .min(1, 'Enter a name')
  .max(1024, 'A name can have at most 1,024 characters')
  .regex(/^[^\s=]*$/, 'A name cannot hold a space or an equals sign');

export const ConfigVarValue = z
  .string()
  .max(MAX_CONFIG_VALUE_LENGTH, 'Heroku allows 64 kB for all config vars together');

/** A value is never part of a list. It is read by itself, when the user asks for it. */
export const ConfigVar = z.object({
  name: z.string(),
  /** The add-on that sets it, if one does. It is null when the add-ons could not be read. */
  addon: z.string().nullish(),
});
export type ConfigVar = z.infer<typeof ConfigVar>;

/** A null value removes the config var. */
export const ConfigVarUpdate = z.strictObject({ name: ConfigVarName, value: ConfigVarValue.nullable() });
export type ConfigVarUpdate = z.infer<typeof ConfigVarUpdate>;

export const configVarRoutes = {
  listConfigVars: { method: 'GET', path: '/apps/:id/config-vars', answer: z.array(ConfigVar) },
  getConfigValue: {
    method: 'GET',
    path: '/apps/:id/config-vars/value',
    query: z.object({ name: z.string() }),
    answer: z.object({ value: z.string() }),
    privateAnswer: true,
  },
  updateConfigVars: {
    method: 'PATCH',
    path: '/apps/:id/config-vars',
    body: z.strictObject({ updates: z.array(ConfigVarUpdate).min(1).max(100) }),
    privateAnswer: true,
  },
} as const satisfies Record<string, Route>;
