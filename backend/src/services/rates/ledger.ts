// The only writer of prices. Each event is judged against what the database
// holds and saved in one transaction, so a crash or a second process changes
// nothing about the outcome.
import { toPounds, type PriceCode, type PricePair } from '@rates/contract';
import type { Clock } from '../../core/clock';
import { Refusal } from '../../core/errors';
import type { Log } from '../../core/log';
import type { Database } from '../../db/engine';
import { addHistory } from '../../db/historyQueries';
import { loadMarket, saveMarket } from '../../db/rateQueries';
import { addRejections } from '../../db/rejectionQueries';
import type { SourceError } from '../../sources/sourceError';
import type { PageReading, SourceId } from '../../sources/types';
import type { Board } from './board';
import { takeFailure, takeHold, takePage } from './events';
import { Revision } from './revision';

const LONGEST_MESSAGE = 500;

// A cause may quote a page, and PostgreSQL's text cannot hold a NUL.
function storable(text: string): string {
  return text.slice(0, LONGEST_MESSAGE).replaceAll('\0', '');
}

function describe(prices: PricePair | null): string {
  return prices ? `${toPounds(prices.buy)} / ${toPounds(prices.sell)}` : '';
}

export class Ledger {
  constructor(
    private readonly database: Database,
    private readonly board: Board,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  recordPage(id: SourceId, page: PageReading): Promise<void> {
    return this.revise(revision => takePage(revision, id, page));
  }

  recordFailure(id: SourceId, { kind, message }: SourceError): Promise<void> {
    const failure = { kind, message: storable(message) };
    return this.revise(revision => takeFailure(revision, id, failure));
  }

  /** Refuses if what is held is no longer the prices that the operator saw. */
  async acceptHold(
    id: SourceId,
    code: PriceCode,
    seen: PricePair,
  ): Promise<void> {
    await this.revise(revision => {
      const hold = revision.market.get(id)?.holds.get(code);
      if (!hold) {
        throw new Refusal(404, 'not_held', `${id} has no ${code} on hold.`);
      }
      if (hold.buy !== seen.buy || hold.sell !== seen.sell) {
        const message = `${id} now shows ${code} at ${describe(hold)}, not ${describe(seen)}.`;
        throw new Refusal(409, 'hold_changed', message);
      }
      takeHold(revision, id, code);
    });
    this.log.info(
      { source: id, code, shown: describe(seen) },
      'held reading accepted by the operator',
    );
  }

  /** Resolves once this process's board shows the result. */
  private async revise(apply: (revision: Revision) => void): Promise<void> {
    const { db, peers } = this.database;
    const rejections = await db.transaction().execute(async transaction => {
      await peers.lockPrices(transaction);
      const before = await loadMarket(transaction);
      const revision = new Revision(before, this.clock.now());
      apply(revision);
      await saveMarket(transaction, before, revision.market);
      await addHistory(transaction, revision.changes);
      await peers.announce(transaction, 'prices');
      return addRejections(
        transaction,
        revision.rejections.map(({ sourceId, code, prices, reason }) => ({
          source_id: sourceId,
          code,
          shown: describe(prices),
          reason: storable(reason),
          at: revision.now,
        })),
      );
    });
    for (const { source_id: source, code, shown, reason } of rejections) {
      this.log.error({ source, code, shown, reason }, 'quote rejected');
    }
    await this.board.refresh();
  }
}
