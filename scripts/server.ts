import { runBackend } from '../server/src/index.ts';

await runBackend();
