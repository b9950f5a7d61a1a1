// Writes known prices into pages whose layout, wording and flaws are drawn at random.
import fc from 'fast-check';

/** Dollars per unit, and ways of writing the name. Null codes are not ours. */
const CURRENCIES: [string | null, number, ...string[]][] = [
  ['USD', 1, 'USD', 'US Dollar', 'دولار أمريكي', 'U.S. Doller'],
  ['EUR', 1.09, 'EUR', 'Euro', 'اليورو', 'EUR/EGP'],
  ['GBP', 1.27, 'GBP', 'Pound Sterling', 'جنيه إسترليني', 'GB Pound'],
  ['SAR', 0.2666, 'SAR', 'Saudi Riyal', 'ريال سعودى', 'S. Rial'],
  ['QAR', 0.2746, 'QAR', 'Qatari Riyal', 'ريال قطري', 'QTR'],
  ['AED', 0.2723, 'AED', 'UAE Dirham', 'درهم اماراتى', 'U.A.E. Derham'],
  ['KWD', 3.26, 'KWD', 'Kuwaiti Dinar', 'دينار كويتي', 'Kuwait Dinar (KWD)'],
  ['CAD', 0.73, 'CAD', 'Canadian Dollar', 'دولار كندي', 'Can. Dollar'],
  ['NOK', 0.094, 'NOK', 'Norwegian Krone', 'كرون نرويجي', 'Norway Kroner'],
  ['JPY', 0.0066, 'JPY', 'Japanese Yen', 'ين ياباني', 'Yens'],
  [null, 0.75, 'SGD', 'Singapore Dollar', 'دولار سنغافوري', 'Sing. Dollar'],
  [null, 0.25, 'ILS', 'Polish Zloty', 'زلوتي بولندي', 'Zloty'],
];
const WORDINGS = [
  {
    name: 'Currency',
    buy: 'Buy',
    sell: 'Sell',
    cash: 'Cash',
    transfer: 'Transfer',
  },
  {
    name: 'Code',
    buy: 'Buying Rate',
    sell: 'Selling Rate',
    cash: 'Banknotes',
    transfer: 'Transfers',
  },
  { name: '', buy: 'Bid', sell: 'Ask', cash: 'Notes', transfer: 'T.T.' },
  {
    name: 'Name',
    buy: 'You sell',
    sell: 'You buy',
    cash: 'Cash',
    transfer: 'Non-cash',
  },
  {
    name: 'العملة',
    buy: 'سعر الشراء',
    sell: 'سعر البيع',
    cash: 'بنكنوت',
    transfer: 'تحويلات',
  },
];
const NUMBER_STYLES = [
  (text: string) => text,
  (text: string) => text.replace(/^0\./, '.'),
  (text: string) => text.replace('.', ','),
  (text: string) => `${text} EGP`,
  (text: string) => ` <b>${text}</b>&nbsp;`,
  (text: string) =>
    text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]).replace('.', '٫'),
];

/** The tags round a whole list, a row and a cell. */
const MARKUPS = [
  ['table', 'tr', 'td'],
  ['div', 'div', 'div'],
  ['ul', 'li', 'span'],
  ['div', '', 'p'],
];

export const designs = fc.record({
  dollar: fc.integer({ min: 16, max: 70 }),
  hintError: fc.constantFrom(1, 1.6, 1 / 1.6),
  currencies: fc.shuffledSubarray(CURRENCIES, { minLength: 4 }),
  spelling: fc.nat(3),
  words: fc.constantFrom(...WORDINGS),
  write: fc.constantFrom(...NUMBER_STYLES),
  markup: fc.constantFrom(...MARKUPS),
  shape: fc.constantFrom('columns', 'groups', 'captions', 'labels', 'across'),
  sides: fc.shuffledSubarray(['buy', 'sell'], { minLength: 2 }),
  kinds: fc.shuffledSubarray(['cash', 'transfer'], { minLength: 1 }),
  isYenPer100: fc.boolean(),
  isInPiastres: fc.boolean(),
  isUpperCase: fc.boolean(),
  hasSpans: fc.boolean(),
  gap: fc.constantFrom('', '\r\n  '),
  blank: fc.constantFrom('0', '0.0000', '-', ''),
  noCashAt: fc.nat(12),
});
export type Design = typeof designs extends fc.Arbitrary<infer T> ? T : never;

/** Changes one row's cells, as a careless editor might. */
export const flaws = fc.record({
  row: fc.nat(30),
  cell: fc.nat(10),
  change: fc.constantFrom<((cell: string) => string[])[]>(
    () => [],
    () => [''],
    () => ['Kwanza'],
    cell => [cell, ''],
    cell => [cell, '0.02'],
    cell => [cell.replace(/\d(?!.*\d)/, 'O')],
    cell => [cell.replace('.', '..')],
  ),
});
type Flaw = typeof flaws extends fc.Arbitrary<infer T> ? T : never;

