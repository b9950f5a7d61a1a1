// The operator's corrections to the catalogue, from SOURCES_FILE.
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Settings } from '../core/settings';
import { CATALOGUE, SOURCE_IDS, type SourceEntry } from './catalogue';
import { siteOf, type Site } from './site';
import type { SourceId } from './types';

export interface Source extends SourceEntry {
  id: SourceId;
  site: Site;
}

// An IP address would skip the lookup that keeps private addresses out.
const address = z.url({
  protocol: /^https$/,
  hostname: z.regexes.domain,
  error: 'must be an https:// address with a domain name',
});

const correction = z.strictObject({
  url: address.optional(),
  home: address.optional(),
  enabled: z.boolean().optional(),
});

type Correction = z.infer<typeof correction>;
type Corrections = Partial<Record<SourceId, Correction>>;

function corrected(id: SourceId, { home, url }: Correction = {}): SourceEntry {
  const entry = CATALOGUE[id];
  const staysOnHost = home?.startsWith(new URL('/', entry.home).href);
  return {
    ...entry,
    ...(home && { home, section: staysOnHost ? entry.section : undefined }),
    ...(url && { rates: url, pinned: true }),
  };
}

function staysOnSite(id: SourceId, given: Correction): boolean {
  const entry = corrected(id, given);
  const site = siteOf(id, entry);
  return [entry.home, entry.rates ?? entry.home].every(page =>
    site.pages(site.locate(page)),
  );
}

const fileSchema = z.strictObject(
  Object.fromEntries(
    SOURCE_IDS.map(id => [
      id,
      correction
        .refine(given => staysOnSite(id, given), {
          when: ({ issues }) => issues.length === 0,
          error: `the address is outside the source's own site, ${CATALOGUE[id].home} (set "home" if the site has moved)`,
        })
        .optional(),
    ]),
  ),
);

function readCorrections(path: string): Corrections {
  try {
    // TextDecoder drops the byte-order mark that some editors write.
    const text = new TextDecoder().decode(readFileSync(path));
    return fileSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Bad SOURCES_FILE ${path}:\n${cause}`);
  }
}

/** The sources that are switched on. */
export function enabledSources({
  SOURCES_FILE,
  SOURCES_BASE_URL,
}: Settings): Source[] {
  const corrections = SOURCES_FILE ? readCorrections(SOURCES_FILE) : {};
  return SOURCE_IDS.filter(id => corrections[id]?.enabled !== false).map(id => {
    const entry = corrected(id, corrections[id]);
    return { ...entry, id, site: siteOf(id, entry, SOURCES_BASE_URL) };
  });
}
