// Prices are whole ten-thousandths of a pound; times are epoch milliseconds.
import type {
  BankId,
  GoldSourceId,
  PriceCode,
  QuoteKind,
} from '@rates/contract';
import type { BookId } from '../services/rates/book';
import type { FailureKind } from '../sources/sourceError';
import type { SourceId } from '../sources/types';
import type { AlertTables } from './alertTables';

export interface SourceRow {
  id: BookId;
  read_at: number | null;
  attempted_at: number | null;
  failure_kind: FailureKind | null;
  failure_message: string | null;
  origin: GoldSourceId | null;
}

interface SeriesRow {
  source_id: BookId;
  code: PriceCode;
  buy: number;
  sell: number;
}

export interface QuoteRow extends SeriesRow {
  kind: QuoteKind;
  prev_buy: number | null;
  prev_sell: number | null;
  buy_changed_at: number;
  sell_changed_at: number;
  /** Null when it is the source's `read_at`, so a quiet poll writes no quote. */
  fetched_at: number | null;
  jump_ratio: number | null;
  jumped_at: number | null;
}

export interface HoldRow extends SeriesRow {
  kind: QuoteKind;
  polls: number;
  witnessed: 0 | 1;
  changed_at: number;
  fetched_at: number;
}

export interface OutlineRow extends SeriesRow {
  at: number;
}

export interface HistoryRow extends OutlineRow {
  kind: QuoteKind;
  /** The prices before, set only when the change counts for alerts. */
  prev_buy: number | null;
  prev_sell: number | null;
}

export interface RejectionRow {
  source_id: SourceId;
  code: PriceCode;
  /** The prices as the page showed them; empty for an unreadable row. */
  shown: string;
  reason: string;
  at: number;
}

export interface Tables extends AlertTables {
  meta: { name: string; value: string };
  sources: SourceRow;
  source_pages: { source_id: SourceId; url: string };
  quotes: QuoteRow;
  holds: HoldRow;
  rejections: RejectionRow;
  history: HistoryRow;
  /** The few points that stand for a dense stretch of `history`. */
  history_outline: OutlineRow;
  logos: {
    bank_id: BankId;
    media_type: string;
    bytes: Buffer;
    fetched_at: number;
  };
}
