import { expect, test } from 'vitest';
import { isInteractiveCommand } from './console.ts';

test.each([
  'rails c',
  'POOL=2 bundle exec rails console -e production',
  'bin/rails console',
  'irb --nomultiline',
  'psql $DATABASE_URL',
  '/bin/bash',
])('%s opens on a prompt', (command) => expect(isInteractiveCommand(command)).toBe(true));

test.each([
  'rake backfill && rails console',
  'cat job | bash',
  'psql --file job.sql',
  'psql $DATABASE_URL -Atc "select 1"',
  'irb job.rb',
  'rake sync console',
])('%s may run a job', (command) => expect(isInteractiveCommand(command)).toBe(false));
