// What `spawnBackend` runs: the backend as its own process, with a test's tuning, and answering for its usage.
import { readdirSync } from 'node:fs';
import { runBackend } from '../../server/src/index.ts';

const { tuning, webRoot } = JSON.parse(process.argv[2]!);
await runBackend({ tuning, webRoot: webRoot && (() => webRoot) });

process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));
process.on('message', ({ collect }: { collect: boolean }) => {
  // An ordinary collection frees the objects, but keeps the pages that held them.
  if (collect) globalThis.gc!({ type: 'major', execution: 'sync', flavor: 'last-resort' });
  const resources = process.getActiveResourcesInfo();
  const { rss, heapUsed } = process.memoryUsage();
  const { maxRSS, userCPUTime, systemCPUTime } = process.resourceUsage();
  process.send!({
    rssMb: rss / 2 ** 20,
    peakRssMb: maxRSS / 1024,
    heapMb: heapUsed / 2 ** 20,
    cpuMs: (userCPUTime + systemCPUTime) / 1000,
    openFiles: readdirSync('/dev/fd').length,
    timers: resources.filter((name) => name === 'Timeout').length,
  });
});
