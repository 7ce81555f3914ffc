import { randomUUID } from 'node:crypto';
import {
  CONSOLE_SOCKET_PATH,
  ConsoleClientFrame,
  ConsoleQuery,
  routes,
  type ConsoleSession,
} from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { Consoles } from './Consoles.ts';
import { recordStart, runDetached, settleStart } from './starts.ts';

export function registerConsole(backend: Backend): void {
  const consoles = new Consoles(backend);
  backend.onShutdown(() => consoles.shutDown());

  // With Redis, a stored console may be alive on another instance. Only the instance that is sent console calls
  // knows that it is not, so there the store is read only by the calls that look for a console.
  if (!backend.config.redisUrl) backend.sessions.onUse((session) => consoles.restore(session));

  backend.route(routes.getConsole, async ({ session, app }) => {
    await consoles.restore(session);
    return consoles.getOpen(session, app).describe();
  });
  backend.route(routes.listConsoles, async ({ session }) => {
    await consoles.restore(session);
    return consoles.endingWith(session).map((each) => each.describe());
  });
  backend.route(routes.listAppConsoles, async ({ session, app }) => {
    await consoles.restore(session);
    return consoles.onApp(session, app).map((each) => each.describe());
  });

  backend.route(routes.startConsole, ({ session, heroku, app, body }) => {
    const request = { ...body, id: body.id ?? randomUUID() };
    const start = async (): Promise<ConsoleSession> =>
      (await consoles.start(session, heroku, app, request)).describe();
    return recordStart(backend, session, request.id, start);
  });
  backend.route(routes.runDetached, (call) => runDetached(backend, call, call.body));
  backend.route(routes.settleStart, ({ session, params }) => settleStart(session, params.consoleId));

  backend.route(routes.endConsole, ({ session, app }) => consoles.getOpen(session, app).stopFor(session));
  backend.route(routes.stopConsole, async ({ session, params }) => {
    await consoles.restore(session);
    const stopped = consoles.getById(session, params.consoleId);
    await stopped.stopFor(session);
    return stopped.describe();
  });
  backend.route(routes.dismissConsole, ({ session, params }) =>
    consoles.dismiss(session, consoles.getById(session, params.consoleId)),
  );

  backend.socket(CONSOLE_SOCKET_PATH, ConsoleQuery, (socket, { session, query, request }) => {
    const { consoleId } = request.params as { consoleId: string };
    const attachment = consoles.getById(session, consoleId).attach(session, socket, query.from);
    socket.onFrame(ConsoleClientFrame, attachment.receive);
    socket.onClose(attachment.detach);
  });
}
