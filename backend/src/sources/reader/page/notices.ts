// Finds a page's word that all its prices are for transfers, where no heading
// or caption says so.
import { foldText } from '@rates/contract';
import type { PriceList } from '../figures';
import { labelOf } from '../language/labels';
import { titleOf, type Element } from './markup';
import type { Piece } from './pieces';

const MENTIONS_TRANSFERS = /transfer|remittance|non.?cash|تحويل|حوال/i;
const TITLE_PARTS = /[|:–—]| - /;
const CLAUSES = /[.;,،؛|]| but | ولكن /;
const SHOWN = 'above|below|shown|displayed|quoted|listed';
const SHOWN_AR = 'اعلاه|ادناه|التاليه|السابقه|المعلنه|الموضحه|المعروضه';
// "Special rates apply to transfers" is about other rates than the page's.
const NOTICES = [
  `(?:(?:these|following|all|${SHOWN})(?: [a-z]+){0,2} (?:rates|prices)|(?:rates|prices) (?:${SHOWN}))(?: (?:${SHOWN}|here|are|only|valid|applicable|applied|apply))* (?:for|to|on)(?: [a-z]+){0,3} (?:transfers?|remittances?|non.?cash)`,
  `(?:هذه الاسعار|اسعار(?: \\S+){0,2} (?:${SHOWN_AR}))(?: (?:${SHOWN_AR}|هي|فقط|خاصه|ساريه|تسري|تطبق|تنطبق|علي|لعمليات|بعمليات|عمليات))* (?:بال|لل|ال)(?:تحويلات|حوالات)`,
].map(pattern => new RegExp(pattern));
const CASH =
  /(?<!non.?)cash|(?:bank ?)?notes|(?<!غير (?:ال)?)نقد(?! الاجنبي)|بنكنوت|كاش/;

function isNotice(text: string): boolean {
  return foldText(text)
    .split(CLAUSES)
    .some(
      clause =>
        NOTICES.some(notice => notice.test(clause)) && !CASH.test(clause),
    );
}

function isNoticeOfTransfers({ token, text, isLink }: Piece): boolean {
  return (
    token.type === 'label' &&
    !isLink &&
    MENTIONS_TRANSFERS.test(text) &&
    isNotice(text)
  );
}

function isTitleOfTransfers(title: string): boolean {
  const labels = title.split(TITLE_PARTS).map(part => labelOf(foldText(part)));
  const kinds = labels.flatMap(label => label.kinds);
  return (
    !kinds.includes('cash') &&
    !/ (?:and|&) |(?<=صرف|عملات) و/.test(title) &&
    labels.some(
      ({ kinds: [kind], isAboutRates, unknown }) =>
        kind === 'transfer' && isAboutRates && unknown === 0,
    )
  );
}

/** A page that labels any price as cash or transfer is taken at those labels. */
export function withNoticedKind(
  lists: PriceList[],
  pieces: Piece[],
  elements: Element[],
): PriceList[] {
  const isUnlabelled = lists.every(({ figures }) =>
    figures.every(({ kind }) => kind !== 'cash' && kind !== 'transfer'),
  );
  const isForTransfers =
    isUnlabelled &&
    (isTitleOfTransfers(titleOf(elements)) || pieces.some(isNoticeOfTransfers));
  return isForTransfers
    ? lists.map(list => ({
        ...list,
        figures: list.figures.map(figure => ({
          ...figure,
          kind: figure.kind ?? 'transfer',
        })),
      }))
    : lists;
}
