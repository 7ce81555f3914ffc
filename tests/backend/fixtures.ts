import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import * as z from 'zod';
import { errorStatus, type ErrorKind } from '../../contract/src/index.ts';
import type { Backend } from '../../server/src/backend.ts';
import { getApp } from '../../server/src/heroku/apps.ts';
import { startProxy, type LinkProxy } from '../support/proxy.ts';
import { startStack, type Stack, type StackOptions } from '../support/stack.ts';

export const ECHO = '/apps/storefront/echo';

const EchoFrame = z.object({ type: z.enum(['echo', 'askHeroku', 'throw']), text: z.string().optional() });

/** A socket with nothing of its own, for testing what all sockets share. */
function registerEcho(backend: Backend): void {
  backend.socket(
    '/apps/:id/echo',
    z.object({ n: z.coerce.number().optional() }),
    (socket, { session, app }) => {
      socket.send({ type: 'ready' });
      socket.onFrame(EchoFrame, (frame) => {
        if (frame.type === 'throw') throw new Error(frame.text);
        if (frame.type === 'echo') socket.send(frame);
        else
          getApp(session.heroku, app).then(
            () => socket.send({ type: 'answered' }),
            (error) => socket.end(error),
          );
      });
    },
  );
}

/** A stack that lasts for the running test. */
export async function testStack(options: StackOptions = {}): Promise<Stack> {
  const stack = await startStack({
    ...options,
    extraFeatures: [registerEcho, ...(options.extraFeatures ?? [])],
  });
  onTestFinished(stack.close);
  return stack;
}

/** A stack with a signed-in client, and no call in the sandbox's journal yet. */
export async function signedIn(options?: StackOptions) {
  const stack = await testStack(options);
  const client = await stack.signIn();
  stack.sandbox.journal.clear();
  return { sandbox: stack.sandbox, client, stack };
}

export async function testProxy(url: string): Promise<LinkProxy> {
  const proxy = await startProxy(url);
  onTestFinished(proxy.close);
  return proxy;
}

/** For `toMatchObject` on a reply. */
export function failedWith(kind: ErrorKind, message: string | RegExp = /./, outcome?: string): object {
  const text = typeof message === 'string' ? message : expect.stringMatching(message);
  return { status: errorStatus[kind], body: { error: { kind, message: text, ...(outcome && { outcome }) } } };
}

export const passwordOf = ({ email, password }: { email: string; password: string }) => ({ email, password });

export const newKey = (): Record<string, string> => ({ 'idempotency-key': randomUUID() });
