// Imitations of the two gold sources. Both print sell before buy.
import type { GoldItem, GoldSourceId } from '@rates/contract';
import type { Prices } from '../market/bankRates';
import { roundTo } from '../market/drift';
import { goldPrices, type GoldAnchor } from '../market/goldPrices';
import { htmlPage, table, tableRow, type Page } from './page';
import { priceFormat, stampedAt } from './wording';

interface GoldVisit {
  anchor: GoldAnchor;
  dollar: number;
  now: number;
}

const KARATS = [24, 21, 18] as const;
const TITLE = '<title>أسعار الذهب (موقع تجريبي)</title>';

const plain = priceFormat('en', 0);
const grouped = priceFormat('en', 0, true);

function isaghaRow(
  unit: string,
  name: string,
  { buy, sell }: Prices,
  money = 'ج.م',
): string {
  const figure = (price: number) =>
    `<td><span data-testid="price-figure">${plain(price)}</span> ${money}</td>`;
  // The gaps to the world price sit between the prices, and look like them.
  const gap = unit === 'ounce' ? '<td>—</td>' : figure(7.5);
  return `<tr data-testid="prices-row" data-unit="${unit}"><td>${name}</td>${figure(sell)}${gap}${figure(buy)}${gap}<td>0 ${money}</td><td>0%</td></tr>`;
}

function isagha({ anchor, dollar, now }: GoldVisit): Page {
  const ounce = goldPrices(anchor, 'ounce');
  const ounceInDollars = {
    buy: roundTo(ounce.buy / dollar, 2),
    sell: roundTo(ounce.sell / dollar, 2),
  };
  const rows = [
    ...KARATS.map(karat =>
      isaghaRow(`${karat}`, `عيار ${karat}`, goldPrices(anchor, `k${karat}`)),
    ),
    isaghaRow('pound', 'جنيه ذهب', goldPrices(anchor, 'pound')),
    isaghaRow('ounce', 'أوقية الذهب', ounceInDollars, '$'),
  ];
  return htmlPage(
    'ar',
    TITLE,
    `<button data-unit="21">عيار 21</button>
<time data-testid="prices-updated" datetime="${stampedAt(now).toISOString()}"></time>
<table data-testid="prices-table"><tbody>
${rows.join('\n')}
</tbody></table>`,
  );
}

function goldPriceToday({ anchor }: GoldVisit): Page {
  const row = (name: string, item: GoldItem) => {
    const { buy, sell } = goldPrices(anchor, item);
    return [name, `${grouped(sell)} جنيه`, `${grouped(buy)} جنيه`];
  };
  return htmlPage(
    'ar',
    TITLE,
    table(tableRow(['العيار', 'سعر البيع', 'سعر الشراء'], 'th'), [
      ...KARATS.map(karat => row(`عيار ${karat}`, `k${karat}`)),
      row('الجنيه الذهب', 'pound'),
      row('الأونصة بالجنيه', 'ounce'),
    ]),
  );
}

export const GOLD_LAYOUTS: Record<GoldSourceId, (visit: GoldVisit) => Page> = {
  isagha,
  'gold-price-today': goldPriceToday,
};
