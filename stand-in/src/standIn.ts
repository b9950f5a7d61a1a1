import Fastify, { type FastifyError } from 'fastify';
import { addControlRoutes } from './controlRoutes';
import { Scenario, type ScenarioOptions } from './scenario';
import { addSiteRoutes } from './siteRoutes';

export interface StandInOptions extends ScenarioOptions {
  /** Any free port by default. */
  port?: number;
  /** What `POST /control/collect` does. */
  collect?: () => Promise<void>;
}

interface StandIn {
  /** The value for `SOURCES_BASE_URL`. */
  url: string;
  /** Also the clock that `POST /control/clock` moves. */
  scenario: Scenario;
  stop(): Promise<void>;
}

async function noCollector(): Promise<void> {
  throw new Error('This stand-in was started without a collector to call.');
}

/** Listens on loopback only, since anyone who reaches it can set prices. */
export async function startStandIn(
  options: StandInOptions = {},
): Promise<StandIn> {
  const scenario = new Scenario(options);
  const app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler<FastifyError>(({ statusCode = 500, message }, _, reply) =>
    reply.code(statusCode).send({
      error: { code: statusCode < 500 ? 'bad_request' : 'failed', message },
    }),
  );
  addSiteRoutes(app, scenario);
  addControlRoutes(app, scenario, options.collect ?? noCollector);
  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });
  return { url, scenario, stop: () => app.close() };
}
