import {
  BANK_IDS,
  changedAtOf,
  CURRENCY_CODES,
  GOLD_ID,
  GOLD_ITEMS,
  HISTORY_RANGES,
  MINUTE,
  toPounds,
} from '@rates/contract';
import { z } from 'zod';
import { toIso } from '../core/clock';
import { Refusal } from '../core/errors';
import type { Series } from '../db/historyQueries';
import { chartPoints } from '../services/history/chartPoints';
import type { Router } from './support/context';
import { errorSchema } from './support/errorReplies';
import { oneOf, optional } from './support/params';

const querySchema = z.object({
  bankId: optional(oneOf(BANK_IDS)),
  currency: optional(oneOf(CURRENCY_CODES)),
  item: optional(oneOf(GOLD_ITEMS)),
  range: oneOf(HISTORY_RANGES),
});

const pointSchema = z.object({
  bankId: z.enum(BANK_IDS).optional(),
  currencyCode: z.enum(CURRENCY_CODES).optional(),
  item: z.enum(GOLD_ITEMS).optional(),
  buy: z.number(),
  sell: z.number(),
  at: z.iso.datetime(),
});

function seriesOf({ bankId, currency, item }: z.infer<typeof querySchema>) {
  if (bankId && currency && !item) {
    return { sourceId: bankId, code: currency } satisfies Series;
  }
  if (item && !bankId && !currency) {
    return { sourceId: GOLD_ID, code: item } satisfies Series;
  }
  const message = 'Give bankId and currency, or item alone.';
  throw new Refusal(400, 'invalid_request', message);
}

export const historyRoutes: Router = async (
  app,
  { board, database, readCache },
) => {
  app.get(
    '/history',
    {
      schema: {
        summary: "Up to 300 real points of a bank's currency or a gold item",
        querystring: querySchema,
        response: { 200: z.array(pointSchema), 400: errorSchema },
      },
    },
    ({ query }, reply) => {
      const series = seriesOf(query);
      const { sourceId, code } = series;
      const { bankId, currency: currencyCode, item, range } = query;
      const quote = board.snapshot.market.get(sourceId)?.quotes.get(code);
      return readCache.answer(reply, {
        key: `${sourceId} ${code} ${range} ${quote && changedAtOf(quote)}`,
        isSelfContained: true,
        renewEvery: MINUTE,
        build: async now => {
          const points = await chartPoints(database.db, series, range, now);
          return points.map(({ buy, sell, at }) => ({
            bankId,
            currencyCode,
            item,
            buy: toPounds(buy),
            sell: toPounds(sell),
            at: toIso(at),
          }));
        },
      });
    },
  );
};
