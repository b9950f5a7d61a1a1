// The routes that tell the stand-in what to show; docs/demo.md lists them.
import {
  BANK_IDS,
  CURRENCY_CODES,
  DAY,
  GOLD_ITEMS,
  GOLD_SOURCE_IDS,
  westernDigits,
} from '@rates/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Scenario, ScenarioState } from './scenario';

const MAX_BODY_BYTES = 64 * 1024 * 1024;
const DONE = { ok: true };

// Zero, a negative price and sell below buy all pass: refusing is the
// collector's job.
const price = z.preprocess(
  value =>
    typeof value === 'string' && value.trim()
      ? Number(westernDigits(value))
      : value,
  z.number(),
);

const quoteBody = z.object({
  bankId: z.enum(BANK_IDS),
  currency: z.string().toUpperCase().pipe(z.enum(CURRENCY_CODES)),
  buy: price,
  sell: price,
});
const goldBody = z.object({
  item: z.enum(GOLD_ITEMS),
  buy: price,
  sell: price,
});
const faultBody = z.strictObject({
  status: z.int().min(200).max(599).optional(),
  delayMs: z.number().min(0).max(DAY).optional(),
});
const clockBody = z.object({
  advanceMs: z
    .number()
    .min(0)
    .max(3650 * DAY),
});
const sourceParams = z.object({
  sourceId: z.enum([...BANK_IDS, ...GOLD_SOURCE_IDS]),
});

function refusal(statusCode: number, message: string): Error {
  return Object.assign(new Error(message), { statusCode });
}

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw refusal(400, z.prettifyError(result.error));
  }
  return result.data;
}

function bytesOf(request: FastifyRequest): Buffer {
  return (request.body as Buffer | undefined) ?? Buffer.alloc(0);
}

function jsonOf(request: FastifyRequest): unknown {
  try {
    return JSON.parse(bytesOf(request).toString());
  } catch (error) {
    throw refusal(400, `The body is not JSON: ${(error as Error).message}`);
  }
}

export function addControlRoutes(
  app: FastifyInstance,
  scenario: Scenario,
  collect: () => Promise<void>,
): void {
  // Bodies arrive as bytes whatever their type, so a bare `curl -d` works.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_BODY_BYTES },
    (_request, body, done) => done(null, body),
  );

  const changing =
    (edit: (state: ScenarioState, request: FastifyRequest) => void) =>
    async (request: FastifyRequest) => {
      scenario.change(state => edit(state, request));
      return DONE;
    };

  app.put(
    '/control/quote',
    changing((state, request) => {
      const { bankId, currency, ...prices } = checked(
        quoteBody,
        jsonOf(request),
      );
      state.quotes[bankId] = { ...state.quotes[bankId], [currency]: prices };
      delete state.pages[bankId];
    }),
  );

  app.put(
    '/control/gold',
    changing((state, request) => {
      state.gold = checked(goldBody, jsonOf(request));
      GOLD_SOURCE_IDS.forEach(id => delete state.pages[id]);
    }),
  );

  app.put(
    '/control/page/:sourceId',
    changing((state, request) => {
      const { sourceId } = checked(sourceParams, request.params);
      state.pages[sourceId] = bytesOf(request).toString('base64');
    }),
  );

  app.put(
    '/control/fault/:sourceId',
    changing((state, request) => {
      const { sourceId } = checked(sourceParams, request.params);
      state.faults[sourceId] = checked(faultBody, jsonOf(request));
    }),
  );

  app.post(
    '/control/clock',
    changing((state, request) => {
      const { advanceMs } = checked(clockBody, jsonOf(request));
      state.clockAheadMs += Math.round(advanceMs);
    }),
  );

  app.post('/control/collect', async () => {
    await collect().catch((error: Error) => {
      throw refusal(503, error.message);
    });
    return DONE;
  });
}
