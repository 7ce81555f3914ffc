import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { CALLS_LEFT_HEADER } from '@heroku-management/contract';
import type { FastifyInstance } from 'fastify';
import { isPublic, type Config } from '../config.ts';
import { ApiError } from '../errors.ts';
import { isLoopback } from '../loopback.ts';

function contentSecurityPolicy({ publicUrl, sentryDsn }: Config): Record<string, string[]> {
  const [self, none] = ["'self'", "'none'"];
  // Older Safari does not count a socket to the page's own host as 'self'.
  const socketOrigin = publicUrl?.replace(/^http/, 'ws');
  const sentryOrigin = sentryDsn && new URL(sentryDsn).origin;
  return {
    defaultSrc: [none],
    scriptSrc: [self],
    // react-native-web writes its styles into the page.
    styleSrc: [self, "'unsafe-inline'"],
    imgSrc: [self, 'data:'],
    fontSrc: [self],
    connectSrc: [self, socketOrigin, sentryOrigin].filter((source) => source !== undefined),
    frameSrc: [self],
    workerSrc: [self],
    manifestSrc: [self],
    baseUri: [none],
    formAction: [none],
    frameAncestors: [none],
  };
}

/** What keeps other web sites away from this backend. */
export async function registerGuards(http: FastifyInstance, config: Config): Promise<void> {
  await http.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentSecurityPolicy(config) },
    strictTransportSecurity: config.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });

  // Any site can point a name of its own at 127.0.0.1, and would then count as this backend's origin.
  if (!isPublic(config.publicUrl)) {
    http.addHook('onRequest', async ({ headers }) => {
      if (isLoopback((headers.host ?? '').replace(/:\d*$/, ''))) return;
      throw new ApiError(
        'forbidden',
        'This backend answers on localhost only. Set PUBLIC_URL to change that.',
      );
    });
  }

  if (config.corsOrigins.length > 0) {
    await http.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: [CALLS_LEFT_HEADER],
    });
  }
}
