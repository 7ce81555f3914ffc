import type { FastifyInstance } from 'fastify';
import { isPublic, type Config } from '../config.ts';
import { ApiError } from '../errors.ts';
import type { Log } from '../log.ts';
import { isLoopback } from '../loopback.ts';

const HEROKU_HOST_NAME = /^([a-z\d-]+\.)+herokuapp\.com$/;

/**
 * The origins at which this backend is reached, the preferred one first. It throws if `host`, a request's Host
 * header, is not one that the backend answers to. Nothing is remembered, so no request can change another's answer.
 */
export function ownOrigins({ publicUrl, herokuRouter }: Config, host = ''): [string, ...string[]] {
  if (isPublic(publicUrl)) return [publicUrl!];
  const name = host.toLowerCase().replace(/:\d*$/, '');

  // Heroku's router chooses the app by this header, so a name that arrives here is this app's own.
  // A caller can write X-Forwarded-Host freely, which is why that header is never read.
  if (herokuRouter) {
    if (HEROKU_HOST_NAME.test(name)) return [`https://${name}`];
    throw new ApiError('forbidden', 'Set PUBLIC_URL to use this backend under a domain of your own.');
  }

  // Any site can point a name of its own at 127.0.0.1, and would then count as this backend's origin.
  if (isLoopback(name)) return publicUrl ? [publicUrl, `http://${host}`] : [`http://${host}`];
  throw new ApiError('forbidden', 'This backend answers on localhost only. Set PUBLIC_URL to change that.');
}

/** Refuses requests for other hosts, and moves plain HTTP, which Heroku's router also passes on, to HTTPS. */
export function requireOwnAddress(http: FastifyInstance, config: Config): void {
  http.addHook('onRequest', async ({ headers, method, url }, reply) => {
    const [origin] = ownOrigins(config, headers.host);
    if (!config.herokuRouter || headers['x-forwarded-proto'] !== 'http') return;
    // A client that followed a redirect would go on sending its secrets in the clear without noticing.
    if (method !== 'GET' && method !== 'HEAD') throw new ApiError('forbidden', `Use ${origin}, not http.`);
    return reply.redirect(origin + (url.startsWith('/') ? url : '/'), 308);
  });
}

/** Says once that callers cannot be told apart, because a proxy stands in front that is not trusted. */
export function warnOfUntrustedProxy(http: FastifyInstance, config: Config, log: Log): void {
  let hasWarned = false;
  function warn(): void {
    hasWarned = true;
    log.warn(
      'A proxy that TRUST_PROXY does not name stands in front of this backend, so all callers share one rate ' +
        'limit. Set TRUST_PROXY=on for one proxy, and have it send X-Forwarded-For.',
    );
  }

  // The backend has no TLS of its own, so an HTTPS address always means a proxy.
  if (config.trustProxy === 0 && config.publicUrl?.startsWith('https:')) return warn();
  http.addHook('onRequest', async (request) => {
    if (hasWarned || !request.headers['x-forwarded-for']) return;
    const trustedHops = (request.ips?.length ?? 1) - 1;
    if (trustedHops === 0) warn();
  });
}
