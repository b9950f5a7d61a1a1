import { describe, expect, it } from 'vitest';
import {
  BOTH,
  CASH,
  CASH_RATES,
  CASH_TABLE,
  each,
  eachCash,
  HEADER,
  inSite,
  prices,
  RATES,
  row,
  table,
  tags,
  TRANSFER_TABLE,
} from './support';

const FOUR = each(r => row(r.name, ...r.transfer, ...r.cash));
const SIDES_TWICE = ['Buy', 'Sell', 'Buy', 'Sell'];
const SPANNED = `<tr><th rowspan=2>Currency<th colspan=2>Transfers<th colspan=2>Banknotes</tr>${row(...SIDES_TWICE)}`;
const pair = ([buy, sell]: string[]) =>
  table(row('Buy', buy || 0), row('Sell', sell || 0));

describe('a table with cash and transfer prices', () => {
  it.each(
    Object.entries({
      'spanning headings': table(SPANNED, FOUR),
      'no spans': table(
        row('Currency', 'Transfers', 'Cash'),
        row('', ...SIDES_TWICE),
        FOUR,
      ),
      'no row span': table(SPANNED.replace(' rowspan=2', ''), FOUR),
      'a span that is too wide': table(
        '<tr><td><td colspan=3>Transfer<td colspan=2>Cash</tr>',
        row('', ...SIDES_TWICE),
        FOUR,
      ),
      'only the transfers labelled': table(
        '<tr><td colspan=3></td><td colspan=2>Transfers</td></tr>',
        row('', ...SIDES_TWICE),
        each(r => row(r.code, ...r.cash, ...r.transfer)),
      ),
      'sides over kinds': table(
        '<tr><td rowspan=2><td colspan=2>Sell<td colspan=2>Buy</tr>',
        row('TT', 'Notes', 'TT', 'Notes'),
        each(r =>
          row(r.code, r.transfer[1], r.cash[1], r.transfer[0], r.cash[0]),
        ),
      ),
      'the header in a table of its own': table(SPANNED) + table(FOUR),
      'a table for each row': table(
        row(table(SPANNED)),
        each(r =>
          row(
            table(row('<img src="dot.gif">', r.name, ...r.transfer, ...r.cash)),
          ),
        ),
      ),
      'tables inside headings and cells': table(
        row(
          '',
          ...['Transfer', 'Cash'].map(kind =>
            table(row(kind), row('Buy', 'Sell')),
          ),
        ),
        each(r =>
          row(r.code, table(row(...r.transfer)), table(row(...r.cash))),
        ),
      ),
      'labelled pairs inside cells': table(
        row('Currency', 'Transfer', 'Banknote'),
        each(r => row(r.name, pair(r.transfer), pair(r.cash))),
      ),
      'an empty cell for a missing pair': table(
        row('Currency', 'Banknote', 'Transfer'),
        each(r => row(r.name, r.cash[0] && pair(r.cash), pair(r.transfer))),
      ),
      'kinds known only by id': table(
        each(
          r =>
            `<tr><td id=flag>${r.name}<td id=Transfer>${pair(r.transfer)}</td><td id=Banknote>${pair(r.cash)}</td></tr>`,
        ),
      ),
      'two prices in a cell': table(
        row('', 'Transfer Buy / Sell', 'Cash Buy / Sell'),
        each(r =>
          row(
            r.code,
            r.transfer.join(' / '),
            r.cash[0] ? r.cash.join(' / ') : '- / -',
          ),
        ),
      ),
      'a row for each kind': table(
        row('', 'Type', 'Buy', 'Sell'),
        each(
          r =>
            `<tr><td rowspan=2>${r.code}</td>${tags('td', ['Transfer', ...r.transfer])}</tr>${row('Cash', ...r.cash)}`,
        ),
      ),
      'a row for each side': table(
        row('', '', 'Transfer', 'Cash'),
        each(
          r =>
            `<tr><td rowspan=2>${r.code}</td>${tags('td', ['Buy', r.transfer[0], r.cash[0]])}</tr>${row('Sell', r.transfer[1], r.cash[1])}`,
        ),
      ),
      'a section for each kind': table(
        HEADER,
        '<tr><td colspan=3>Transfers</td></tr>',
        each(r => row(r.code, ...r.transfer)),
        '<tr><td colspan=3>Banknotes</td></tr>',
        eachCash(r => row(r.code, ...r.cash)),
      ),
      'currencies across the top': table(
        row('', ...RATES.map(r => r.code)),
        row('Transfer buy', ...RATES.map(r => r.transfer[0])),
        row('Transfer sell', ...RATES.map(r => r.transfer[1])),
        row('Cash buy', ...RATES.map(r => r.cash[0])),
        row('Cash sell', ...RATES.map(r => r.cash[1])),
      ),
      'Arabic, with the name last': table(
        '<tr><td colspan=2>بنكنوت<td colspan=2>تحويلات وشيكات<td rowspan=2>العملة</tr>',
        row('بيع', 'شراء', 'بيع', 'شراء'),
        each(r =>
          row(...r.cash.toReversed(), ...r.transfer.toReversed(), r.arabic),
        ),
      ),
      'prices for cheques too': table(
        row(
          '',
          'Cheques Buy',
          'Cheques Sell',
          'Transfer Buy',
          'Transfer Sell',
          'Buy',
          'Sell',
        ),
        each(r =>
          row(
            r.code,
            r.transfer[0] + 1,
            r.transfer[1] + 1,
            ...r.transfer,
            ...r.cash,
          ),
        ),
      ),
      'captioned tables': `<h2>Transfer rates</h2><p>These are indicative and may change during the day.</p>${TRANSFER_TABLE}<h2>Banknotes</h2>${CASH_TABLE}`,
      'only the transfer table captioned': `${CASH_TABLE}<h3>أسعار التحويلات</h3>${TRANSFER_TABLE}`,
      'long titles': `<h3>Rates applied to incoming and outgoing transfers abroad</h3>${TRANSFER_TABLE}<h3>Rates applied to banknotes across our many branches</h3>${CASH_TABLE}`,
      'the kind over the names':
        TRANSFER_TABLE.replace('Currency', 'Transfers') +
        CASH_TABLE.replace('Currency', 'Notes'),
      'a table under each kind': table(
        row('Transfers', 'Banknotes'),
        row(TRANSFER_TABLE, CASH_TABLE),
      ),
      'caption elements':
        TRANSFER_TABLE.replace('<tr>', '<caption>Transfers</caption><tr>') +
        CASH_TABLE,
      'tabs in order': `<ul>${tags('li', ['<button>Transfers</button>', '<button>Cash</button>'])}</ul><div>${TRANSFER_TABLE}</div><div hidden>${CASH_TABLE}</div>`,
      'tabs that point at their panes': `<a href="#b">Cash</a><a href="#a">Transfers</a><div id=a style="display: none">${TRANSFER_TABLE}</div><div id=b>${CASH_TABLE}</div>`,
      'tables known only by id': `<div id="ctl00_gvTransfer">${TRANSFER_TABLE}</div><div id="ctl00_gvCash">${CASH_TABLE}</div>`,
    }),
  )('is read with %s', (_, page) => {
    expect(prices(inSite(page))).toEqual(BOTH);
  });

  it('gives one sell column to both kinds', () => {
    const page = table(
      row('', 'Buy transfer', 'Buy cash', 'Sell'),
      row('USD', 48.13, 48.1, 48.2),
      row('DKK', 7.01, '-', 7.06),
    );
    expect(prices(page)).toEqual({
      USD: '48.1/48.2',
      DKK: '7.01/7.06 transfer',
    });
  });

  it('takes the kind of the open tab when the other is not loaded', () => {
    const page = `<a>Cash</a><a class="tab active">Transfer</a>${TRANSFER_TABLE}`;
    expect(prices(page).USD).toBe('48.13/48.23 transfer');
  });
});

