import { toTicks } from '@rates/contract';
import { describe, expect, it } from 'vitest';
import { readPage } from '../../../src/sources/reader';
import {
  CASH,
  CASH_TABLE,
  divs,
  eachCash,
  HEADER,
  inSite,
  prices,
  read,
  row,
  table,
} from './support';

const EUR = row('EUR', 52.3, 52.7);
const SAR = row('SAR', 12.7, 12.86);
const OTHERS = { EUR: CASH.EUR, SAR: CASH.SAR };
const withRow = (...cells: unknown[]) => table(HEADER, row(...cells), EUR, SAR);
const failure = (kind: string, message: RegExp) =>
  expect.objectContaining({ kind, message: expect.stringMatching(message) });

describe('units', () => {
  it.each([
    ['Yen', '0.321234', '0.325678'],
    ['Yen', '32.1234', '32.5678'],
    ['100 Yen', '32,1234', '32,5678'],
    ['Yen (100)', '.321234', '.325678'],
    ['JPY 1000', '321.234', '325.678'],
  ])('gives yen per 100 from %s at %s', (...cells) => {
    expect(prices(withRow(...cells)).JPY).toBe('32.1234/32.5678');
  });

  it('divides by a units column', () => {
    const page = table(
      row('', 'Units', 'Buy', 'Sell'),
      row('USD', 1, 48.1, 48.2),
      row('SEK', 100, 450.1, 455),
    );
    expect(prices(page)).toEqual({ USD: CASH.USD, SEK: '4.501/4.55' });
  });

  it("refuses a 1 after a name that may be a count or the price's first digit", () => {
    const page = [
      ['USD', 52.1, 52.2],
      ['EUR', 57.1, 57.3],
      ['KWD', '<b>1</b>70.15', '<b>1</b>70.95'],
    ].map(
      ([code, buy, sell]) =>
        `<p>Buy ${code} ${buy}</p><p>Sell ${code} ${sell}</p>`,
    );
    expect(prices(page.join(''))).toEqual({
      USD: '52.1/52.2',
      EUR: '57.1/57.3',
    });
  });

  it("keeps the yen's 100 apart from a price that touches it", () => {
    const page = `<p>Currency Buy Sell</p><p>USD 48.1 48.2</p><p><b>JPY 100</b>32.1 32.4</p>`;
    expect(prices(page)).toEqual({ USD: CASH.USD, JPY: '32.1/32.4' });
  });

  it('reads piastres, with or without a hint', () => {
    const page = table(
      HEADER,
      row('USD', '4,810', '4,820.00'),
      row('EUR', 5230, '5.270,00'),
      row('SAR', 1270, 1286),
    );
    expect(prices(page)).toEqual(CASH);
    expect(prices(page, { usd: undefined })).toEqual(CASH);
  });

  it('reads a comma before three digits as a decimal mark in pounds', () => {
    expect(prices(withRow('USD', '48,100', '48,200'))).toEqual(CASH);
  });

  it.each([30, 77])('bears a hint of %d on the day of a devaluation', usd => {
    expect(prices(CASH_TABLE, { usd: toTicks(usd) })).toEqual(CASH);
  });

  it.each(
    Object.entries({
      dirhams: table(
        HEADER,
        row('USD', 3.65, 3.68),
        row('EUR', 3.9, 4.1),
        row('GBP', 4.6, 4.8),
      ),
      'dollars, by its headings': CASH_TABLE.replace('Buy', 'Buy (USD)')
        .replace('Sell', 'Sell (USD)')
        .replace(row('USD', 48.1, 48.2), ''),
      'rupees, by its caption': `<h2>Rates against INR</h2>${CASH_TABLE}`,
      'a currency that prices the pound': table(
        HEADER,
        row('USD', 83, 85),
        row('EUR', 90, 93),
        row('Egyptian Pound', 1.7, 1.8),
      ),
    }),
  )('refuses a page in %s', (_, page) => {
    expect(() => read(page)).toThrow(failure('unreadable', /./));
    expect(() => read(page, { usd: undefined })).toThrow(
      failure('unreadable', /./),
    );
  });

  it('never takes a lone wild price for piastres', () => {
    expect(() => read(table(HEADER, row('USD', 4810, 4820)))).toThrow(
      /not look like Egyptian pounds/,
    );
  });
});

