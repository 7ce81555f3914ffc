import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { fillPath, routes, type Route, type RouteAnswer } from '../../contract/src/index.ts';
import type { Client } from '../support/client.ts';

type Routes = typeof routes;

export interface Patience {
  pollMs: number;
  /** How long one change may take to show. */
  limitMs: number;
  /** Ends any wait at once. */
  signal?: AbortSignal | undefined;
}

/** One app, reached through the backend. No error from here quotes a log line, console text or a config value. */
export class ScratchApp {
  readonly client: Client;
  readonly name: string;
  readonly #patience: Patience;

  constructor(client: Client, name: string, patience: Patience) {
    this.client = client;
    this.name = name;
    this.#patience = patience;
  }

  /** Calls a route of the contract, and checks the answer against it. */
  async call<Name extends keyof Routes>(
    name: Name,
    { params, query, body }: { params?: object; query?: Record<string, string>; body?: unknown } = {},
  ): Promise<RouteAnswer<Routes[Name]>> {
    const { method, path, answer }: Route = routes[name];
    const search = query ? `?${new URLSearchParams(query)}` : '';
    const reply = await this.client.call(method, fillPath(path, { ...params, id: this.name }) + search, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path} answered ${reply.status}: ${reply.body.error?.message}`);
    return answer?.parse(reply.body) as RouteAnswer<Routes[Name]>;
  }

  /** Repeats `look` until it gives something truthy. */
  async waitFor<T>(expected: string, look: () => T | Promise<T>): Promise<NonNullable<T>> {
    const { pollMs, limitMs, signal } = this.#patience;
    for (const deadline = Date.now() + limitMs; Date.now() < deadline; await sleep(pollMs, 0, { signal })) {
      const found = await look();
      if (found) return found;
    }
    throw new Error(`Waited ${limitMs / 1000} s for ${expected}.`);
  }
}

export const randomWord = (): string => randomBytes(4).toString('hex').toUpperCase();
