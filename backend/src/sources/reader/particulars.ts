// The little that is known of a source and cannot be read from its page.
import type { Side } from '@rates/contract';
import type { SourceId } from '../types';
import type { PriceList } from './figures';
import { priceAmong } from './language/numbers';
import { childElements, type Element } from './page/markup';
import type { Piece } from './page/pieces';
import type { DateHabits } from './pageDate';

interface Particulars extends DateHabits {
  fieldSides?: Record<string, Side>;
  /** Rows that carry this test id have their prices in these cells. */
  rows?: { testId: string } & Record<Side, number>;
}

export const PARTICULARS: Partial<Record<SourceId, Particulars>> = {
  cbe: { isDayFirst: true },
  'banque-misr': { isDayFirst: true, isTimeUnlabelled: true },
  aib: { fieldSides: { value: 'buy', value2: 'sell' } },
  isagha: { rows: { testId: 'prices-row', sell: 1, buy: 3 } },
};

/** Reads rows by the place of their cells, for a page that has no headings. */
export function listOfRows(
  elements: Element[],
  pieces: Piece[],
  rows: NonNullable<Particulars['rows']>,
): PriceList {
  const figures = elements
    .filter(({ attributes }) => attributes['data-testid'] === rows.testId)
    .flatMap(row => {
      const cells = childElements(row).map(({ start, end }) =>
        pieces.slice(start, end).map(piece => piece.token),
      );
      const [subject] = (cells[0] ?? []).flatMap(token =>
        token.type === 'label' ? (token.label.subject ?? []) : [],
      );
      return (['buy', 'sell'] as const).flatMap(side => {
        const amount = priceAmong(
          (cells[rows[side]] ?? []).flatMap(token =>
            token.type === 'number' ? [token.amount] : [],
          ),
        );
        return subject ? [{ subject, side, kind: undefined, amount }] : [];
      });
    });
  return { figures, minor: false };
}
