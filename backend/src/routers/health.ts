import { z } from 'zod';
import { toIso } from '../core/clock';
import {
  COLLECTOR_STATES,
  DATABASE_STATES,
  HEALTH_STATES,
  serviceHealth,
} from '../services/health/serviceHealth';
import { sourceStatuses } from '../services/health/sourceStates';
import { logStateChanges } from '../services/health/stateLog';
import type { Router } from './support/context';

// Public, so it holds no driver's message and no text from a bank's page.
const healthSchema = z.object({
  status: z.enum(HEALTH_STATES).describe('Only "failing" answers 503.'),
  problems: z.array(z.string()),
  database: z.enum(DATABASE_STATES),
  collector: z.enum(COLLECTOR_STATES),
  lastReadAt: z.iso.datetime().nullable(),
  sources: z.record(z.string(), z.number()).describe('How many in each state.'),
});

export const healthRoutes: Router = async (app, context) => {
  const { board, collector, settings } = context;
  if (settings.ROLE !== 'api') {
    logStateChanges(context);
  }

  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the database, the collector and the sources work',
        response: { 200: healthSchema, 503: healthSchema },
      },
    },
    async (_request, reply) => {
      const health = await serviceHealth(context);
      const sources: Record<string, number> = {};
      const { market } = board.snapshot;
      for (const { state } of sourceStatuses(market, collector.sourceIds)) {
        sources[state] = (sources[state] ?? 0) + 1;
      }
      return reply
        .code(health.status === 'failing' ? 503 : 200)
        .header('cache-control', 'no-store')
        .send({
          status: health.status,
          problems: health.problems,
          database: health.database,
          collector: health.collector,
          lastReadAt: health.readAt === null ? null : toIso(health.readAt),
          sources,
        });
    },
  );
};
