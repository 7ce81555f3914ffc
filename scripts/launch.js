// Every npm script starts here. It is plain JavaScript with no packages, so that it runs on an older Node
// and in a fresh clone: it gets Node 24 and the packages, then runs scripts/<task>.ts.
import path from 'node:path';
import { ensureNode, ensurePackages, handOver, offlineEnv, root } from './lib/bootstrap.js';
import { answerArguments } from './lib/usage.js';

const backendTasks = new Map([
  ['start', 'Runs the backend on your real Heroku account and serves the web app'],
  ['server', 'Runs the backend alone on your real Heroku account'],
  [
    'demo',
    'Runs the backend and the web app on a local stand-in for Heroku, with its own accounts and store',
  ],
]);

const [task = '', ...taskArguments] = process.argv.slice(2);
const purpose = backendTasks.get(task);
if (purpose) answerArguments(taskArguments, `npm run ${task} --`, purpose);

Object.assign(process.env, offlineEnv);
const node = ensureNode();
ensurePackages();
handOver(node, [path.join(root, `scripts/${task}.ts`), ...taskArguments]);
