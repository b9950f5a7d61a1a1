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
  RATES,
  tags,
} from './support';

const spans = (...cells: string[]) => `<li>${tags('span', cells)}</li>`;
const labelled = ([buy, sell]: string[]) =>
  `<p>Buy: <b>${buy || '-'}</b></p><p>Sell: <b>${sell || '-'}</b></p>`;

describe('a page with no table', () => {
  it.each(
    Object.entries({
      'a grid of divs':
        divs('Name', 'Transfer Buy', 'Transfer Sell', 'Cash Buy', 'Cash Sell') +
        each(r =>
          divs(`<i class="icon"></i>${r.code}`, ...r.transfer, ...r.cash),
        ),
      'a grid with two lines of headings':
        divs('', 'Cash', 'Transfer') +
        divs('Currency', 'Buy', 'Sell', 'Buy', 'Sell') +
        each(r => divs(r.name, ...r.cash, ...r.transfer)),
      'a grid of nested groups':
        divs(
          'العملة',
          divs('تحويل', divs('شراء', 'بيع')),
          divs('نقدي', divs('شراء', 'بيع')),
        ) + each(r => divs(r.arabic, divs(...r.transfer), divs(...r.cash))),
      'a grid with no rows': divs(
        '',
        'Buy',
        'Sell',
        'Buy transfer',
        'Sell transfer',
        ...RATES.flatMap(r => [r.code, ...r.cash, ...r.transfer]),
      ),
      'a list of spans': `<ul>${spans('Currency', 'Buy', 'Sell', 'Transfers/Buy', 'Transfers/Sell')}${each(r => spans(r.code, ...r.cash, ...r.transfer))}</ul>`,
      'cards with a part for each kind': each(r =>
        divs(
          `<h3>${r.name}</h3>`,
          `<h4>Transfer</h4>${labelled(r.transfer)}`,
          `<h4>Cash</h4>${labelled(r.cash)}`,
        ),
      ),
      'cards with a grid': each(r =>
        divs(
          r.name,
          divs('', 'Buy', 'Sell'),
          divs('Transfer', ...r.transfer),
          divs('Cash', ...r.cash),
        ),
      ),
      'cards with a part for each side': each(r =>
        divs(
          r.name,
          ...['Buy', 'Sell'].map((side, at) =>
            divs(side, `Transfer ${r.transfer[at]}`, `Cash ${r.cash[at] || 0}`),
          ),
        ),
      ),
      'labelled pairs under headings':
        divs('Currency', 'Transfer', 'Cash') +
        each(r => divs(r.code, labelled(r.transfer), labelled(r.cash))),
      'cards under captions': `<h2>Transfers</h2><div>${each(r => divs(r.code, labelled(r.transfer)))}</div><h2>Cash</h2><div>${eachCash(r => divs(r.code, labelled(r.cash)))}</div>`,
      'labels in attributes': each(
        r =>
          `<div><b>${r.code}</b>${['Transfer buy', 'Transfer sell', 'Cash buy', 'Cash sell'].map((label, at) => `<div data-label="${label}">${[...r.transfer, ...r.cash][at]}</div>`).join('')}</div>`,
      ),
    }),
  )('gives both kinds from %s', (_, page) => {
    expect(prices(inSite(page))).toEqual(BOTH);
  });

  it.each(
    Object.entries({
      'a grid under a title that names both sides': `<h2>أسعار بيع وشراء العملات</h2>${divs('', 'شراء', 'بيع')}${eachCash(r => divs(r.arabic, ...r.cash))}`,
      'a grid in two languages':
        divs('', divs('Buy', 'شراء'), divs('Sell', 'بيع')) +
        eachCash(r => divs(divs(r.name, r.arabic), ...r.cash)),
      'fields known only by id': eachCash(
        r =>
          `<input type=hidden id="ctl00_lbl${r.code}Buy" value="${r.cash[0]}"><input type=hidden id="${r.code}_sell" value="${r.cash[1]}">`,
      ),
      'a marquee': `<marquee>${eachCash(r => `${r.name}: Buy ${r.cash[0]} - Sell ${r.cash[1]} | `)} Thai Baht: Buy 11.4 - Sell 11.5</marquee>`,
      'a ticker in Arabic': `<div>${eachCash(r => ` ${r.arabic} شراء ${r.cash[0]} جنيه بيع ${r.cash[1]} جنيه `)}</div>`,
      'a ticker with one heading': `<p>Buy / Sell</p><p>${eachCash(r => `${r.code}/EGP ${r.cash.join('/')} `)}</p>`,
      'a ticker with names last': `<p>Buy / Sell</p><p>${eachCash(r => `${r.cash.join(' ')} ${r.code} `)}</p>`,
      'lines of text': `<pre>Currency Buy Sell\n${eachCash(r => `${r.code}   ${r.cash.join('   ')}\n`)}</pre>`,
      'a definition list': `<dl>${eachCash(r => `<dt>1 ${r.code}</dt><dd>We buy ${r.cash[0]}</dd><dd>We sell ${r.cash[1]}</dd>`)}</dl>`,
      'cards with labels under prices': eachCash(r =>
        divs(r.code, divs(r.cash[1], 'Sell'), divs(r.cash[0], 'Buy')),
      ),
      'cards with the name last': eachCash(r => divs(labelled(r.cash), r.name)),
      'cards with flags in classes': eachCash(r =>
        divs(
          `<span class="flag-icon flag-icon-${r.country}"></span>`,
          labelled(r.cash),
        ),
      ),
      'cards with buttons and changes': eachCash(r =>
        divs(
          r.code,
          r.name,
          divs('Buy', r.cash[0], '0.02'),
          divs('Sell', r.cash[1], '0.03'),
          divs('Mid', r.transfer[0]),
          '<button>Buy now</button>',
        ),
      ),
      'sides known only by class': eachCash(
        r =>
          `<li><span>${r.code}</span><span class="rate-sell">${r.cash[1]}</span><span class="rate-buy">${r.cash[0]}</span></li>`,
      ),
      'a column for each heading': divs(
        divs('Currency', ...CASH_RATES.map(r => r.code)),
        ...['Buy', 'Sell'].map((side, at) =>
          divs(side, ...CASH_RATES.map(r => r.cash[at])),
        ),
      ),
      'a grid with a column of unknown numbers':
        divs('Currency', 'Revaluation', 'Buy', 'Sell', 'History') +
        eachCash(r => divs(r.code, r.transfer[0], ...r.cash, '<img>')),
      'whole columns under one header':
        divs('Currency', 'Buy', 'Sell') +
        divs(
          divs(...CASH_RATES.map(r => r.code)),
          ...[0, 1].map(at => divs(...CASH_RATES.map(r => r.cash[at]))),
        ),
      'cards with flag emoji': eachCash(r =>
        divs(
          String.fromCodePoint(
            ...[...r.country].map(letter => 0x1f185 + letter.charCodeAt(0)),
          ),
          labelled(r.cash),
        ),
      ),
      'cards named only in an attribute': eachCash(
        r => `<div data-currency=${r.code}>${labelled(r.cash)}</div>`,
      ),
      'a tab for each currency': `<ul>${eachCash(r => `<li><a href="#${r.country}">${r.code}</a></li>`)}</ul>${eachCash(r => `<div id=${r.country}>${labelled(r.cash)}</div>`)}`,
      'sides among many classes': eachCash(
        r =>
          `<div><h4>${r.name}</h4>${['buy', 'sell'].map((side, at) => `<p class="card-text views-field views-field-field-${side}">${r.cash[at]}</p>`).join('')}</div>`,
      ),
      'a grid above one of interest rates':
        divs('Currency', 'Buy', 'Sell') +
        eachCash(r => divs(r.code, ...r.cash)) +
        divs('Currency', 'Monthly', 'Yearly') +
        divs('SEK', 3.5, 4.5),
      'a carousel that repeats its slides': [1, 2]
        .map(() => eachCash(r => divs(r.code, labelled(r.cash))))
        .join(''),
    }),
  )('gives cash prices from %s', (_, page) => {
    expect(prices(inSite(page))).toEqual(CASH);
  });
});

