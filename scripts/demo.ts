import { describeAccounts, runDemoStack } from './lib/demoStack.ts';
import { ensureRuby } from './lib/programs.ts';
import { ensureWebBuild, webRoot } from './lib/webBuild.ts';

ensureRuby();
await ensureWebBuild();
const { url, sandbox } = await runDemoStack({ webRoot });

console.log(`
The demo is running at ${url}
It uses a local stand-in for Heroku, with new passwords each run. Its consoles run on this computer.

${describeAccounts(sandbox)}

For an incident to work through, open ${sandbox.apps.crashing}: its last release crashes.
Press Ctrl-C to stop.`);
