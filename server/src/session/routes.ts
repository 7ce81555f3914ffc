import { routes } from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { signIn, submitCode } from './signIn.ts';

export function registerSession(backend: Backend): void {
  backend.route(routes.signIn, ({ body }) => signIn(backend, backend.sessions, body));
  backend.route(routes.submitCode, ({ body }) => submitCode(backend, backend.sessions, body));
  backend.route(routes.signOut, ({ session }) => session.signOut());
}
