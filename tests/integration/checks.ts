import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AppDetail, Dyno, FormationEntry, Release } from '../../contract/src/index.ts';
import { lastCursor, shown } from '../logs/reader.ts';
import type { FrameClient } from '../support/frameClient.ts';
import { randomWord, type ScratchApp } from './ScratchApp.ts';

/** What the suite will change, which is decided before the user is asked. */
export interface Plan {
  before: AppDetail;
  /** The process type to scale. */
  process: FormationEntry;
  configVar: string;
  allowSshKey: boolean;
}

export type Step = (app: ScratchApp, plan: Plan) => Promise<unknown>;

const isRunning = ({ state }: Dyno): boolean => state === 'up' || state === 'starting';

const dynosOf = async (app: ScratchApp, type: string): Promise<Dyno[]> =>
  (await app.call('listDynos')).filter((dyno) => dyno.type === type);

const hasConfigVar = async (app: ScratchApp, wanted: string): Promise<boolean> =>
  (await app.call('listConfigVars')).some(({ name }) => name === wanted);

async function scale(app: ScratchApp, type: string, quantity: number): Promise<void> {
  await app.call('updateFormation', { body: { updates: [{ type, quantity }] } });
  await app.waitFor(
    `${quantity} ${type} dynos to be up`,
    async () => (await dynosOf(app, type)).filter(({ state }) => state === 'up').length === quantity,
  );
}

async function setMaintenance(app: ScratchApp, maintenance: boolean): Promise<void> {
  await app.call('setMaintenance', { body: { maintenance } });
  assert((await app.call('getApp')).maintenance === maintenance, 'Maintenance mode did not change.');
}

/** Makes a change, and gives the release that it led to, once that release is the current one. */
async function release(app: ScratchApp, change: () => Promise<unknown>): Promise<Release> {
  const [newest] = await app.call('listReleases');
  await change();
  return app.waitFor('a new release to become current', async () => {
    const { currentRelease } = await app.call('getApp');
    return currentRelease && currentRelease.version > newest!.version ? currentRelease : undefined;
  });
}

const setConfigVar = (app: ScratchApp, name: string, value: string | null): Promise<Release> =>
  release(app, () => app.call('updateConfigVars', { body: { updates: [{ name, value }] } }));

async function expectConfigValue(app: ScratchApp, name: string, expected: string): Promise<void> {
  const { value } = await app.call('getConfigValue', { query: { name } });
  assert(value === expected, `${name} does not have the expected value.`);
}

/** Waits on a socket's frames, and fails with the backend's reason if the socket ends first. */
function waitOn(
  app: ScratchApp,
  socket: FrameClient,
  expected: string,
  look: () => unknown,
): Promise<unknown> {
  return app.waitFor(expected, () => {
    const [end] = socket.ofType('end');
    assert(!end, `The socket ended before ${expected}: ${end?.error?.message ?? 'it gave no reason'}`);
    return look();
  });
}

async function checkLogs(app: ScratchApp): Promise<void> {
  const path = `/apps/${app.name}/logs`;
  const word = randomWord();
  const numbersOn = (socket: FrameClient): number[] =>
    shown(socket.frames).flatMap(
      (line) => new RegExp(`${word}-(\\d+)`).exec(line)?.slice(1).map(Number) ?? [],
    );
  const print = (first: number, last: number): Promise<unknown> =>
    app.call('runDetached', { body: { command: `seq -f ${word}-%g ${first} ${last}` } });

  const [first, witness] = [await app.client.socket(path), await app.client.socket(path)];
  for (const socket of [first, witness])
    await waitOn(app, socket, 'the stream to open', () => socket.ofType('ready')[0]);
  await print(1, 20);
  await waitOn(app, first, '20 live lines', () => numbersOn(first).length >= 20);
  await first.close();

  await print(21, 40);
  await waitOn(app, witness, '20 more lines', () => numbersOn(witness).length >= 40);
  const resumed = await app.client.socket(`${path}?after=${encodeURIComponent(lastCursor(first.frames)!)}`);
  await waitOn(app, resumed, 'the stream to open again', () => resumed.ofType('ready')[0]);
  // Heroku keeps no log history for a Fir app, so there the backend must own up to a gap.
  if (!resumed.ofType('ready')[0]!.history)
    return void (await waitOn(app, resumed, 'a gap to be marked', () => resumed.ofType('gap')[0]));

  await waitOn(app, resumed, 'the lines that were missed', () => numbersOn(resumed).length >= 20);
  const numbers = [...numbersOn(first), ...numbersOn(resumed)];
  assert(numbers.length === 40 && new Set(numbers).size === 40, 'The resumed stream lost or repeated lines.');
}

