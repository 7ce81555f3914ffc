import ssh2 from 'ssh2';
import { expect } from 'vitest';
import { schema, test } from './herokuSchema.ts';

test('detached, sized and SSH dynos match the schema', async ({ sandbox, conforms }) => {
  const body = { command: 'sleep 600', size: 'Standard-2X', time_to_live: 60 };
  const detached = await conforms('dyno', 'POST /apps/storefront/dynos', { body });
  expect(detached).toMatchObject({ attach_url: null, size: 'Standard-2X' });
  await conforms('log-session', 'POST /apps/storefront/log-sessions', {
    body: { source: 'heroku', dyno: detached.name, lines: 100, tail: false },
  });

  const app = `/apps/${sandbox.apps.sshConsole}`;
  const attached = await conforms('dyno', `POST ${app}/dynos`, { body: { command: 'irb', attach: true } });
  expect(attached.attach_url).toMatch(/^https:/);
  await conforms('dyno', `GET ${app}/dynos/${attached.name}`);
  expect(schema.hasEndpoint('POST', `${app}/dynos/${attached.name}/actions/stop`)).toBe(true);
});

// The schema leaves out adding and removing a key. The official CLI makes those calls in oneOffCli.test.ts.
test('account keys match the schema', async ({ call, conforms }) => {
  const public_key = ssh2.utils.generateKeyPairSync('ecdsa', { bits: 256, comment: 'me@laptop' }).public;
  const added = await call('POST /account/keys', { body: { public_key } });
  expect(await conforms('key', 'GET /account/keys')).toEqual([added.body]);
  expect(added.body.comment).toBe('me@laptop');
});
