import { createHash } from 'node:crypto';
import {
  BANK_IDS,
  DAY,
  isBankId,
  MINUTE,
  SECOND,
  type BankId,
} from '@rates/contract';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { Refusal } from '../core/errors';
import { readLogo, type Logo } from '../db/logoQueries';
import type { Router } from './support/context';

const KEPT_IN_MEMORY_FOR = 10 * MINUTE;
const KEPT_BY_CLIENTS_FOR = 7 * DAY;

function etagOf({ bytes }: Logo): string {
  return `"${createHash('sha1').update(bytes).digest('base64url')}"`;
}

export const logoRoutes: Router = async (app, { database }) => {
  const logos = new LRUCache<BankId, Logo & { etag: string }>({
    max: BANK_IDS.length,
    ttl: KEPT_IN_MEMORY_FOR,
    async fetchMethod(id) {
      const logo = await readLogo(database.db, id);
      return logo && { ...logo, etag: etagOf(logo) };
    },
  });

  app.get(
    '/logos/:bankId',
    {
      schema: {
        summary: "A bank's site icon, or 404 until one has been fetched",
        params: z.object({ bankId: z.string() }),
      },
    },
    async ({ params, headers }, reply) => {
      const logo =
        isBankId(params.bankId) && (await logos.fetch(params.bankId));
      if (!logo) {
        throw new Refusal(404, 'not_found', 'No bank has a logo by that id.');
      }
      reply.headers({
        etag: logo.etag,
        'cache-control': `public, max-age=${KEPT_BY_CLIENTS_FOR / SECOND}`,
        // The bytes are a third party's: no browser may take them for a page.
        'x-content-type-options': 'nosniff',
        'content-security-policy': "default-src 'none'; sandbox",
      });
      return headers['if-none-match']?.includes(logo.etag)
        ? reply.code(304).send()
        : reply.type(logo.mediaType).send(logo.bytes);
    },
  );
};
