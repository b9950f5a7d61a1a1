// The operator's page, and the actions that its forms and `rates` both call.
import formBody from '@fastify/formbody';
import {
  CURRENCY_CODES,
  GOLD_ITEMS,
  toTicks,
  westernDigits,
} from '@rates/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../core/errors';
import { heldReadings } from '../../services/health/heldReadings';
import { operatorReport } from '../../services/health/operatorReport';
import { SOURCE_IDS } from '../../sources/catalogue';
import type { Router } from '../support/context';
import { oneOf } from '../support/params';
import { operatorGuard } from './guard';
import { adminPage } from './page';

const PAGE_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'";

const pounds = z.preprocess(
  given => (typeof given === 'string' ? Number(westernDigits(given)) : given),
  z.number('expected a price in pounds, such as 48.25').positive(),
);

const acceptBody = z.object({
  sourceId: oneOf(SOURCE_IDS),
  code: oneOf([...CURRENCY_CODES, ...GOLD_ITEMS]),
  buy: pounds,
  sell: pounds,
});

const collectBody = z
  .object({ sourceId: oneOf(SOURCE_IDS).optional() })
  .nullish();

const security = [{ bearer: [] }];

export const adminRoutes: Router = async (app, context) => {
  const { settings, board, ledger, collector } = context;
  if (!settings.ADMIN_TOKEN) {
    return;
  }
  app.addHook('onRequest', operatorGuard(settings.ADMIN_TOKEN));
  await app.register(formBody);
  const canPoll = settings.ROLE !== 'api';

  async function showPage(reply: FastifyReply, refusal?: string) {
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', PAGE_POLICY)
      .send(adminPage(await operatorReport(context), { canPoll, refusal }));
  }

  /** A script gets JSON; a browser goes back to the page, at `anchor`. */
  async function answer(
    reply: FastifyReply,
    anchor: string | undefined,
    action: Promise<void>,
  ) {
    if (!reply.request.headers.accept?.includes('text/html')) {
      await action;
      return { ok: true };
    }
    try {
      await action;
    } catch (error) {
      if (error instanceof Refusal) {
        return showPage(reply.code(error.statusCode), error.message);
      }
      throw error;
    }
    return reply.redirect(anchor ? `/admin#${anchor}` : '/admin', 303);
  }

  async function collect(sourceId?: (typeof SOURCE_IDS)[number]) {
    if (!canPoll) {
      const message = 'An API process polls nothing. Call the collector.';
      throw new Refusal(409, 'not_a_collector', message);
    }
    if (sourceId && !collector.sourceIds.includes(sourceId)) {
      throw new Refusal(409, 'source_off', `${sourceId} is switched off.`);
    }
    await collector.collectNow(sourceId && [sourceId]);
  }

  app.get(
    '/admin',
    { schema: { summary: "The operator's page", security } },
    (_request, reply) => showPage(reply),
  );

  app.get(
    '/admin/held',
    { schema: { summary: 'Held jumps and waiting first quotes', security } },
    async () => heldReadings(board.snapshot.market),
  );

  app.post(
    '/admin/accept',
    {
      schema: {
        summary: 'Publish a held reading, if it still has these prices',
        security,
        body: acceptBody,
      },
    },
    ({ body: { sourceId, code, buy, sell } }, reply) => {
      const seen = { buy: toTicks(buy), sell: toTicks(sell) };
      return answer(reply, undefined, ledger.acceptHold(sourceId, code, seen));
    },
  );

  app.post(
    '/admin/collect',
    {
      schema: {
        summary: 'Poll one source, or all of them, now',
        security,
        body: collectBody,
      },
    },
    ({ body }, reply) => answer(reply, body?.sourceId, collect(body?.sourceId)),
  );
};
