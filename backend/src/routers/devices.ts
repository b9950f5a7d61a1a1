import rateLimit from '@fastify/rate-limit';
import { DEFAULT_ALERT_CHOICES, MINUTE } from '@rates/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { toIso } from '../core/clock';
import { unauthorized } from '../services/alerts/alertService';
import { installationKey } from '../services/alerts/credentials';
import {
  acksSchema,
  alertSchema,
  choicesSchema,
  deviceSchema,
  prefsSchema,
} from '../services/alerts/schemas';
import type { Router } from './support/context';
import { errorSchema } from './support/errorReplies';

// Loose, because a carrier puts thousands of phones behind one address.
const REGISTRATIONS_PER_MINUTE = 600;
const TESTS_PER_MINUTE = 5;

function keyOf({ headers, params }: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) {
    throw unauthorized();
  }
  return installationKey((params as { id: string }).id, token);
}

/** The parts that every route but registration shares. */
function guarded<Schema extends { response: object }>(schema: Schema) {
  return {
    onRequest: async (request: FastifyRequest) => void keyOf(request),
    schema: {
      ...schema,
      params: deviceSchema,
      security: [{ bearer: [] }],
      response: { ...schema.response, '4xx': errorSchema },
    },
  };
}

export const deviceRoutes: Router = async (app, { alerts }) => {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });
  app.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    if (reply.statusCode === 401) {
      reply.header('www-authenticate', 'Bearer');
    }
  });

  app.post(
    '/devices/:id/register',
    {
      config: { rateLimit: { max: REGISTRATIONS_PER_MINUTE } },
      schema: {
        summary: 'Make a new installation, and get its token',
        params: deviceSchema,
        response: { 200: z.object({ token: z.string() }), '4xx': errorSchema },
      },
    },
    async ({ params }) => ({ token: await alerts.register(params.id) }),
  );

  app.put(
    '/devices/:id/prefs',
    guarded({
      summary: 'Replace the preferences; `enabled: false` removes them',
      body: choicesSchema,
      response: { 200: prefsSchema },
    }),
    async request => {
      const savedAt = await alerts.saveChoices(keyOf(request), request.body);
      return { ...request.body, updatedAt: toIso(savedAt) };
    },
  );

  app.delete(
    '/devices/:id/prefs',
    guarded({ summary: 'Turn alerts off', response: { 204: z.null() } }),
    async (request, reply) => {
      const off = { ...DEFAULT_ALERT_CHOICES, enabled: false };
      await alerts.saveChoices(keyOf(request), off);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/devices/:id/inbox',
    guarded({
      summary: 'Acknowledge alerts, and get those that are due',
      body: acksSchema,
      response: { 200: z.object({ alerts: z.array(alertSchema) }) },
    }),
    async request => ({
      alerts: await alerts.poll(keyOf(request), request.body?.ack ?? []),
    }),
  );

  app.post(
    '/devices/:id/test',
    {
      config: { rateLimit: { max: TESTS_PER_MINUTE, keyGenerator: keyOf } },
      ...guarded({
        summary: 'Send a test alert by socket or inbox',
        response: { 204: z.null() },
      }),
    },
    async (request, reply) => {
      await alerts.askForTest(keyOf(request));
      return reply.code(204).send(null);
    },
  );
};
