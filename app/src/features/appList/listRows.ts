import type { App, DynoStates } from '@heroku-management/contract';
import { DAY_MS, formatAge } from '../../services/time';
import { healthOf } from '../apps/health';
import type { Check } from './appListSlice';

export type ListRow = { key: string } & (
  { kind: 'heading'; title: string } | { kind: 'app'; app: App } | { kind: 'reviewApps'; count: number }
);

const isRecent = (moment: string): boolean => Date.now() - Date.parse(moment) < DAY_MS;

/**
 * Says why an app needs attention, or nothing when it does not. Many apps that only run workers have a web process
 * type at zero, so that counts only in production or when it is new.
 */
export function troubleOf(states: DynoStates, stage: string | undefined): string | undefined {
  const { webScaledAt, currentRelease } = states;
  const { tone, worst } = healthOf(states);
  if (tone !== 'danger') {
    return webScaledAt && (stage === 'production' || isRecent(webScaledAt)) ? 'No web dynos' : undefined;
  }
  const what = `${[...new Set(worst.map(({ type }) => type))].join(' and ')} ${worst[0]!.state}`;
  return currentRelease && isRecent(currentRelease.createdAt)
    ? `${what} · v${currentRelease.version} released ${formatAge(currentRelease.createdAt)}`
    : `${what} ${formatAge(worst[0]!.updatedAt)}`;
}

/** A review app that has crashed pages no one. */
export const troubledIds = (checks: Record<string, Check>, stages: Record<string, string>): string[] =>
  Object.keys(checks).filter((id) => {
    const { found } = checks[id]!;
    return found && stages[id] !== 'review' && troubleOf(found, stages[id]);
  });

interface Arrangement {
  search: string;
  troubled: string[];
  pins: string[];
  stages: Record<string, string>;
  showsReviewApps: boolean;
}

/** Troubled apps come first, then pinned ones, then the rest. A search finds review apps without unfolding them. */
export function listRows(
  apps: App[],
  { search, troubled, pins, stages, showsReviewApps }: Arrangement,
): ListRow[] {
  // Keyboards join hyphens into dashes, so those part words too.
  const words = search
    .toLowerCase()
    .split(/[\s‐-―"'“”‘’]+/)
    .filter(Boolean);
  const [attention, pinned, rest, review] = [[], [], [], []] as [ListRow[], ListRow[], ListRow[], ListRow[]];
  for (const app of apps) {
    if (!words.every((word) => app.name.includes(word))) continue;
    const others = stages[app.id] === 'review' && words.length === 0 ? review : rest;
    const section = troubled.includes(app.id) ? attention : pins.includes(app.id) ? pinned : others;
    section.push({ key: app.id, kind: 'app', app });
  }
  if (review.length > 0) rest.push({ key: 'review', kind: 'reviewApps', count: review.length });

  const sections = {
    'Needs attention': attention,
    Pinned: pinned,
    'All apps': showsReviewApps ? rest.concat(review) : rest,
  };
  return Object.entries(sections).flatMap(([title, rows]): ListRow[] =>
    rows.length > 0 ? [{ key: title, kind: 'heading', title }, ...rows] : [],
  );
}