describe('a bad row', () => {
  it.each([
    [48.2, 48.1, '48.2/48.1'],
    [0, 48.2, '0/48.2'],
    ['', 'N/A', '0/0'],
    [77, 77.1, '77/77.1'],
  ])('passes %s and %s on as they stand', (buy, sell, shown) => {
    expect(prices(withRow('USD', buy, sell))).toEqual({
      ...OTHERS,
      USD: shown,
    });
  });

  it.each([
    [481, 482, /buy 481 is out of line/],
    [4810, 4820, /buy 4810 is out of line/],
    [48.1, 4.82, /sell 4.82 is out of line/],
    [-48.1, 48.2, /buy -48.1 is out of line/],
    ['48.1O', 48.2, /buy price is not one clear number/],
    ['48.1<sup>1</sup>', 48.2, /buy price is not one clear number/],
    ['48.1¹', 48.2, /buy price is not one clear number/],
    ['48 .10', 48.2, /buy price is not one clear number/],
    ['48.1 2', '48.2 2', /buy price is not one clear number/],
    ['1 48.1', '1 48.2', /buy price is not one clear number/],
    [48.1, '48..2', /sell price is not one clear number/],
    [48.1, 'call us', /not one clear number/],
  ])('skips %s and %s, and keeps the rest', (buy, sell, reason) => {
    const page = withRow('USD', buy, sell);
    expect(prices(page)).toEqual(OTHERS);
    expect(read(page).skipped).toEqual([
      { code: 'USD', reason: expect.stringMatching(reason) },
    ]);
  });

  it('does not take two split prices for four', () => {
    const page = [
      divs(
        'Currency',
        'Cash buy',
        'Cash sell',
        'Transfer buy',
        'Transfer sell',
      ),
      divs('USD', '-', '-', '48.12 49', '48.22 49'),
      divs('EUR', 52.3, 52.7, 52.35, 52.65),
      divs('SAR', 12.7, 12.86, 12.8, 12.85),
    ].join('');
    expect(prices(page)).toEqual(OTHERS);
  });

  it('does not hide a bad cash price behind the transfer price', () => {
    const header = row('', 'Buy', 'Sell', 'Transfer buy', 'Transfer sell');
    const page = table(
      header,
      row('USD', 48.2, 48.1, 48.13, 48.23),
      row('EUR', 'x', 52.7, 52.35, 52.65),
    );
    expect(prices(page)).toEqual({ USD: '48.2/48.1' });
  });

  it('gives nothing where the name and the code disagree', () => {
    expect(
      prices(
        table(
          row('', '', 'Buy', 'Sell'),
          row('Qatari Riyal', 'AED', 13, 13.2),
          row('Euro', 'EUR', 52.3, 52.7),
        ),
      ),
    ).toEqual({ EUR: CASH.EUR });
  });

  it('does not take an unknown column for a missing price', () => {
    const page =
      divs('Currency', 'Revaluation', 'Buy', 'Sell') +
      divs('USD', 47.9, 48.1, 'closed') +
      divs('EUR', 52.1, 52.3, 52.7);
    expect(prices(page)).toEqual({ EUR: CASH.EUR });
  });

  it("does not give an unknown currency's prices to a blank one", () => {
    const page =
      divs('', 'Buy', 'Sell') +
      divs('Kwanza', 13.1, 13.2) +
      divs('EUR', 52.3, 52.7) +
      divs('QAR', '', '') +
      divs('Kwacha', 13.3, 13.4) +
      divs('AED', '', '');
    expect(prices(page)).toEqual({ EUR: CASH.EUR, QAR: '0/0', AED: '0/0' });
  });
});

