import { ensureChromium, ensureRuby } from './lib/programs.ts';
import { runTool } from './lib/run.ts';
import { ensureWebBuild } from './lib/webBuild.ts';

ensureRuby();
await ensureChromium();
await ensureWebBuild();
await runTool(process.execPath, ['e2e/screenshots.ts']);
