import { BROWSER_CALLBACK_PATH, routes } from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { answerCallback, finishBrowserSignIn, startBrowserSignIn } from './browserSignIn.ts';
import { deviceName } from './deviceName.ts';
import { cancelChallenge, signIn, submitCode } from './signIn.ts';

export function registerSession(backend: Backend): void {
  const { route, sessions } = backend;
  route(routes.signIn, ({ body, request }) => signIn(backend, body, deviceName(request)));
  route(routes.submitCode, ({ body, request }) => submitCode(backend, body, deviceName(request)));
  route(routes.cancelChallenge, ({ body }) => cancelChallenge(backend, body.challenge));
  route(routes.startBrowserSignIn, ({ body, request }) =>
    startBrowserSignIn(backend, body, request.headers.host ?? ''),
  );
  route(routes.finishBrowserSignIn, ({ body, request }) =>
    finishBrowserSignIn(backend, body, deviceName(request)),
  );
  route(routes.signOut, ({ session }) => session.signOut());
  route(routes.signOutLate, ({ body }) => sessions.signOutByHash(body.tokenHash));
  route(routes.listDevices, ({ session }) => sessions.listDevices(session));
  route(routes.signOutOtherDevices, ({ session }) => sessions.signOutOthers(session));
  route(routes.revokeOrphan, ({ session, body }) => sessions.revokeOrphan(session, body.authorizationId));

  // A HEAD, as a link preview sends, must not use up the state.
  const options = { onRequest: backend.limits.signIn, exposeHeadRoute: false };
  backend.http.get(BROWSER_CALLBACK_PATH, options, async ({ query }, reply) => {
    const next = await answerCallback(backend, query);
    reply.header('cache-control', 'no-store');
    return 'page' in next
      ? reply.code(400).type('text/html; charset=utf-8').send(next.page)
      : reply.redirect(next.address, 303);
  });
}
