// Serves each source's site under /sites/<id>/.
import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  isBankId,
  isGoldSourceId,
  type BankId,
  type GoldSourceId,
} from '@rates/contract';
import type { FastifyInstance } from 'fastify';
import type { SourceId } from '../../backend/src/sources/types';
import { BANK_SITES } from './bankSites';
import { marketDollar } from './market/bankRates';
import { GOLD_LAYOUTS } from './pages/goldLayouts';
import { NOT_FOUND, sitePath, type Page } from './pages/page';
import { siteIcon } from './pages/pictures';
import { asksForTransfers } from './pages/recordedLayouts';
import type { Scenario } from './scenario';

const ROBOTS: Page = {
  type: 'text/plain',
  body: 'User-agent: *\nDisallow: /private/\n',
};

function givenPage(base64: string, path: string): Page {
  const body = Buffer.from(base64, 'base64');
  const isJson = /^\s*[[{]/.test(body.toString('utf8', 0, 64));
  // One given page cannot also be the bank's feed of transfer prices.
  return asksForTransfers(path)
    ? NOT_FOUND
    : { type: isJson ? 'application/json' : 'text/html', body };
}

function goldPage(scenario: Scenario, id: GoldSourceId): Page | null {
  const anchor = scenario.gold();
  const dollar = marketDollar(scenario.elapsed);
  return anchor && GOLD_LAYOUTS[id]({ anchor, dollar, now: scenario.now() });
}

function ratesPage(scenario: Scenario, id: BankId, path: string): Page | null {
  const { layout, obstacle } = BANK_SITES[id];
  const visit = { id, path, rows: scenario.rows(id), now: scenario.now() };
  if (visit.rows.length > 0) {
    return layout(visit);
  }
  return obstacle && !scenario.isEmpty ? obstacle(visit) : null;
}

function pageAt(scenario: Scenario, id: SourceId, path: string): Page {
  const given = scenario.state.pages[id];
  const made = () =>
    isBankId(id) ? ratesPage(scenario, id, path) : goldPage(scenario, id);
  const page = given === undefined ? made() : givenPage(given, path);
  if (!page) {
    return NOT_FOUND;
  }
  switch (path) {
    case '/robots.txt':
      return ROBOTS;
    case '/icon.png':
    case '/favicon.ico':
      return (isBankId(id) && siteIcon(id)) || NOT_FOUND;
    default:
      return page;
  }
}

async function answer(
  scenario: Scenario,
  id: string,
  url: string,
): Promise<Page> {
  if (!isBankId(id) && !isGoldSourceId(id)) {
    return NOT_FOUND;
  }
  const { status, delayMs } = scenario.state.faults[id] ?? {};
  if (delayMs) {
    // Unreferenced, so that a stalled page never keeps the process alive.
    await sleep(delayMs, undefined, { ref: false });
  }
  return status
    ? { status, type: 'text/plain', body: `Status ${status}` }
    : pageAt(scenario, id, url.slice(sitePath(id, '').length) || '/');
}

export function addSiteRoutes(app: FastifyInstance, scenario: Scenario): void {
  for (const route of ['', '/*']) {
    app.get<{ Params: { id: string } }>(
      sitePath(':id', route),
      async (request, reply) => {
        const page = await answer(scenario, request.params.id, request.url);
        if (page.status) {
          return reply.code(page.status).type(page.type).send(page.body);
        }
        const etag = `"${createHash('sha1').update(page.body).digest('hex')}"`;
        reply.header('etag', etag).header('cache-control', 'no-cache');
        return request.headers['if-none-match'] === etag
          ? reply.code(304).send()
          : reply.type(page.type).send(page.body);
      },
    );
  }
}
