// Imitations of the four banks whose current formats are known.
import { currencyOf } from '@rates/contract';
import { bankPage, jsonPage, table, tableRow, type Layout } from './page';
import {
  cairoStamp,
  ENGLISH_NAMES,
  fourDecimals,
  leadingPrices,
  priceCells,
  priceFormat,
  stampedAt,
} from './wording';

export const centralBankTable: Layout = ({ id, rows, now }) =>
  bankPage(
    id,
    'en',
    `<p class="table-desc">Prices are in pounds.<br>Rates for Date: ${cairoStamp(now).date}</p>
${table(
  tableRow(['Currency', 'Buy', 'Sell'], 'th'),
  rows.map(row => [
    ENGLISH_NAMES[row.code],
    ...priceCells(leadingPrices(row), fourDecimals),
  ]),
  'class="table-comp"',
)}`,
  );

const shortest = priceFormat('en', 0);

export const banqueMisrTable: Layout = ({ id, rows, now }) => {
  const { date, time } = cairoStamp(now);
  const head = `<tr><td rowspan="2">Currency</td><td colspan="2">Notes</td><td colspan="2">Transfer</td></tr>
${tableRow(['Buy', 'Sell', 'Buy', 'Sell'])}`;
  const listed = rows.map(({ code, cash, transfer }) => [
    code === 'JPY' ? '100 Japan Yen' : ENGLISH_NAMES[code],
    ...priceCells(cash, shortest, '0'),
    ...priceCells(transfer, shortest),
  ]);
  const others = [
    ['Cyprus Pound', '', '', '', ''],
    ['indian rupee', '0', '0', '.5412', '.5447'],
  ];
  return bankPage(
    id,
    'en',
    `<section id="generic-table">
<div class="generic-details-title"><p>${date.replaceAll('/', '-')} ${time}</p></div>
${table(head, [...listed, ...others])}
</section>`,
  );
};

export const cibFeed: Layout = ({ rows }) =>
  jsonPage({
    rates: rows.map(row => {
      const { buy, sell } = leadingPrices(row);
      return { currencyID: row.code, buyRate: buy, sellRate: sell };
    }),
  });

export function asksForTransfers(path: string): boolean {
  return path.includes('Cashless');
}

export const alexbankFeed: Layout = ({ path, rows, now }) => {
  const stamp = stampedAt(now).toISOString().replace('Z', '+0000');
  const pound = { label: 'EGP' };
  const rates = rows.flatMap(({ code, cash, transfer }) => {
    const prices = asksForTransfers(path) ? transfer : cash;
    if (!prices) {
      return [];
    }
    const units = currencyOf(code).unit;
    const foreign = { label: code };
    const selling = {
      units,
      rate: prices.sell,
      currencyFrom: foreign,
      currencyTo: pound,
    };
    return {
      defined: stamp,
      validFromDate: stamp,
      buyRate: {
        units,
        rate: prices.buy,
        currencyFrom: pound,
        currencyTo: foreign,
      },
      // As at the bank, this repeats the selling rate.
      meanRate: selling,
      sellingRate: selling,
      fromCurrency: pound,
      toCurrency: foreign,
    };
  });
  return jsonPage({ statusCode: '200', statusMessage: 'OK', rates });
};
