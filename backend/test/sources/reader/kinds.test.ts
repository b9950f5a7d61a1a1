import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  BOTH,
  CASH,
  CASH_RATES,
  CASH_TABLE,
  divs,
  each,
  eachCash,
  inSite,
  prices,
  row,
  table,
  tags,
  TRANSFER_TABLE,
} from './support';

const TRANSFERS = {
  USD: '48.13/48.23 transfer',
  EUR: '52.35/52.65 transfer',
  DKK: '7.01/7.06 transfer',
  SAR: '12.8/12.85 transfer',
};
const over = (...titles: string[]) =>
  `<tr><td rowspan=2>Currency${titles.map(title => `<td colspan=2>${title}`).join('')}</tr>${row(...titles.flatMap(() => ['Buy', 'Sell']))}`;
const transfersUnder = (title: string) =>
  table(
    over(title),
    each(r => row(r.name, ...r.transfer)),
  );

describe('a "Transfers" that labels no price', () => {
  it('is ignored wherever it falls in a menu beside the rows', () => {
    const items = ['Transfers', 'Accounts', 'Our branches', 'Cards'];
    fc.assert(
      fc.property(
        fc.shuffledSubarray(items, { minLength: 3 }),
        fc.constantFrom(row, divs),
        fc.boolean(),
        (menu, line, isFirst) => {
          const rows = [
            ['Currency', 'Buy', 'Sell'],
            ...CASH_RATES.map(r => [r.name, ...r.cash]),
          ].map((cells, at) => {
            const item = menu[at - 1] ?? '';
            return isFirst ? line(item, ...cells) : line(...cells, item);
          });
          const page = line === row ? table(...rows) : rows.join('');
          expect(prices(inSite(page)), page).toEqual(CASH);
        },
      ),
      { seed: 5, numRuns: 100 },
    );
  });

  it.each(
    Object.entries({
      'a menu that spans the rows': table(
        row('', 'Currency', 'Buy', 'Sell'),
        eachCash(r => row(r.code, ...r.cash)).replace(
          '<tr>',
          '<tr><td rowspan=3><p>Home<p>Transfers<p>Contact</td>',
        ),
      ),
      'a menu of divs': divs('Home', 'Accounts', 'Transfers') + CASH_TABLE,
      'a menu of cells that are clicked': table(
        row('<table><tr><td onclick="go()">Transfers</table>', CASH_TABLE),
      ),
      'the navigation': `<nav><div>Transfers</div></nav>${CASH_TABLE}`,
      breadcrumbs: `<div>Home > Transfers > Exchange Rates</div>${CASH_TABLE}`,
      'an advertisement': `<div><h3>Transfers</h3><img src=a.jpg></div><div><h2>Exchange rates</h2>${CASH_TABLE}</div>`,
      'a button on each card': eachCash(r =>
        divs(r.name, `Buy ${r.cash[0]}`, `Sell ${r.cash[1]}`, 'Transfer'),
      ),
      "a converter's button": `<div><input><span class=btn>تحويل</span></div>${CASH_TABLE}`,
      'a column of buttons': table(
        row('Currency', 'Buy', 'Sell', 'Transfer'),
        eachCash(r =>
          row(r.code, ...r.cash, '<a href=/t><img src=go.png></a>'),
        ),
      ),
      'a closed tab':
        `${divs('Exchange rates', 'Transfer rates')}<div>${CASH_TABLE}</div>`.replace(
          '<div>Exchange',
          '<div class=active>Exchange',
        ),
    }),
  )('is ignored in %s', (_, page) => {
    expect(prices(inSite(page))).toEqual(CASH);
  });
});

