import { drawQrCode } from '../server/src/qrCode.ts';
import { stopWith } from './lib/bootstrap.js';
import { describeAccounts, runDemoStack } from './lib/demoStack.ts';
import { planDev } from './lib/devPlan.ts';
import { ensureRuby } from './lib/programs.ts';
import { runTool } from './lib/run.ts';
import { buildTerminalPage } from './lib/terminalBuild.ts';

const ports = { backend: process.env.PORT || '8787', expo: process.env.EXPO_PORT || '8081' };
const plan = planDev(process.argv.slice(2), ports);
if (typeof plan === 'string') stopWith(plan);

ensureRuby();
buildTerminalPage();
const { url, sandbox } = await runDemoStack({ env: plan.backendEnv });

const phoneUrl = `exp://${plan.host}:${ports.expo}`;
const forPhones = `${drawQrCode(phoneUrl)}
On a phone: ${phoneUrl}
This is plain HTTP, and the sandbox's consoles run on this computer. Use a network that you trust.`;

console.log(`
The backend is running at ${url}, on a local stand-in for Heroku.

${describeAccounts(sandbox)}

In a browser: http://localhost:${ports.expo}
${plan.backendEnv.PUBLIC_URL ? forPhones : 'For a phone on this network: npm run dev -- --lan'}
`);

await runTool('expo', plan.expoArguments, {
  folder: 'app',
  env: { BACKEND_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: plan.host },
  // The stack cleans up on a signal.
  onExit: (code) => {
    process.exitCode = code;
    process.kill(process.pid, 'SIGTERM');
  },
});
