// A sandbox in a process of its own, so that its work stays out of a benchmark's timings.
// This file is both ends: forked, it serves calls; imported, it makes them.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Sandbox, SandboxOptions } from '../../sandbox/src/index.ts';

/** The same shape, with every function async. Plain fields are copies, taken at the start. */
export type Remote<Local> = Local extends (...parameters: infer Parameters) => infer Result
  ? (...parameters: Parameters) => Promise<Awaited<Result>>
  : Local extends object
    ? { [Key in keyof Local]: Remote<Local[Key]> }
    : Local;

interface Call {
  id: number;
  path: string[];
  parameters: unknown[];
}

interface Answer {
  id: number;
  value?: unknown;
  error?: Error;
}

const FUNCTION = '\0function';
const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Marks the functions and methods in a value, which cannot be sent. */
function describe(value: unknown): unknown {
  if (typeof value === 'function') return FUNCTION;
  if (!isRecord(value)) return value;
  const methods = value.constructor === Object ? [] : Object.getOwnPropertyNames(value.constructor.prototype);
  const keys = [...Object.keys(value), ...methods.filter((name) => name !== 'constructor')];
  return Object.fromEntries(keys.map((key) => [key, describe(value[key])]));
}

async function serve(): Promise<void> {
  const options = once(process, 'message');
  const { startSandbox } = await import('../../sandbox/src/index.ts');
  const sandbox = await startSandbox((await options)[0] as SandboxOptions);
  process.once('disconnect', () => void sandbox.close().finally(() => process.exit()));
  process.on('message', async ({ id, path, parameters }: Call) => {
    try {
      const owner = path.slice(0, -1).reduce<object>((parent, key) => Reflect.get(parent, key), sandbox);
      const value = await Reflect.get(owner, path.at(-1)!).apply(owner, parameters);
      if (process.connected) process.send!({ id, value: describe(value) });
    } catch (error) {
      if (process.connected) process.send!({ id, error });
    }
  });
  process.send!({ id: 0, value: describe(sandbox) });
}

export async function forkSandbox(options: SandboxOptions = {}): Promise<Remote<Sandbox> & { pid: number }> {
  const child = fork(import.meta.filename, { serialization: 'advanced', execArgv: [] });
  const exited = once(child, 'exit');
  const waiting = new Map<number, PromiseWithResolvers<unknown>>();
  let nextId = 0;

  function ask(message: object): Promise<unknown> {
    const answer = Promise.withResolvers();
    waiting.set(nextId, answer);
    child.send({ ...message, id: nextId++ }, (error) => error && answer.reject(error));
    return answer.promise;
  }
  child.on('message', ({ id, value, error }: Answer) => {
    if (error) waiting.get(id)?.reject(error);
    else waiting.get(id)?.resolve(value);
    waiting.delete(id);
  });
  child.once('exit', () => waiting.forEach(({ reject }) => reject(new Error('The sandbox process ended'))));

  function revive(value: unknown, path: string[]): unknown {
    if (value === FUNCTION) return (...parameters: unknown[]) => ask({ path, parameters });
    if (!isRecord(value)) return value;
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [key, revive(field, [...path, key])]),
    );
  }

  return {
    ...(revive(await ask(options), []) as Remote<Sandbox>),
    pid: child.pid!,
    async close() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}

if (import.meta.main) await serve();
