import type { FastifyInstance } from 'fastify';
import type { RateLimits } from './http/rateLimits.ts';
import type { AddRoute } from './http/routes.ts';
import type { AddSocket } from './http/sockets.ts';
import type { Services } from './services.ts';
import type { Sessions } from './session/sessions.ts';

/** What a feature is given to plug itself in with. */
export interface Backend extends Services {
  sessions: Sessions;
  route: AddRoute;
  socket: AddSocket;
  /** For what is not a call of the contract, such as a page. */
  http: FastifyInstance;
  limits: RateLimits;
  /** Runs once new calls are refused, while sockets are open and Heroku can still be reached. */
  onShutdown(hook: () => void | Promise<void>): void;
}
