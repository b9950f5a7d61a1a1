import {
  BANK_IDS,
  BANKS,
  CURRENCIES,
  CURRENCY_CODES,
  logoPath,
} from '@rates/contract';
import { z } from 'zod';
import type { Router } from './support/context';

const currencySchema = z.object({
  code: z.enum(CURRENCY_CODES),
  nameAr: z.string(),
  unit: z.int(),
  sortOrder: z.int(),
});

const bankSchema = z.object({
  id: z.enum(BANK_IDS),
  initials: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  logoUrl: z.string(),
  isCentral: z.boolean(),
  active: z.boolean().describe('False when the operator has turned it off.'),
});

export const catalogueRoutes: Router = async (
  app,
  { readCache, collector },
) => {
  const banks: z.infer<typeof bankSchema>[] = BANKS.map(bank => ({
    ...bank,
    logoUrl: logoPath(bank.id),
    active: collector.sourceIds.includes(bank.id),
  }));
  const lists = [
    ['/currencies', 'The currencies', currencySchema, CURRENCIES],
    ['/banks', 'The banks', bankSchema, banks],
  ] as const;

  for (const [url, summary, schema, list] of lists) {
    app.get(
      url,
      { schema: { summary, response: { 200: z.array(schema) } } },
      (_request, reply) =>
        readCache.answer(reply, {
          key: '',
          isSelfContained: true,
          build: () => list,
        }),
    );
  }
};
