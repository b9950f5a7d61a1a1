import { QUOTE_KINDS } from '@rates/contract';
import { selectBankRow } from '../../src/rates/bankList';
import { createAppStore } from '../../src/store';
import { syncReplied } from '../../src/store/ratesSlice';
import { reply, unit } from '../support/wire';

test('a transfer price is labelled, and is not best beside a cash price', () => {
  const transfer = unit('nbe', 482_000);
  transfer.quotes[0][8] = QUOTE_KINDS.indexOf('transfer');
  const store = createAppStore();
  store.dispatch(
    syncReplied({
      reply: reply('a', transfer, unit('cib', 481_000)),
      receivedAt: 0,
    }),
  );
  const row = bankId => selectBankRow(store.getState(), bankId, 'USD');
  expect(row('nbe')).toMatchObject({
    note: 'سعر تحويل · 10:00',
    isBestBuy: false,
  });
  expect(row('cib')).toMatchObject({ note: '10:00', isBestBuy: true });
});
