// Reads what no table settled as a person reads a ticker, a card or a grid of
// divs: each run of values by the labels that came before it.
import { kindOf } from '../language/labels';
import { checkLimit } from '../limits';
import { rowRound, withoutStrays } from './columns';
import type { Entry } from './entries';
import { headerOf, type Heading } from './headings';
import { closest, holds, type Element } from './markup';
import { readRun, type Progress } from './runFigures';
import { runsOf } from './runs';
import type { Sheet } from './sheet';

export function readSequence(sheet: Sheet): void {
  let columns: Heading[] = [];
  let scope: Element | undefined;
  let progress: Progress | undefined;
  for (const { entry, headings, values, isAfterGap } of runsOf(sheet.pieces)) {
    const header = headerOf(headings);
    const at = values[0]?.at ?? 0;
    if (header.columns) {
      columns = header.columns;
      // Headings hold in the element that has both them and their first row.
      scope = closest(sheet.pieces[columns[0]?.at ?? 0]?.box, box =>
        holds(box, at),
      );
    } else if (isAfterGap || (scope && !holds(scope, at))) {
      columns = [];
    }
    header.spent.forEach(({ at }) => sheet.headings.add(at));
    // A last column of "History" or "Transfer" buttons is no caption.
    const line = rowRound(sheet.pieces, header.spent);
    if (line && !holds(line, at)) {
      headings
        .filter(({ at }) => holds(line, at) && at > (header.spent[0]?.at ?? 0))
        .forEach(({ at }) => sheet.headings.add(at));
    }
    if (!entry || values.some(({ at }) => sheet.settled.has(at))) {
      continue;
    }
    if (progress?.entry !== entry) {
      progress = { entry, seen: [] };
      // A card's last words, such as a button's, are no caption for the next.
      if (entry.isBoxed) {
        for (let own = Math.max(entry.start, at + 1); own < entry.end; own++) {
          sheet.headings.add(own);
        }
      }
    }
    // A kind before the entry is left to be a caption for all that follow.
    const lead = header.lead.filter(
      heading => heading.at >= entry.start - (heading.side ? 1 : 0),
    );
    if (entry.isBoxed || values.some(({ type }) => type !== 'aside')) {
      lead.forEach(heading => sheet.headings.add(heading.at));
    }
    if (lead.at(-1)?.role || (entry.isBoxed && hasKindsLast(sheet, entry))) {
      continue;
    }
    const priced = withoutStrays(sheet.pieces, columns, values);
    for (const found of readRun(sheet, progress, lead, columns, priced)) {
      const { subject = entry.subjects[0], side, amount, at } = found;
      const kind = found.kind ?? sheet.columnKinds.get(at) ?? progress.kind;
      if (subject && side) {
        checkLimit.figures(
          sheet.figures.push({ subject, side, kind, amount, at }),
        );
      }
    }
  }
}

/** In "Buy 48.1 (transfer), Buy 48 (cash)" each kind would go to the wrong price. */
function hasKindsLast({ pieces }: Sheet, { start, end }: Entry): boolean {
  const pattern = pieces.slice(start, end).map(({ token, isLink }) => {
    if (token.type !== 'label') {
      return token.type === 'aside' ? '' : 'v';
    }
    return !isLink && token.label.sides.length === 0 && kindOf(token.label)
      ? 'k'
      : '';
  });
  return /^v+k.*v+k$/.test(pattern.join(''));
}
