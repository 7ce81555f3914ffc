import type { FastifyRequest } from 'fastify';

/** Heroku does not document which scope these calls take. The defaults are the stricter choices. */
export interface ScopeSettings {
  readCoversReleases: boolean;
  readCoversLogs: boolean;
}

const GLOBAL = ['global'];
const WRITE_PROTECTED = [...GLOBAL, 'write-protected'];
const WRITE = [...WRITE_PROTECTED, 'write'];
const READ_PROTECTED = [...WRITE_PROTECTED, 'read-protected'];
const READ = [...WRITE, 'read-protected', 'read'];

/** The scopes of which a token needs one for this call, as `Oauth-Scope-Accepted` lists them. */
export function acceptedScopes({ method, routeOptions }: FastifyRequest, settings: ScopeSettings): string[] {
  const route = routeOptions.url ?? '';
  const isRead = method === 'GET' || route.endsWith('/capabilities');
  if (route === '/account/rate-limits') return [...READ, 'identity'];
  if (route === '/account' && isRead) return [...GLOBAL, 'identity'];
  if (/^\/(account|oauth)\b/.test(route)) return GLOBAL;
  if (route.endsWith('/config-vars')) return isRead ? READ_PROTECTED : WRITE_PROTECTED;
  if (route.includes('/releases') && isRead && !settings.readCoversReleases) return READ_PROTECTED;
  if (route.endsWith('/log-sessions') && settings.readCoversLogs) return READ;
  return isRead ? READ : WRITE;
}
