import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATALOGUE, SOURCE_IDS } from '../../src/sources/catalogue';
import { follow, siteOf } from '../../src/sources/site';

const BASE = 'http://127.0.0.1:8001';

function leads(id, href, fence = 'pages', baseUrl = undefined) {
  const site = siteOf(id, CATALOGUE[id], baseUrl);
  return follow(href, site.home, site[fence])?.href ?? null;
}

describe("a bank's own site", () => {
  it.each([undefined, BASE])('holds every catalogued address (%s)', base => {
    expect(SOURCE_IDS).toHaveLength(34);
    for (const id of SOURCE_IDS) {
      const { home, rates = home, transfers = home } = CATALOGUE[id];
      const site = siteOf(id, CATALOGUE[id], base);
      for (const url of [home, rates, transfers].map(site.locate)) {
        expect(site.pages(url)?.href).toBe(url.href);
      }
    }
  });

  it.each([
    ['/rates', 'https://www.cibeg.com/rates'],
    ['https://CIBEG.com/a', 'https://cibeg.com/a'],
    ['//api.cibeg.com/a', 'https://api.cibeg.com/a'],
    ['http://www.cibeg.com/a', 'https://www.cibeg.com/a'],
  ])('includes %s, over HTTPS', (href, called) => {
    expect(leads('cib', href)).toBe(called);
  });

  it.each([
    'https://notcibeg.com/',
    'https://www.cibeg.com.example/',
    'https://www.cibeg.com@other.example/',
    'https://user@www.cibeg.com/',
    'https://www.cibeg.com:8443/',
    '\\\\other.example/rates',
    'https://127.0.0.1/',
    'file:///rates.html',
    'ftp://www.cibeg.com/',
    'javascript:void(0)',
    'https://',
  ])('excludes %s', href => {
    expect(leads('cib', href)).toBeNull();
  });

  it("excludes other countries' branches, but not their shared scripts", () => {
    expect(leads('nbk', '/ar/egypt/rates.html')).not.toBeNull();
    expect(leads('mashreq', '/en/egypt/rates')).not.toBeNull();
    expect(leads('nbk', '/kuwait/rates.html')).toBeNull();
    expect(leads('nbk', '/egypt/%2e%2e/kuwait/rates.html')).toBeNull();
    expect(leads('nbk', '/kuwait/egypt/rates.html')).toBeNull();
    expect(leads('mashreq', '/en/uae/rates')).toBeNull();
    expect(leads('mashreq', '/en/egyptian-expats/rates')).toBeNull();
    expect(leads('kfh', 'https://www.kfh.com/rates')).toBeNull();
    expect(leads('mashreq', '/static/app.js', 'assets')).not.toBeNull();
  });

  it('is one prefix of the base address when that is set', () => {
    const site = siteOf('nbe', CATALOGUE.nbe, `${BASE}/`);
    expect(site.locate(CATALOGUE.nbe.rates).href).toBe(
      `${BASE}/sites/nbe/NBE/E/#/EN/ExchangeRatesAndCurrencyConverter`,
    );
    expect(leads('cib', '/sites/cbe/', 'pages', BASE)).toBeNull();
    expect(leads('cib', '../../control/collect', 'pages', BASE)).toBeNull();
    expect(leads('cib', 'https://www.cibeg.com/', 'assets', BASE)).toBeNull();
  });

  it('is never left, however a link is put together', () => {
    const piece = fc.constantFrom(
      ...['https:', 'http:', '/', '//', '\\', '@', ':', '.', '..', '%2e', '#'],
      ...['www.cibeg.com', 'other.example', '127.0.0.1', '8001', 'sites/cib'],
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 8 }), pieces => {
        const href = pieces.join('');
        expect(leads('cib', href) ?? 'https://cibeg.com/').toMatch(
          /^https:\/\/([^/@:]*\.)?cibeg\.com\//,
        );
        expect(
          leads('cib', href, 'pages', BASE) ?? `${BASE}/sites/cib/`,
        ).toMatch(/^http:\/\/127\.0\.0\.1:8001\/sites\/cib\//);
      }),
      { seed: 5, numRuns: 3000 },
    );
  });
});
