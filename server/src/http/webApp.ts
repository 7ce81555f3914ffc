import path from 'node:path';
import staticFiles from '@fastify/static';
import { WEB_APP_PATHS } from '@heroku-management/contract';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function registerWebApp(http: FastifyInstance, webRoot: string): Promise<void> {
  await http.register(staticFiles, {
    root: path.resolve(webRoot),
    index: false,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const name = path.basename(file);
      // The terminal's page holds its own policy, less this one directive, which only a header can give.
      if (name.startsWith('terminal.html')) reply.header('content-security-policy', "frame-ancestors 'self'");
      const isHashed = HASHED_NAME.test(name);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const url of WEB_APP_PATHS) http.get(url, (_request, reply) => reply.sendFile('index.html'));
}
