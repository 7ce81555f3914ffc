import type { FastifyRequest } from 'fastify';

export const UNKNOWN_DEVICE = 'Unknown device';

type Names = [sign: RegExp, name: string][];

/** The first match counts, since each browser also names those that it descends from. */
const BROWSERS: Names = [
  [/Edg(e|A|iOS)?\//, 'Edge'],
  [/SamsungBrowser\//, 'Samsung Internet'],
  [/Firefox\/|FxiOS\//, 'Firefox'],
  [/Chrome\/|CriOS\//, 'Chrome'],
  [/AppleWebKit\//, 'Safari'],
];

const SYSTEMS: Names = [
  [/iPhone/, 'iPhone'],
  [/iPad/, 'iPad'],
  [/Android/, 'Android'],
  // Safari on an iPad calls itself a Mac.
  [/Macintosh/, 'Mac or iPad'],
  [/Windows/, 'Windows'],
  [/CrOS/, 'ChromeOS'],
  [/Linux/, 'Linux'],
];

/** The native apps send their system's own HTTP library as the agent. */
const PROGRAMS: Names = [
  [/CFNetwork\//, 'iOS app'],
  [/^okhttp\//, 'Android app'],
  [/^curl\//, 'curl'],
];

/** Names the caller in fixed words, so that no text of a caller's own reaches another device's screen. */
export function deviceName({ headers }: Pick<FastifyRequest, 'headers'>): string {
  const find = (names: Names): string | undefined =>
    names.find(([sign]) => sign.test(headers['user-agent'] ?? ''))?.[1];
  const [browser, system] = [find(BROWSERS), find(SYSTEMS)];
  return browser && system ? `${browser} on ${system}` : (find(PROGRAMS) ?? UNKNOWN_DEVICE);
}
