import { toPounds } from '@rates/contract';
import { expect, it } from 'vitest';
import { TrailCache } from '../../../src/services/alerts/trailCache';
import { startMarket } from './phone';

it('includes a price that changed while its history was being read', async () => {
  const market = await startMarket();
  const { database, board } = market.parts;
  const lagging = { snapshot: board.snapshot };
  await market.move('cib', 'EUR', 52.2);
  const clock = {
    now() {
      lagging.snapshot = board.snapshot;
      return market.clock.now();
    },
  };

  const cache = new TrailCache(database.db, lagging, clock, () => {});

  const euros = (await cache.current()).get('EUR');
  const { price } = euros.find(({ bankId }) => bankId === 'cib');
  expect(toPounds(price.buy)).toBe(52.2);
});
