import { HerokuError, invalidParams } from '../http/errors.ts';
import type { App, ProcessType } from './model.ts';

export interface DynoSize {
  name: string;
  memoryGb: number;
  dollarsAMonth: number;
  /** Sizes of different tiers cannot share an app. */
  tier: 'eco' | 'basic' | 'professional' | 'private' | 'fir';
  maxPerType: number;
  maxOneOffs: number;
}

const size = (
  name: string,
  memoryGb: number,
  dollarsAMonth: number,
  tier: DynoSize['tier'],
  maxPerType: number,
  maxOneOffs: number,
): DynoSize => ({ name, memoryGb, dollarsAMonth, tier, maxPerType, maxOneOffs });

export const allSizes: DynoSize[] = [
  size('Eco', 0.5, 5, 'eco', 1, 1),
  size('Basic', 0.5, 7, 'basic', 1, 50),
  size('Standard-1X', 0.5, 25, 'professional', 100, 50),
  size('Standard-2X', 1, 50, 'professional', 100, 50),
  size('Performance-M', 2.5, 250, 'professional', 10, 5),
  size('Performance-L', 14, 500, 'professional', 10, 5),
  size('Private-S', 1, 125, 'private', 10, 5),
  size('Private-M', 2.5, 250, 'private', 10, 5),
  size('Private-L', 14, 500, 'private', 10, 5),
  size('dyno-1c-0.5gb', 0.5, 25, 'fir', 255, 255),
  size('dyno-2c-1gb', 1, 50, 'fir', 255, 255),
  size('dyno-2c-8gb', 8, 160, 'fir', 255, 255),
];

export function sizesFor(app: App): DynoSize[] {
  const only = app.generation === 'fir' ? 'fir' : app.space ? 'private' : undefined;
  return allSizes.filter(({ tier }) => (only ? tier === only : tier !== 'fir' && tier !== 'private'));
}

export function findSize(app: App, name: string): DynoSize {
  const available = sizesFor(app);
  const found = available.find((each) => each.name.toLowerCase() === name.toLowerCase());
  if (found) return found;
  const names = available.map((each) => each.name).join(', ');
  throw invalidParams(`No such size as ${name}. Available dyno sizes are ${names}.`);
}

export const tooManyDynos = (limit: number, sizeName: string): HerokuError =>
  new HerokuError(422, 'cannot_run_above_limit', `Cannot run more than ${limit} ${sizeName} size dynos.`, {
    limit,
    size: sizeName,
    url: 'https://devcenter.heroku.com/articles/dyno-types',
  });

/** Refuses a formation that the app's plan does not allow, in Heroku's words. */
export function checkPlanLimits(app: App, formation: ProcessType[]): void {
  const rows = formation.map(({ quantity, size: name }) => ({ quantity, ...findSize(app, name) }));
  const [first] = rows;
  if (!first) return;

  const stranger = rows.find(({ tier }) => tier !== first.tier);
  if (stranger) {
    const names = [first.name, stranger.name].sort().join(' and ');
    throw invalidParams(`Cannot use the following dyno types in the same app: ${names}`);
  }
  const crowded = rows.find(({ quantity, maxPerType }) => quantity > maxPerType);
  if (crowded) {
    const message = `Cannot update to more than ${crowded.maxPerType} ${crowded.name} size dynos per process type.`;
    throw new HerokuError(422, 'cannot_update_above_limit', message, { limit: crowded.maxPerType });
  }
  const maxPerApp = first.tier === 'eco' ? 2 : first.tier === 'fir' ? 255 : 100;
  if (rows.reduce((sum, { quantity }) => sum + quantity, 0) > maxPerApp)
    throw tooManyDynos(maxPerApp, first.name);
}