async function checkConsole(app: ScratchApp, { allowSshKey }: Plan): Promise<void> {
  const { id, attachUrl } = await app.call('startConsole', {
    body: { command: 'bash', cols: 80, rows: 24, allowSshKey },
  });
  const read = async () => (await app.call('listAppConsoles')).find((session) => session.id === id)!;
  const socket = await app.client.socket(attachUrl);
  const output = (): string =>
    socket
      .ofType('output')
      .map(({ data }) => data)
      .join('');

  await waitOn(app, socket, 'the prompt', async () => output() !== '' && !(await read()).busy);
  socket.send({ type: 'input', data: 'echo answer-$((6 * 7)); sleep 600\r' });
  await waitOn(app, socket, 'the answer', () => output().includes('answer-42'));
  await app.waitFor('the running command to be noticed', async () => (await read()).busy);

  const { dyno } = await app.call('stopConsole', { params: { consoleId: id } });
  await app.waitFor('the stop to be confirmed', async () => (await read()).ending?.dynoState === 'stopped');
  await app.waitFor(`${dyno} to stop`, async () =>
    (await app.call('listDynos')).every((listed) => listed.name !== dyno || !isRunning(listed)),
  );
}

export const checks: Record<string, Step> = {
  async 'App list and detail'(app, { before, process }) {
    assert(
      (await app.call('listApps')).some(({ id }) => id === before.id),
      'The app is not in the list.',
    );
    const sizes = (await app.call('listSizes')).map(({ name }) => name.toLowerCase());
    assert(sizes.includes(process.size.toLowerCase()), `${process.size} is not among the sizes on offer.`);
    const releases = await app.call('listReleases');
    assert(
      releases.every(({ version }, index) => index === 0 || version < releases[index - 1]!.version),
      'The releases are not listed newest first.',
    );
  },

  async Scale(app, { process: { type, quantity } }) {
    await scale(app, type, quantity - 1);
    await scale(app, type, quantity);
  },

  async Restart(app, { process: { type, quantity } }) {
    const earlier = (await dynosOf(app, type)).map(({ updatedAt }) => updatedAt);
    // Heroku's times are in whole seconds.
    await sleep(1000);
    await app.call('restart');
    await app.waitFor('the dynos to come up again', async () => {
      const dynos = await dynosOf(app, type);
      return (
        dynos.filter(({ state, updatedAt }) => state === 'up' && !earlier.includes(updatedAt)).length >=
        quantity
      );
    });
  },

  async 'Maintenance mode'(app, { before }) {
    await setMaintenance(app, !before.maintenance);
    await setMaintenance(app, before.maintenance);
  },

  async 'Config vars'(app, { configVar }) {
    const value = 'two "quoted"\nlines, é';
    await setConfigVar(app, configVar, value);
    assert(await hasConfigVar(app, configVar), `${configVar} is not in the list.`);
    await expectConfigValue(app, configVar, value);
  },

  // The suite rolls back only to a release of its own, so the app's code never changes.
  async Rollback(app, { configVar }) {
    const { id: releaseId, version } = await setConfigVar(app, configVar, 'earlier');
    await setConfigVar(app, configVar, 'later');
    const changes = await app.call('previewRollback', { params: { version } });
    assert(
      changes.map(({ name }) => name).join() === configVar,
      `The preview should name only ${configVar}.`,
    );
    await release(app, () => app.call('rollback', { body: { releaseId } }));
    await expectConfigValue(app, configVar, 'earlier');
  },

  'Logs, with a resume': checkLogs,
  'A console, with its stop': checkConsole,
};

/** Each of these looks first, so that it also mends a check that failed halfway or whose answer was lost. */
export const restorations: Record<string, Step> = {
  async 'No console is left open'(app) {
    for (const { id } of await app.call('listConsoles'))
      await app.call('stopConsole', { params: { consoleId: id } });
    await app.waitFor('every console to stop', async () =>
      (await app.call('listAppConsoles')).every(({ ending }) => ending?.dynoState === 'stopped'),
    );
  },
  async 'Maintenance mode is as it was'(app, { before }) {
    if ((await app.call('getApp')).maintenance !== before.maintenance)
      await setMaintenance(app, before.maintenance);
  },
  async 'The formation is as it was'(app, { process: { type, quantity } }) {
    const now = (await app.call('getFormation')).find((entry) => entry.type === type);
    if (now?.quantity !== quantity) await scale(app, type, quantity);
  },
  async 'The config var is removed'(app, { configVar }) {
    if (await hasConfigVar(app, configVar)) await setConfigVar(app, configVar, null);
  },
};
