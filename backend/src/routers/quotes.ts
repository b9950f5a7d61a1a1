import {
  BANK_IDS,
  changedAtOf,
  CURRENCY_CODES,
  directionOf,
  DIRECTIONS,
  GOLD_ID,
  GOLD_ITEMS,
  GOLD_SOURCE_IDS,
  JUMP_STATES,
  toPounds,
  type Quote,
} from '@rates/contract';
import { z } from 'zod';
import { toIso } from '../core/clock';
import type { Router } from './support/context';
import { errorSchema } from './support/errorReplies';
import { oneOf, optional } from './support/params';

const pricesSchema = z.object({
  buy: z.number().describe('What the bank or dealer pays you, in pounds.'),
  sell: z.number().describe('What you pay, in pounds.'),
  prevBuy: z.number().nullable(),
  prevSell: z.number().nullable(),
  buyDir: z.enum(DIRECTIONS),
  sellDir: z.enum(DIRECTIONS),
  buyChangedAt: z.iso.datetime(),
  sellChangedAt: z.iso.datetime(),
  changedAt: z.iso.datetime(),
  fetchedAt: z.iso.datetime().describe('The last valid read, changed or not.'),
});

const quoteSchema = pricesSchema.extend({
  bankId: z.enum(BANK_IDS),
  currencyCode: z.enum(CURRENCY_CODES),
  kind: z.enum(['cash', 'transfer']),
  jump: z.enum(JUMP_STATES).describe('Whether a jump over 20% is on hold.'),
});

const goldSchema = pricesSchema.extend({
  item: z.enum(GOLD_ITEMS),
  source: z.enum(GOLD_SOURCE_IDS),
  computed: z.boolean().describe('Worked out from the price of a gram.'),
});

function pricesInPounds(quote: Quote): z.infer<typeof pricesSchema> {
  const { buy, sell } = quote;
  return {
    buy: toPounds(buy.price),
    sell: toPounds(sell.price),
    prevBuy: buy.previous && toPounds(buy.previous),
    prevSell: sell.previous && toPounds(sell.previous),
    buyDir: directionOf(buy),
    sellDir: directionOf(sell),
    buyChangedAt: toIso(buy.changedAt),
    sellChangedAt: toIso(sell.changedAt),
    changedAt: toIso(changedAtOf(quote)),
    fetchedAt: toIso(quote.fetchedAt),
  };
}

export const quoteRoutes: Router = async (app, { board, readCache }) => {
  app.get(
    '/quotes',
    {
      schema: {
        summary: "One currency's quotes, or one bank's",
        querystring: z
          .object({
            currency: optional(oneOf(CURRENCY_CODES)),
            bank: optional(oneOf(BANK_IDS)),
          })
          .refine(
            ({ currency, bank }) => currency ?? bank,
            'give currency, bank or both',
          ),
        response: { 200: z.array(quoteSchema), 400: errorSchema },
      },
    },
    ({ query: { currency, bank } }, reply) =>
      readCache.answer(reply, {
        key: `${currency} ${bank}`,
        build: () =>
          (bank ? [bank] : BANK_IDS).flatMap(bankId =>
            (board.snapshot.listings.get(bankId)?.quotes ?? [])
              .filter(quote => !currency || quote.code === currency)
              .map(quote => ({
                bankId,
                currencyCode: quote.code,
                ...pricesInPounds(quote),
                kind: quote.kind,
                jump: quote.jump,
              })),
          ),
      }),
  );

  app.get(
    '/gold',
    {
      schema: {
        summary: 'The five gold items',
        response: { 200: z.array(goldSchema) },
      },
    },
    (_request, reply) =>
      readCache.answer(reply, {
        key: '',
        build: () => {
          const gold = board.snapshot.listings.get(GOLD_ID);
          return (gold?.quotes ?? []).map(quote => ({
            item: quote.code,
            ...pricesInPounds(quote),
            source: gold?.unit.origin,
            computed: quote.kind === 'computed',
          }));
        },
      }),
  );
};
