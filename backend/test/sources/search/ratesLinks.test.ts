import { expect, it } from 'vitest';
import { outlineOf } from '../../../src/sources/outline';
import { ratesLinks } from '../../../src/sources/search/ratesLinks';
import { link } from '../support/fakeSites';

const PAGE = new URL('https://bank.test/en/');
const onSite = url => (url.host === PAGE.host ? url : null);

function picked(markup, contentType = undefined) {
  const outline = outlineOf(Buffer.from(markup), contentType);
  return ratesLinks(outline, PAGE, onSite).map(url => url.pathname + url.hash);
}

it.each([
  link('/p', 'EXCHANGE&nbsp;RATES'),
  link('/p', '<b>FX</b> <i>Rates</i>'),
  link('/p', 'Interest &amp; exchange rates'),
  link('/p', 'Foreign Currencies'),
  link('/p', 'أسعار الصرف'),
  link('/p', 'اسعار العملات الاجنبية'),
  link('/p', 'أَسْعَار صـرف العملات'),
  link('/p', '<img alt="Currency rates">'),
  '<a href="/p" aria-label="Exchange rates"><svg></svg></a>',
  `<base href="/">${link('p')}`,
  link('/p#table') + link('/p'),
])('picks %s', markup => {
  expect(picked(markup)).toEqual(['/p']);
});

it.each([
  '/CurrencyAll.aspx',
  '/#/EN/ExchangeRates',
  encodeURI('/ar/أسعار-العملات'),
])('picks %s by its address alone', href => {
  expect(picked(link(href, 'More'))).toEqual([href]);
});

it.each([
  link('/p', 'Interest rates'),
  link('/p', 'Foreign currency accounts'),
  link('/p', 'أسعار الفائدة'),
  link('/p', 'شهادات العملات الأجنبية'),
  link('/p', 'ماكينات الصراف الآلي'),
  link('/p', 'Corporates'),
  link('/p', 'Historical exchange rates'),
  link('/p', 'Credit card exchange rates'),
  link('/p', 'أرشيف أسعار الصرف'),
  link('/news/2016/exchange-rates'),
  link('/rates.PDF'),
  link('https://other.test/rates'),
  link('#rates'),
  link('javascript:showRates()'),
  `<script>'${link('/p')}'</script>`,
])('passes over %s', markup => {
  expect(picked(markup)).toEqual([]);
});

it('puts the plainest link first', () => {
  const links = [
    link('/a', 'Currency converter'),
    link('/b', 'Foreign exchange'),
    link('/c', 'Exchange rates'),
  ];
  expect(picked(links.join(''))).toEqual(['/c', '/b', '/a']);
});

it('reads a page in the old Arabic Windows encoding', () => {
  const words = Buffer.from('c3d3dac7d120c7e1d5d1dd', 'hex');
  const page = Buffer.concat([Buffer.from('<a href="/p">'), words]);
  expect(picked(page, 'text/html; charset=windows-1256')).toEqual(['/p']);
});

it('keeps the links that come before a million levels of nesting', () => {
  const page = link('/a') + '<div>'.repeat(1_000_000) + link('/b');
  expect(picked(page)).toEqual(['/a']);
});