describe('a page in doubt', () => {
  it.each(
    Object.entries({
      'no headings': [
        CASH_TABLE.replace(HEADER, ''),
        /no named prices under buy and sell/,
      ],
      'one price': [
        table(row('', 'Buy'), row('USD', 48.1), row('EUR', 52.3)),
        /USD, EUR: no sell price/,
      ],
      'two unlabelled pairs': [
        table(
          row('', 'Buy', 'Sell', 'Buy', 'Sell'),
          row('USD', 48.1, 48.2, 48.13, 48.23),
        ),
        /no label tells them apart/,
      ],
      'two unlabelled tables': [
        CASH_TABLE +
          table(
            HEADER,
            row('USD', 47.1, 47.2),
            row('EUR', 51.3, 51.7),
            row('SAR', 12.1, 12.2),
          ),
        /no label tells them apart/,
      ],
      'an empty template': [
        table(HEADER, row('USD', '0.00', '0.00'), row('EUR', '', '')),
        /no named prices/,
      ],
      'JSON cut short': [
        '{"rates": [{"code": "USD", "buy": 48.1, "sell": 48.2}, {"co',
        /damaged or cut short/,
      ],
      'a picture': ['\x89PNG\r\n\x1a\n\0\0\0\rIHDR', /picture/],
      nothing: [' \r\n', /is empty/],
      'prices under a strip of names': [
        inSite('<ul><li>USD<li>more<li>EUR</ul><div>Buy 48.1 Sell 48.2</div>'),
        /no named prices/,
      ],
    }),
  )('is refused for %s', (_, [page, cause]) => {
    expect(() => read(page as string)).toThrow(
      failure('unreadable', cause as RegExp),
    );
  });

  it('leaves out a row that the bank has hidden', () => {
    const hidden = row('CHF', 50.1, 50.4).replace('<tr', '<tr hidden');
    const rows = eachCash(r => row(r.code, ...r.cash));
    expect(prices(table(HEADER, hidden, rows))).toEqual(CASH);
  });

  it('takes Swift prices for transfers, and a Swift code for nothing', () => {
    const header = row('Currency', 'Swift buy', 'Selling (SWIFT)');
    expect(prices(table(header, row('USD', 48.1, 48.2)))).toEqual({
      USD: '48.1/48.2 transfer',
    });
    expect(prices(`<p>Swift:</p>${CASH_TABLE}`)).toEqual(CASH);
  });

  it('takes no price that has a tenor', () => {
    const forward = table(
      row('Currency', 'Tenor', 'Buy', 'Sell'),
      row('GBP', '3 months', 63.1, 63.6),
      row('CHF', '3 months', 56.1, 56.6),
    );
    expect(prices(CASH_TABLE + forward)).toEqual(CASH);
    const ranges = divs('1 month', '3 months', '6 months');
    expect(prices(ranges + CASH_TABLE)).toEqual(CASH);
  });

  it('ignores all of a hidden list that the page contradicts', () => {
    const old = table(HEADER, row('USD', 30.8, 30.9), row('GBP', 39, 39.5));
    expect(prices(`${CASH_TABLE}<div class="old hidden">${old}</div>`)).toEqual(
      CASH,
    );
  });

  it('is blocked only when a firewall wrote it', () => {
    expect(() =>
      read(
        '<html><title>Request Rejected</title><body>Your support ID is 1</body></html>',
      ),
    ).toThrow(failure('blocked', /Request Rejected/));
    expect(() =>
      read(inSite('<script>alert("Access denied")</script>')),
    ).toThrow(failure('unreadable', /no named prices/));
  });
});

describe('limits', () => {
  it.each(
    Object.entries({
      'deep markup': ['<div>'.repeat(10_000), /1,000 levels/],
      'deep JSON': ['['.repeat(10_000) + ']'.repeat(10_000), /1,000 levels/],
      'deep XML': ['<a>'.repeat(10_000), /1,000 levels/],
      'a huge page': [' '.repeat(5_000_001), /5,000,000 bytes/],
      'huge spans': [
        table(
          HEADER,
          `<tr>${'<td rowspan=99999>'.repeat(60)}</tr>`,
          row('').repeat(5000),
        ),
        /table cells/,
      ],
    }),
  )('refuses %s', (_, [page, cause]) => {
    expect(() => read(page as string)).toThrow(
      failure('unreadable', cause as RegExp),
    );
  });
});

