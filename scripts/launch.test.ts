import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

// Were an argument ever ignored, the bad port would still stop a backend from starting.
const launch = (...given) =>
  spawnSync(process.execPath, [`${import.meta.dirname}/launch.js`, ...given], {
    encoding: 'utf8',
    env: { PORT: 'none' },
  });

test.each(['start', 'server', 'demo'])('npm run %s answers arguments, and starts nothing', (task) => {
  expect(launch(task, '--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('ALLOWED_ACCOUNTS'),
  });
  expect(launch(task, '--port=3000')).toMatchObject({
    status: 1,
    stderr: `Unknown argument --port. Settings are environment variables: see npm run ${task} -- --help\n`,
  });
});
