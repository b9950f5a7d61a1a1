// Decides which addresses belong to a source, so that nothing leads off it.
import type { SourceEntry } from './catalogue';
import type { SourceId } from './types';

/** Gives the address to call for a link, or null if it must not be called. */
export type Fence = (link: URL) => URL | null;

export interface Site {
  home: URL;
  /** The address to call for one in the catalogue. */
  locate(address: string): URL;
  /** The top of the site that holds a page, where robots.txt lives. */
  rootOf(page: URL): URL;
  /** For anything that may carry prices. */
  pages: Fence;
  /** For scripts, icons and robots.txt, which branches share. */
  assets: Fence;
}

function realSite({ home, section }: SourceEntry): Site {
  const domain = new URL(home).hostname.replace(/^www\./, '');
  const assets: Fence = link => {
    const isOwn =
      /^https?:$/.test(link.protocol) &&
      `.${link.hostname}`.endsWith(`.${domain}`) &&
      !(link.port || link.username || link.password);
    // Anyone on the way could alter a price that came over plain HTTP.
    return isOwn ? new URL(link.href.replace(/^http:/, 'https:')) : null;
  };
  return {
    home: new URL(home),
    locate: address => new URL(address, home),
    rootOf: page => new URL('/', page),
    pages: link =>
      section && !section.test(link.pathname) ? null : assets(link),
    assets,
  };
}

function standInSite(id: SourceId, home: string, baseUrl: string): Site {
  const root = new URL(`${baseUrl.replace(/\/+$/, '')}/sites/${id}`).href;
  const locate = (address: string) => {
    const { pathname, search, hash } = new URL(address, home);
    return new URL(root + pathname + search + hash);
  };
  const fence: Fence = link => (link.href.startsWith(`${root}/`) ? link : null);
  return {
    home: locate(home),
    locate,
    rootOf: () => locate('/'),
    pages: fence,
    assets: fence,
  };
}

export function siteOf(
  id: SourceId,
  entry: SourceEntry,
  baseUrl?: string,
): Site {
  return baseUrl ? standInSite(id, entry.home, baseUrl) : realSite(entry);
}

/** Where a link on the page at `base` leads, if it is sound and allowed. */
export function follow(href: string, base: URL, fence: Fence): URL | null {
  const link = URL.parse(href, base.href);
  return link && fence(link);
}

/** A page's address as if its site were at the top of a host. */
export function pathOf(page: URL, site: Site): string {
  return page.href.slice(site.rootOf(page).href.length - 1);
}

const FRONT_PAGE =
  /^(\/(ar|en)(-\w+)?|\/(egypt|pages|home|index|default)(\.\w+)?)*\/?(\?.*)?$/i;

/** Sites send a dead address to their home page, where a ticker may be read. */
export function wasSentHome(asked: URL, landedAt: URL, site: Site): boolean {
  const isFront = (page: URL) => FRONT_PAGE.test(pathOf(page, site));
  return isFront(landedAt) && !isFront(asked);
}
