import {
  GOLD_ITEMS,
  isCurrencyCode,
  isGoldSourceId,
  toPounds,
} from '@rates/contract';
import { decodeBuffer } from 'encoding-sniffer';
import { Sniffer } from 'encoding-sniffer/sniffer';
import { SourceError } from '../sourceError';
import type { PageReading, ReadHints, SourceId } from '../types';
import { chooseReadings } from './choose';
import { readDocument } from './documents';
import { keepCompiled } from './keepCompiled';
import { checkLimit } from './limits';
import { offersOf } from './offers';
import { dateOfPrices } from './pageDate';
import { listOfRows, PARTICULARS } from './particulars';
import { settleReferences } from './references';
import { refusalOf } from './refusal';

export interface ReadOptions extends ReadHints {
  sourceId?: SourceId | undefined;
  contentType?: string | undefined;
}

/** Throws a `SourceError` where the page gives no reading at all. */
export function readPage(
  body: Uint8Array,
  { sourceId, usd, contentType, now = Date.now() }: ReadOptions,
): PageReading {
  const particulars = (sourceId && PARTICULARS[sourceId]) ?? {};
  const document = readDocument(
    textOf(body, contentType),
    particulars.fieldSides,
  );
  const { page } = document;
  const known =
    page &&
    particulars.rows &&
    listOfRows(page.elements, page.sheet.pieces, particulars.rows);

  const isGold = sourceId !== undefined && isGoldSourceId(sourceId);
  const { readings, skipped } = chooseReadings(
    offersOf(
      known?.figures.length
        ? [known]
        : settleReferences(document.lists, sourceId === 'cbe'),
      isGold ? code => GOLD_ITEMS.some(item => item === code) : isCurrencyCode,
      usd ? toPounds(usd) : undefined,
    ),
  );
  if (readings.length === 0) {
    throw refusalOf(document, skipped);
  }
  return {
    readings,
    // An ounce in dollars is no fault: the collector works one out in pounds.
    skipped: skipped.filter(({ code }) => code !== 'ounce'),
    datedAt: page ? dateOfPrices(page.sheet, particulars, now) : null,
  };
}

keepCompiled(new Sniffer());

function textOf(body: Uint8Array, contentType = ''): string {
  checkLimit.size(body.length);
  const text = decodeBuffer(Buffer.from(body), {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    maxBytes: 8192,
  });
  if (text.trim() === '') {
    throw new SourceError('unreadable', 'The page is empty.');
  }
  if (text.startsWith('%PDF') || text.slice(0, 64).includes('\0')) {
    throw new SourceError(
      'unreadable',
      'The page is a picture or a file, not text.',
    );
  }
  return text;
}
