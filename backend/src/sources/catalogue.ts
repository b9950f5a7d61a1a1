// Where each source lives. docs/sources.md gives the evidence for each address.
import { BANK_IDS, GOLD_SOURCE_IDS } from '@rates/contract';
import type { SourceId } from './types';

export interface SourceEntry {
  /** Its host, with any subdomains, is the source's own site. */
  home: string;
  /** The last known rates address, which may be relative to `home`. */
  rates?: string;
  /** No other page may stand in for `rates`. */
  pinned?: boolean;
  /** Transfer prices that the source serves apart from its cash prices. */
  transfers?: string;
  /** The paths of the Egyptian branch, where other countries share the host. */
  section?: RegExp;
}

const EGYPT_SECTION = /^(\/[a-z]{2})?\/egypt([/.]|$)/i;

const alexbankFeed = (operation: string) =>
  `/digitalServicesServlet/?operation=${operation}&httpMethod=GET&endpointName=${operation}&headers=standardHeaders&bank=ALEX&bankId=ALEX&locale=en`;

export const CATALOGUE: Record<SourceId, SourceEntry> = {
  cbe: {
    home: 'https://www.cbe.org.eg/',
    rates: '/en/economic-research/statistics/cbe-exchange-rates',
    // Its page named plain "exchange rates" is another series of prices.
    pinned: true,
  },
  nbe: {
    home: 'https://www.nbe.com.eg/',
    rates: '/NBE/E/#/EN/ExchangeRatesAndCurrencyConverter',
  },
  'banque-misr': {
    home: 'https://www.banquemisr.com/',
    rates:
      '/Home/CAPITAL%20MARKETS/Exchange%20Rates%20and%20Currencies?sc_lang=en',
  },
  cib: { home: 'https://www.cibeg.com/', rates: '/api/currency/rates' },
  alexbank: {
    home: 'https://www.alexbank.com/',
    rates: alexbankFeed('latestExchangeRatesCash'),
    transfers: alexbankFeed('latestExchangeRatesCashless'),
  },
  adib: { home: 'https://www.adib.eg/', rates: '/Foreign-Currencies' },
  bdc: { home: 'https://www.bdc.com.eg/' },
  qnb: { home: 'https://www.qnb.com.eg/' },
  aaib: { home: 'https://aaib.com/', rates: '/en/rates' },
  hsbc: { home: 'https://www.hsbc.com.eg/' },
  'credit-agricole': {
    home: 'https://www.ca-egypt.com/',
    rates: '/en/digital-services',
  },
  faisal: { home: 'https://www.faisalbank.com.eg/' },
  albaraka: { home: 'https://www.albaraka.com.eg/' },
  hdb: {
    home: 'https://www.hdb-egy.com/',
    rates: '/index.php/currency-exchange',
  },
  'suez-canal': { home: 'https://scbank.com.eg/', rates: '/CurrencyAll.aspx' },
  ebank: { home: 'https://ebank.com.eg/' },
  egbank: { home: 'https://www.eg-bank.com/', rates: '/En/ExchangeRate' },
  'united-bank': {
    home: 'https://www.theubeg.com/',
    rates: '/ub-services/foreign-currency-exchange',
  },
  saib: { home: 'https://www.saib.com.eg/', rates: '/foreign-currencies/' },
  aib: { home: 'https://www.aib.com.eg/', rates: '/rates/currencyrates.json' },
  'bank-nxt': { home: 'https://www.banknxteg.com/' },
  midbank: { home: 'https://midbank.com.eg/' },
  idb: { home: 'https://www.idb.com.eg/' },
  ealb: { home: 'https://www.eal-bank.com/' },
  abe: { home: 'https://www.abe.com.eg/' },
  nbk: {
    home: 'https://www.nbk.com/egypt',
    rates: '/egypt/personal/currency-rates.html',
    section: EGYPT_SECTION,
  },
  abk: { home: 'https://www.abkegypt.com/' },
  kfh: { home: 'https://www.eg.kfh.com/' },
  enbd: { home: 'https://www.emiratesnbd.com.eg/' },
  fabmisr: { home: 'https://www.fabmisr.com.eg/' },
  adcb: { home: 'https://www.adcb.com.eg/' },
  mashreq: { home: 'https://www.mashreq.com/en/egypt', section: EGYPT_SECTION },
  isagha: {
    home: 'https://market.isagha.com/',
    rates: '/prices',
    pinned: true,
  },
  'gold-price-today': {
    home: 'https://www.gold-price-today.com/',
    rates: '/egypt',
    // The site has a page like it for every other country.
    pinned: true,
  },
};

export const SOURCE_IDS: readonly SourceId[] = [
  ...BANK_IDS,
  ...GOLD_SOURCE_IDS,
];
