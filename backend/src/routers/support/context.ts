import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Backend } from '../../backend';
import type { ReadCache } from './readCache';
import type { RequestCounts } from './requestCounts';

export interface RouteContext extends Backend {
  readCache: ReadCache;
  requestCounts: RequestCounts;
  openSockets(): number;
}

export type Router = FastifyPluginAsyncZod<RouteContext>;