it('decodes the character set that the page or its server names', () => {
  // "Currency, buy, sell" in Windows-1256.
  const page = table(
    row('\xc7\xe1\xda\xe3\xe1\xc9', '\xd4\xd1\xc7\xc1', '\xc8\xed\xda'),
    EUR,
  );
  const codes = (text: string, contentType?: string) =>
    readPage(Buffer.from(text, 'latin1'), { contentType }).readings.map(
      each => each.code,
    );
  expect(codes(page, 'text/html; charset=windows-1256')).toEqual(['EUR']);
  expect(codes(`<meta charset="windows-1256">${page}`)).toEqual(['EUR']);
});

describe("the prices' date", () => {
  it.each([
    ['Rates for Date: 03/04/2026', 'cbe', '2026-04-02T22:00:00Z'],
    ['Rates for Date: 04/03/2026', 'cbe', '2026-03-03T22:00:00Z'],
    ['Rates as of 04/03/2026', 'hdb', '2026-04-02T22:00:00Z'],
    [
      '<b>Rates last updated:</b> <p>7/20/2026 1:05 PM</p>',
      'hdb',
      '2026-07-20T10:05:00Z',
    ],
    ['Exchange rates as at 09 November 2026', 'hdb', '2026-11-08T22:00:00Z'],
    ['آخر تحديث للأسعار بتاريخ ٢٤/١١/٢٠٢٦', 'hdb', '2026-11-23T22:00:00Z'],
    ['<p>02-10-2026 14:14:32</p>', 'banque-misr', '2026-10-02T11:14:32Z'],
    ['<p>02-10-2026 14:14:32</p>', 'hdb', null],
    ['Last Updated: 24 Sep 2020', 'cbe', null],
    ['Interest rates as of 24/01/2020', 'hdb', null],
    ['Rates as of 31/02/2026', 'hdb', null],
  ] as const)('in "%s" at %s is %s', (stamp, sourceId, time) => {
    expect(
      read(`<div>${stamp}</div><h2>Exchange rates</h2>${CASH_TABLE}`, {
        sourceId,
        now: Date.parse('2027-01-01'),
      }).datedAt,
    ).toBe(time && Date.parse(time));
  });

  it.each([
    ['tomorrow is the time of the read', '2026-06-02', '2026-06-01T12:00:00Z'],
    ['next year is no date', '2027-06-01', null],
    [
      'a day and month that could be swapped is the one that has been',
      '04/09/2026',
      '2026-04-08T22:00:00Z',
    ],
  ])('of %s', (_, date, time) => {
    const now = Date.parse('2026-06-01T12:00:00Z');
    expect(
      read(`<p>Rates as of ${date}</p>${CASH_TABLE}`, { now }).datedAt,
    ).toBe(time && Date.parse(time));
  });
});

describe('yuan and kroner per dollar, which look like their prices in pounds', () => {
  it('are left out of a list that holds nothing else', () => {
    const perDollar = table(
      HEADER,
      row('CNY', 7.11, 7.13),
      row('DKK', 6.52, 6.55),
    );
    expect(prices(CASH_TABLE + perDollar)).toEqual(CASH);
  });

  it('are taken for pounds where every currency has a list of its own', () => {
    const feed = [
      [{ code: 'USD', buy: 48.1, sell: 48.2 }],
      [{ code: 'CNY', buy: 6.71, sell: 6.75 }],
    ];
    expect(prices(JSON.stringify(feed))).toEqual({
      USD: CASH.USD,
      CNY: '6.71/6.75',
    });
  });

  it("are left out of a feed that nests them under the dollar's name", () => {
    const feed = {
      EGP: { USD: { buy: 48.1, sell: 48.2 }, EUR: { buy: 52.3, sell: 52.7 } },
      USD: { CNY: { buy: 7.11, sell: 7.13 } },
    };
    expect(prices(JSON.stringify(feed))).toEqual({
      USD: CASH.USD,
      EUR: CASH.EUR,
    });
  });
});
