import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Client } from '../support/client.ts';
import type { FrameClient } from '../support/frameClient.ts';
import { offsetOf, outputOf, request, setUp, STOP } from './support.ts';

const SEEDS = process.env.SEED ? [Number(process.env.SEED)] : [1, 2, 3];
const STEPS = 250;

const steps = fc.record({
  device: fc.nat(3),
  app: fc.nat(1),
  action: fc.constantFrom(
    ...([
      'start',
      'start',
      'start',
      'attach',
      'attach',
      'attach',
      'type',
      'type',
      'type',
      'job',
      'drop',
      'drop',
    ] as const),
    ...(['end', 'exit', 'signOut', 'herokuDrops', 'badAttach', 'stopFails'] as const),
  ),
  /** Otherwise the next step races it. */
  awaited: fc.boolean(),
});

test.for(SEEDS)(
  'random drops, takeovers and endings leave no dyno and repeat nothing (seed %i)',
  async (seed) => {
    const { stack, sandbox, oneOffs } = await setUp({
      env: { CONSOLE_GRACE_SECONDS: '1' },
      tuning: { consoleStopRetryMs: 1 },
    });
    const { twoFactor, colleague } = sandbox.accounts;
    const accounts = [twoFactor, twoFactor, colleague, colleague];
    const devices: Client[] = await Promise.all(accounts.map((account) => stack.signIn(account)));
    const apps = [sandbox.apps.main, sandbox.apps.eco];
    const sockets: { url: string; from: number; socket: FrameClient }[] = [];
    const newest = new Map<string, FrameClient>();
    let serial = 0;

    async function attach(device: number, app: number): Promise<void> {
      const { attachUrl: url } = (await devices[device]!.get(`/apps/${apps[app]}/console`)).body;
      if (!url) return;
      const earlier = sockets.findLast((each) => each.url === url);
      const from = earlier ? Math.max(earlier.from, offsetOf(earlier.socket)) : 0;
      const socket = await devices[device]!.socket(`${url}?from=${from}`);
      sockets.push({ url, from, socket });
      newest.set(`${device >> 1} ${app}`, socket);
    }

    const work = [];
    for (const { device, app, action, awaited } of await fc.sample(steps, { seed, numRuns: STEPS })) {
      const client = devices[device]!;
      const path = `/apps/${apps[app]}/console`;
      const socket = newest.get(`${device >> 1} ${app}`);
      const type = (data: string) => socket?.send({ type: 'input', data });
      const done = {
        start: () => client.post(path, request()).then(() => attach(device, app)),
        attach: () => attach(device, app),
        type: () => type(`line-${serial++};\r`),
        job: () => type('sleep\r'),
        exit: () => type('\x04'),
        drop: () => socket?.ws.terminate(),
        end: () => client.delete(path),
        signOut: () =>
          client
            .delete('/session')
            .then(async () => (devices[device] = await stack.signIn(accounts[device]))),
        herokuDrops: () => oneOffs.running(apps[app]).forEach(({ name }) => oneOffs.dropConnection(name)),
        async badAttach() {
          oneOffs.configure({ rendezvousFault: 'reset' });
          await client.post(path, request());
          await client.get(path);
          oneOffs.configure({ rendezvousFault: null });
        },
        stopFails() {
          sandbox.faults.clear();
          sandbox.faults.add({ ...STOP, kind: 'reset' });
        },
      }[action]();
      work.push(done);
      if (awaited) await done;
    }
    await Promise.all(work);

    // Every job ends and every phone goes away. Only the grace period is left to stop what still runs.
    for (const device of [0, 2]) for (const app of [0, 1]) await attach(device, app);
    for (const socket of newest.values()) {
      await socket
        .until(() => socket.ofType('activity').length + socket.ofType('end').length > 0)
        .catch(() => {});
      socket.send({ type: 'input', data: '\x03' });
      await socket.close();
    }
    await expect.poll(() => oneOffs.running()).toEqual([]);
    expect(oneOffs.list().length).toBeGreaterThan(10);
    expect(oneOffs.list().filter(({ ending }) => ending === 'noClient' || ending === 'timeToLive')).toEqual(
      [],
    );

    const typed = oneOffs.list().flatMap(({ input }) => input.match(/line-\d+;/g) ?? []);
    expect(typed.length).toBeGreaterThan(0);
    expect(new Set(typed).size).toBe(typed.length);
    for (const { from, socket } of sockets.filter(({ socket }) => offsetOf(socket) > 0)) {
      expect(from + outputOf(socket).length).toBe(offsetOf(socket));
    }
  },
);