export function writePage(design: Design, flaw?: Flaw) {
  const { currencies, words, sides, kinds, shape, gap } = design;
  const columns = kinds.flatMap(kind => sides.map(side => ({ kind, side })));
  const lacksCash = (at: number) =>
    at === design.noCashAt && kinds.length === 2;

  function ticksOf(at: number, kind: string, side: string): number {
    const [code, worth] = currencies[at];
    const margin =
      (kind === 'cash' ? 0.012 : 0.004) * (side === 'buy' ? -1 : 1);
    return Math.round(
      worth * design.dollar * (1 + margin) * (code === 'JPY' ? 1e6 : 1e4),
    );
  }
  function price(at: number, kind: string, side: string): string {
    const places =
      4 +
      (currencies[at][0] === 'JPY' && !design.isYenPer100 ? 2 : 0) -
      (design.isInPiastres ? 2 : 0);
    return kind === 'cash' && lacksCash(at)
      ? design.blank
      : design.write((ticksOf(at, kind, side) / 10 ** places).toFixed(places));
  }

  const [listTag, rowTag, cellTag] = design.markup;
  const wrap = (tag: string, inner: string, more = '') =>
    tag ? `<${tag}${more}>${inner}</${tag}>${gap}` : inner;
  const list = (rows: string[]) => wrap(listTag, rows.join(''));
  const heading = (cells: string[]) =>
    wrap(rowTag, cells.map(cell => wrap(cellTag, cell)).join(''));
  const rows = (all: string[][]) =>
    all.map((cells, row) =>
      heading(
        flaw && row === flaw.row % all.length
          ? cells.flatMap((cell, at) =>
              at === flaw.cell % cells.length ? flaw.change(cell) : [cell],
            )
          : cells,
      ),
    );
  const names = currencies.map(
    ([, , ...spellings]) => spellings[design.spelling],
  );
  const titleOf = ({ kind, side }: (typeof columns)[0]) =>
    `${words[kind]} ${words[side]}`;
  const body = (shown: typeof columns) =>
    rows(
      names.map((name, at) => [
        name,
        ...shown.map(({ kind, side }) => price(at, kind, side)),
      ]),
    );

  const shapes = {
    columns: () =>
      list([heading([words.name, ...columns.map(titleOf)]), ...body(columns)]),
    groups: () =>
      list([
        wrap(
          rowTag,
          wrap(cellTag, '') +
            kinds
              .map(kind =>
                wrap(cellTag, words[kind], design.hasSpans ? ' colspan=2' : ''),
              )
              .join(''),
        ),
        heading([words.name, ...columns.map(({ side }) => words[side])]),
        ...body(columns),
      ]),
    captions: () =>
      kinds
        .map(
          kind =>
            wrap('h3', words[kind]) +
            list([
              heading([words.name, ...sides.map(side => words[side])]),
              ...body(columns.filter(column => column.kind === kind)),
            ]),
        )
        .join(''),
    labels: () =>
      list(
        rows(
          names.map((name, at) => [
            name,
            ...columns.flatMap(column => [
              titleOf(column),
              price(at, column.kind, column.side),
            ]),
          ]),
        ),
      ),
    across: () =>
      list([
        heading([words.name, ...names]),
        ...rows(
          columns.map(column => [
            titleOf(column),
            ...names.map((_, at) => price(at, column.kind, column.side)),
          ]),
        ),
      ]),
  };
  const html = `<body><h1>Exchange rates</h1>${shapes[shape]()}<p>Call 19666</p></body>`;

  const quotes = currencies.flatMap(([code], at) =>
    code
      ? kinds.map(kind => ({
          code,
          kind,
          buy: ticksOf(at, kind, 'buy'),
          sell: ticksOf(at, kind, 'sell'),
          isShown: kind === 'cash' ? !lacksCash(at) : true,
        }))
      : [],
  );
  const written = quotes
    .filter(quote => quote.isShown)
    .map(({ code, kind, buy, sell }) => ({ code, kind, buy, sell }));
  return {
    page: design.isUpperCase
      ? html.toUpperCase().replaceAll('&NBSP;', '&nbsp;')
      : html,
    /** Every pair on the page. */
    written,
    /** The pairs that should be read. */
    expected: written.filter(
      ({ code, kind }) =>
        kind === 'cash' ||
        !written.some(other => other.code === code && other.kind === 'cash'),
    ),
  };
}
