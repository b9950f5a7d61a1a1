// Which layout each bank's stand-in site has, and which currencies it lists.
import { CURRENCY_CODES, type BankId } from '@rates/contract';
import type { Offering } from './market/bankRates';
import {
  behindHomePage,
  drawnByScript,
  firewall,
  onlyAPicture,
} from './pages/awkwardLayouts';
import {
  arabicCards,
  arabicSpanningTable,
  arabicTable,
  divGrid,
  embeddedJson,
  jsonFeed,
  plainTable,
  transfersFirstTable,
} from './pages/inventedLayouts';
import type { Layout } from './pages/page';
import {
  alexbankFeed,
  banqueMisrTable,
  centralBankTable,
  cibFeed,
} from './pages/recordedLayouts';

interface BankSite extends Offering {
  layout: Layout;
  /** Served instead of the layout until the bank is given a quote. */
  obstacle?: Layout;
}

const ALL: Offering = { currencies: CURRENCY_CODES };
/** Only for layouts that tell cash from transfers. */
const ALL_SOME_BY_TRANSFER: Offering = {
  ...ALL,
  transferOnly: ['DKK', 'NOK', 'SEK', 'CNY'],
};
const FEW: Offering = { currencies: ['USD', 'EUR', 'GBP', 'SAR'] };
const SIX: Offering = { currencies: [...FEW.currencies, 'KWD', 'CHF'] };
const TEN: Offering = {
  currencies: [...SIX.currencies, 'AED', 'CAD', 'JPY', 'QAR'],
};

export const BANK_SITES: Record<BankId, BankSite> = {
  cbe: { layout: centralBankTable, ...ALL },
  nbe: { layout: drawnByScript, ...ALL_SOME_BY_TRANSFER },
  'banque-misr': { layout: banqueMisrTable, ...ALL_SOME_BY_TRANSFER },
  cib: { layout: cibFeed, ...SIX },
  alexbank: { layout: alexbankFeed, ...ALL_SOME_BY_TRANSFER },
  adib: { layout: transfersFirstTable, ...TEN },
  bdc: { layout: arabicSpanningTable, ...ALL_SOME_BY_TRANSFER },
  qnb: { layout: plainTable, ...ALL },
  aaib: { layout: divGrid, ...TEN },
  hsbc: { layout: transfersFirstTable, ...ALL_SOME_BY_TRANSFER },
  'credit-agricole': { layout: plainTable, ...TEN },
  faisal: { layout: arabicTable, ...TEN },
  albaraka: { layout: arabicCards, ...SIX },
  hdb: { layout: arabicTable, ...ALL },
  'suez-canal': { layout: arabicSpanningTable, ...TEN },
  ebank: { layout: jsonFeed, ...SIX },
  egbank: { layout: divGrid, ...SIX },
  'united-bank': { layout: arabicCards, ...TEN },
  saib: { layout: plainTable, ...FEW },
  aib: { layout: jsonFeed, ...ALL_SOME_BY_TRANSFER },
  'bank-nxt': { layout: behindHomePage(arabicSpanningTable), ...SIX },
  midbank: { layout: arabicTable, ...FEW },
  idb: { layout: plainTable, obstacle: firewall, currencies: [] },
  ealb: {
    layout: plainTable,
    obstacle: behindHomePage(onlyAPicture),
    currencies: [],
  },
  abe: { layout: arabicSpanningTable, ...FEW },
  nbk: { layout: transfersFirstTable, ...TEN },
  abk: { layout: plainTable, ...TEN },
  kfh: { layout: arabicCards, ...SIX },
  enbd: { layout: divGrid, ...TEN },
  fabmisr: { layout: embeddedJson, ...TEN },
  adcb: { layout: plainTable, ...SIX },
  mashreq: { layout: embeddedJson, ...FEW },
};
