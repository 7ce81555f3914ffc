import { BROWSER_CALLBACK_PATH, routes } from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { answerCallback, finishBrowserSignIn, startBrowserSignIn } from './browserSignIn.ts';
import { signIn, submitCode } from './signIn.ts';

const EXPIRED_PAGE = `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Sign-in expired</title>
<main style="max-width: 24rem; margin: 20vh auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif">
  <h1 style="font-size: 1.25rem">That sign-in has expired</h1>
  <p>Close this page and start again in the app, or <a href="/">open the web app</a>.</p>
</main>
</html>`;

export function registerSession(backend: Backend): void {
  backend.route(routes.signIn, ({ body }) => signIn(backend, body));
  backend.route(routes.submitCode, ({ body }) => submitCode(backend, body));
  backend.route(routes.startBrowserSignIn, ({ body, request }) =>
    startBrowserSignIn(backend, body, request.headers.host ?? ''),
  );
  backend.route(routes.finishBrowserSignIn, ({ body }) => finishBrowserSignIn(backend, body));
  backend.route(routes.signOut, ({ session }) => session.signOut());
  backend.route(routes.signOutLate, ({ body }) => backend.sessions.signOutByHash(body.tokenHash));

  // A HEAD, as a link preview sends, must not use up the state.
  const options = { onRequest: backend.limits.signIn, exposeHeadRoute: false };
  backend.http.get(BROWSER_CALLBACK_PATH, options, async ({ query }, reply) => {
    const next = await answerCallback(backend, query);
    reply.header('cache-control', 'no-store');
    return next
      ? reply.redirect(next, 303)
      : reply.code(400).type('text/html; charset=utf-8').send(EXPIRED_PAGE);
  });
}