it.each(
  Object.entries({
    'a wordy heading': transfersUnder('Electronic transfers via SWIFT'),
    'a heading with a unit': transfersUnder('Transfers (per unit)'),
    'a heading shared with cheques': transfersUnder('شيكات وتحويلات'),
    'a heading that is a link': transfersUnder('<a href=#>Transfers</a>'),
    'a heading split by tags': transfersUnder('<b>T</b>ransfers'),
    'a column of kinds': table(
      row('', 'Type', 'Buy', 'Sell'),
      each(r => row(r.code, 'Transfer', ...r.transfer)),
    ),
    'a title that names both sides': `<h2>أسعار شراء وبيع التحويلات</h2>${TRANSFER_TABLE}`,
    'a title that is a link': `<h3><a href=/list>Transfer rates</a></h3>${TRANSFER_TABLE}`,
    'a title above a remark': `<h3>Transfers</h3><p>Note: these may vary without any notice</p>${TRANSFER_TABLE}`,
    'a caption below': `<figure>${TRANSFER_TABLE}<figcaption>Transfers</figcaption></figure>`,
    'a remark below': `${TRANSFER_TABLE}<p>* The above rates apply to transfers only.</p>`,
    'a sentence above': `<p>Please note that the following exchange rates are applicable to incoming wire transfers only, and may change at any time of day without prior notice; for cash, ask at a branch.</p><h2>Exchange rates</h2>${TRANSFER_TABLE}`,
    'a sentence far below': `${TRANSFER_TABLE}<p>Call 19666</p><p>Rates shown are for non-cash transactions.</p>`,
    'an Arabic sentence': `<p>عميلنا العزيز، الأسعار الموضحة أدناه خاصة بالتحويلات فقط وقابلة للتغيير دون إخطار مسبق</p>${TRANSFER_TABLE}`,
    'an accordion': `<h4><a href="#one">Transfers</a></h4><div id=one>${TRANSFER_TABLE}</div>`,
    'a radio button': `<input type=radio> Cash <input type=radio checked> Transfer ${TRANSFER_TABLE}`,
    'a drop-down list': `<select><option>Cash<option selected>Transfer</select>${TRANSFER_TABLE}`,
    "a pane's id": `<div id=transfer>${TRANSFER_TABLE}</div><div id=cash></div>`,
    "a drop-down list's id": `<select id=transferRates>${each(r => `<option data-buy=${r.transfer[0]} data-sell=${r.transfer[1]}>${r.code}</option>`)}</select>`,
  }),
)('knows transfer prices by %s', (_, page) => {
  expect(prices(inSite(page))).toEqual(TRANSFERS);
});

it.each([
  'Special rates apply to transfers above the daily limit of your account.',
  'These rates do not apply to transfers made at any of our many branches.',
  'The rates shown are for transfers and banknotes at any of our branches.',
  'هذه الأسعار لا تسري على التحويلات التي تتم عبر الفروع أو الإنترنت البنكي',
])('does not take cash prices for transfers under "%s"', sentence => {
  expect(prices(inSite(`<p>${sentence}</p>${CASH_TABLE}`))).toEqual(CASH);
});

describe("the browser's title bar", () => {
  const titled = (title: string, body: string) =>
    prices(`<html><head><title>${title}</title></head><body>${body}</body>`);

  it.each(['Transfer Rates | Nile Bank', 'بنك النيل - أسعار التحويلات'])(
    'names transfer prices in "%s"',
    title => expect(titled(title, TRANSFER_TABLE)).toEqual(TRANSFERS),
  );

  it.each([
    'Transfers | Exchange rates | Nile Bank',
    'Exchange rates and transfers',
    'أسعار الصرف والتحويلات',
    'أسعار تحويل العملات',
  ])('names none in "%s"', title =>
    expect(titled(title, CASH_TABLE)).toEqual(CASH),
  );

  it("gives way to the page's own labels", () => {
    const body = `${CASH_TABLE}<h3>Transfers</h3>${TRANSFER_TABLE}`;
    expect(titled('Transfer rates', body)).toEqual(BOTH);
  });
});

