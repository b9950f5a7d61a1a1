import type { Clock } from '../core/clock';
import type { Log } from '../core/log';
import type { Settings } from '../core/settings';
import { Renderer } from './browser/renderer';
import { Downloader } from './downloader';
import { LIMITS, type Limits } from './limits';
import { PageFinder, type PageMemory } from './pageFinder';
import { ReaderPool } from './readerPool';
import { SourceError } from './sourceError';
import { SourcePages, type PageTools } from './sourcePages';
import { enabledSources, type Source } from './sourcesFile';
import { TransferFeed } from './transferPrices';
import type { ReadHints, SourceClient } from './types';

export type { PageMemory };

export interface SourceClientOptions extends Pick<PageTools, 'onPage'> {
  settings: Settings;
  clock: Clock;
  log: Log;
  memory: PageMemory;
  limits?: Limits;
  /** Closed with the client. */
  readers?: ReaderPool | undefined;
}

/** Throws if the operator's settings file is bad. */
export function createSourceClient({
  settings,
  clock,
  log,
  memory,
  limits = LIMITS,
  readers = new ReaderPool(limits, log),
  onPage,
}: SourceClientOptions): SourceClient {
  const sources = enabledSources(settings);
  const downloader = new Downloader(settings, clock, limits);
  const renderer = new Renderer(settings, downloader, limits);
  const tools = { clock, downloader, readers, renderer, onPage };

  function pollerFor(source: Source) {
    const pages = new SourcePages(source, tools);
    const finder = new PageFinder(pages, memory, log);
    const feed = source.transfers
      ? new TransferFeed(source.site.locate(source.transfers), pages, log)
      : null;
    return async (hints: ReadHints) => {
      const { reading } = await finder.find(hints);
      return feed ? feed.complete(reading, hints) : reading;
    };
  }
  const pollers = new Map(
    sources.map(source => [source.id, pollerFor(source)]),
  );

  return {
    ids: [...pollers.keys()],
    async poll(id, hints) {
      const poll = pollers.get(id);
      if (!poll) {
        throw new SourceError('no-page', `SOURCES_FILE turns ${id} off`);
      }
      return poll(hints);
    },
    async close() {
      await Promise.all([
        renderer.close(),
        downloader.close(),
        readers.close(),
      ]);
    },
  };
}
