import type { App } from '@heroku-management/contract';

/** Keeps the apps whose name holds every word. Keyboards join hyphens into dashes, so those part words too. */
export function searchApps(apps: App[], search: string): App[] {
  const words = search
    .toLowerCase()
    .split(/[\s‐-―"'“”‘’]+/)
    .filter(Boolean);
  return words.length === 0 ? apps : apps.filter(({ name }) => words.every((word) => name.includes(word)));
}