describe('data', () => {
  const json = JSON.stringify;
  const sides = ([buy, sell]: string[]) => ({
    buy: Number(buy) || null,
    sell: Number(sell) || null,
  });
  const records = RATES.map(r => ({
    id: 840,
    currencyCode: r.code,
    cash_buy: r.cash[0],
    cash_sell: r.cash[1],
    TransferBuyRate: r.transfer[0],
    TransferSellRate: r.transfer[1],
    buyChange: 0.02,
    prevBuy: r.transfer[0],
    canBuy: true,
  }));
  const xml = `<Rates>${each(r => `<Rate><Name>${r.name}</Name><Cash buy="${r.cash[0]}" sell="${r.cash[1]}"/><Transfer><Buy>${r.transfer[0]}</Buy><Sell><![CDATA[${r.transfer[1]}]]></Sell></Transfer></Rate>`)}</Rates>`;
  const escaped = (text: string) =>
    text.replaceAll('<', '&lt;').replaceAll('"', '&quot;');

  it.each(
    Object.entries({
      'a list of records': json({ base: 'EGP', data: records }),
      'codes as keys': json(
        Object.fromEntries(
          RATES.map(r => [
            r.code,
            { transfer: sides(r.transfer), cash: sides(r.cash) },
          ]),
        ),
      ),
      'a list for each kind': json({
        transferRates: RATES.map(r => ({ iso: r.code, ...sides(r.transfer) })),
        rates: CASH_RATES.map(r => ({ iso: r.code, ...sides(r.cash) })),
      }),
      'a record for each price': json(
        RATES.flatMap(r =>
          (['cash', 'transfer'] as const).flatMap(type =>
            ['BUY', 'SELL'].map((side, at) => ({
              pair: `${r.code}EGP`,
              type,
              side,
              rate: r[type][at],
            })),
          ),
        ),
      ),
      'wrapped fields': json(
        records.map(record => ({
          fields: Object.fromEntries(
            Object.entries(record).map(([key, value]) => [key, { value }]),
          ),
        })),
      ),
      'rows of arrays': json([
        ['Currency', 'Buy', 'Sell', 'Transfer buy', 'Transfer sell'],
        ...RATES.map(r => [r.code, ...r.cash, ...r.transfer]),
      ]),
      'JSON in a string': json({ d: json(records) }),
      'a JSON script': inSite(
        `<script type="application/json">${json({ props: { records } })}</script>`,
      ),
      'a literal in a script': inSite(
        `<script>// it's { not data\n$(function () { var rates = [${each(r => `{code: '${r.code}', buy: ${r.cash[0] || 0}, sell: ${r.cash[1] || 0}, ttBuy: ${r.transfer[0]}, ttSell: ${r.transfer[1]}},`)}]; draw(rates); });</script>`,
      ),
      'a string in a script': inSite(
        `<script>self.chunks.push([1, ${json(`5:${json(records)}`)}])</script>`,
      ),
      'a callback': `draw(${json(records)});`,
      'an attribute': inSite(
        `<div data-rates="${escaped(json(records))}"></div>`,
      ),
      XML: `<?xml version="1.0"?>${xml}`,
      'a .NET data set': `<DataSet><diffgr:diffgram>${xml}</diffgr:diffgram></DataSet>`,
      'a field that spells "ExChange"': json({ ExChangeRates: records }),
      'XML in XML': `<string xmlns="http://tempuri.org/">${escaped(xml)}</string>`,
      'XML with one long element': `<rates ${each(r => `${r.code}Bbuy="${r.cash[0]}" ${r.code}Bsell="${r.cash[1]}" ${r.code}Tbuy="${r.transfer[0]}" ${r.code}Tsell="${r.transfer[1]}" `)}/>`,
    }),
  )('is read from %s', (_, page) => {
    expect(prices(page)).toEqual(BOTH);
  });

  it.each(
    Object.entries({
      "a converter's options": inSite(
        `<select>${eachCash(r => `<option data-sell=${r.cash[1]} data-buy=${r.cash[0]}>${r.name}</option>`)}</select>`,
      ),
      'fields in lists of one': json(
        CASH_RATES.map(r => ({
          title: [{ value: r.name }],
          field_buy: [{ value: r.cash[0] }],
          field_sell: [{ value: r.cash[1] }],
        })),
      ),
      'a list with a withdrawn and an unknown currency': json({
        defaultCurrency: 'GBP',
        rates: [
          ...CASH_RATES.map(r => ({ name: r.code, ...sides(r.cash) })),
          { name: 'CHF', isActive: false, buy: 33.1, sell: 33.4 },
          { name: 'Kwanza', buy: 60.1, sell: 60.4 },
        ],
      }),
      'a table in a string': json({ html: CASH_TABLE }),
      'a table that a script writes': inSite(
        `<script>document.write('${CASH_TABLE}')</script>`,
      ),
      'a table beside older data': inSite(
        `${CASH_TABLE}<script>var rates = ${json(CASH_RATES.map(r => ({ code: r.code, ...sides(r.transfer) })))}</script>`,
      ),
      'prices with parts of their own': json(
        CASH_RATES.map(r => ({
          from: { code: '818', label: 'EGP' },
          to: { label: r.code },
          buyRate: { units: 1, rate: r.cash[0], margin: 1.5 },
          meanRate: { rate: r.transfer[0] },
          sellingRate: { units: 1, rate: r.cash[1] },
        })),
      ),
    }),
  )('gives cash prices from %s', (_, page) => {
    expect(prices(page)).toEqual(CASH);
  });

  it('reads fields with no telling name only for the source known to use them', () => {
    const page = json({
      items: CASH_RATES.map(r => ({
        key: r.code,
        value: r.cash[0],
        value2: r.cash[1],
      })),
    });
    expect(prices(page, { sourceId: 'aib' })).toEqual(CASH);
    expect(() => prices(page)).toThrow(/buy and sell labels/);
  });
});

it.each(
  Object.entries({
    'every tag in capitals': CASH_TABLE.replace(/<[^>]+>/g, tag =>
      tag.toUpperCase(),
    ),
    'only end tags in capitals': CASH_TABLE.replace(/<\/\w+>/g, tag =>
      tag.toUpperCase(),
    ).replace('</TABLE>', '</TABLE> 7.5'),
    'only an attribute in capitals': CASH_TABLE.replace(
      '</table>',
      `<tr HIDDEN>${tags('td', ['GBP', 61.1, 61.5])}</tr></table>`,
    ),
    'bids and asks among tasks and masks': `<script>
      var queue = [{ task: 'mask', basket: 3 }];
      var rates = [${eachCash(({ code, cash }) => `{ code: '${code}', bid: ${cash[0]}, ask: ${cash[1]} },`)}];
    </script>`,
  }),
)('reads a page with %s', (_name, page) => {
  expect(prices(page)).toEqual(CASH);
});
