import { runBackend } from '../server/src/index.ts';
import { ensureWebBuild, webRoot } from './lib/webBuild.ts';

await runBackend({ webRoot: () => ensureWebBuild().then(() => webRoot) });
