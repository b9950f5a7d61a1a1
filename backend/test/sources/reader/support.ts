import { toPounds, toTicks } from '@rates/contract';
import { readPage, type ReadOptions } from '../../../src/sources/reader';

export function read(page: string, options: ReadOptions = {}) {
  return readPage(Buffer.from(page), { usd: toTicks(48), ...options });
}

/** Readings as `{ USD: '48.1/48.2' }`, with " transfer" after a transfer price. */
export function prices(page: string, options: ReadOptions = {}) {
  return Object.fromEntries(
    read(page, options).readings.map(({ code, buy, sell, kind }) => [
      code,
      `${toPounds(buy)}/${toPounds(sell)}${kind === 'cash' ? '' : ` ${kind}`}`,
    ]),
  );
}

export const tags = (tag: string, texts: unknown[]) =>
  texts.map(text => `<${tag}>${text}</${tag}>`).join('');
export const row = (...cells: unknown[]) => `<tr>${tags('td', cells)}</tr>`;
export const table = (...rows: string[]) => `<table>${rows.join('')}</table>`;
export const divs = (...cells: unknown[]) => `<div>${tags('div', cells)}</div>`;

interface Rate {
  code: string;
  name: string;
  arabic: string;
  country: string;
  cash: string[];
  transfer: string[];
}

/** The krone has no cash price. */
export const RATES: Rate[] = [
  ['USD', 'US Dollar', 'دولار أمريكي', 'us', '48.1', '48.2', '48.13', '48.23'],
  ['EUR', 'Euro', 'يورو', 'eu', '52.3', '52.7', '52.35', '52.65'],
  ['DKK', 'Danish Krone', 'كرون دنماركي', 'dk', '', '', '7.01', '7.06'],
  ['SAR', 'Saudi Riyal', 'ريال سعودي', 'sa', '12.7', '12.86', '12.8', '12.85'],
].map(([code, name, arabic, country, ...four]) => ({
  code,
  name,
  arabic,
  country,
  cash: four.slice(0, 2),
  transfer: four.slice(2),
}));
export const CASH_RATES = RATES.filter(rate => rate.cash[0]);
export const CASH = { USD: '48.1/48.2', EUR: '52.3/52.7', SAR: '12.7/12.86' };
export const BOTH = { ...CASH, DKK: '7.01/7.06 transfer' };

export const each = (write: (rate: Rate) => string) =>
  RATES.map(write).join('');
export const eachCash = (write: (rate: Rate) => string) =>
  CASH_RATES.map(write).join('');

export const HEADER = row('Currency', 'Buy', 'Sell');
export const CASH_TABLE = table(
  HEADER,
  eachCash(r => row(r.code, ...r.cash)),
);
export const TRANSFER_TABLE = table(
  HEADER,
  each(r => row(r.code, ...r.transfer)),
);

/** Surrounds prices with the menus and notices that could mislead. */
export const inSite = (
  body: string,
) => `<!doctype html><html><head><title>Rates</title></head><body>
  <header><a href="/ar"><img src="/flags/gb.png" alt="English"></a> Call 19666</header>
  <ul><li><a href="/t">Transfers</a></li><li><a href="/b">Buy a car</a></li>
  <li><a href="/i">Interest rates</a></li><li><a href="/u">US Dollar</a></li></ul>
  <main>${body}</main>
  <footer><p>Sell your home with us.</p> © 2026, version 3.14</footer></body></html>`;
