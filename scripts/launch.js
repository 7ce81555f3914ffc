// The entry of every npm script. Plain JavaScript with no packages, so that it runs on an older Node
// and in a fresh clone: it gets Node 24 and the packages, then runs scripts/<task>.ts.
import path from 'node:path';
import { ensureNode, ensurePackages, handOver, offlineEnv, root } from './lib/bootstrap.js';

const [task, ...taskArguments] = process.argv.slice(2);

Object.assign(process.env, offlineEnv);
const node = ensureNode();
ensurePackages();
handOver(node, [path.join(root, `scripts/${task}.ts`), ...taskArguments]);
