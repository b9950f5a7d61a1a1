// Joins the board's prices to their last few hours of history, so that
// deciding an alert needs no query.
import {
  ALERT_LIFE,
  BANK_IDS,
  changedAtOf,
  CURRENCY_CODES,
  pricesOf,
  type BankId,
  type CurrencyCode,
  type Quote,
} from '@rates/contract';
import pLimit from 'p-limit';
import type { Clock } from '../../core/clock';
import type { Db } from '../../db/engine';
import type { Board } from '../rates/board';
import type { Snapshot } from '../rates/snapshot';
import type { Trail, Trails } from './types';

function historyUpTo(db: Db, bankId: BankId, quote: Quote) {
  return db
    .selectFrom('history')
    .select(['at', 'buy', 'sell', 'prev_buy', 'prev_sell'])
    .where('source_id', '=', bankId)
    .where('code', '=', quote.code)
    .where('at', '<=', changedAtOf(quote));
}

type Past = Pick<Trail, 'changedAt' | 'start' | 'changes'>;

/** What came before `horizon`, of which only the last fresh start matters. */
async function pastBefore(
  db: Db,
  bankId: BankId,
  quote: Quote,
  horizon: number,
): Promise<Past> {
  const row = await historyUpTo(db, bankId, quote)
    .where('prev_buy', 'is', null)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    changedAt: Math.max(horizon - 1, row?.at ?? 0),
    start: row ? { at: row.at, price: { buy: row.buy, sell: row.sell } } : null,
    changes: [],
  };
}

async function trailOf(
  db: Db,
  bankId: BankId,
  quote: Quote,
  known: Trail | undefined,
  horizon: number,
): Promise<Trail> {
  const changedAt = changedAtOf(quote);
  const past =
    known && known.changedAt <= changedAt
      ? known
      : await pastBefore(db, bankId, quote, horizon);
  const rows =
    past.changedAt < changedAt
      ? await historyUpTo(db, bankId, quote)
          .where('at', '>', past.changedAt)
          .orderBy('at')
          .execute()
      : [];
  let { start } = past;
  let changes = past.changes.filter(change => change.at >= horizon);
  for (const { at, buy, sell, prev_buy, prev_sell } of rows) {
    const to = { buy, sell };
    if (prev_buy === null || prev_sell === null) {
      start = { at, price: to };
      changes = [];
    } else {
      changes.push({ at, from: { buy: prev_buy, sell: prev_sell }, to });
    }
  }
  const { kind, fetchedAt } = quote;
  const price = pricesOf(quote);
  return { bankId, kind, price, changedAt, fetchedAt, start, changes };
}

export class TrailCache {
  private trails: Trails = new Map();
  private madeFrom?: Snapshot;
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly db: Db,
    private readonly board: Board,
    private readonly clock: Clock,
    private readonly onMove: (codes: ReadonlySet<CurrencyCode>) => void,
  ) {}

  /** As new as the board when it resolves. Not for use in a transaction. */
  current(): Promise<Trails> {
    return this.oneAtATime(async () => {
      while (this.madeFrom !== this.board.snapshot) {
        await this.follow(this.board.snapshot);
      }
      return this.trails;
    });
  }

  private async follow(snapshot: Snapshot): Promise<void> {
    const horizon = this.clock.now() - ALERT_LIFE;
    const trails = new Map<CurrencyCode, Trail[]>();
    const moved = new Set<CurrencyCode>();
    for (const code of CURRENCY_CODES) {
      const list: Trail[] = [];
      for (const bankId of BANK_IDS) {
        const quotes = snapshot.listings.get(bankId)?.quotes;
        const quote = quotes?.find(candidate => candidate.code === code);
        const known = this.trails.get(code)?.find(t => t.bankId === bankId);
        if (quote) {
          list.push(await trailOf(this.db, bankId, quote, known, horizon));
          if (known?.changedAt !== changedAtOf(quote)) {
            moved.add(code);
          }
        }
      }
      trails.set(code, list);
    }
    this.trails = trails;
    this.madeFrom = snapshot;
    if (moved.size > 0) {
      this.onMove(moved);
    }
  }
}