it.each(
  Object.entries({
    'tabs that are repeated over their panes': `${divs('Transfers', 'Cash')}<div>Transfers</div><div>${TRANSFER_TABLE}</div><div>Cash</div><div>${CASH_TABLE}</div>`,
    'tabs of spans': `<p class=tabs>${tags('span', ['Transfers', 'Cash'])}</p><div>${TRANSFER_TABLE}</div><div>${CASH_TABLE}</div>`,
    'a plain tab for cash': `<a href="#c">Exchange rates</a><a href="#t">Transfer rates</a><div id=c>${CASH_TABLE}</div><div id=t>${TRANSFER_TABLE}</div>`,
    'tabs with whole addresses': `<a href="/rates#c">Cash</a><a href="/rates#t">Transfers</a><div id=t>${TRANSFER_TABLE}</div><div id=c>${CASH_TABLE}</div>`,
    'panes that name their tabs': `<button id=c>Cash</button><button id=t>Transfers</button><div aria-labelledby=t>${TRANSFER_TABLE}</div><div aria-labelledby=c>${CASH_TABLE}</div>`,
    'panes named out of order': `<ul><li>Cash<li>Transfers</ul><div class=transfer>${TRANSFER_TABLE}</div><div class=cash>${CASH_TABLE}</div>`,
    'captions below': `<div>${TRANSFER_TABLE}<p>Transfer rates</p></div><div>${CASH_TABLE}<p>Cash rates</p></div>`,
    'a second row with no name': table(
      row('Currency', '', 'Buy', 'Sell'),
      each(
        r =>
          row(r.name, 'Transfer', ...r.transfer) + row('', 'Cash', ...r.cash),
      ),
    ),
    'cheques that are only bought': table(
      '<tr><td rowspan=2><td colspan=3>Buy<td colspan=2>Sell</tr>',
      row('Transfers', 'Cheques', 'Notes', 'Transfers', 'Notes'),
      each(r =>
        row(
          r.code,
          r.transfer[0],
          `${r.transfer[0]}1`,
          r.cash[0],
          r.transfer[1],
          r.cash[1],
        ),
      ),
    ),
    'four headings in plain text': `<pre>Currency Transfer Buy Transfer Sell Cash Buy Cash Sell\n${each(r => `${r.code} ${r.transfer.join(' ')} ${r.cash.map(Number).join(' ')}\n`)}</pre>`,
    'two lines of headings in plain text': `<pre>Transfer Cash\nBuy Sell Buy Sell\n${each(r => `${r.code} ${r.transfer.join(' ')} ${r.cash.map(Number).join(' ')}\n`)}</pre>`,
    'a flag in each record': `<script>rates = [${each(r => `{code: '${r.code}', isCash: false, buy: ${r.transfer[0]}, sell: ${r.transfer[1]}},`)}${eachCash(r => `{code: '${r.code}', isCash: true, buy: ${r.cash[0]}, sell: ${r.cash[1]}},`)}]</script>`,
  }),
)('tells cash from transfers with %s', (_, page) => {
  expect(prices(inSite(page))).toEqual(BOTH);
});

it.each(
  Object.entries({
    'each kind follows its prices': eachCash(r =>
      divs(
        r.name,
        `Buy ${r.transfer[0]} Sell ${r.transfer[1]}`,
        'Transfer',
        `Buy ${r.cash[0]} Sell ${r.cash[1]}`,
        'Cash',
      ),
    ),
    'no tab shows that it is open': `<ul><li>Transfers<li>Cash</ul>${TRANSFER_TABLE}`,
  }),
)('gives nothing where %s', (_, page) => {
  expect(() => prices(inSite(page))).toThrow(/no named prices/);
});

describe("the central bank's prices", () => {
  const both = eachCash(r => row(r.code, ...r.transfer, ...r.cash));

  it.each(
    Object.entries({
      columns: table(over('البنك المركزي', 'سعر البنك'), both),
      'single headings': table(
        row('', 'CBE buy', 'CBE sell', 'Buy', 'Sell'),
        both,
      ),
      'a table of their own': `${CASH_TABLE}<h3>Central Bank of Egypt</h3>${TRANSFER_TABLE}`,
    }),
  )("give way to a bank's own in %s", (_, page) => {
    expect(prices(inSite(page))).toEqual(CASH);
  });

  it('are not the cash prices of a bank that quotes only transfers', () => {
    const page = table(
      over('Interbank', 'Transfer'),
      each(r => row(r.code, ...r.cash, ...r.transfer)),
    );
    expect(prices(page)).toEqual(TRANSFERS);
  });

  it('are read from its own page, whatever a ticker says', () => {
    const page = `<header>USD Buy 47 Sell 47.1</header><h1>Central Bank of Egypt rates</h1>${CASH_TABLE}`;
    expect(prices(page)).toEqual(CASH);
  });

  it('are its own beside any other list, when it is the source', () => {
    const page = `<p>USD Buy 48.1 Sell 48.2 EUR Buy 52.3 Sell 52.7</p><h1>CBE rates</h1>${CASH_TABLE}`;
    expect(prices(page, { sourceId: 'cbe' })).toEqual(CASH);
  });
});
