import { DAY } from '@rates/contract';
import fc from 'fast-check';
import {
  entitlementForm,
  entitlementReducer,
  selectShowsAds,
  storeAnswered,
  storeUnreachable,
} from '../../src/store/entitlementSlice';

const granted = (expiresAt: number, now = 0) =>
  storeAnswered({ grant: { productId: 'ad_free_monthly', expiresAt }, now });

const relaunched = state =>
  entitlementForm.parse(
    JSON.parse(JSON.stringify(entitlementForm.keep(state))),
    1,
  );

test('a store that cannot be asked is trusted for exactly 7 days past expiry', () => {
  const paid = entitlementReducer(undefined, granted(DAY));
  const adFreeAt = now =>
    entitlementReducer(paid, storeUnreachable(now)).adFree;
  expect([adFreeAt(8 * DAY), adFreeAt(8 * DAY + 1)]).toEqual([true, false]);
});

test("over any run of launches, ads follow the store's last answer", () => {
  const launch = fc.record({
    after: fc.nat(12 * DAY),
    store: fc.constantFrom('active', 'expired', 'silent', 'silent', 'silent'),
    paidFor: fc.nat(31 * DAY),
  });
  fc.assert(
    fc.property(fc.array(launch, { maxLength: 30, size: 'max' }), launches => {
      let entitlement = entitlementForm.defaults;
      let now = 0;
      let trustedUntil = -1;
      for (const { after, store, paidFor } of launches) {
        const wasAdFree = entitlement.adFree;
        entitlement = relaunched(entitlement);
        expect(wasAdFree && selectShowsAds({ entitlement })).toBe(false);

        now += after;
        const action = {
          active: granted(now + paidFor, now),
          expired: storeAnswered({ grant: null, now }),
          silent: storeUnreachable(now),
        }[store];
        if (store !== 'silent') {
          trustedUntil = store === 'active' ? now + paidFor + 7 * DAY : -1;
        }
        entitlement = entitlementReducer(entitlement, action);
        expect(selectShowsAds({ entitlement })).toBe(now > trustedUntil);
      }
    }),
    { seed: 10 },
  );
});
