import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export interface Scratch {
  path: string;
  remove(): void;
}

export function scratchFolder(): Scratch {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'heroku-management-test-'));
  return { path: folder, remove: () => rmSync(folder, { recursive: true, force: true }) };
}
