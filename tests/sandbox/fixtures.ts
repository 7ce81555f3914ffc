import { connect } from 'node:tls';
import { test as base } from 'vitest';
import { startSandbox } from '../../sandbox/src/index.ts';

/** Calls the sandbox as a client of Heroku would: `call('PATCH /apps/x', { body, token, headers })`. */
export function apiClient({ apiUrl, accounts }) {
  return async (request, { body, token = accounts.twoFactor.apiKey, headers, signal } = {}) => {
    const [method, path] = request.split(' ');
    const response = await fetch(apiUrl + path, {
      method,
      signal,
      body: body && JSON.stringify(body),
      headers: {
        accept: 'application/vnd.heroku+json; version=3',
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  };
}

export const basic = ({ email, password }) => `Basic ${btoa(`${email}:${password}`)}`;

export const refusal = (status, id, message?) => ({ status, body: { id, ...(message && { message }) } });

export function attach({ ca }, attachUrl) {
  const { hostname, port, pathname } = new URL(attachUrl);
  const socket = connect({ host: hostname, port: Number(port), ca });
  const closed = new Promise((resolve) => socket.on('close', resolve));
  const terminal = { socket, closed, output: '', error: undefined };
  socket.setEncoding('utf8').on('data', (text) => (terminal.output += text));
  socket.on('error', (error) => (terminal.error = error)).write(`${pathname.slice(1)}\r\n`);
  return terminal;
}

/** Boots and release phases last until the test calls `finishTransitions()`. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async sandbox({}, use) {
    const sandbox = await startSandbox({ timings: { dynoBootMs: Infinity, releasePhaseMs: Infinity } });
    await use(sandbox);
    await sandbox.close();
  },
  call: ({ sandbox }, use) => use(apiClient(sandbox)),
});
