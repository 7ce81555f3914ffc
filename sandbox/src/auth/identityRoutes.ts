import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { fail, HerokuError, notFound } from '../http/errors.ts';
import type { Account, Accounts } from './accounts.ts';
import { secondsLeft } from './authorizations.ts';
import { codePage, passwordPage } from './loginPage.ts';
import type { OAuth } from './oauth.ts';

type Form = { Body: Record<string, string | undefined> };
const HTML = 'text/html; charset=utf-8';

/** Plays id.heroku.com: the login page and the token exchange. */
export function identityRoutes(host: FastifyInstance, accounts: Accounts, oauth: OAuth): void {
  const awaitingCode = new Map<string, Account>();
  host.register(formBody);

  host.get('/oauth/authorize', ({ url }, reply) => {
    const html = passwordPage('', { cancelUrl: oauth.deny(url) });
    return reply.type(HTML).send(html);
  });

  host.post<Form>(
    '/oauth/authorize',
    ({ url, body: { email = '', password = '', login = '', code = '' } }, reply) => {
      const cancelUrl = oauth.deny(url);
      const show = (html: string): unknown => reply.type(HTML).send(html);
      const finish = (account: Account): unknown => reply.redirect(oauth.approve(url, account.email), 303);

      const verifying = awaitingCode.get(login);
      if (verifying) {
        if (!verifying.acceptsCode(code.replace(/\s/g, ''))) {
          return show(codePage(login, { cancelUrl, problem: 'That code is not valid. Try again.' }));
        }
        awaitingCode.delete(login);
        return finish(verifying);
      }

      try {
        const account = accounts.checkPassword(email, password, { inBrowser: true });
        if (!account.twoFactor) return finish(account);
        const newLogin = randomUUID();
        awaitingCode.set(newLogin, account);
        return show(codePage(newLogin, { cancelUrl }));
      } catch (error) {
        if (!(error instanceof HerokuError)) throw error;
        return show(passwordPage(email, { cancelUrl, problem: error.message }));
      }
    },
  );

  // Heroku has no such route. It stands in for the user's authenticator app. The password is still needed.
  host.get<{ Params: { email: string } }>('/code/:email', ({ params }, reply) => {
    const account = accounts.find(params.email) ?? fail(notFound('account'));
    return reply.headers({ refresh: '5', 'cache-control': 'no-store' }).send(`${account.currentCode()}\n`);
  });

  host.post<Form>('/oauth/token', ({ body }) => {
    const { accessToken, refreshToken, account } = oauth.exchange({
      grantType: body.grant_type,
      clientSecret: body.client_secret,
      code: body.code,
      refreshToken: body.refresh_token,
    });
    return {
      access_token: accessToken!.token,
      expires_in: secondsLeft(accessToken!),
      refresh_token: refreshToken,
      token_type: 'Bearer',
      user_id: account.id,
      session_nonce: null,
    };
  });
}
