// Writes the Xcode and Gradle projects, app/ios and app/android. Its arguments go to `expo prebuild`.
import { runTool } from './lib/run.ts';
import { buildTerminalPage } from './lib/terminalBuild.ts';

buildTerminalPage();
await runTool('expo', ['prebuild', '--no-install', ...process.argv.slice(2)], { folder: 'app' });