describe('a table with one pair of prices', () => {
  const body = eachCash(r => row(r.name, ...r.cash));
  const [usd, eur, sar] = CASH_RATES.map(r => [r.code, ...r.cash]);

  it.each(
    Object.entries({
      'a title and empty rows': table(
        '<tr><td colspan=100>Rates for 3 March 2026, no. 1204</td></tr>',
        row('', '', ''),
        HEADER,
        '<tr></tr>',
        body,
      ),
      'no end tags': `<table><tr><th><b>Currency<th><b>Buy<th><b>Sell${eachCash(r => `<tr><td><font>${r.code}<td><font>${r.cash.join('<td><font>')}`)}</table>`,
      'a flag column with no heading': table(
        HEADER,
        eachCash(r => row(`<img src="/${r.country}.png">`, r.name, ...r.cash)),
      ),
      'row numbers with no heading': table(
        HEADER,
        eachCash(r => row(CASH_RATES.indexOf(r) + 1, r.name, ...r.cash)),
      ),
      'stray end tags': `<div><font>${CASH_TABLE.replaceAll('</td>', '</font></div></td>')}</div>`,
      'prices that span two rows': table(
        HEADER,
        eachCash(
          r =>
            `<tr><td>${r.code}<td rowspan=2>${r.cash[0]}<td rowspan=2>${r.cash[1]}</tr>${row(r.name)}`,
        ),
      ),
      'a menu that is not links': `<ul><li>Cards<li>Transfers</ul>${CASH_TABLE}`,
      'a title that mentions interest': `<h2>Exchange & Interest Rates</h2>${CASH_TABLE}`,
      'a note on units': `<p>Prices in EGP, yen per 100</p>${CASH_TABLE}`,
      'news below': `${CASH_TABLE}<h2>News</h2><p>GBP 60 to 65 million</p>`,
      'a fund below':
        CASH_TABLE +
        table(row('Fund', 'Buy', 'Sell'), row('Sterling Growth', 60.1, 61.2)),
      'spacer cells': table(
        HEADER,
        eachCash(r => row(r.name, '&nbsp;', r.cash[0], '&nbsp;', r.cash[1])),
      ),
      'only flags for names': table(
        HEADER,
        eachCash(r =>
          row(`<img src="/flags/${r.country}.svg?v=2" alt="">`, ...r.cash),
        ),
      ),
      'one description on every flag': table(
        HEADER,
        eachCash(r => row(`<img alt="USD"> ${r.name}`, ...r.cash)),
      ),
      'pictures for headings': table(
        row('', '<img src="sell.gif">', '<img src="h2.gif" alt="Buy">'),
        eachCash(r => row(r.code, ...r.cash.toReversed())),
      ),
      'other columns of numbers': table(
        row(
          '#',
          'Currency',
          'Unit',
          'Mid',
          'Bid',
          'Change',
          'Ask',
          'Previous buy',
          'Previous sell',
          'Time',
        ),
        eachCash(r =>
          row(
            7,
            r.code,
            1,
            r.transfer[0],
            r.cash[0],
            '-0.02',
            r.cash[1],
            ...r.transfer,
            '10:30',
          ),
        ),
      ),
      'hidden cells': table(
        HEADER,
        eachCash(
          r =>
            `<tr><td style="display:none">${r.transfer[0]}</td>${tags('td', [r.code, ...r.cash])}</tr>`,
        ),
      ),
      'labels repeated in cells': table(
        HEADER,
        eachCash(r =>
          row(
            r.code,
            `<b>Buy</b> EGP ${r.cash[0]}`,
            `<b>Sell</b> ${r.cash[1]} ج.م`,
          ),
        ),
      ),
      'changes beside prices': table(
        HEADER,
        eachCash(r =>
          row(
            r.code,
            `${r.cash[0]} <small>▲0.02</small>`,
            `${r.cash[1]} (+0.1%)`,
          ),
        ),
      ),
      'numbers split by tags': table(
        HEADER,
        eachCash(r =>
          row(
            r.code,
            ...r.cash.map(
              p => `<span>${p.slice(0, -1)}</span><b>${p.at(-1)}</b>`,
            ),
          ),
        ),
      ),
      'prices in fixed fields': table(
        HEADER,
        eachCash(r =>
          row(r.code, ...r.cash.map(p => `<input readonly value="${p}">`)),
        ),
      ),
      'a button in each row': table(
        row('', 'Buy', 'Sell', ''),
        eachCash(r => row(r.code, ...r.cash, '<a href="/t">Transfer</a>')),
      ),
      'currencies side by side': table(
        row('', 'Buy', 'Sell', '', 'Buy', 'Sell'),
        row(...usd, ...eur),
        row(...sar, 'INR', 0.57, 0.58),
      ),
      'room to spare beside the last currency': table(
        row('', 'Buy', 'Sell', '', 'Buy', 'Sell'),
        row(...usd, ...eur),
        row(...sar, '', '', ''),
      ),
      'headings as pictures for one language': table(
        row('', '<img src="buy_ar.gif">', '<img src="Sell-AR.gif">'),
        body,
      ),
      'labels in each row': table(
        eachCash(r => row(r.code, 'Sell', r.cash[1], 'Buy', r.cash[0])),
      ),
      'names in rows of their own': table(
        eachCash(
          r => row(r.name) + row('Buy', r.cash[0]) + row('Sell', r.cash[1]),
        ),
      ),
      'a small table for each currency': eachCash(r =>
        table(
          `<tr><th colspan=2>${r.name}</th></tr>`,
          row('Buy', 'Sell'),
          row(...r.cash),
        ),
      ),
      'a missing corner cell': table(
        row('USD', 'EUR', 'SAR'),
        row('Buy', usd[1], eur[1], sar[1]),
        row('Sell', usd[2], eur[2], sar[2]),
      ),
      "the customer's side": table(
        row('', 'You buy', 'You sell'),
        eachCash(r => row(r.code, ...r.cash.toReversed())),
      ),
      "the customer's side in Arabic": table(
        row('', 'العميل يشتري', 'العميل يبيع'),
        eachCash(r => row(r.code, ...r.cash.toReversed())),
      ),
      'dealings with the customer': table(
        row('', 'Buy from customer', 'Sell to customer'),
        body,
      ),
      'misspelt headings': table(
        row('Curency', 'Buyng Rate (L.E.)', 'Seling Rate (L.E.)'),
        body,
      ),
      'a ticker above': `<div>USD Buy 47.9 Sell 48</div>${table(HEADER, body, row('INR', 0.57, 0.58), row('JPY', '', ''))}`,
      'a ticker in the header': `<header>EUR Buy 52.1 Sell 52.9</header>${CASH_TABLE}`,
      'interest rates': `${table(row('', 'Bid', 'Offer'), row('USD', 4.25, 4.5), row('EUR', 2.1, 2.3), row('GBP', '45%', '46%'))}${CASH_TABLE}`,
      'cross rates':
        CASH_TABLE +
        table(
          HEADER,
          row('EUR/USD', 1.08, 1.09),
          row('GBP', 1.27, 1.28),
          row('JPY', 150.1, 150.9),
          row('SAR', 3.75, 3.76),
        ),
      'cross rates in columns': table(
        '<tr><td rowspan=2><td colspan=2>Against USD<td colspan=2>Against EGP</tr>',
        row(...SIDES_TWICE),
        eachCash(r =>
          row(
            r.code,
            ...r.cash.map(p => (Number(p) / 48).toFixed(4)),
            ...r.cash,
          ),
        ),
      ),
      "yesterday's rates": `${CASH_TABLE}<h2>Yesterday's rates</h2>${TRANSFER_TABLE}`,
      "another section's heading": `<div><h2>Transfers</h2><p>Send money home from anywhere abroad.</p></div>${CASH_TABLE}`,
      'a converter': `<select>${tags('option', ['EUR', 'USD'])}</select><input value="100"> Buy Sell <b>4810.00</b>${CASH_TABLE}`,
      'every currency in one cell': table(
        HEADER,
        row(
          ...[0, 1, 2].map(at =>
            [usd, eur, sar].map(cells => cells[at]).join('<br>'),
          ),
        ),
      ),
      'only classes for names': table(
        HEADER,
        eachCash(r =>
          row(`<i class="icon icon-${r.code.toLowerCase()}"></i>`, ...r.cash),
        ),
      ),
      'one class on every row': table(
        HEADER,
        body.replaceAll('<tr>', '<tr class=usd>'),
      ),
      'headings over a price and its change': table(
        '<tr><td><td colspan=2>Buy<td colspan=2>Sell</tr>',
        eachCash(r =>
          row(r.code, r.cash[0], '0.02', r.cash[1], '<img src=up.gif>'),
        ),
      ),
      'headings over a unit and its price': table(
        '<tr><td><td colspan=2>Buy<td colspan=2>Sell</tr>',
        eachCash(r => row(r.code, 1, r.cash[0], 1, r.cash[1])),
      ),
      'footnote marks on its headings': table(
        row('', 'Buy<sup>1</sup>', 'Sell<sup>2</sup>'),
        body,
      ),
      "last week's rates": `${CASH_TABLE}<h2>Last week</h2>${TRANSFER_TABLE}`,
      'spaces of no width': table(
        HEADER,
        eachCash(r =>
          row(
            r.code,
            ...r.cash.map(p => `<b>${p.slice(0, -1)}&#8203;</b>${p.at(-1)}`),
          ),
        ),
      ),
      'prices split by a word processor': table(
        HEADER,
        eachCash(r =>
          row(
            r.code,
            `<p>${tags('span', r.cash[0].split(/(?=\.)/))}<o:p></o:p></p>`,
            ` <div><font>${tags('font', [...r.cash[1]])}</font></div> `,
          ),
        ),
      ),
      "an editor's marks inside prices": table(
        HEADER,
        body.replaceAll('.', '&#xFEFF;.<a name="_GoBack"></a>'),
      ),
      'a line of spans in each row': table(
        ...[['Currency', 'Buy', 'Sell'], usd, ['JPY', '', ''], eur, sar].map(
          cells => row(`<p>${tags('span', cells)}</p>`),
        ),
      ),
      'a note on yen in the header': table(
        '<tr><td>Today<td colspan=2>JPY per 100</tr>',
        HEADER,
        body,
      ),
      'a metal priced in dollars': table(
        HEADER,
        body,
        row('Silver (USD)', 31.1, 31.3),
      ),
      'kroner and yuan to the dollar':
        CASH_TABLE +
        table(
          HEADER,
          row('SEK', 10.5, 10.6),
          row('NOK', 10.9, 11.1),
          row('DKK', 6.9, 7),
          row('CNY', 7.2, 7.3),
        ),
      'interest marked only in its headings':
        CASH_TABLE + table(row('', 'Bid %', 'Offer %'), row('SEK', 4.2, 4.5)),
      'interest under a second header': table(
        HEADER,
        body,
        row('Currency', 'Monthly', 'Yearly'),
        row('SEK', 3.5, 4.5),
      ),
      'a titled interest table above': `<h2>Interest rates</h2>${table(row('USD', 1.5, 2.5), row('EUR', 0.5, 1.5))}${CASH_TABLE}`,
      'a copy for phones': `${CASH_TABLE}<div class="phones">${eachCash(r => `<p>${r.name} Buy ${r.cash[0]} Sell ${r.cash[1]}</p>`)}</div>`,
    }),
  )('is read with %s', (_, page) => {
    const { JPY = '0/0', ...rest } = prices(inSite(page));
    expect({ JPY, ...rest }).toEqual({ JPY: '0/0', ...CASH });
  });
});
