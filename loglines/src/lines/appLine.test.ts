import { expect, test } from 'vitest';
import { levelOf, readAppLine } from './appLine.ts';

// Model-labelled lines, in the shapes of the libraries that print them.
const lines = {
  error: [
    '{"severity":"ERROR","message":"no"}',
    '2026-03-14 03:07:01.123 E [4:puma] Rails -- Could not charge',
    'source=rack-timeout id=1 timeout=15000ms state=timed_out at=error',
    'time="2026-03-14" level="error" msg=no',
    'ActiveRecord::RecordNotFound (Couldn’t find Order):',
    '[6f1c] Caused by: PG::ConnectionBad (could not connect)',
    'PG::UniqueViolation: duplicate key',
    'Errno::ECONNREFUSED: Connection refused',
    'TypeError: x is not a function',
    'error: relation "users" does not exist',
    'npm error code ELIFECYCLE',
    'PHP Fatal error:  Allowed memory size exhausted',
    'Internal Server Error: /orders/',
    'I, [2026-03-14T03:07:01.137911 #2]  INFO -- : [6f1c] Completed 500 Internal Server Error in 3ms',
    '[6f1c] method=GET path=/orders format=html status=500 duration=12.1',
    '{"method":"GET","path":"/orders","status":503}',
    '203.0.113.7 - - [14/Mar/2026:03:07:01 +0000] "GET / HTTP/1.1" 500 12',
    '[ActiveJob] [MailJob] [6f1c] Error performing MailJob (Job ID: 1) from Sidekiq(default) in 3ms',
    'pid=2 tid=abc class=MailJob jid=1 elapsed=0.1 INFO: fail',
    '2026-03-14T03:07:01.137Z pid=2 tid=abc WARN: NoMethodError: undefined method',
    '! Unable to load application: NameError: uninitialized constant Order',
    '[4] ! Unable to start worker',
    'bundler: failed to load command: puma (/app/bin/puma)',
    'bin/rails aborted!',
    '/bin/bash: line 1: bundle: command not found',
  ],
  warning: ['time=now level=warn msg=slow', 'DEPRECATION WARNING: x is deprecated'],
  trace: ['    at handle (/app/index.js:3:9)', '  File "/app/main.py", line 3, in <module>'],
  info: [
    'INFO -- : Rendered errors/show.html.erb, ERROR count 0',
    '  Parameters: {"q"=>"an ERROR here"}',
    'Sidekiq::Cron: enqueued nightly',
    'Billing::Notifier: sent 3 receipts',
    'method=GET path=/errors format=html status=200 duration=512.1',
    'import finished status=500 rows',
    'Completed 404 Not Found in 3ms',
    'pid=2 tid=abc class=MailJob jid=1 elapsed=0.1 INFO: done',
  ],
};

test.each(Object.entries(lines).flatMap(([level, texts]) => texts.map((text) => [text, level])))(
  '%s is %s',
  (text, level) => expect(levelOf(readAppLine(text))).toBe(level),
);
