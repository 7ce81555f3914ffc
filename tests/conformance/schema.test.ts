import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { expect } from 'vitest';
import { basic, test as base } from '../sandbox/fixtures.ts';

const schemaFile = path.resolve(import.meta.dirname, '../../../shared/data/heroku-schema.json');

/** Turns the hyper-schema's `strictProperties` (all of these, and no others) into plain JSON Schema. */
function toJsonSchema(_key, node) {
  if (!node?.strictProperties) return node;
  return { ...node, required: Object.keys(node.properties ?? {}), additionalProperties: false };
}

function loadSchema() {
  const { definitions } = JSON.parse(readFileSync(schemaFile, 'utf8'), toJsonSchema);
  const ajv = addFormats(new Ajv({ strict: false, validateSchema: false, allErrors: true }));
  ajv.addSchema({ definitions }, 'heroku');
  const links = Object.values(definitions).flatMap((resource) => resource.links ?? []);

  return {
    faultsIn(resource, value) {
      const validate = ajv.getSchema(`heroku#/definitions/${resource}`);
      return validate(value) ? [] : validate.errors;
    },
    hasEndpoint: (method, requestPath) =>
      links.some(
        (link) =>
          link.method === method &&
          new RegExp(`^${link.href.replace(/\{.*?\}/g, '[^/]+')}$`).test(requestPath),
      ),
  };
}

const schema = existsSync(schemaFile) && loadSchema();

const test = base.extend({
  /** Makes a call that the schema must list, and checks each row of its answer against a resource. */
  async conforms({ call, skip }, use) {
    if (!schema) {
      const reason = `Skipped: Heroku's schema (schema.json of heroku/platform-api) is not at ${schemaFile}`;
      console.warn(reason);
      skip(reason);
    }
    await use(async (resource, request, options) => {
      expect(schema.hasEndpoint(...request.split(' ')), `the schema lists ${request}`).toBe(true);
      const { status, body } = await call(request, options);
      const rows = [body].flat();
      expect(status, request).toBeLessThan(300);
      expect(rows, request).not.toHaveLength(0);
      expect(
        rows.flatMap((row) => schema.faultsIn(resource, row)),
        request,
      ).toEqual([]);
      return body;
    });
  },
});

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
  for (const name of Object.values(sandbox.apps)) {
    await conforms('app', `GET /apps/${name}`);
    await conforms('formation', `GET /apps/${name}/formation`);
    await conforms('dyno', `GET /apps/${name}/dynos`);
    await conforms('dyno-size', `GET /apps/${name}/available-dyno-sizes`);
    await conforms('release', `GET /apps/${name}/releases`);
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
