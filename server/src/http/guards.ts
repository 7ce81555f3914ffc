import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { CALLS_LEFT_HEADER } from '@heroku-management/contract';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config.ts';
import { requireOwnAddress } from './ownAddress.ts';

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

/** Keeps other web sites from calling this backend, framing it, or running scripts in it. */
export async function registerGuards(http: FastifyInstance, config: Config): Promise<void> {
  const isHttps = config.herokuRouter || config.publicUrl?.startsWith('https:');
  await http.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentSecurityPolicy(config) },
    strictTransportSecurity: isHttps ? { includeSubDomains: false } : false,
  });

  requireOwnAddress(http, config);

  if (config.corsOrigins.length > 0) {
    await http.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: [CALLS_LEFT_HEADER],
    });
  }
}
