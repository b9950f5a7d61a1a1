// Fetches the icon that a bank's own site gives to browsers.
import type { Logo } from '../../db/logoQueries';
import { attempt, isDeadEnd, mostTelling } from '../../sources/failures';
import type { OutlinedPage, Visit } from '../../sources/search/visit';
import { follow, type Site } from '../../sources/site';
import { SourceError } from '../../sources/sourceError';

const MAX_BYTES = 100 * 1024;
// No SVG: it can carry scripts. The app draws these on every platform.
const RASTER = /^image\/(a?png|jpeg|gif|webp|x-icon)$/;
// The app's badge, on the densest screens.
const IDEAL_SIZE = 120;
const DECLARED_ICONS_TRIED = 3;

function iconAddresses(home: OutlinedPage, site: Site): URL[] {
  const misfit = (size: number) => Math.abs(Math.log(size / IDEAL_SIZE));
  const base = URL.parse(home.outline.base, home.url.href) ?? home.url;
  const declared = home.outline.icons
    .toSorted((a, b) => misfit(a.size) - misfit(b.size))
    .flatMap(icon => follow(icon.href, base, site.assets) ?? [])
    .filter(url => !/\.svg$/i.test(url.pathname))
    .slice(0, DECLARED_ICONS_TRIED);
  return [...declared, new URL('favicon.ico', site.rootOf(home.url))];
}

async function downloadIcon(url: URL, site: Site, visit: Visit): Promise<Logo> {
  const { body } = await visit.get(url, site.assets, MAX_BYTES);
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(body).catch(() => undefined);
  if (!type || !RASTER.test(type.mime)) {
    throw new SourceError('unreadable', `${url} is not a raster image`);
  }
  return { mediaType: type.mime, bytes: Buffer.from(body) };
}

/** Rejects with a `SourceError` when the site has no usable icon. */
export async function fetchSiteIcon(site: Site, visit: Visit): Promise<Logo> {
  const failures: SourceError[] = [];
  for (const url of iconAddresses(await visit.openHome(), site)) {
    const icon = await attempt(downloadIcon(url, site, visit));
    if (!(icon instanceof SourceError)) {
      return icon;
    }
    failures.push(icon);
    if (!isDeadEnd(icon)) {
      break;
    }
  }
  throw mostTelling(failures);
}
