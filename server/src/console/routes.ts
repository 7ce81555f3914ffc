import { CONSOLE_SOCKET_PATH, ConsoleClientFrame, ConsoleQuery, routes } from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { Consoles } from './Consoles.ts';

export function registerConsole(backend: Backend): void {
  const consoles = new Consoles(backend);
  backend.onShutdown(() => consoles.shutDown());

  backend.route(routes.startConsole, async ({ session, heroku, app, body }) =>
    (await consoles.start(session, heroku, app, body)).describe(),
  );
  backend.route(routes.getConsole, ({ session, app }) => consoles.getOpen(session, app).describe());
  backend.route(routes.endConsole, ({ session, app }) => consoles.getOpen(session, app).endFor(session));
  backend.route(routes.listConsoles, ({ session }) =>
    consoles.endingWith(session).map((each) => each.describe()),
  );

  backend.socket(CONSOLE_SOCKET_PATH, ConsoleQuery, (socket, { session, query, request }) => {
    const { consoleId } = request.params as { consoleId: string };
    const attachment = consoles.getById(session, consoleId).attach(session, socket, query.from);
    socket.onFrame(ConsoleClientFrame, attachment.receive);
    socket.onClose(attachment.detach);
  });
}
