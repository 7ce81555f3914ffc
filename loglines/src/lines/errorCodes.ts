export interface CodeHelp {
  title: string;
  meaning: string;
  advice: string;
}

const HEROKU_STATUS = 'Check status.heroku.com, and contact Heroku support if it goes on.';
const LOG_LESS = 'Have the app log less, such as by raising its log level.';
const USUALLY_HARMLESS = 'A few are normal. If there are many, look for slow responses on the same paths.';

// prettier-ignore
const codes: Record<string, [title: string, meaning: string, advice: string]> = {
  H10: ['App crashed', 'The web dyno has crashed, so nothing can answer.', 'Read the app’s last lines before the crash. If it began with a release, roll back.'],
  H11: ['Backlog too deep', 'Requests arrive faster than the dynos finish them, and the queue is full.', 'Add web dynos, then look for what is slow.'],
  H12: ['Request timeout', 'The app took more than 30 seconds to begin its answer.', 'Show this request to see where it stopped. If all paths time out, check the database, then restart or add dynos.'],
  H13: ['Connection closed', 'The app took the request and hung up without answering.', 'Look for a worker that was killed or timed out at the same moment.'],
  H14: ['No web dynos', 'The web process is scaled to zero.', 'Scale web to one or more.'],
  H15: ['Idle connection', 'A response sent nothing for 55 seconds, so the router closed it.', 'Have long responses and sockets send a heartbeat.'],
  H17: ['Malformed response', 'The app’s answer was not valid HTTP.', 'Check the headers that this path sets.'],
  H18: ['Response interrupted', 'The app broke the connection part-way through the exchange.', 'Look for a crash, or an upload that the app refused before reading it.'],
  H19: ['Connection timeout', 'The dyno took more than 5 seconds to accept the connection.', 'The dyno is overloaded or stuck: restart it, or add dynos.'],
  H20: ['Boot timeout', 'No web dyno came up within 75 seconds.', 'Read the boot lines. If it began with a release, roll back.'],
  H21: ['Connection refused', 'The dyno refused the router’s connection.', 'Check that the server is still listening, and restart it if not.'],
  H22: ['Connection limit', 'The app has more client connections than the router allows.', 'Add dynos, and look for clients that hold connections open.'],
  H24: ['Forced close', 'The router was stopped while this request was open.', 'Nothing, if it is rare. Clients should retry.'],
  H25: ['HTTP restriction', 'The response broke one of the router’s limits.', 'Look for an oversized cookie or header.'],
  H26: ['Request error', 'The client’s request was not valid HTTP.', 'The fault is the client’s: find it by the fwd address.'],
  H27: ['Client left', 'The client closed the connection before the answer came.', USUALLY_HARMLESS],
  H28: ['Client idle', 'The client stopped sending part-way through its request.', USUALLY_HARMLESS],
  H31: ['Misdirected request', 'The request reached an endpoint that is not this domain’s.', 'Check that the domain’s DNS points to the target that Heroku gave it.'],
  H32: ['Certificate mismatch', 'The certificate does not match the host that was asked for.', 'Check the app’s domains and certificates.'],
  H33: ['HTTP/2 stream error', 'An HTTP/2 stream broke.', USUALLY_HARMLESS],
  H34: ['Dynos quarantined', 'The router has set every web dyno aside.', 'Check that the dynos accept connections, and restart them if not.'],
  H80: ['Maintenance mode', 'Maintenance mode is on, so visitors get the maintenance page.', 'Switch maintenance off when you are ready.'],
  H81: ['Blank app', 'No code has been deployed to this app.', 'Deploy it.'],
  H82: ['Dyno hours used up', 'The account has used all of this month’s dyno hours.', 'Move the app to Basic dynos or larger.'],
  H83: ['Planned degradation', 'Heroku is doing planned work that affects this app.', HEROKU_STATUS],
  H99: ['Platform error', 'The fault is on Heroku’s side.', HEROKU_STATUS],
  R10: ['Boot timeout', 'The web process did not bind to $PORT within 60 seconds of starting.', 'Read its boot lines for what it waits on. If it began with a release, roll back.'],
  R12: ['Exit timeout', 'The process was still running 30 seconds after SIGTERM, and was killed.', 'Have it finish or hand back its work on SIGTERM.'],
  R13: ['Attach error', 'No client attached to a one-off dyno.', 'Start the command again.'],
  R14: ['Memory quota exceeded', 'The dyno is over its memory quota and is swapping, which slows it.', 'Restart for relief. Then use a larger size, or fewer workers in each dyno.'],
  R15: ['Memory vastly exceeded', 'The dyno went far over its memory quota, and was killed.', 'Use a larger size, and look for the request or job that ran just before.'],
  R16: ['Detached', 'A one-off dyno is still running after its client left.', 'Stop it if it is not wanted: it is billed while it runs.'],
  R17: ['Checksum error', 'The build that the dyno fetched failed its checksum.', 'Deploy again, or roll back.'],
  R99: ['Platform error', 'The fault is on Heroku’s side.', HEROKU_STATUS],
  L10: ['Drain buffer overflow', 'A log drain fell behind, and the lines were lost to it.', 'Check the drain’s service, or have the app log less.'],
  L11: ['Tail buffer overflow', 'This stream fell behind, and Heroku skipped lines.', 'Look for them in a log drain, if the app has one.'],
  L12: ['Local buffer overflow', 'The dyno wrote lines faster than they could be sent, and some were lost.', LOG_LESS],
  L13: ['Local delivery error', 'The dyno could not deliver some lines to Heroku’s log service.', HEROKU_STATUS],
  L14: ['Drain certificate error', 'A log drain’s certificate is not valid, so it gets no lines.', 'Renew the drain’s certificate, or correct its address.'],
  L15: ['History unavailable', 'Heroku cannot give past lines just now. New ones still arrive.', HEROKU_STATUS],
};

export function explainCode(code: string): CodeHelp {
  const [title, meaning, advice] = codes[code] ?? [
    'Heroku error',
    'This app does not know the code.',
    'Look it up under “Heroku Error Codes” in the Dev Center.',
  ];
  return { title, meaning, advice };
}
