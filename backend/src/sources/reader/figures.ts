// What every way of reading a page comes down to: lists of labelled numbers.
import type { Side } from '@rates/contract';
import type { Kind } from './language/labels';
import type { Amount } from './language/numbers';
import type { Subject } from './language/subject';

export interface Figure {
  subject: Subject;
  side: Side;
  kind: Kind | undefined;
  amount: Amount;
}

/** One table, ticker or feed, whose figures share a unit. */
export interface PriceList {
  figures: Figure[];
  /** Not what a visitor sees first: hidden, in the page's margins, or data. */
  minor: boolean;
}
