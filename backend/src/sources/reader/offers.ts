// Pairs a list's figures into one buy and sell for each code and kind.
import {
  SIDES,
  toTicks,
  type PriceCode,
  type PricePair,
  type Side,
  type Ticks,
} from '@rates/contract';
import type { PriceList } from './figures';
import type { Kind } from './language/labels';
import { CERTAINTY } from './language/subject';
import {
  LIKELY_DOLLAR,
  mayAllBePerDollar,
  poundsOf,
  scaleOf,
  type Priced,
  type Scale,
} from './units';

export interface Offer {
  code: PriceCode;
  kind: Kind | undefined;
  /** The prices, or why they cannot be used. */
  outcome: PricePair | string;
  /** `size` is how many codes it has. */
  list: { minor: boolean; size: number };
}

export interface Offers {
  offers: Offer[];
  /** From lists that are not prices in pounds at all. */
  refused: { code: PriceCode; reason: string }[];
}

export function offersOf(
  lists: PriceList[],
  isWanted: (code: string) => boolean,
  usd: number | undefined,
): Offers {
  const result: Offers = { offers: [], refused: [] };
  const wanted = lists.map(list => {
    const figures = list.figures.filter(
      (figure): figure is Priced =>
        figure.kind !== 'other' && isWanted(figure.subject.code),
    );
    return { list, figures, codes: new Set(figures.map(f => f.subject.code)) };
  });

  // Where each currency has a list of its own, the others vouch for the yuan's.
  const hasLoneLists = wanted.some(
    ({ figures, codes }) => codes.size === 1 && !mayAllBePerDollar(figures),
  );

  // The longest list settles the dollar for the others.
  let dollar = usd;
  for (const { list, figures, codes } of wanted.sort(
    (a, b) => b.codes.size - a.codes.size,
  )) {
    const mayBeForeign =
      pricesThePound(list) ||
      (mayAllBePerDollar(figures) && !(hasLoneLists && codes.size === 1));
    const scale = mayBeForeign ? undefined : scaleOf(figures, dollar);
    // One figure is a coincidence, and all blanks are a template to fill in.
    if (
      figures.length < 2 ||
      figures.every(figure => figure.amount.value === 0)
    ) {
      continue;
    }
    if (!scale && figures.some(figure => figure.amount.value > 0)) {
      const against = dollar
        ? ` at about ${dollar.toFixed(2)} to the dollar`
        : '';
      const reason = `the prices do not look like Egyptian pounds${against}`;
      codes.forEach(code => result.refused.push({ code, reason }));
      continue;
    }
    dollar ??= scale?.dollar;
    const standing = { minor: list.minor, size: codes.size };
    for (const code of codes) {
      const own = surelyNamed(
        figures.filter(figure => figure.subject.code === code),
      );
      for (const [kind, group] of byKind(own)) {
        const outcome = pairOf(group, scale);
        result.offers.push({
          code,
          kind,
          outcome,
          list: standing,
        });
      }
    }
  }
  return result;
}

/** Another country's branch lists the pound as a foreign currency. */
function pricesThePound({ figures }: PriceList): boolean {
  return figures.some(
    ({ subject, amount }) =>
      subject.code === 'EGP' &&
      amount.value > 0 &&
      amount.value !== 1 &&
      amount.value < LIKELY_DOLLAR.lowest,
  );
}

/** Beside "US Dollar", a bare "Dollar" is some other country's. */
function surelyNamed(figures: Priced[]): Priced[] {
  const sure = figures.filter(
    ({ subject }) => subject.certainty > CERTAINTY.bare,
  );
  return sure.length > 0 ? sure : figures;
}

/** A lone unlabelled side, such as one "Sell" column, serves every kind. */
function byKind(figures: Priced[]): [Kind | undefined, Priced[]][] {
  const plain = figures.filter(figure => !figure.kind);
  const kinds = new Set(figures.map(figure => figure.kind));
  const isShared =
    kinds.size > 2 &&
    figures.every(figure => (figure.side === plain[0]?.side) === !figure.kind);
  return [...kinds]
    .filter(kind => kind || !isShared)
    .map(kind => [
      kind,
      figures.filter(f => f.kind === kind || (isShared && !f.kind)),
    ]);
}

function pairOf(
  figures: Priced[],
  scale: Scale | undefined,
): PricePair | string {
  const [buy, sell] = SIDES.map(side => priceOf(figures, side, scale)) as [
    Ticks | string,
    Ticks | string,
  ];
  if (typeof buy === 'string') {
    return buy;
  }
  return typeof sell === 'string' ? sell : { buy, sell };
}

function priceOf(
  all: Priced[],
  side: Side,
  scale: Scale | undefined,
): Ticks | string {
  const figures = all.filter(figure => figure.side === side);
  const prices = new Set(
    figures.flatMap(figure => {
      const pounds =
        figure.amount.value === 0 ? 0 : scale && poundsOf(figure, scale);
      return pounds === undefined ? [] : [toTicks(pounds)];
    }),
  );
  const [price] = prices;
  if (figures.length === 0) {
    return `no ${side} price is labelled`;
  }
  if (!price && figures.some(figure => Number.isNaN(figure.amount.value))) {
    return `the ${side} price is not one clear number under its heading`;
  }
  if (price === undefined) {
    return `${side} ${figures[0]?.amount.value} is out of line with the page's other prices`;
  }
  return prices.size > 1
    ? `there are different ${side} prices, and no label tells them apart`
    : price;
}
