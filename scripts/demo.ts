import { describeAccounts, runDemoStack } from './lib/demoStack.ts';
import { ensureRuby } from './lib/programs.ts';
import { ensureWebBuild, webRoot } from './lib/webBuild.ts';

ensureRuby();
await ensureWebBuild();
const { url, sandbox } = await runDemoStack({ webRoot });
const { crashing, timingOut, outOfMemory } = sandbox.apps;

console.log(`
The demo is running at ${url}
It uses a local stand-in for Heroku, with new passwords each run. Its consoles run on this computer.

${describeAccounts(sandbox)}

Three apps have an incident to work through: ${crashing} crashes, ${timingOut} times out,
and ${outOfMemory} runs out of memory.
Press Ctrl-C to stop.`);
