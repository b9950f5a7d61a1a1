// The bodies of the `/devices` routes.
import {
  BANK_IDS,
  choiceProblems,
  CURRENCY_CODES,
  MAX_ACKS,
  MAX_MOVE_PERCENT,
  parseClockTime,
  QUOTE_KINDS,
  type AlertChoices,
  type ChoiceProblem,
  type NotificationPrefs,
  type RateAlert,
} from '@rates/contract';
import { z } from 'zod';

const PROBLEM_MESSAGES: Record<ChoiceProblem['code'], string> = {
  'unknown-currency': 'expected codes from /currencies',
  'unknown-bank': 'expected ids from /banks',
  'bad-time': 'expected a time of day such as 07:00',
  'missing-time': 'set both ends of the quiet hours, or neither',
  'same-time': 'quiet hours cannot end when they start',
  'out-of-range': `expected a number from 0 to ${MAX_MOVE_PERCENT}`,
};

const LONGEST_LIST = 100;
const word = z.string().trim().max(100);
const typedTime = word.nullable().transform(text => text || null);

export const deviceSchema = z.object({
  id: z.string().regex(/^[!-~]{1,100}$/, 'expected 1 to 100 ASCII characters'),
});

// Strict, so that a misspelt option is refused instead of silently left off.
export const choicesSchema = z
  .strictObject({
    enabled: z.boolean(),
    currencies: z.array(word.toUpperCase()).max(LONGEST_LIST),
    bankIds: z.array(word.toLowerCase()).max(LONGEST_LIST),
    quietStart: typedTime,
    quietEnd: typedTime,
    minMovePercent: z.number().default(0),
    catchUp: z.boolean().default(false),
    updatedAt: z.unknown().optional().describe('Ignored.'),
  })
  .transform((given, context): AlertChoices => {
    for (const { field, code } of choiceProblems(given)) {
      const message = PROBLEM_MESSAGES[code];
      context.addIssue({ code: 'custom', path: [field], message });
    }
    return {
      enabled: given.enabled,
      currencies: CURRENCY_CODES.filter(c => given.currencies.includes(c)),
      bankIds: BANK_IDS.filter(id => given.bankIds.includes(id)),
      quietStart: given.quietStart && parseClockTime(given.quietStart),
      quietEnd: given.quietEnd && parseClockTime(given.quietEnd),
      minMovePercent: given.minMovePercent,
      catchUp: given.catchUp,
    };
  });

export const prefsSchema = z.object({
  enabled: z.boolean(),
  currencies: z.array(z.enum(CURRENCY_CODES)),
  bankIds: z.array(z.enum(BANK_IDS)),
  quietStart: z.string().nullable(),
  quietEnd: z.string().nullable(),
  minMovePercent: z.number(),
  catchUp: z.boolean(),
  updatedAt: z.iso.datetime(),
}) satisfies z.ZodType<NotificationPrefs>;

export const acksSchema = z
  .strictObject({ ack: z.array(word).max(MAX_ACKS).optional() })
  .nullish();

export const alertSchema = z.object({
  id: z.string(),
  reason: z.enum(['change', 'catch-up', 'test']),
  currencyCode: z.enum(CURRENCY_CODES),
  bankId: z.enum(BANK_IDS),
  kind: z.enum(QUOTE_KINDS),
  buy: z.number(),
  sell: z.number(),
  prevBuy: z.number(),
  prevSell: z.number(),
  at: z.iso.datetime(),
  otherBanks: z.number(),
}) satisfies z.ZodType<RateAlert>;
