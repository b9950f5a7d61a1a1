import type { Clock } from '../core/clock';
import type { Log } from '../core/log';
import type { Settings } from '../core/settings';
import { CATALOGUE, SOURCE_IDS } from './catalogue';
import { Downloader } from './downloader';
import { LIMITS } from './limits';
import { ReaderPool } from './readerPool';
import { siteOf } from './site';
import type { SourceClient, SourceId } from './types';

export interface PageMemory {
  recall(id: SourceId): Promise<string | null>;
  remember(id: SourceId, url: string): Promise<void>;
}

export function createSourceClient(options: {
  settings: Settings;
  clock: Clock;
  log: Log;
  memory: PageMemory;
}): SourceClient {
  const { settings, clock, log } = options;
  const downloader = new Downloader(settings, clock, LIMITS);
  const readers = new ReaderPool(LIMITS, log);
  return {
    ids: SOURCE_IDS,
    async poll(id, hints) {
      const entry = CATALOGUE[id];
      const site = siteOf(id, entry, settings.SOURCES_BASE_URL);
      const url = site.locate(entry.rates ?? entry.home);
      const { body, headers } = await downloader.get(url, site.pages);
      const contentType = headers.get('content-type') ?? undefined;
      return readers.read({ body, contentType, sourceId: id, ...hints });
    },
    async close() {
      await Promise.all([downloader.close(), readers.close()]);
    },
  };
}
