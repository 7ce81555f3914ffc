import type { FastifyInstance } from 'fastify';
import { callerOf } from '../auth/gate.ts';
import { invalidParams } from '../http/errors.ts';
import type { Apps } from '../platform/apps.ts';
import { findDyno } from '../platform/routes.ts';
import type { Runtime } from '../platform/runtime.ts';
import { dynoView } from '../platform/views.ts';
import { MAX_TIME_TO_LIVE, type OneOffs } from './oneOffs.ts';

interface CreateRequest {
  command?: unknown;
  attach?: boolean;
  /** The CLI sends COLUMNS and LINES as numbers. */
  env?: Record<string, string | number>;
  size?: string;
  time_to_live?: number;
}

export function oneOffRoutes(api: FastifyInstance, apps: Apps, runtime: Runtime, oneOffs: OneOffs): void {
  oneOffs.keys.registerRoutes(api);

  api.post<{ Body: CreateRequest }>('/apps/:app/dynos', (request, reply) => {
    const app = apps.of(request);
    const { command, attach, env, size, time_to_live: timeToLive = MAX_TIME_TO_LIVE } = request.body;
    if (typeof command !== 'string' || !command) throw invalidParams('Missing required parameter: command.');
    if (!Number.isInteger(timeToLive) || timeToLive < 1 || timeToLive > MAX_TIME_TO_LIVE) {
      throw invalidParams(`time_to_live must be a whole number of seconds, at most ${MAX_TIME_TO_LIVE}.`);
    }
    const dyno = oneOffs.create(app, {
      command,
      attach,
      size,
      timeToLive,
      env: Object.fromEntries(Object.entries(env ?? {}).map(([name, value]) => [name, String(value)])),
      userEmail: callerOf(request).email,
    });
    return reply.code(201).send(dynoView(app, dyno));
  });

  api.post<{ Params: { dyno: string } }>('/apps/:app/dynos/:dyno/actions/stop', (request, reply) => {
    const app = apps.of(request);
    const dyno = findDyno(app, request.params.dyno);
    // Heroku starts a dyno of the formation again at once.
    if (dyno.type === 'run') oneOffs.stop(dyno.name);
    else runtime.restart(app, [dyno]);
    return reply.code(202).send({});
  });
}
