import assert from 'node:assert';
import { parseArgs } from 'node:util';
import { AppReference } from '../../contract/src/index.ts';
import { runBackendHere } from '../support/backends.ts';
import { scratchFolder } from '../support/scratch.ts';
import { checks, restorations, type Plan, type Step } from './checks.ts';
import { randomWord, ScratchApp, type Patience } from './ScratchApp.ts';

export interface Target {
  apiUrl: string;
  apiKey: string;
  appName: string;
  allowSshKey: boolean;
}

export interface Terminal {
  print(text: string): void;
  ask(question: string): Promise<string>;
}

export const USAGE = `Usage: HEROKU_API_KEY=… npm run integration -- --api <address> --app <name> [--allow-ssh-key]

Checks the backend against Heroku by changing a scratch app, and then puts the app back.
It says what it will change, and asks, before it changes anything. Nothing has a default.`;

/** Gives nothing unless the address, the app and the key are all stated. The key is no argument, which others could see. */
export function readTarget(args: string[], env: NodeJS.ProcessEnv): Target | undefined {
  const { values } = parseArgs({
    args,
    options: { api: { type: 'string' }, app: { type: 'string' }, 'allow-ssh-key': { type: 'boolean' } },
    strict: false,
  });
  const { api: apiUrl, app, 'allow-ssh-key': allowSshKey, ...unknown } = values;
  const appName = AppReference.safeParse(app).data?.toLowerCase();
  const apiKey = env.HEROKU_API_KEY?.trim();
  if (typeof apiUrl !== 'string' || !apiUrl.trim() || !appName || !apiKey || Object.keys(unknown).length > 0)
    return undefined;
  return { apiUrl, apiKey, appName, allowSshKey: allowSshKey === true };
}

async function makePlan(app: ScratchApp, { allowSshKey }: Target): Promise<Plan> {
  const before = await app.call('getApp');
  const stage = (await app.call('listStages'))[before.id];
  assert(stage !== 'production', `${before.name} is in a pipeline's production stage. Name a scratch app.`);
  const process = before.formation.find(({ quantity }) => quantity > 0);
  assert(process, `${before.name} runs no dyno. Deploy something to it, and scale it to one.`);
  return { before, process, configVar: `INTEGRATION_CHECK_${randomWord()}`, allowSshKey };
}

function describePlan({ before, process: { type, quantity }, configVar, allowSshKey }: Plan): string {
  return `This will change ${before.name}, which will be unavailable at times:
  - Scale ${type} from ${quantity} to ${quantity - 1} and back, and restart every dyno.
  - Turn maintenance mode ${before.maintenance ? 'off and on' : 'on and off'}.
  - Set ${configVar}, roll back one of those changes, and remove it. That adds five releases,
    which stay in the history. Each restarts the dynos and runs any release command.
  - Run three one-off dynos: two that print 20 log lines, and a bash console.${
    allowSshKey ? '\n  - Put a temporary SSH key on the account, if the console needs one.' : ''
  }
The one-off dynos are billed by the second. At the Basic and Standard sizes, expect about a cent.`;
}

function describeRepair({ before: { name, maintenance }, process, configVar }: Plan): string {
  return `Finish putting the app back with the Heroku CLI:
  heroku ps --app ${name}    (stop any run dyno with heroku ps:stop)
  heroku maintenance:${maintenance ? 'on' : 'off'} --app ${name}
  heroku ps:scale ${process.type}=${process.quantity} --app ${name}
  heroku config:unset ${configVar} --app ${name}`;
}

/** Runs a backend of its own against the target, and says whether every check passed and the app was put back. */
export async function runSuite(target: Target, terminal: Terminal, patience: Patience): Promise<boolean> {
  // The report is meant to be shared, and Heroku's messages can name people.
  const print = (text: string): void =>
    terminal.print(text.replaceAll(target.apiKey, '[key]').replace(/\S+@\S+/g, '[email]'));

  async function runSteps(
    steps: Record<string, Step>,
    app: ScratchApp,
    plan: Plan,
    signal?: AbortSignal,
  ): Promise<boolean> {
    let passed = true;
    for (const [name, step] of Object.entries(steps)) {
      if (signal?.aborted) return false;
      const started = performance.now();
      try {
        await step(app, plan);
        print(`ok      ${name} (${((performance.now() - started) / 1000).toFixed(1)} s)`);
      } catch (error) {
        passed = false;
        print(`FAILED  ${name}: ${(error as Error).message}`);
      }
    }
    return passed;
  }

  await using cleanUp = new AsyncDisposableStack();
  try {
    const folder = cleanUp.adopt(scratchFolder(), ({ remove }) => remove());
    const env = { HEROKU_API_URL: target.apiUrl, HEROKU_ID_URL: target.apiUrl, DATA_DIR: folder.path };
    const backend = cleanUp.adopt(await runBackendHere({ env }), ({ close }) => close());
    const client = await backend.client.signIn({ apiKey: target.apiKey });
    print('ok      Sign-in by API key');

    const app = new ScratchApp(client, target.appName, patience);
    const plan = await makePlan(app, target);
    print(`\n${describePlan(plan)}\n`);
    const answer = await terminal.ask(`Type ${plan.before.name} to go on: `);
    assert(answer.trim().toLowerCase() === plan.before.name, 'That is not the name of the app.');

    const passed = await runSteps(checks, app, plan, patience.signal);
    print('\nPutting the app back');
    const uninterrupted = new ScratchApp(client, target.appName, { ...patience, signal: undefined });
    const restored = await runSteps(restorations, uninterrupted, plan);
    if (!restored) print(`\n${describeRepair(plan)}`);
    return passed && restored;
  } catch (error) {
    print(`${(error as Error).message}\nNothing was changed.`);
    return false;
  }
}
