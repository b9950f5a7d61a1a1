// Layouts of our own, for the banks whose current pages are not known.
import { bankPage, jsonPage, table, tableRow, type Layout } from './page';
import {
  arabicName,
  cairoStamp,
  ENGLISH_NAMES,
  fourDecimals,
  leadingPrices,
  perSingleUnit,
  priceCells,
  priceFormat,
  twoDecimals,
} from './wording';

export const plainTable: Layout = ({ id, rows }) =>
  bankPage(
    id,
    'en',
    `<h1>Exchange rates</h1>
${table(
  tableRow(['Currency', 'Code', 'Buy', 'Sell'], 'th'),
  rows.map(row => [
    ENGLISH_NAMES[row.code],
    row.code,
    ...priceCells(leadingPrices(row), twoDecimals),
  ]),
)}`,
  );

const arabicDigits = priceFormat('ar-u-nu-arab', 2);

/** Arabic digits, sell before buy, and a table of interest rates above. */
export const arabicTable: Layout = ({ id, rows }) =>
  bankPage(
    id,
    'ar',
    `<h2>العائد على الودائع</h2>
${table(tableRow(['العملة', 'ثلاثة أشهر', 'سنة'], 'th'), [
  [arabicName('USD'), '٣٫٢٥٪', '٤٫١٠٪'],
  [arabicName('EUR'), '٠٫٧٥٪', '١٫٢٠٪'],
])}
<h2>أسعار صرف العملات</h2>
${table(
  tableRow(['العملة', 'سعر البيع', 'سعر الشراء'], 'th'),
  rows.map(row => [
    arabicName(row.code),
    ...priceCells(leadingPrices(row), arabicDigits).reverse(),
  ]),
)}`,
  );

export const transfersFirstTable: Layout = ({ id, rows, now }) =>
  bankPage(
    id,
    'en',
    table(
      `<tr><th colspan="5">Foreign exchange rates on ${cairoStamp(now).date}</th></tr>
<tr><th rowspan="2">Currency</th><th colspan="2">Transfers</th><th colspan="2">Banknotes</th></tr>
${tableRow(['We buy', 'We sell', 'We buy', 'We sell'], 'th')}`,
      rows.map(({ code, cash, transfer }) => [
        ENGLISH_NAMES[code].toUpperCase(),
        ...priceCells(transfer, fourDecimals),
        ...priceCells(cash, fourDecimals),
      ]),
    ),
  );

export const arabicSpanningTable: Layout = ({ id, rows }) =>
  bankPage(
    id,
    'ar',
    `<h1>أسعار العملات بالجنيه المصري</h1>
${table(
  `<tr><th rowspan="2">العملة</th><th colspan="2">بنكنوت</th><th colspan="2">تحويلات</th></tr>
${tableRow(['شراء', 'بيع', 'شراء', 'بيع'], 'th')}`,
  rows.map(({ code, cash, transfer }) => [
    arabicName(code),
    ...priceCells(cash, twoDecimals, ''),
    ...priceCells(transfer, twoDecimals),
  ]),
)}`,
  );

/** No table element, and the price of a single yen. */
export const divGrid: Layout = ({ id, rows }) => {
  const lines = [
    ['Currency', 'Buying', 'Selling'],
    ...rows.map(row => [
      row.code,
      ...priceCells(perSingleUnit(row), fourDecimals),
    ]),
  ].map(cells => cells.map(cell => `<div class="col">${cell}</div>`).join(''));
  return bankPage(
    id,
    'en',
    `<h1>Today's rates</h1>
<div class="fx">
${lines.map(line => `<div class="row">${line}</div>`).join('\n')}
</div>`,
  );
};

/** A card for each currency, with the labels repeated in it. */
export const arabicCards: Layout = ({ id, rows }) => {
  const cards = rows.map(row => {
    const [buy, sell] = priceCells(leadingPrices(row), twoDecimals);
    return `<li><h3>${arabicName(row.code)}</h3><p><span>شراء</span> <b>${buy}</b></p><p><span>بيع</span> <b>${sell}</b></p></li>`;
  });
  return bankPage(
    id,
    'ar',
    `<h1>أسعار الصرف</h1>\n<ul>\n${cards.join('\n')}\n</ul>`,
  );
};

export const jsonFeed: Layout = ({ rows }) =>
  jsonPage({
    base: 'EGP',
    data: rows.map(({ code, cash, transfer }) => ({
      currency: code,
      cashBuy: cash?.buy ?? null,
      cashSell: cash?.sell ?? null,
      transferBuy: transfer.buy,
      transferSell: transfer.sell,
    })),
  });

/** Prices as strings in a script element, with the price of a single yen. */
export const embeddedJson: Layout = ({ id, rows }) => {
  const exchangeRates = rows.map(row => {
    const [buyRate, sellRate] = priceCells(perSingleUnit(row), fourDecimals);
    return { currencyCode: row.code, sellRate, buyRate };
  });
  const state = JSON.stringify({ props: { page: { exchangeRates } } });
  return bankPage(
    id,
    'en',
    `<div id="app"></div>
<script id="page-state" type="application/json">${state}</script>`,
  );
};
