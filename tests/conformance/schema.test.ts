import { expect } from 'vitest';
import { basic } from '../sandbox/fixtures.ts';
import { schema, test } from './herokuSchema.ts';

test('a missing, stray or mistyped field is noticed', async ({ conforms }) => {
  const { maintenance, ...rest } = await conforms('app', 'GET /apps/storefront');
  const keywords = (app) => schema.faultsIn('app', app).map(({ keyword }) => keyword);
  expect(keywords(rest)).toEqual(['required']);
  expect(keywords({ ...rest, maintenance, dynos: 1 })).toEqual(['additionalProperties']);
  expect(keywords({ ...rest, maintenance: 'off' })).toEqual(['type']);
});

test('reads of every example app match the schema', async ({ sandbox, conforms }) => {
  await conforms('app', 'GET /apps');
  await conforms('app', 'GET /users/~/apps');
  await conforms('dyno-size', 'GET /dyno-sizes');
  await conforms('config-var', 'GET /apps/storefront/config-vars');
  await conforms('config-var', 'GET /apps/storefront/releases/1/config-vars');
  await conforms('team', 'GET /teams');
  await conforms('pipeline-coupling', 'GET /pipeline-couplings');
  await conforms('pipeline-coupling', 'GET /teams/platform/pipeline-couplings');
  for (const name of Object.values(sandbox.apps)) {
    await conforms('app', `GET /apps/${name}`);
    await conforms('formation', `GET /apps/${name}/formation`);
    await conforms('dyno', `GET /apps/${name}/dynos`);
    await conforms('dyno-size', `GET /apps/${name}/available-dyno-sizes`);
    const [{ type, id }] = (await conforms('release', `GET /apps/${name}/releases`)).find(
      ({ current }) => current,
    ).artifacts;
    await conforms(type, `GET /apps/${name}/${type}s/${id}`);
    await conforms('add-on', `GET /apps/${name}/addons`);
    await conforms('add-on-attachment', `GET /apps/${name}/addon-attachments`);
    await conforms('collaborator', `GET /apps/${name}/collaborators`);
  }
});

test('writes match the schema', async ({ conforms }) => {
  const app = '/apps/orders-api';
  await conforms('app', `PATCH ${app}`, { body: { maintenance: true } });
  await conforms('formation', `PATCH ${app}/formation`, {
    body: { updates: [{ type: 'web', quantity: 5 }] },
  });
  await conforms('formation', `PATCH ${app}/formation/worker`, { body: { quantity: 0 } });
  const { id } = await conforms('release', `GET ${app}/releases/9`);
  await conforms('release', `POST ${app}/releases`, { body: { release: id } });
  await conforms('config-var', `PATCH ${app}/config-vars`, { body: { POOL: '5', LANG: null } });
  await conforms('log-session', `POST ${app}/log-sessions`, { body: { tail: true } });
  const { name } = await conforms('dyno', `POST ${app}/dynos`, { body: { command: 'irb', attach: true } });
  await conforms('dyno', `GET ${app}/dynos/${name}`);
  await conforms('dyno', `GET ${app}/dynos`);
});

test('accounts and tokens match the schema', async ({ sandbox, conforms }) => {
  const { oauth, accounts, idUrl } = sandbox;
  await conforms('account', 'GET /account');
  await conforms('rate-limit', 'GET /account/rate-limits');

  const { id, access_token } = await conforms('oauth-authorization', 'POST /oauth/authorizations', {
    headers: { authorization: basic(accounts.noTwoFactor) },
    body: { expires_in: 3600 },
  });
  await conforms('oauth-authorization', `DELETE /oauth/authorizations/${id}`, { token: access_token.token });

  oauth.configure({ redirectUri: 'http://127.0.0.1/callback' });
  const authorizeUrl = `${idUrl}/oauth/authorize?client_id=${oauth.clientId}&response_type=code`;
  const code = new URL(oauth.approve(authorizeUrl, accounts.twoFactor.email)).searchParams.get('code');
  const token = await conforms('oauth-token', 'POST /oauth/tokens', {
    body: { client: { secret: oauth.clientSecret }, grant: { type: 'authorization_code', code } },
  });
  await conforms('oauth-authorization', 'GET /oauth/authorizations');
  await conforms('oauth-token', `DELETE /oauth/tokens/${token.id}`);
});
