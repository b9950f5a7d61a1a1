import { MINUTE } from '@rates/contract';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { blockSocket, type VisitOptions } from './support/browser';
import { openCurrency, shownBanks, spokenPrice } from './support/lookup';
import { describeApp, eventually } from './support/suite';

const buyOf = (page: Page) => spokenPrice(page, 'bank-cib', 'buy');
const sellOf = (page: Page) => spokenPrice(page, 'bank-cib', 'sell');

describeApp('arrows', app => {
  /** CIB buys at 48.10, and its sell has just fallen to 48.40. */
  async function openAtRest(options?: VisitOptions) {
    await app.demo.setQuote('cib', 'USD', 48.1, 48.45);
    await app.demo.setQuote('cib', 'USD', 48.1, 48.4);
    const page = await app.open({ height: 2800, ...options });
    await openCurrency(page, 'USD');
    expect(await buyOf(page)).toMatch(/^شراء 48\.10/);
    return page;
  }

  async function expectRise(page: Page) {
    await eventually(() => buyOf(page)).toMatch(/^شراء 48\.25، ارتفع 0\.15/);
    expect(await sellOf(page)).toBe('بيع 48.40، انخفض 0.05');
    expect(await page.getByTestId('bank-cib').textContent()).toMatch(
      /48\.25 ↑.*48\.40 ↓/,
    );
  }

  it('acceptance check 4: a new buy shows with an up arrow, and sell keeps its own', async () => {
    const page = await openAtRest();
    await app.demo.setQuote('cib', 'USD', 48.25, 48.4);
    await expectRise(page);
  });

  it('acceptance check 4: the same by the 60 s poll, with the socket blocked', async () => {
    const page = await openAtRest({
      prepare: fresh =>
        Promise.all([blockSocket(fresh), fresh.clock.install()]),
    });
    await app.demo.setQuote('cib', 'USD', 48.25, 48.4);
    expect(await buyOf(page)).toMatch(/^شراء 48\.10/);
    await page.clock.fastForward(MINUTE);
    await expectRise(page);
  });

  it('acceptance check 5: sell below buy is logged and never shown', async () => {
    const page = await openAtRest();
    const before = [await buyOf(page), await sellOf(page)];
    const logged = app.demo.log().length;
    await app.demo.setQuote('cib', 'USD', 48.3, 48.2);
    await eventually(() => app.demo.log().slice(logged)).toMatch(
      /^(?=.*cib)(?=.*USD)(?=.*reject)/im,
    );
    // A later change that does arrive shows that the app was listening.
    await app.demo.setQuote('banque-misr', 'USD', 48.01, 48.5);
    await page.getByTestId('bank-banque-misr').getByText('48.01').waitFor();
    expect([await buyOf(page), await sellOf(page)]).toEqual(before);
  });

  it.each([
    [false, ['rgba(25, 195, 125, 0.14)']],
    [true, []],
  ])('with reduced motion %s, tints are %j', async (reducedMotion, tints) => {
    const page = await openAtRest({ reducedMotion });
    await page.evaluate(`{
      window.tints = new Set();
      new MutationObserver(() => {
        for (const price of document.querySelectorAll('[data-testid=bank-list] [role=img]')) {
          tints.add(getComputedStyle(price).backgroundColor);
        }
        tints.delete('rgba(0, 0, 0, 0)');
      }).observe(document.body, { subtree: true, attributes: true });
    }`);
    await page.getByRole('tab', { name: 'الأقل شراءً' }).click();
    await app.demo.setQuote('cib', 'USD', 48.25, 48.4);
    await expectRise(page);
    await eventually(() => page.evaluate('[...tints]')).toEqual(tints);
    await eventually(() =>
      page
        .getByTestId('bank-cib')
        .getByTestId('price-buy')
        .evaluate(price => getComputedStyle(price).backgroundColor),
    ).toBe('rgba(0, 0, 0, 0)');
  });

  it('does not move a row that is being pressed', async () => {
    const page = await openAtRest();
    const order = async () => (await shownBanks(page)).map(bank => bank.id);
    await eventually(order).toHaveLength(32);
    const before = await order();
    await page.getByTestId('bank-cib').getByTestId('price-buy').hover();
    await page.mouse.down();
    await app.demo.setQuote('cib', 'USD', 48.25, 48.4);
    await expectRise(page);
    expect(await order()).toEqual(before);

    await page.mouse.up();
    await page.getByTestId('bank-cib').getByText('شراء: كان 48.10').waitFor();
    await eventually(async () => (await order())[0]).toBe('cib');
  });
});
