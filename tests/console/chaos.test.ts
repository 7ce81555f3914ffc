import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Client } from '../support/client.ts';
import type { FrameClient } from '../support/frameClient.ts';
import { consolesOn, offsetOf, outputOf, request, setUp, STOP } from './support.ts';

const SEEDS = process.env.SEED ? [Number(process.env.SEED)] : [1, 2, 3];
const STEPS = 300;

const steps = fc.record({
  device: fc.nat(3),
  app: fc.nat(2),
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
    ...(['answerLost', 'settledEarly', 'listedLate', 'stoppedOutside', 'dismiss'] as const),
  ),
  /** Otherwise the next step races it. */
  awaited: fc.boolean(),
});

test.for(SEEDS)(
  'random drops, takeovers and endings leave no dyno or key, repeat nothing, and are all explained (seed %i)',
  async (seed) => {
    const { stack, sandbox, oneOffs } = await setUp({
      env: { CONSOLE_GRACE_SECONDS: '1' },
      tuning: { consoleRetryMs: 1 },
    });
    const { twoFactor, colleague } = sandbox.accounts;
    const accounts = [twoFactor, twoFactor, colleague, colleague];
    const devices: Client[] = await Promise.all(accounts.map((account) => stack.signIn(account)));
    const access = { [twoFactor.email]: 'write', [colleague.email]: 'write' } as const;
    sandbox.updateApp(sandbox.apps.fir, { access });
    const apps = [sandbox.apps.main, sandbox.apps.eco, sandbox.apps.fir];
    // Heroku ends a dyno that nothing attaches to, which a start whose answer was lost may need.
    oneOffs.configure({ attachTimeoutMs: 3000 });
    const raced: { answer: number; outcome: string }[] = [];
    const sockets: { url: string; from: number; socket: FrameClient }[] = [];
    const newest = new Map<string, FrameClient>();
    let serial = 0;
    // Fewer than the backend's tries, so that every stop gets through in the end.
    let stopsLeftToFail = 4;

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
        stopFails: () => sandbox.faults.add({ ...STOP, kind: 'reset', times: stopsLeftToFail-- > 0 ? 1 : 0 }),
        async answerLost() {
          sandbox.faults.add({
            method: 'POST',
            path: `/apps/${apps[app]}/dynos`,
            kind: 'reset',
            afterApplying: true,
          });
          await client.post(path, request());
        },
        async settledEarly() {
          const id = randomUUID();
          const [start, settle] = await Promise.all([
            client.post(path, { ...request(), id }),
            client.post(`${path}/${id}/settle`),
          ]);
          raced.push({ answer: start.status, outcome: settle.body.outcome });
        },
        async listedLate() {
          oneOffs.configure({ notFoundMs: 10 });
          await client.post(path, request());
          oneOffs.configure({ notFoundMs: 0 });
          await client.delete(path);
        },
        stoppedOutside: () => oneOffs.running(apps[app]).forEach(({ name }) => oneOffs.stop(name)),
        async dismiss() {
          const oldest = (await consolesOn(client, path)).at?.(-1);
          if (oldest) await client.delete(oldest.attachUrl);
        },
      }[action]();
      work.push(done);
      if (awaited) await done;
    }
    await Promise.all(work);

    // Every job ends and every phone goes away. Only the grace period is left to stop what still runs.
    for (const device of [0, 2]) for (const app of [0, 1, 2]) await attach(device, app);
    for (const socket of newest.values()) {
      await socket
        .until(() => socket.ofType('activity').length + socket.ofType('end').length > 0)
        .catch(() => {});
      socket.send({ type: 'input', data: '\x03' });
      await socket.close();
    }
    await expect.poll(() => oneOffs.running()).toEqual([]);
    expect(oneOffs.list().length).toBeGreaterThan(10);
    const lostAnswers = sandbox.journal
      .list({ method: 'POST', path: '/apps/*/dynos' })
      .filter(({ status }) => !status);
    expect(oneOffs.list().filter(({ ending }) => ending === 'noClient').length).toBeLessThanOrEqual(
      lostAnswers.length,
    );
    await expect.poll(() => accounts.flatMap(({ email }) => oneOffs.keys.of(email)).length).toBe(0);
    expect(raced).not.toContainEqual({ answer: 200, outcome: 'not_started' });

    const results = async () =>
      (
        await Promise.all(
          [0, 2].flatMap((device) => apps.map((app) => consolesOn(devices[device]!, `/apps/${app}/console`))),
        )
      ).flat();
    await expect.poll(async () => (await results()).filter(({ ending }) => !ending?.final)).toEqual([]);
    const messages = (await results()).map(({ ending }) => ending.message);
    expect(new Set(messages).size).toBeGreaterThan(4);
    expect(messages.join()).not.toMatch(/unexpected fault|The console closed\./);
    expect(stack.backend.output()).not.toContain('unexpected fault');

    const typed = oneOffs.list().flatMap(({ input }) => input.match(/line-\d+;/g) ?? []);
    expect(typed.length).toBeGreaterThan(0);
    expect(new Set(typed).size).toBe(typed.length);
    for (const { from, socket } of sockets.filter(({ socket }) => offsetOf(socket) > 0)) {
      expect(from + outputOf(socket).length).toBe(offsetOf(socket));
    }
  },
);
