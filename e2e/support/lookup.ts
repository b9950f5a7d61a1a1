// Reading and driving the Currency list and Bank rates.
import type { Page } from 'playwright-core';

interface ShownBank {
  id: string;
  /** Null for a bank that is "not available". */
  buy: number | null;
  sell: number | null;
}

export async function openCurrency(page: Page, code: string) {
  await page.getByTestId(`currency-${code}`).click();
  await page.getByTestId('bank-list').getByRole('img').first().waitFor();
}

/** What a screen reader says for one price of a row. */
export function spokenPrice(page: Page, rowId: string, side: 'buy' | 'sell') {
  return page
    .getByTestId(rowId)
    .getByTestId(`price-${side}`)
    .getAttribute('aria-label');
}

/** The list recycles its rows, so their order is that of their positions. */
export function shownBanks(page: Page): Promise<ShownBank[]> {
  return page.$$eval('[data-testid=bank-list] [data-testid^=bank-]', rows =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(row => {
        const [buy = null, sell = null] = [
          ...row.querySelectorAll('[data-testid^=price-]'),
        ].map(price => parseFloat(price.textContent));
        return { id: row.dataset.testid.slice('bank-'.length), buy, sell };
      }),
  );
}
