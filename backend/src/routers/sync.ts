import { HASH_SEPARATOR, SECOND } from '@rates/contract';
import { z } from 'zod';
import { listingsNotIn, syncReply } from '../services/rates/syncMessages';
import type { Router } from './support/context';
import { errorSchema } from './support/errorReplies';

const replySchema = z.object({
  now: z.int().describe("The server's time, in seconds since the epoch."),
  digest: z.string(),
  readAges: z.record(z.string(), z.int()),
  units: z.array(
    z.object({
      id: z.string(),
      hash: z.string(),
      quotes: z.array(z.array(z.union([z.string(), z.int()]))),
      origin: z.string().optional(),
    }),
  ),
  demo: z.literal(true).optional(),
});

export const syncRoutes: Router = async (
  app,
  { board, readCache, settings },
) => {
  const demo = settings.SOURCES_BASE_URL ? { demo: true } : {};
  app.get(
    '/sync',
    {
      schema: {
        summary: 'The prices that the caller does not hold, in compact form',
        querystring: z.object({
          have: z
            .string()
            .max(1000)
            .default('')
            .describe(
              'The hashes of the units held, joined by dots, or their digest.',
            ),
          seen: z
            .string()
            .max(100)
            .optional()
            .describe("Ignored; it keeps a proxy's cache from answering."),
        }),
        response: { 200: replySchema, 400: errorSchema },
      },
    },
    ({ query }, reply) => {
      const { snapshot } = board;
      const missing = listingsNotIn(snapshot, query.have.split(HASH_SEPARATOR));
      return readCache.answer(reply, {
        key: missing.map(({ unit }) => unit.id).join(),
        renewEvery: SECOND,
        build: now => ({ ...syncReply(snapshot, missing, now), ...demo }),
      });
    },
  );
};
