import { stripVTControlCharacters } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import type { Client } from '../support/client.ts';
import type { FrameClient } from '../support/frameClient.ts';
import { startStack, type Stack, type StackOptions } from '../support/stack.ts';

export const PATH = '/apps/storefront/console';
export const STOP = { method: 'POST', path: '/apps/*/dynos/*/actions/stop' } as const;
export const CREATE = { method: 'POST', path: '/apps/storefront/dynos' } as const;

export const request = (command = 'irb') => ({ command, cols: 80, rows: 24, allowSshKey: true });

/** A stack that ends with the test. Its dynos are scripted unless `program` says `pty`. */
export async function setUp(options: StackOptions & { program?: 'pty' } = {}) {
  const stack = await startStack({
    sandbox: { oneOffs: { program: options.program ?? 'echo' } },
    ...options,
    tuning: { consoleRetryMs: 10, ...options.tuning },
  });
  onTestFinished(() => stack.close());
  return { stack, sandbox: stack.sandbox, oneOffs: stack.sandbox.oneOffs, client: await stack.signIn() };
}

export const lastDyno = ({ sandbox }: Stack) => sandbox.oneOffs.list().at(-1)!;

export const outputOf = (socket: FrameClient): string =>
  socket
    .ofType('output')
    .map(({ data }) => data)
    .join('');

export const offsetOf = (socket: FrameClient): number => socket.ofType('output').at(-1)?.offset ?? 0;

export const seen = (socket: FrameClient, text: string) =>
  socket.until(() => stripVTControlCharacters(outputOf(socket)).includes(text));

export const type = (socket: FrameClient, data: string): void => socket.send({ type: 'input', data });

export async function openConsole(client: Client, command?: string, path = PATH) {
  const { status, body: session } = await client.post(path, request(command));
  if (status !== 200) throw new Error(`The console did not start: ${JSON.stringify(session)}`);
  return { session, socket: await client.socket(session.attachUrl) };
}

export async function openAtPrompt(client: Client, command?: string, path = PATH) {
  const opened = await openConsole(client, command, path);
  await seen(opened.socket, 'irb(main):001');
  return opened;
}

/** Answers cursor queries as a terminal would, since irb waits for that. */
export function answerCursorQueries(socket: FrameClient, row = 1): void {
  let answered = 0;
  const answer = (): void => {
    for (const asked = outputOf(socket).split('\x1b[6n').length - 1; answered < asked; answered++)
      type(socket, `\x1b[${row};1R`);
  };
  socket.ws.on('message', answer);
  answer();
}

export const consolesOn = async (client: Client, path = PATH) => (await client.get(`${path}/all`)).body;

/** Waits until the app's newest console has a final ending, and gives that console. */
export async function ended(client: Client, path = PATH) {
  await expect.poll(async () => (await consolesOn(client, path))[0]?.ending?.final).toBe(true);
  return (await consolesOn(client, path))[0];
}

/** Outlives a hang-up, so only a call to Heroku ends it. */
export const STUBBORN = 'trap "" HUP; printf "irb(main):001> "; while :; do sleep 0.1; done';
