import { expect, it } from 'vitest';
import { CASH_TABLE, divs, prices, read, row, table } from './support';

const ITEMS = [
  ['عيار 24', '5,600', '5,560'],
  ['عيار 21', '4,900', '4,865'],
  ['عيار 18', '4,200', '4,170'],
  ['عيار 14', '3,267', '3,243'],
  ['الجنيه الذهب', '39,200', '38,920'],
  ['نصف جنيه ذهب', '19,600', '19,460'],
];
const GOLD = {
  k24: '5560/5600',
  k21: '4865/4900',
  k18: '4170/4200',
  pound: '38920/39200',
};
const HEADER = row('العيار', 'سعر البيع', 'سعر الشراء');
const ROWS = ITEMS.map(([name, sell, buy]) =>
  row(name, `${sell} جنيه`, `${buy} جنيه`),
);
const second = { sourceId: 'gold-price-today' } as const;

it('reads a table by its labels, with an ounce in pounds', () => {
  const page = table(
    HEADER,
    ...ROWS,
    row('الأونصة بالجنيه', '174,180', '172,935'),
    row('أونصة الفضة', '2,100', '2,050'),
  );
  expect(prices(page + CASH_TABLE, second)).toEqual({
    ...GOLD,
    ounce: '172935/174180',
  });
});

it('leaves out an ounce in dollars, and reports no fault', () => {
  const page = table(HEADER, ...ROWS, row('الأونصة', '3,628 $', '3,627 $'));
  expect(prices(page, second)).toEqual(GOLD);
  expect(read(page, second).skipped).toEqual([]);
});

it('reads cards in English', () => {
  const names = ['24K Gold', '21 Karat', 'Carat 18', 'Gold 14k', 'Gold Pound'];
  const page = names.map((name, at) =>
    divs(name, `Sell: ${ITEMS[at][1]} EGP`, `Buy: ${ITEMS[at][2]} EGP`),
  );
  expect(prices(page.join(''), { ...second, usd: undefined })).toEqual(GOLD);
});

it("reads iSagha's rows by their cells", () => {
  const page = table(
    ...ITEMS.map(([name, sell, buy]) =>
      row(name, `${sell} ج.م`, 12, `${buy} ج.م`, 8, '0.2%').replace(
        '<tr',
        '<tr data-testid="prices-row"',
      ),
    ),
  );
  expect(prices(page, { sourceId: 'isagha' })).toEqual(GOLD);
});

it('passes on karats that disagree, for the collector to reject', () => {
  const page = table(HEADER, row('عيار 24', 6600, 6560), ...ROWS.slice(1));
  expect(prices(page, second).k24).toBe('6560/6600');
});

it('refuses grams that are priced in dollars', () => {
  const page = table(
    HEADER,
    row('عيار 24', 116.6, 115.8),
    row('عيار 21', 102.1, 101.3),
  );
  expect(() => read(page, second)).toThrow(/not look like Egyptian pounds/);
});

it("finds no gold on a bank's page", () => {
  expect(Object.keys(prices(table(HEADER, ...ROWS) + CASH_TABLE))).toEqual([
    'USD',
    'EUR',
    'SAR',
  ]);
});
