// Says why a page gave no reading.
import { SourceError } from '../sourceError';
import type { PageReading } from '../types';
import type { Document } from './documents';
import { titleOf } from './page/markup';

const FIREWALL =
  /request rejected|requested url was rejected|access denied|attention required|just a moment|incapsula incident|you have been blocked|request blocked|checking your browser|verify (?:that )?you are (?:a )?human|403 forbidden/i;
/** A bank's own page, with its menus, is longer than any firewall's. */
const LONGEST_FIREWALL_PAGE = 150;

export function refusalOf(
  { page }: Document,
  skipped: PageReading['skipped'],
): SourceError {
  const [first] = skipped;
  if (first) {
    const codes = skipped
      .filter(each => each.reason === first.reason)
      .map(each => each.code);
    return new SourceError(
      'unreadable',
      `No price is certain. ${codes.join(', ')}: ${first.reason}.`,
    );
  }
  const pieces = page?.sheet.pieces ?? [];
  const texts = new Set([
    titleOf(page?.elements ?? []),
    ...pieces.map(piece => piece.text),
  ]);
  const [notice] = FIREWALL.exec([...texts].join(' ')) ?? [];
  if (notice && texts.size <= LONGEST_FIREWALL_PAGE) {
    return new SourceError('blocked', `A firewall answered "${notice}".`);
  }
  return new SourceError(
    'unreadable',
    'The page has no named prices under buy and sell labels.',
  );
}
