import { startSandbox } from '../sandbox/src/index.ts';
import { ensureRuby } from './lib/programs.ts';
import { closeOnSignal } from './lib/signals.ts';

ensureRuby();
const { apiUrl, caFile, accounts, apps, close } = await startSandbox({
  port: Number(process.env.PORT ?? 0),
  liveTraffic: true,
});
closeOnSignal(close);
console.log(JSON.stringify({ apiUrl, caFile, apiKey: accounts.twoFactor.apiKey, app: apps.main }));
