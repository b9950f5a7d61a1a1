import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { Router } from './support/context';

const CONTENT_HASH_IN_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The app's browser build. */
export const webRoutes: Router = async (app, { settings, log }) => {
  if (!existsSync(settings.WEB_DIR)) {
    log.warn({ folder: settings.WEB_DIR }, 'no browser build to serve');
    return;
  }
  await app.register(fastifyStatic, {
    root: settings.WEB_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isFinal = CONTENT_HASH_IN_NAME.test(path);
      response.setHeader(
        'cache-control',
        isFinal ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
};
