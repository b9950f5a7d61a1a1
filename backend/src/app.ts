// Builds the HTTP server. Listening is left to the caller.
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { SECOND } from '@rates/contract';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Backend } from './backend';
import { Refusal } from './core/errors';
import { adminRoutes } from './routers/admin';
import { catalogueRoutes } from './routers/catalogue';
import { deviceRoutes } from './routers/devices';
import { healthRoutes } from './routers/health';
import { historyRoutes } from './routers/history';
import { liveRoutes } from './routers/live';
import { LARGEST_FRAME } from './routers/liveConnection';
import { logoRoutes } from './routers/logos';
import { metricsRoutes } from './routers/metrics';
import { quoteRoutes } from './routers/quotes';
import type { RouteContext } from './routers/support/context';
import { errorReplier } from './routers/support/errorReplies';
import { ReadCache } from './routers/support/readCache';
import { RequestCounts } from './routers/support/requestCounts';
import { syncRoutes } from './routers/sync';
import { webRoutes } from './routers/web';

const LARGEST_BODY = 16 * 1024;
const MOST_HTTP_CONNECTIONS = 10_000;

const OPERATOR_ROUTERS = [healthRoutes, metricsRoutes, adminRoutes];
const PUBLIC_ROUTERS = [
  catalogueRoutes,
  quoteRoutes,
  historyRoutes,
  syncRoutes,
  liveRoutes,
  deviceRoutes,
  logoRoutes,
  webRoutes,
];

function createHttpServer({ settings }: Backend) {
  const server = createServer({
    headersTimeout: 10 * SECOND,
    requestTimeout: 15 * SECOND,
    connectionsCheckingInterval: SECOND,
    // Outlasts the app's 60 s poll, and nginx's idle connections.
    keepAliveTimeout: 75 * SECOND,
  });
  // Drops a client that has stopped reading; an operator's poll may run long.
  server.timeout = 120 * SECOND;
  server.maxConnections = settings.MAX_SOCKETS + MOST_HTTP_CONNECTIONS;
  return server;
}

function countAndLog(app: FastifyInstance, counts: RequestCounts): void {
  app.addHook('onResponse', (request, { statusCode: status }, done) => {
    const { method } = request;
    const route = request.routeOptions.url ?? 'unknown';
    counts.add(route, status);
    const isRead = method === 'GET' || route.endsWith('/inbox');
    if (status >= 400 || !isRead) {
      request.log.info({ method, route, status }, 'request');
    }
    done();
  });
}

export async function buildApp(backend: Backend): Promise<FastifyInstance> {
  const { settings, board, clock } = backend;
  const requestCounts = new RequestCounts();
  const readCache = new ReadCache(board, clock, requestCounts);
  const replyWithError = errorReplier(backend.probeWrites);
  const app = Fastify({
    loggerInstance: backend.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: LARGEST_BODY,
    frameworkErrors: replyWithError,
    forceCloseConnections: true,
    serverFactory: route =>
      createHttpServer(backend).on('request', (request, response) => {
        if (!readCache.answerFromMemory(request, response)) {
          route(request, response);
        }
      }),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async () => {
    throw new Refusal(404, 'not_found', 'No such route. See /openapi.json.');
  });
  countAndLog(app, requestCounts);

  await app.register(websocket, {
    options: { maxPayload: LARGEST_FRAME },
    // `ws` has already sent the close frame that names the cause.
    errorHandler: (_error, socket) => socket.terminate(),
    preClose: async () =>
      app.websocketServer.clients.forEach(socket => socket.terminate()),
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Bank Currency Rates Tracker', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, (_request, reply) =>
    readCache.answer(reply, {
      key: '',
      isSelfContained: true,
      build: () => app.swagger(),
    }),
  );

  const context: RouteContext = {
    ...backend,
    readCache,
    requestCounts,
    openSockets: () => app.websocketServer.clients.size,
  };
  const isPublic = settings.ROLE !== 'collector';
  for (const router of [
    ...OPERATOR_ROUTERS,
    ...(isPublic ? PUBLIC_ROUTERS : []),
  ]) {
    await app.register(router, context);
  }
  return app;
}
