// Keeps each bank's logo in the database. Logos seldom change, so it seldom asks.
import { DAY, HOUR, isBankId, type BankId } from '@rates/contract';
import type { Clock } from '../../core/clock';
import type { Log } from '../../core/log';
import type { Settings } from '../../core/settings';
import type { Db } from '../../db/engine';
import { banksWithLogoSince, saveLogo, type Logo } from '../../db/logoQueries';
import { repeat, type Job } from '../../jobs/repeat';
import { Downloader } from '../../sources/downloader';
import { attempt } from '../../sources/failures';
import { LIMITS } from '../../sources/limits';
import type { ReaderPool } from '../../sources/readerPool';
import { Visit } from '../../sources/search/visit';
import { SourceError } from '../../sources/sourceError';
import { enabledSources, type Source } from '../../sources/sourcesFile';
import { fetchSiteIcon } from './siteIcon';

const REFRESH_AFTER = 30 * DAY;
const RETRY_AFTER = DAY;

interface Parts {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  readers: ReaderPool;
}

export class LogoKeeper {
  private readonly banks: (Source & { id: BankId })[];
  private readonly leftAloneUntil = new Map<BankId, number>();

  constructor(private readonly parts: Parts) {
    this.banks = enabledSources(parts.settings).flatMap(({ id, ...source }) =>
      isBankId(id) ? [{ ...source, id }] : [],
    );
  }

  /** Fetches the logos that are due. A failure keeps the old logo. */
  async refresh(signal: AbortSignal): Promise<void> {
    const { settings, clock, db, readers } = this.parts;
    const fresh = await banksWithLogoSince(db, clock.now() - REFRESH_AFTER);
    const due = this.banks.filter(
      ({ id }) =>
        !fresh.includes(id) &&
        (this.leftAloneUntil.get(id) ?? 0) <= clock.now(),
    );
    const downloader = new Downloader(settings, clock, LIMITS);
    const close = () => downloader.close();
    signal.addEventListener('abort', close);
    try {
      for (const { id, site } of due) {
        signal.throwIfAborted();
        const visit = new Visit(site, { downloader, readers });
        await this.keep(id, await attempt(fetchSiteIcon(site, visit)));
      }
    } finally {
      signal.removeEventListener('abort', close);
      await close();
    }
  }

  private async keep(id: BankId, logo: Logo | SourceError): Promise<void> {
    const { clock, log, db } = this.parts;
    if (!(logo instanceof SourceError)) {
      return saveLogo(db, id, logo, clock.now());
    }
    log.debug({ source: id, cause: logo.message }, 'no logo');
    const wait = logo.kind === 'unreachable' ? logo.retryAfterMs : RETRY_AFTER;
    this.leftAloneUntil.set(id, clock.now() + (wait ?? 0));
  }
}

export function startLogoJob(parts: Parts): Job {
  const keeper = new LogoKeeper(parts);
  return repeat('logos', HOUR, parts.log, signal => keeper.refresh(signal));
}
