// Sites that do not simply hand over their rates.
import type { Prices } from '../market/bankRates';
import { ratesPicture } from './pictures';
import {
  bankPage,
  htmlPage,
  NOT_FOUND,
  sitePath,
  tableRow,
  type Layout,
} from './page';
import { ENGLISH_NAMES, priceCells, twoDecimals } from './wording';

const SCRIPT_PATH = '/assets/rates.js';

function nestedPrices(kind: string, prices: Prices | null): string {
  const [buy = '', sell = ''] = priceCells(prices, twoDecimals, '0');
  return `<td id="${kind}"><table>${tableRow(['Buy', buy])}${tableRow(['Sell', sell])}</table></td>`;
}

/** The National Bank's structure. The page itself holds no price. */
export const drawnByScript: Layout = ({ id, path, rows }) => {
  if (path !== SCRIPT_PATH) {
    return bankPage(
      id,
      'en',
      `<div id="rates"></div>\n<script src="${sitePath(id, SCRIPT_PATH)}"></script>`,
    );
  }
  const lines = rows.map(
    ({ code, cash, transfer }) =>
      `<tr><td id="flag">${ENGLISH_NAMES[code].toUpperCase()}</td>${nestedPrices('Banknote', cash)}${nestedPrices('Transfer', transfer)}</tr>`,
  );
  const head = tableRow(['Currency', 'Banknote', 'Transfer'], 'th');
  const markup = JSON.stringify(`<table>${head}${lines.join('')}</table>`);
  return {
    type: 'text/javascript; charset=utf-8',
    body: `setTimeout(() => { document.getElementById('rates').innerHTML = ${markup}; }, 50);`,
  };
};

const LINKED_PATH = '/ar/services/fx';

/** A site whose rates are one link away from its home page. */
export function behindHomePage(ratesPage: Layout): Layout {
  return visit => {
    const { id, path } = visit;
    if (path !== '/') {
      return path.startsWith(LINKED_PATH) ? ratesPage(visit) : NOT_FOUND;
    }
    const link = (to: string, text: string) =>
      `<a href="${sitePath(id, to)}">${text}</a>`;
    return bankPage(
      id,
      'ar',
      `<nav>
${link('/ar/accounts', 'الحسابات')}
${link('/ar/interest', 'أسعار العائد')}
${link(LINKED_PATH, 'أسعار صرف العملات')}
${link('/ar/branches', 'الفروع')}
</nav>`,
    );
  };
}

export const firewall: Layout = () => ({
  ...htmlPage(
    'en',
    '<title>Request Rejected</title>',
    'The requested URL was rejected. Your support ID is: 1234567890',
  ),
  status: 403,
});

const PICTURE_PATH = `${LINKED_PATH}/today.png`;

export const onlyAPicture: Layout = ({ id, path }) =>
  path === PICTURE_PATH
    ? ratesPicture()
    : bankPage(
        id,
        'ar',
        `<h1>أسعار العملات</h1>\n<img src="${sitePath(id, PICTURE_PATH)}" alt="أسعار العملات اليوم">`,
      );
