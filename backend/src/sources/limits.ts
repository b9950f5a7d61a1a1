// What one source may cost. docs/sources.md repeats these for the operator.
import { SECOND } from '@rates/contract';

export const LIMITS = {
  /** One download, from the first connection to the last byte. */
  downloadMs: 20 * SECOND,
  /** After decompression. The largest known page has 300 KB. */
  pageBytes: 5 * 1024 * 1024,
  /** A sound page takes well under a second. */
  readMs: 10 * SECOND,
  /** From starting Chromium to a settled page, without the wait for a turn. */
  renderMs: 30 * SECOND,
  /** How long a drawn page with no rates may sit still before it is given up. */
  renderQuietMs: 3 * SECOND,
};

export type Limits = typeof LIMITS;
